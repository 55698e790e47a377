from django.apps import AppConfig


class StaffingConfig(AppConfig):
    name = "tureen.staffing"

    def ready(self) -> None:
        from tureen.accounts.signals import member_deactivated
        from tureen.staffing.cascades import unassign_future_shifts

        member_deactivated.connect(unassign_future_shifts)
