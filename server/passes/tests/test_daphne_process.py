"""Passes through a real Daphne process, whose Redis server is never started."""

from datetime import timedelta

import httpx
import pytest
from django.utils import timezone

from dev.processes import ProcessGroup

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def http_client(tmp_path):
    with ProcessGroup(tmp_path) as processes:
        base_url = f"http://127.0.0.1:{processes.start_web_server()}"
        with httpx.Client(base_url=base_url, timeout=60, trust_env=False) as client:
            yield client


def test_passes_work_while_redis_is_down(http_client):
    assert http_client.get("/health").json()["broker"] == "down"
    fields = {
        "renterName": "Sample Renter",
        "expiresAt": (timezone.now() + timedelta(days=1)).isoformat(),
        "installId": "00000000-0000-4000-8000-000000000001",
    }

    created_pass = http_client.post("/passes", data=fields, files={"files": b"manifest"}).json()
    path = f"/passes/{created_pass['serverPassId']}"
    file_response = http_client.get(f"{path}/files/0")
    http_client.delete(path, headers={"Authorization": f"Bearer {created_pass['ownerSecret']}"})

    assert (file_response.content, http_client.get(path).status_code) == (b"manifest", 410)


def test_malformed_multipart_body_is_parsed_by_django_only(http_client):
    # Twisted's parser would answer with an empty body.
    response = http_client.post(
        "/passes", content=b"malformed", headers={"Content-Type": "multipart/form-data"}
    )

    assert (response.status_code, response.json()["code"]) == (400, "invalid_request")
