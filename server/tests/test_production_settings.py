import os
import secrets
import subprocess
import sys

import pytest
from django.conf import settings

PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "SALT_KEY": secrets.token_urlsafe(32),
    "PUBLIC_URL": "https://tureen.example",
    "DATABASE_URL": os.environ["DATABASE_URL"],
    "EMAIL_URL": "smtp://127.0.0.1:1025",
    "EMAIL_FROM": "no-reply@tureen.example",
}


def run_deployment_check(environment):
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]
    return subprocess.run(command, cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True)


def test_deployment_check_reports_no_issue():
    result = run_deployment_check(PRODUCTION_ENVIRONMENT)
    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("missing_name", PRODUCTION_ENVIRONMENT)
def test_server_refuses_to_start_without_a_required_setting(missing_name):
    environment = {name: value for name, value in PRODUCTION_ENVIRONMENT.items() if name != missing_name}
    assert f"Set the {missing_name} environment variable" in run_deployment_check(environment).stderr
