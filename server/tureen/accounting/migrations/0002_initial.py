import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounting", "0001_initial"),
        ("accounts", "0002_initial"),
        ("billing", "0001_initial"),
        ("crm", "0001_initial"),
        ("events", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddField(
            model_name="accountingauthorization",
            name="business",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.business"
            ),
        ),
        migrations.AddField(
            model_name="accountingauthorization",
            name="user",
            field=models.OneToOneField(
                on_delete=django.db.models.deletion.CASCADE, related_name="+", to=settings.AUTH_USER_MODEL
            ),
        ),
        migrations.AddField(
            model_name="accountingconnection",
            name="business",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.business"
            ),
        ),
        migrations.AddField(
            model_name="accountingorganisation",
            name="business",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.business"
            ),
        ),
        migrations.AddField(
            model_name="accountingconnection",
            name="organisation",
            field=models.OneToOneField(
                null=True,
                on_delete=django.db.models.deletion.SET_NULL,
                related_name="connection",
                to="accounting.accountingorganisation",
            ),
        ),
        migrations.AddField(
            model_name="accountingsync",
            name="business",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.business"
            ),
        ),
        migrations.AddField(
            model_name="accountingsync",
            name="client",
            field=models.ForeignKey(
                null=True, on_delete=django.db.models.deletion.CASCADE, related_name="+", to="crm.client"
            ),
        ),
        migrations.AddField(
            model_name="accountingsync",
            name="event",
            field=models.ForeignKey(
                null=True, on_delete=django.db.models.deletion.CASCADE, related_name="+", to="events.event"
            ),
        ),
        migrations.AddField(
            model_name="accountingsync",
            name="invoice",
            field=models.ForeignKey(
                null=True, on_delete=django.db.models.deletion.CASCADE, related_name="+", to="billing.invoice"
            ),
        ),
        migrations.AddField(
            model_name="accountingsync",
            name="organisation",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.CASCADE,
                related_name="syncs",
                to="accounting.accountingorganisation",
            ),
        ),
        migrations.AddConstraint(
            model_name="accountingorganisation",
            constraint=models.UniqueConstraint(
                fields=("business", "provider", "remote_id"), name="accounting_organisation_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="accountingconnection",
            constraint=models.UniqueConstraint(fields=("business",), name="one_accounting_connection_per_business"),
        ),
        migrations.AddIndex(
            model_name="accountingsync",
            index=models.Index(fields=["organisation", "status", "-created_at"], name="accounting__organis_1aa722_idx"),
        ),
        migrations.AddIndex(
            model_name="accountingsync",
            index=models.Index(fields=["business", "status", "-created_at"], name="accounting__busines_955dde_idx"),
        ),
        migrations.AddConstraint(
            model_name="accountingsync",
            constraint=models.UniqueConstraint(fields=("organisation", "source_id"), name="one_sync_per_record"),
        ),
    ]
