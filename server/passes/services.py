"""The storage may be a slow object store, so no call to it holds a database connection."""

import logging
import secrets
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from django.core.files import File
from django.core.files.storage import default_storage
from django.db.models import F
from django.utils import timezone
from rest_framework.exceptions import NotFound

from core.hashing import hash_secret
from core.portal import release_database_connection
from passes import errors, limits
from passes.models import RentalPass

OWNER_SECRET_BYTE_COUNT = 32

logger = logging.getLogger(__name__)


def check_limits(install_id: UUID, expires_at: datetime, files: Sequence[File]) -> None:
    if len(files) > limits.MAX_FILE_COUNT:
        raise errors.PassTooManyPages
    if sum(file.size for file in files) > limits.MAX_CIPHERTEXT_BYTES:
        raise errors.PassTooLarge
    min_duration = limits.MIN_DURATION - limits.DURATION_TOLERANCE
    max_duration = limits.MAX_DURATION + limits.DURATION_TOLERANCE
    if not min_duration <= expires_at - timezone.now() <= max_duration:
        raise errors.PassEndOutOfRange
    active_pass_count = RentalPass.objects.active().filter(owner_install_id=install_id).count()
    if active_pass_count >= limits.MAX_ACTIVE_PASSES_PER_INSTALL:
        raise errors.PassLimitReached


def create_pass(
    *, install_id: UUID, renter_name: str, expires_at: datetime, files: Sequence[File]
) -> tuple[RentalPass, str]:
    """Store a pass, and return it with its owner secret."""
    check_limits(install_id, expires_at, files)
    owner_secret = secrets.token_urlsafe(OWNER_SECRET_BYTE_COUNT)
    # The row is committed first: if the process is killed below, the purge finds the files.
    rental_pass = RentalPass.objects.create(
        owner_install_id=install_id,
        owner_secret_hash=hash_secret(owner_secret),
        renter_name=renter_name,
        file_count=len(files),
        expires_at=expires_at,
    )
    release_database_connection()
    try:
        for file_key, file in zip(rental_pass.file_keys, files, strict=True):
            default_storage.save(file_key, file)
    except Exception:
        discard_pass(rental_pass)
        raise
    return rental_pass, owner_secret


def discard_pass(rental_pass: RentalPass) -> None:
    """Undo a failed upload. The row is kept only if the purge task must retry the deletion."""
    revoke_pass(rental_pass)
    if rental_pass.purged_at is not None:
        rental_pass.delete()


def get_pass(pass_id: UUID) -> RentalPass:
    try:
        return RentalPass.objects.get(id=pass_id)
    except RentalPass.DoesNotExist:
        raise errors.PassNotFound from None


def get_active_pass(pass_id: UUID) -> RentalPass:
    rental_pass = get_pass(pass_id)
    if not rental_pass.is_active:
        raise errors.PassInactive
    return rental_pass


def open_pass_file(rental_pass: RentalPass, file_index: int) -> File:
    if file_index >= rental_pass.file_count:
        raise NotFound(f"index must be less than {rental_pass.file_count}.")
    release_database_connection()
    try:
        return default_storage.open(rental_pass.file_keys[file_index])
    except FileNotFoundError:
        # Raises PassInactive if a concurrent revoke deleted the file.
        get_active_pass(rental_pass.id)
        raise


def record_view(rental_pass: RentalPass) -> None:
    RentalPass.objects.filter(id=rental_pass.id).update(
        view_count=F("view_count") + 1, last_viewed_at=timezone.now()
    )


def revoke_pass(rental_pass: RentalPass) -> None:
    if rental_pass.revoked_at is None:
        rental_pass.revoked_at = timezone.now()
        rental_pass.save(update_fields=["revoked_at"])
    if rental_pass.purged_at is None:
        purge_pass(rental_pass)


def purge_pass(rental_pass: RentalPass) -> None:
    """Delete the renter's name and the files. `purged_at` stays unset if the storage fails."""
    release_database_connection()
    try:
        for file_key in rental_pass.file_keys:
            default_storage.delete(file_key)
    except Exception:  # Storage backends share no exception class.
        logger.exception("Deleting the files of pass %s failed.", rental_pass.id)
    else:
        rental_pass.purged_at = timezone.now()
    rental_pass.renter_name = ""
    rental_pass.save(update_fields=["renter_name", "purged_at"])


def purge_inactive_passes() -> None:
    for rental_pass in RentalPass.objects.awaiting_purge():
        purge_pass(rental_pass)
