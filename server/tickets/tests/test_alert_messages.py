import uuid

import pytest

from tickets.tests.clock import run_scheduler_after
from tickets.tests.phone import EMPTY_LICENCE_NUMBER


def test_message_has_no_ticket_details(pending_message):
    assert list(pending_message) == ["id", "createdAt"]


def test_unknown_token_has_no_messages(other_phone, pending_message):
    assert other_phone.list_messages() == []


def test_listing_does_not_remove_a_message(phone, pending_message):
    phone.list_messages()

    assert phone.list_messages() == [pending_message]


def test_oldest_message_is_first(phone, portal, pending_message):
    portal.state.add_ticket(EMPTY_LICENCE_NUMBER)
    run_scheduler_after(hours=24)

    first_message, _ = phone.list_messages()

    assert first_message["id"] == pending_message["id"]


def test_list_is_not_cacheable(phone):
    assert "no-store" in phone.client.get("/alerts/messages").headers["Cache-Control"]


def test_acknowledging_removes_the_message(phone, pending_message):
    phone.acknowledge_message(pending_message)

    assert phone.list_messages() == []


def test_acknowledging_is_idempotent(phone, pending_message):
    status_codes = [phone.acknowledge_message(pending_message).status_code for _ in range(2)]

    assert status_codes == [204, 204]


def test_another_phone_cannot_acknowledge_the_message(phone, other_phone, pending_message):
    other_phone.opt_in()

    other_phone.acknowledge_message(pending_message)

    assert phone.list_messages() == [pending_message]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PUT", "/alerts"),
        ("GET", "/alerts/messages"),
        ("DELETE", f"/alerts/messages/{uuid.UUID(int=1)}"),
    ],
)
@pytest.mark.parametrize(
    "authorization", ["", "Bearer", f"Bearer {'a' * 63}", f"Bearer {'z' * 64}", f"Basic {'a' * 64}"]
)
def test_malformed_token_returns_not_authenticated(api_client, method, path, authorization):
    response = api_client.generic(method, path, headers={"Authorization": authorization})

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")
