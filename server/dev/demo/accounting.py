from dev.demo.business import Demo


def seed_accounting(demo: Demo) -> None:
    pass
