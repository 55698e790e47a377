"""Steps of the account flows, as a user performs them."""

import re

from django.test import Client

from tests.support.clients import create_api_client
from tests.support.mail import read_newest_email

PASSWORD = "copper ladle sunrise"


def read_link_path():
    return re.search(r"http://[^/]+(/\S+)", read_newest_email().body)[1]


def submit_password(link_path, password=PASSWORD):
    return Client().post(link_path, {"password": password, "repeated_password": password})


def post_credentials(email, password=PASSWORD):
    return create_api_client(None).post("/api/v1/auth/login", {"email": email, "password": password})
