from dev.demo.business import Demo


def seed_crm(demo: Demo) -> None:
    pass
