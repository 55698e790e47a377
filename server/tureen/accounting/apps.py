from importlib import import_module

from django.apps import AppConfig


class AccountingConfig(AppConfig):
    name = "tureen.accounting"

    def ready(self) -> None:
        import_module("tureen.accounting.receivers")
