from dev.demo.business import Demo


def seed_billing(demo: Demo) -> None:
    pass
