from datetime import timedelta
from unittest.mock import patch

import pytest
from django.core.files.storage import FileSystemStorage

from passes.models import RentalPass
from passes.tasks import purge_expired_passes


@pytest.fixture
def failing_storage(api_client):
    """Writes file 1, then raises, as a full disk does."""
    api_client.raise_request_exception = False
    original_save = FileSystemStorage.save

    def save_file(storage, name, content):
        original_save(storage, name, content)
        if name.endswith("-1"):
            raise OSError

    with patch.object(FileSystemStorage, "save", save_file):
        yield


@pytest.mark.usefixtures("failing_storage")
def test_storage_failure_leaves_no_row_or_file(post_pass, list_stored_files):
    response = post_pass([b"manifest", b"page 1", b"page 2"])

    assert response.status_code == 500
    assert (RentalPass.objects.count(), list_stored_files()) == (0, [])


@pytest.mark.usefixtures("failing_storage")
def test_purge_deletes_files_that_a_failed_upload_could_not(post_pass, list_stored_files):
    with patch.object(FileSystemStorage, "delete", side_effect=OSError):
        post_pass()
    assert len(list_stored_files()) == 2

    purge_expired_passes()

    assert list_stored_files() == []


def test_rejected_upload_leaves_no_row_or_file(post_pass, list_stored_files):
    post_pass(duration=timedelta(days=91))

    assert (RentalPass.objects.count(), list_stored_files()) == (0, [])
