from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("library", "0002_stored_figures")]

    operations = [
        migrations.AddField("storedcosting", "business_id", models.UUIDField(null=True)),
        migrations.RunSQL(
            "UPDATE library_storedcosting SET business_id = r.business_id FROM library_recipe r WHERE r.id = recipe_id;"
            "DELETE FROM library_storedcosting WHERE business_id IS NULL",
            migrations.RunSQL.noop,
        ),
        migrations.AlterField("storedcosting", "business_id", models.UUIDField()),
    ]
