from django.db import migrations, models

import tureen.core.models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="MockCompany",
            fields=[
                ("id", models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name="ID")),
                ("provider", models.TextField()),
                ("name", models.TextField()),
                ("country", models.TextField()),
                ("currency", models.TextField()),
                ("rows_by_entity", models.JSONField(default=dict)),
            ],
        ),
        migrations.CreateModel(
            name="MockGrant",
            fields=[
                ("id", models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name="ID")),
                ("code", models.TextField(default=tureen.core.models.generate_link_token)),
                ("access_token", models.TextField(default=tureen.core.models.generate_link_token)),
                ("refresh_token", models.TextField(default=tureen.core.models.generate_link_token)),
                ("companies", models.ManyToManyField(to="mock_accounting.mockcompany")),
            ],
        ),
    ]
