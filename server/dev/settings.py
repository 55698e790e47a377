"""Development settings: the production settings with loopback defaults and the stand-in services."""

import os
from urllib.parse import urlsplit

os.environ.setdefault("SECRET_KEY", "development-secret-key-that-protects-nothing")
os.environ.setdefault("SALT_KEY", "development-salt-key")
os.environ.setdefault("PUBLIC_URL", "http://127.0.0.1:8000")
os.environ.setdefault("DATABASE_URL", "postgres://127.0.0.1:5432/tureen")
os.environ.setdefault("EMAIL_URL", "smtp://127.0.0.1:1025")
os.environ.setdefault("EMAIL_FROM", "no-reply@tureen.example")
os.environ.setdefault("ALLOWED_HOSTS", "127.0.0.1,localhost")

from config.settings import *  # noqa: F403
from config.settings import (
    ACCOUNTING_PROVIDERS,
    CONTENT_SECURITY_POLICY,
    DATABASES,
    INSTALLED_APPS,
    MIDDLEWARE,
    PUBLIC_URL,
    STORAGES,
)

DEBUG = True
LOGGING = {}  # Django's default console output includes paths and exception messages.
SECURE_SSL_REDIRECT = False
CSRF_COOKIE_SECURE = False
STORAGES["staticfiles"] = {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"}
STATIC_ROOT = None
DATABASES["default"]["CONN_MAX_AGE"] = 0  # runserver starts a thread, with its own connection, per client.
INSTALLED_APPS += ["corsheaders", "dev", "dev.mock_accounting"]
PAYMENT_GATEWAY = "dev.payment_gateway.FakeCardGateway"

ROOT_URLCONF = "dev.urls"
for provider, provider_config in ACCOUNTING_PROVIDERS.items():
    loopback_url = f"http://127.0.0.1:{urlsplit(PUBLIC_URL).port or 8000}/mock-accounting/{provider}"
    provider_config.update(
        client_id="mock-client",
        client_secret="mock-secret",
        authorization_url=f"{PUBLIC_URL}/mock-accounting/{provider}/authorize",
        token_url=f"{loopback_url}/token",
        revocation_url=f"{loopback_url}/revoke",
        api_url=loopback_url,
    )

# The browser preview runs on another loopback port. It calls the API and embeds the order page.
MIDDLEWARE.insert(0, "corsheaders.middleware.CorsMiddleware")
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(127\.0\.0\.1|localhost):\d+$"]
CORS_ALLOW_HEADERS = ["accept", "accept-language", "authorization", "content-type", "idempotency-key"]
CONTENT_SECURITY_POLICY["DIRECTIVES"]["frame-ancestors"] = ["http://127.0.0.1:*", "http://localhost:*"]
