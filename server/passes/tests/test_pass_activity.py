from datetime import datetime

import pytest
from django.utils import timezone

from passes.tasks import purge_expired_passes
from passes.tests.factories import OWNER_HEADERS, RentalPassFactory


def get_activity(api_client, rental_pass):
    return api_client.get(f"/passes/{rental_pass.id}/activity", headers=OWNER_HEADERS).json()


def test_unopened_pass_has_no_views(api_client):
    assert get_activity(api_client, RentalPassFactory()) == {"viewCount": 0, "lastViewedAt": None}


def test_manifest_request_counts_as_a_view(api_client):
    rental_pass = RentalPassFactory(view_count=1)
    request_time = timezone.now()

    api_client.get(f"/passes/{rental_pass.id}/files/0")

    activity = get_activity(api_client, rental_pass)
    assert activity["viewCount"] == 2
    assert datetime.fromisoformat(activity["lastViewedAt"]) >= request_time


@pytest.mark.parametrize(
    ("method", "path_suffix"), [("GET", ""), ("GET", "/files/1"), ("HEAD", "/files/0")]
)
def test_other_requests_do_not_count(api_client, method, path_suffix):
    rental_pass = RentalPassFactory()

    api_client.generic(method, f"/passes/{rental_pass.id}{path_suffix}")

    assert get_activity(api_client, rental_pass)["viewCount"] == 0


@pytest.mark.parametrize("trait", ["expired", "revoked"])
def test_activity_outlives_the_pass(api_client, trait):
    rental_pass = RentalPassFactory(view_count=3, **{trait: True})

    purge_expired_passes()

    assert get_activity(api_client, rental_pass)["viewCount"] == 3


def test_activity_requires_the_owner_secret(api_client):
    response = api_client.get(f"/passes/{RentalPassFactory().id}/activity")

    assert response.status_code == 401
