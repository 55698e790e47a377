from dev.demo.business import Demo


def seed_kitchen(demo: Demo) -> None:
    pass
