from rest_framework.routers import SimpleRouter


def create_router() -> SimpleRouter:
    return SimpleRouter(trailing_slash=False, use_regex_path=False)
