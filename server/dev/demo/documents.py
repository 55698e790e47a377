from dev.demo.business import Demo


def seed_documents(demo: Demo) -> None:
    pass
