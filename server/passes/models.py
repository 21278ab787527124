import uuid

from django.db import models
from django.utils import timezone

from passes.limits import MAX_RENTER_NAME_LENGTH

MANIFEST_FILE_INDEX = 0


class RentalPassQuerySet(models.QuerySet["RentalPass"]):
    def active(self) -> "RentalPassQuerySet":
        return self.filter(revoked_at=None, expires_at__gt=timezone.now())

    def awaiting_purge(self) -> "RentalPassQuerySet":
        return self.filter(purged_at=None).exclude(revoked_at=None, expires_at__gt=timezone.now())


class RentalPass(models.Model):
    """A row outlives its files, so that a link answers 410 and the owner still sees activity."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    owner_install_id = models.UUIDField()
    owner_secret_hash = models.CharField(max_length=64)
    renter_name = models.CharField(max_length=MAX_RENTER_NAME_LENGTH)
    file_count = models.PositiveSmallIntegerField()
    expires_at = models.DateTimeField()
    revoked_at = models.DateTimeField(null=True)
    purged_at = models.DateTimeField(null=True)
    view_count = models.PositiveBigIntegerField(default=0)
    last_viewed_at = models.DateTimeField(null=True)

    objects = RentalPassQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(name="pass_install_expiry", fields=["owner_install_id", "expires_at"]),
            models.Index(
                name="pass_unpurged_expiry",
                fields=["expires_at"],
                condition=models.Q(purged_at=None),
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def is_active(self) -> bool:
        return self.revoked_at is None and self.expires_at > timezone.now()

    @property
    def file_keys(self) -> list[str]:
        """The storage name of each file, by file index."""
        return [f"passes/{self.id.hex[:2]}/{self.id}-{index}" for index in range(self.file_count)]
