from dev.demo.business import Demo


def seed_requests(demo: Demo) -> None:
    pass
