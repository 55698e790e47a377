from django.db import OperationalError, connection


def test_health_is_ok_when_the_database_answers(client, db):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_is_503_when_the_database_fails(client, db):
    def fail_query(*args):
        raise OperationalError("connection lost")

    with connection.execute_wrapper(fail_query):
        assert client.get("/health").status_code == 503
