from unittest.mock import patch

import pytest
from django.core.files.storage import FileSystemStorage

from passes.models import RentalPass
from passes.tasks import purge_expired_passes
from passes.tests.factories import RentalPassFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("trait", ["expired", "revoked"])
def test_purge_deletes_the_files_and_name_of_an_inactive_pass(list_stored_files, trait):
    RentalPassFactory(**{trait: True})

    purge_expired_passes()

    assert (list_stored_files(), RentalPass.objects.get().renter_name) == ([], "")


def test_purge_keeps_an_active_pass(list_stored_files):
    RentalPassFactory()

    purge_expired_passes()

    assert (len(list_stored_files()), RentalPass.objects.get().renter_name) == (2, "Sample Renter")


def test_purge_continues_after_one_pass_fails():
    RentalPassFactory.create_batch(2, expired=True, file_count=1)

    with patch.object(FileSystemStorage, "delete", side_effect=[OSError, None]):
        purge_expired_passes()

    assert RentalPass.objects.filter(purged_at=None).count() == 1


def test_beat_schedules_the_purge(settings):
    task_names = [entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()]

    assert purge_expired_passes.name in task_names
