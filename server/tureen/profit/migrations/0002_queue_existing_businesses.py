from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor


def mark_businesses_changed(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    """Until the worker has stored a business's figures, its pending change makes every read derive them."""
    change_model = apps.get_model("core", "PendingChange")
    change_model.objects.bulk_create(
        change_model(business_id=business_id, subject="business", subject_id=business_id)
        for business_id in apps.get_model("accounts", "Business").objects.values_list("id", flat=True)
    )


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0003_stored_figures"),
        ("billing", "0003_stored_figures"),
        ("events", "0002_stored_figures"),
        ("guests", "0002_stored_figures"),
        ("library", "0002_stored_figures"),
        ("profit", "0001_initial"),
        ("staffing", "0002_stored_figures"),
    ]

    operations = [migrations.RunPython(mark_businesses_changed, migrations.RunPython.noop)]
