from django.apps import AppConfig


class WorkflowsConfig(AppConfig):
    name = "tureen.workflows"

    def ready(self) -> None:
        from tureen.accounts.signals import time_zone_changed
        from tureen.workflows.events.time_zones import preserve_local_times

        time_zone_changed.connect(preserve_local_times)
