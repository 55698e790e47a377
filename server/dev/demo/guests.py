from dev.demo.business import Demo


def seed_guests(demo: Demo) -> None:
    pass
