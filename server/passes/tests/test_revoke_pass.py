import uuid
from unittest.mock import patch

import pytest
from django.core.files.storage import FileSystemStorage

from passes.models import RentalPass
from passes.tests.factories import OWNER_HEADERS, OWNER_SECRET, RentalPassFactory


@pytest.fixture
def pass_path(db):
    return f"/passes/{RentalPassFactory().id}"


def test_revoked_pass_returns_410(api_client, pass_path):
    api_client.delete(pass_path, headers=OWNER_HEADERS)

    assert api_client.get(pass_path).status_code == 410


def test_revoke_deletes_the_files_and_the_name(api_client, pass_path, list_stored_files):
    api_client.delete(pass_path, headers=OWNER_HEADERS)

    assert (list_stored_files(), RentalPass.objects.get().renter_name) == ([], "")


def test_revoke_is_idempotent(api_client, pass_path):
    responses = [api_client.delete(pass_path, headers=OWNER_HEADERS) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]


def test_revoke_ends_access_while_the_storage_is_failing(api_client, pass_path):
    with patch.object(FileSystemStorage, "delete", side_effect=OSError):
        response = api_client.delete(pass_path, headers=OWNER_HEADERS)

    assert (response.status_code, api_client.get(f"{pass_path}/files/1").status_code) == (204, 410)


@pytest.mark.parametrize(
    ("headers", "expected_code"),
    [
        ({}, "not_authenticated"),
        ({"Authorization": f"Basic {OWNER_SECRET}"}, "not_authenticated"),
        ({"Authorization": "Bearer"}, "authentication_failed"),
        ({"Authorization": "Bearer wrong-secret"}, "authentication_failed"),
        ({"Authorization": "Bearer sécret"}, "authentication_failed"),
    ],
)
def test_wrong_secret_revokes_nothing(api_client, pass_path, headers, expected_code):
    response = api_client.delete(pass_path, headers=headers)

    assert (response.status_code, response.json()["code"]) == (401, expected_code)
    assert api_client.get(f"{pass_path}/files/1").content == b"ciphertext 1"


def test_secret_of_another_pass_is_refused(api_client, pass_path, post_pass):
    other_secret = post_pass().json()["ownerSecret"]

    response = api_client.delete(pass_path, headers={"Authorization": f"Bearer {other_secret}"})

    assert response.status_code == 401


def test_unknown_id_returns_404(api_client):
    response = api_client.delete(f"/passes/{uuid.uuid4()}", headers=OWNER_HEADERS)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
