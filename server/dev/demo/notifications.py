from dev.demo.business import Demo


def seed_notifications(demo: Demo) -> None:
    pass
