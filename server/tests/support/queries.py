from django.db import connection
from django.test.utils import CaptureQueriesContext


def count_queries(function):
    with CaptureQueriesContext(connection) as context:
        function()
    return len(context)
