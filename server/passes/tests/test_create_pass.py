from datetime import timedelta

import pytest

from core.hashing import hash_secret
from passes.models import RentalPass
from passes.tests.factories import RentalPassFactory

MEBIBYTE = 1024 * 1024
INSTALL_ID = "00000000-0000-4000-8000-000000000001"


def get_error(response):
    return response.status_code, response.json()["code"]


def test_files_are_readable_in_upload_order(api_client, post_pass):
    contents = [b"manifest", b"\r\n--\x00\xff\r\n", bytes(MEBIBYTE)]

    pass_id = post_pass(contents).json()["serverPassId"]

    responses = [api_client.get(f"/passes/{pass_id}/files/{index}") for index in range(3)]
    assert [response.content for response in responses] == contents


def test_returned_secret_revokes_the_pass(api_client, post_pass):
    created_pass = post_pass().json()

    response = api_client.delete(
        f"/passes/{created_pass['serverPassId']}",
        headers={"Authorization": f"Bearer {created_pass['ownerSecret']}"},
    )

    assert response.status_code == 204


def test_only_the_hash_of_the_secret_is_stored(post_pass):
    owner_secret = post_pass().json()["ownerSecret"]

    row = RentalPass.objects.values().get()
    assert row["owner_secret_hash"] == hash_secret(owner_secret)
    assert owner_secret not in str(row)


@pytest.mark.parametrize("renter_name", ["Sámple Rentér", "<img src=x>", "'; --", "R" * 80])
def test_renter_name_is_stored_unchanged(post_pass, renter_name):
    post_pass(renterName=renter_name)

    assert RentalPass.objects.get().renter_name == renter_name


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("renterName", " "),
        ("renterName", "R" * 81),
        ("renterName", "Sample\x00Renter"),
        ("expiresAt", "tomorrow"),
        ("expiresAt", "0001-01-01T00:00:00Z"),
        ("installId", "1"),
        ("files", []),
        ("files", ["text"]),
    ],
)
def test_invalid_field_is_named_in_the_error(post_pass, field_name, value):
    response = post_pass(**{field_name: value})

    assert get_error(response) == (400, "invalid_request")
    assert list(response.json()["fieldErrors"]) == [field_name]


def test_empty_file_is_rejected(post_pass):
    assert get_error(post_pass([b"manifest", b""])) == (400, "invalid_request")


def test_multipart_body_without_a_boundary_is_rejected(api_client):
    response = api_client.post("/passes", b"text", content_type="multipart/form-data")

    assert get_error(response) == (400, "invalid_request")


def test_json_body_is_rejected(api_client):
    response = api_client.post("/passes", {"renterName": "Sample Renter"}, format="json")

    assert get_error(response) == (415, "unsupported_media_type")


@pytest.mark.parametrize("duration", [timedelta(minutes=46), timedelta(days=90, minutes=14)])
def test_end_within_upload_time_and_clock_skew_is_accepted(post_pass, duration):
    assert post_pass(duration=duration).status_code == 201


@pytest.mark.parametrize(
    "duration", [timedelta(days=-1), timedelta(minutes=44), timedelta(days=90, minutes=16)]
)
def test_end_out_of_range_is_rejected(post_pass, duration):
    assert get_error(post_pass(duration=duration)) == (400, "pass_end_out_of_range")


def test_manifest_and_40_pages_are_accepted(post_pass):
    assert post_pass([b"file"] * 41).status_code == 201


@pytest.mark.parametrize("file_count", [42, 150])
def test_more_than_40_pages_are_rejected(post_pass, file_count):
    assert get_error(post_pass([b"file"] * file_count)) == (400, "pass_too_many_pages")


def test_exactly_20_mebibytes_in_41_files_are_accepted(post_pass):
    contents = [bytes(40)] + [bytes(MEBIBYTE // 2 - 1)] * 40

    assert post_pass(contents).status_code == 201


@pytest.mark.parametrize("excess_byte_count", [1, MEBIBYTE])
def test_more_than_20_mebibytes_are_rejected(post_pass, excess_byte_count):
    response = post_pass([bytes(excess_byte_count), bytes(20 * MEBIBYTE)])

    assert get_error(response) == (413, "pass_too_large")


def test_pass_501_of_an_install_is_rejected(post_pass):
    RentalPassFactory.create_batch(500, owner_install_id=INSTALL_ID, file_count=0)

    assert get_error(post_pass()) == (409, "pass_limit_reached")


@pytest.mark.parametrize(
    "attributes",
    [
        {"owner_install_id": INSTALL_ID, "expired": True},
        {"owner_install_id": INSTALL_ID, "revoked": True},
        {"owner_install_id": "00000000-0000-4000-8000-000000000002"},
    ],
)
def test_limit_counts_only_active_passes_of_the_install(post_pass, attributes):
    RentalPassFactory.create_batch(499, owner_install_id=INSTALL_ID, file_count=0)
    RentalPassFactory(**attributes)

    assert post_pass().status_code == 201
