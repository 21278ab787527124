import uuid

from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="RentalPass",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("owner_install_id", models.UUIDField()),
                ("owner_secret_hash", models.CharField(max_length=64)),
                ("renter_name", models.CharField(max_length=80)),
                ("file_count", models.PositiveSmallIntegerField()),
                ("expires_at", models.DateTimeField()),
                ("revoked_at", models.DateTimeField(null=True)),
                ("purged_at", models.DateTimeField(null=True)),
                ("view_count", models.PositiveBigIntegerField(default=0)),
                ("last_viewed_at", models.DateTimeField(null=True)),
            ],
            options={
                "indexes": [
                    models.Index(
                        fields=["owner_install_id", "expires_at"], name="pass_install_expiry"
                    ),
                    models.Index(
                        condition=models.Q(("purged_at", None)),
                        fields=["expires_at"],
                        name="pass_unpurged_expiry",
                    ),
                ],
            },
        ),
    ]
