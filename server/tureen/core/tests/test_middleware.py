from django.conf import settings


def test_api_ignores_the_language_cookie_of_the_public_pages(owner_api):
    owner_api.cookies[settings.LANGUAGE_COOKIE_NAME] = "de"
    assert owner_api.get("/api/v1/account", headers={"Accept-Language": "fr"})["Content-Language"] == "fr"


def test_public_page_follows_the_language_cookie(client):
    client.get("/signup", {"lang": "de"})
    assert client.get("/signup", headers={"Accept-Language": "fr"})["Content-Language"] == "de"


def test_api_response_is_not_cacheable(owner_api):
    assert owner_api.get("/api/v1/account")["Cache-Control"] == "no-store"
