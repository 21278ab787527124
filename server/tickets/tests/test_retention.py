import pytest

from tickets.models import AlertMessage, Subscription
from tickets.tasks import purge_inactive_subscriptions
from tickets.tests.clock import advance_time, run_scheduler_after
from tickets.tests.phone import Phone


@pytest.mark.parametrize(("inactive_days", "expected_row_counts"), [(179, (1, 1)), (180, (0, 0))])
def test_subscription_and_messages_are_deleted_after_180_inactive_days(
    pending_message, inactive_days, expected_row_counts
):
    advance_time(days=inactive_days)

    purge_inactive_subscriptions()

    assert (Subscription.objects.count(), AlertMessage.objects.count()) == expected_row_counts


@pytest.mark.parametrize("send_request", [Phone.opt_in, Phone.list_messages])
def test_request_from_the_phone_counts_as_activity(phone, send_request):
    phone.opt_in()
    advance_time(days=100)
    send_request(phone)
    advance_time(days=100)

    purge_inactive_subscriptions()

    assert Subscription.objects.count() == 1


def test_server_check_does_not_count_as_activity(phone):
    phone.opt_in()
    run_scheduler_after(days=180)

    purge_inactive_subscriptions()

    assert Subscription.objects.count() == 0


def test_purge_continues_past_one_batch(phone, other_phone, monkeypatch):
    monkeypatch.setattr("tickets.services.PURGE_BATCH_SIZE", 1)
    phone.opt_in()
    other_phone.opt_in()
    advance_time(days=180)

    purge_inactive_subscriptions()

    assert Subscription.objects.count() == 0
