from django.apps import AppConfig


class InventoryConfig(AppConfig):
    name = "tureen.inventory"

    def ready(self) -> None:
        from tureen.inventory.purchasing.sending import record_order_delivery
        from tureen.mail.signals import email_finished

        email_finished.connect(record_order_delivery)
