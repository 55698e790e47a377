from typing import Any

from django.db import models

from tureen.core.models import generate_link_token

Row = dict[str, Any]


class RejectedError(Exception):
    def __init__(self, message: str, code: str = "6000") -> None:
        super().__init__(message)
        self.code = code


class MockCompany(models.Model):
    provider = models.TextField()
    name = models.TextField()
    country = models.TextField()
    currency = models.TextField()
    rows_by_entity = models.JSONField(default=dict)

    def list_rows(self, entity: str, **filters: object) -> list[Row]:
        return [row for row in self.rows_by_entity.get(entity, []) if filters.items() <= row.items()]

    def get_row(self, entity: str, **filters: object) -> Row:
        if rows := self.list_rows(entity, **filters):
            return rows[0]
        raise RejectedError(f"No {entity} matches {filters}", code="2500")

    def add_row(self, entity: str, row: Row) -> Row:
        self.rows_by_entity.setdefault(entity, []).append(row)
        return row


class MockGrant(models.Model):
    companies = models.ManyToManyField(MockCompany)
    code = models.TextField(default=generate_link_token)
    access_token = models.TextField(default=generate_link_token)
    refresh_token = models.TextField(default=generate_link_token)


def reduce_balance(row: Row, field_name: str, amount: float) -> None:
    row[field_name] = round(row[field_name] - amount, 3)
    if row[field_name] < 0:
        raise RejectedError(f"The amount exceeds {field_name}")
