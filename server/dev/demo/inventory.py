from dev.demo.business import Demo


def seed_inventory(demo: Demo) -> None:
    pass
