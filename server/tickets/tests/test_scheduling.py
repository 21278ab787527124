from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from django.db import connection, transaction
from django.utils import timezone

from tickets.models import Subscription
from tickets.records import Licence
from tickets.scheduling import claim_due_subscriptions, get_retry_delay
from tickets.services import save_subscription
from tickets.tests.clock import advance_time, run_scheduler_after
from tickets.tests.phone import EMPTY_LICENCE_NUMBER

pytestmark = pytest.mark.django_db


def create_subscriptions(subscription_count):
    licence = Licence(EMPTY_LICENCE_NUMBER, "1990-01-01")
    return [save_subscription(f"{index:064}", licence, []) for index in range(subscription_count)]


@pytest.mark.parametrize("licence_number", [EMPTY_LICENCE_NUMBER, "123456789"])
@pytest.mark.parametrize(("elapsed_hours", "expected_check_count"), [(23.9, 1), (24, 2)])
def test_answered_check_repeats_after_24_hours(
    phone, licence_requests, licence_number, elapsed_hours, expected_check_count
):
    phone.opt_in(licenceNo=licence_number)
    run_scheduler_after(hours=24)

    run_scheduler_after(hours=elapsed_hours)

    assert len(licence_requests) == expected_check_count


@pytest.mark.parametrize(("elapsed_minutes", "expected_check_count"), [(14, 1), (15, 2)])
def test_failed_check_repeats_after_15_minutes(
    phone, licence_requests, elapsed_minutes, expected_check_count
):
    phone.opt_in(licenceNo="000000005")
    run_scheduler_after(hours=24)

    run_scheduler_after(minutes=elapsed_minutes)

    assert len(licence_requests) == expected_check_count


@pytest.mark.parametrize(("failure_count", "expected_minutes"), [(2, 30), (5, 360), (1000, 360)])
def test_retry_delay_grows_to_six_hours(failure_count, expected_minutes):
    assert get_retry_delay(failure_count) == timedelta(minutes=expected_minutes)


def test_first_checks_are_spread_over_the_day():
    subscriptions = create_subscriptions(150)

    quarter_indexes = {
        (subscription.next_check_at - subscription.last_active_at) // timedelta(hours=6)
        for subscription in subscriptions
    }

    assert quarter_indexes == {0, 1, 2, 3}


def test_one_scheduler_run_queues_ten_seconds_of_the_rate_limit(licence_requests, settings):
    settings.ALERT_CHECKS_PER_MINUTE = 18
    create_subscriptions(5)

    run_scheduler_after(hours=24)

    assert len(licence_requests) == 3


def test_longest_overdue_subscription_is_claimed_first():
    overdue_id = create_subscriptions(3)[1].pk
    advance_time(hours=24)
    Subscription.objects.filter(pk=overdue_id).update(
        next_check_at=timezone.now() - timedelta(days=2)
    )

    assert claim_due_subscriptions(batch_size=1) == [overdue_id]


@pytest.mark.parametrize(("elapsed_minutes", "expected_claim_count"), [(9, 0), (10, 1)])
def test_lease_lasts_ten_minutes(elapsed_minutes, expected_claim_count):
    create_subscriptions(1)
    advance_time(hours=24)
    claim_due_subscriptions(batch_size=1)

    advance_time(minutes=elapsed_minutes)

    assert len(claim_due_subscriptions(batch_size=1)) == expected_claim_count


@pytest.mark.parametrize("batch_size", [1, 30])
def test_query_count_does_not_depend_on_batch_size(django_assert_num_queries, batch_size):
    create_subscriptions(30)
    advance_time(hours=24)

    # SAVEPOINT, SELECT, UPDATE, RELEASE SAVEPOINT
    with django_assert_num_queries(4):
        claim_due_subscriptions(batch_size)


@pytest.mark.django_db(transaction=True)
def test_concurrent_claims_get_different_subscriptions():
    def claim_on_another_connection():
        try:
            return claim_due_subscriptions(batch_size=2)
        finally:
            connection.close()

    all_ids = [subscription.pk for subscription in create_subscriptions(2)]
    advance_time(hours=24)

    with ThreadPoolExecutor() as executor, transaction.atomic():
        first_ids = claim_due_subscriptions(batch_size=1)
        second_ids = executor.submit(claim_on_another_connection).result(timeout=30)

    assert sorted(first_ids + second_ids) == all_ids
