from datetime import timedelta

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "files"
    return settings.MEDIA_ROOT


@pytest.fixture
def list_stored_files(media_root):
    return lambda: [path for path in media_root.rglob("*") if path.is_file()]


@pytest.fixture
def post_pass(api_client):
    def send_request(
        contents=(b"manifest", b"page"), duration=timedelta(days=1), headers=None, **fields
    ):
        form = {
            "renterName": "Sample Renter",
            "expiresAt": (timezone.now() + duration).isoformat(),
            "installId": "00000000-0000-4000-8000-000000000001",
            "files": [SimpleUploadedFile("file", content) for content in contents],
            **fields,
        }
        return api_client.post("/passes", form, format="multipart", headers=headers)

    return send_request
