import random
from datetime import datetime, timedelta

import pytest
from asgiref.sync import async_to_sync
from django.core.files.storage import default_storage
from django.utils import timezone

from passes import services
from passes.errors import PassInactive
from passes.tests.factories import RentalPassFactory


@async_to_sync
async def read_stream(response):
    return b"".join([block async for block in response])


def test_file_is_returned_as_raw_bytes(api_client):
    path = f"/passes/{RentalPassFactory().id}/files/1"

    response = api_client.get(path, headers={"Accept": "application/octet-stream"})

    assert response.content == b"ciphertext 1"
    assert response.headers["Content-Type"] == "application/octet-stream"


def test_large_file_is_streamed_whole(api_client, post_pass):
    content = random.randbytes(3_000_001)
    pass_id = post_pass([b"manifest", content]).json()["serverPassId"]

    response = api_client.get(f"/passes/{pass_id}/files/1")

    assert (read_stream(response), response.headers["Content-Length"]) == (content, "3000001")


def test_response_carries_the_server_time(api_client):
    response = api_client.get(f"/passes/{RentalPassFactory().id}/files/0")

    server_time = datetime.fromisoformat(response.headers["X-Server-Time"])
    assert abs(timezone.now() - server_time) < timedelta(minutes=1)


@pytest.mark.parametrize("file_index", [2, -1, 10**30])
def test_index_out_of_range_returns_404(api_client, file_index):
    response = api_client.get(f"/passes/{RentalPassFactory().id}/files/{file_index}")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.django_db
def test_revoke_during_a_read_raises_pass_inactive():
    rental_pass = RentalPassFactory()
    services.revoke_pass(services.get_pass(rental_pass.id))

    with pytest.raises(PassInactive):
        services.open_pass_file(rental_pass, 1)


def test_missing_file_of_an_active_pass_is_a_server_error(api_client):
    api_client.raise_request_exception = False
    rental_pass = RentalPassFactory()
    default_storage.delete(rental_pass.file_keys[1])

    assert api_client.get(f"/passes/{rental_pass.id}/files/1").status_code == 500


def test_files_use_the_configured_storage(api_client, post_pass, settings, list_stored_files):
    settings.STORAGES = {"default": {"BACKEND": "django.core.files.storage.InMemoryStorage"}}
    pass_id = post_pass().json()["serverPassId"]

    response = api_client.get(f"/passes/{pass_id}/files/1")

    assert (response.content, list_stored_files()) == (b"page", [])
