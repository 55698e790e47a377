from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor


def mark_versions_pending(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    """Hand the stored hashes of HTML to `recalculate_pending_versions`."""
    documents = apps.get_model("documents", "Document").objects.exclude(pdf="").exclude(kind="invoice")
    open_documents = documents.exclude(event__status__in=["completed", "cancelled"])
    open_documents.exclude(content_version="").update(content_version="pending")


class Migration(migrations.Migration):
    dependencies = [("documents", "0001_initial")]

    operations = [migrations.RunPython(mark_versions_pending, migrations.RunPython.noop)]
