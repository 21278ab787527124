from datetime import UTC, datetime

import pytest

from tickets.models import AlertMessage, Subscription
from tickets.tests.clock import run_scheduler_after
from tickets.tests.phone import EMPTY_LICENCE_NUMBER, SAMPLE_LICENCE_NUMBER, SAMPLE_TICKET_NUMBERS


def test_new_subscription_has_no_successful_check(phone):
    response = phone.opt_in()

    assert (response.status_code, response.json()) == (200, {"lastSuccessfulCheckAt": None})


def test_returns_the_last_successful_check(phone):
    phone.opt_in()
    Subscription.objects.update(last_successful_check_at=datetime(2027, 1, 8, 14, 2, tzinfo=UTC))

    assert phone.opt_in().json() == {"lastSuccessfulCheckAt": "2027-01-08T09:02:00-05:00"}


def test_repeated_opt_in_keeps_the_next_check_time(phone):
    phone.opt_in()
    next_check_at = Subscription.objects.get().next_check_at

    phone.opt_in()

    assert Subscription.objects.get().next_check_at == next_check_at


@pytest.mark.parametrize("fields", [{}, {"licenceNo": "900-000-001"}, {"controlNo": "0000000009"}])
def test_opt_in_with_the_same_licence_number_keeps_the_outbox(phone, pending_message, fields):
    phone.opt_in(**fields)
    run_scheduler_after(hours=24)

    assert [message["id"] for message in phone.list_messages()] == [pending_message["id"]]


def test_tickets_known_at_opt_in_never_alert(phone, licence_requests):
    phone.opt_in(licenceNo=SAMPLE_LICENCE_NUMBER, knownTicketNos=SAMPLE_TICKET_NUMBERS)

    run_scheduler_after(hours=24)

    assert (len(licence_requests), phone.list_messages()) == (1, [])


def test_known_ticket_numbers_add_to_the_baseline(phone):
    phone.opt_in(licenceNo=SAMPLE_LICENCE_NUMBER, knownTicketNos=["0000104"])
    phone.opt_in(licenceNo=SAMPLE_LICENCE_NUMBER, knownTicketNos=["0000098"])

    run_scheduler_after(hours=24)

    assert len(phone.list_messages()) == 1


def test_changed_licence_resets_the_baseline(phone):
    phone.opt_in(licenceNo=EMPTY_LICENCE_NUMBER, knownTicketNos=SAMPLE_TICKET_NUMBERS)

    phone.opt_in(licenceNo=SAMPLE_LICENCE_NUMBER, knownTicketNos=["0000104"])
    run_scheduler_after(hours=24)

    assert len(phone.list_messages()) == 2


def test_changed_licence_empties_the_outbox(phone, pending_message):
    phone.opt_in(licenceNo="900000002")

    assert phone.list_messages() == []


def test_changed_licence_has_no_successful_check(phone, pending_message):
    assert phone.opt_in(licenceNo="900000002").json() == {"lastSuccessfulCheckAt": None}


def test_opt_out_deletes_the_subscription_and_its_messages(phone, pending_message):
    phone.opt_out()

    assert (Subscription.objects.count(), AlertMessage.objects.count()) == (0, 0)


def test_opt_out_keeps_another_phone_on_the_same_licence(phone, other_phone, pending_message):
    other_phone.opt_in()

    other_phone.opt_out()

    assert phone.list_messages() == [pending_message]


def test_opt_out_with_an_unknown_token_succeeds(phone):
    response = phone.opt_out()

    assert (response.status_code, response.json()) == (200, {"lastSuccessfulCheckAt": None})


@pytest.mark.parametrize("value", [None, ""])
def test_optional_fields_accept_null_and_blank(phone, value):
    response = phone.opt_in(controlNo=value, originalIssueDate=value, knownTicketNos=value)

    assert response.status_code == 200


@pytest.mark.parametrize("field_name", ["licenceNo", "dob"])
def test_opt_in_requires_field(phone, field_name):
    response = phone.opt_in(**{field_name: None})

    assert response.json()["fieldErrors"] == {
        field_name: ["This field is required when alertsOn is true."]
    }


def test_baseline_cannot_grow_past_its_limit(phone):
    phone.opt_in(knownTicketNos=[str(number) for number in range(5000)])

    response = phone.opt_in(knownTicketNos=["5000"])

    assert response.json()["fieldErrors"] == {
        "knownTicketNos": ["The baseline is limited to 5000 tickets."]
    }


def test_121st_request_in_an_hour_is_throttled(phone):
    for _ in range(120):
        phone.opt_in(licenceNo="")

    response = phone.opt_in()

    assert (response.status_code, response.json()["code"]) == (429, "throttled")
