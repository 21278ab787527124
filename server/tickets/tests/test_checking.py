import pytest

from dev.fake_portal.state import Mode
from tickets import checking
from tickets.models import AlertMessage, Subscription
from tickets.portal import fetch_tickets
from tickets.tasks import check_subscription
from tickets.tests.clock import run_scheduler_after
from tickets.tests.phone import EMPTY_LICENCE_NUMBER, SAMPLE_LICENCE_NUMBER


@pytest.fixture
def run_during_check(monkeypatch):
    """Registers a callback to run between a check's portal call and its transaction."""

    def register_callback(callback):
        def fetch_then_run_callback(licence):
            tickets = fetch_tickets(licence)
            callback()
            return tickets

        monkeypatch.setattr(checking, "fetch_tickets", fetch_then_run_callback)

    return register_callback


def test_each_new_ticket_creates_one_message(phone, portal):
    phone.opt_in()
    portal.state.add_ticket(EMPTY_LICENCE_NUMBER)
    portal.state.add_ticket(EMPTY_LICENCE_NUMBER)

    run_scheduler_after(hours=24)

    assert len(phone.list_messages()) == 2


def test_acknowledged_ticket_does_not_alert_again(phone, pending_message):
    phone.acknowledge_message(pending_message)

    run_scheduler_after(hours=24)

    assert phone.list_messages() == []


def test_ticket_that_the_portal_omits_for_a_day_does_not_alert_again(
    phone, portal, pending_message
):
    tickets = portal.state.tickets_by_licence.pop(EMPTY_LICENCE_NUMBER)
    run_scheduler_after(hours=24)

    portal.state.tickets_by_licence[EMPTY_LICENCE_NUMBER] = tickets
    run_scheduler_after(hours=24)

    assert len(phone.list_messages()) == 1


def test_phone_offline_for_a_week_gets_each_ticket_once(phone, portal):
    phone.opt_in()

    for day_index in range(7):
        if day_index in (0, 4):
            portal.state.add_ticket(EMPTY_LICENCE_NUMBER)
        run_scheduler_after(hours=24)

    assert len(phone.list_messages()) == 2


def test_two_phones_on_one_licence_each_get_one_message(phone, other_phone, portal):
    phone.opt_in()
    other_phone.opt_in()
    portal.state.add_ticket(EMPTY_LICENCE_NUMBER)

    run_scheduler_after(hours=24)
    run_scheduler_after(hours=24)

    assert (len(phone.list_messages()), len(other_phone.list_messages())) == (1, 1)


def test_ticket_known_to_one_phone_still_alerts_the_other(phone, other_phone, portal):
    ticket = portal.state.add_ticket(EMPTY_LICENCE_NUMBER)
    phone.opt_in(knownTicketNos=[ticket.ticket_number])
    other_phone.opt_in()

    run_scheduler_after(hours=24)

    assert (len(phone.list_messages()), len(other_phone.list_messages())) == (0, 1)


def test_check_without_new_tickets_counts_as_successful(phone):
    phone.opt_in()

    run_scheduler_after(hours=24)

    assert phone.opt_in().json()["lastSuccessfulCheckAt"] is not None


@pytest.mark.parametrize("licence_number", ["000000005", "000000006", "123456789"])
def test_failed_or_unmatched_check_does_not_count_as_successful(phone, licence_number):
    phone.opt_in(licenceNo=licence_number)

    run_scheduler_after(hours=24)

    assert phone.opt_in(licenceNo=licence_number).json() == {"lastSuccessfulCheckAt": None}


def test_ticket_issued_during_a_portal_outage_alerts_afterwards(phone, portal):
    phone.opt_in()
    portal.state.add_ticket(EMPTY_LICENCE_NUMBER)
    portal.state.set_mode(EMPTY_LICENCE_NUMBER, Mode.FAILING)
    run_scheduler_after(hours=24)

    portal.state.set_mode(EMPTY_LICENCE_NUMBER, Mode.NORMAL)
    run_scheduler_after(minutes=15)

    assert len(phone.list_messages()) == 1


def test_failed_outbox_write_leaves_the_tickets_unseen(phone, monkeypatch):
    def raise_error(messages):
        raise RuntimeError("outbox write failed")

    phone.opt_in(licenceNo=SAMPLE_LICENCE_NUMBER)
    monkeypatch.setattr(AlertMessage.objects, "bulk_create", raise_error)

    with pytest.raises(RuntimeError, match="outbox write failed"):
        run_scheduler_after(hours=24)

    assert Subscription.objects.get().known_ticket_numbers == []


def test_opt_out_during_a_check_leaves_no_rows(phone, run_during_check):
    phone.opt_in(licenceNo=SAMPLE_LICENCE_NUMBER)
    run_during_check(phone.opt_out)

    run_scheduler_after(hours=24)

    assert (Subscription.objects.count(), AlertMessage.objects.count()) == (0, 0)


def test_licence_change_during_a_check_discards_the_result(phone, run_during_check):
    phone.opt_in(licenceNo=SAMPLE_LICENCE_NUMBER)
    run_during_check(lambda: phone.opt_in(licenceNo=EMPTY_LICENCE_NUMBER))

    run_scheduler_after(hours=24)

    assert phone.list_messages() == []


def test_check_queued_before_opt_out_does_not_call_the_portal(phone, licence_requests):
    phone.opt_in()
    subscription_id = Subscription.objects.get().pk
    phone.opt_out()

    check_subscription(subscription_id)

    assert licence_requests == []


def test_message_is_stored_while_redis_is_down(phone, settings, closed_port):
    channel_layer = settings.CHANNEL_LAYERS["default"]
    unreachable_config = {"hosts": [f"redis://127.0.0.1:{closed_port}"]}
    settings.CHANNEL_LAYERS = {"default": {**channel_layer, "CONFIG": unreachable_config}}
    phone.opt_in(licenceNo=SAMPLE_LICENCE_NUMBER)

    run_scheduler_after(hours=24)

    assert len(phone.list_messages()) == 3
