from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import patch

import pytest
from django.core.cache import cache
from django.db import connection
from django.utils import timezone

from core.throttling import CounterThrottle, increment_counter
from passes.tests.factories import OWNER_HEADERS, RentalPassFactory


@pytest.fixture(autouse=True)
def low_rates():
    with patch.dict(CounterThrottle.THROTTLE_RATES, pass_install="2/hour", pass_address="4/hour"):
        yield


@pytest.fixture(autouse=True)
def clear_counters(db):
    # The flush after a transactional test skips the cache table, which has no model.
    cache.clear()


def advance_clock(**duration):
    return patch("django.utils.timezone.now", return_value=timezone.now() + timedelta(**duration))


def list_counter_keys():
    with connection.cursor() as cursor:
        return [key for (key,) in cursor.execute("SELECT cache_key FROM cache")]


def test_install_is_throttled_at_its_rate(post_pass):
    assert [post_pass().status_code for _ in range(3)] == [201, 201, 429]


def test_address_is_throttled_across_installs(post_pass):
    responses = [post_pass(headers={"X-Install-Id": str(index)}) for index in range(5)]

    assert [response.status_code for response in responses] == [201, 201, 201, 201, 429]


def test_throttled_response_gives_the_remaining_time(post_pass):
    post_pass()
    post_pass()

    with advance_clock(minutes=50):
        response = post_pass()

    assert response.json()["code"] == "throttled"
    assert 500 < int(response.headers["Retry-After"]) <= 600


def test_next_window_starts_a_new_count(post_pass):
    post_pass()
    post_pass()

    with advance_clock(hours=1):
        assert [post_pass().status_code for _ in range(3)] == [201, 201, 429]


def test_throttled_install_can_still_revoke(api_client, post_pass):
    for _ in range(5):
        post_pass()

    response = api_client.delete(f"/passes/{RentalPassFactory().id}", headers=OWNER_HEADERS)

    assert response.status_code == 204


def test_new_counter_deletes_expired_counters():
    increment_counter("expired", timedelta(hours=1))

    with advance_clock(hours=1):
        increment_counter("new", timedelta(hours=1))

    assert list_counter_keys() == ["new"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_are_each_counted():
    def count_request(request_index):
        request_count, _ = increment_counter("client", timedelta(hours=1))
        connection.close()
        return request_count

    with ThreadPoolExecutor(8) as executor:
        assert sorted(executor.map(count_request, range(40))) == list(range(1, 41))
