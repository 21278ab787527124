import logging

import pytest
from cryptography.fernet import Fernet
from django.core.exceptions import ImproperlyConfigured
from django.db import connection

from dev.fake_portal.routes import create_json_response
from tickets.encryption import create_cipher
from tickets.models import Subscription
from tickets.tests.clock import run_scheduler_after

LICENCE_FIELDS = {
    "licenceNo": "987654321",
    "dob": "1990-01-01",
    "controlNo": "5550001234",
    "originalIssueDate": "2011-03-04",
}


def find_licence_values(text):
    return [value for value in LICENCE_FIELDS.values() if value in text]


def dump_database():
    rows = []
    with connection.cursor() as cursor:
        for table_name in connection.introspection.table_names():
            cursor.execute(f'SELECT * FROM "{table_name}"')
            rows += cursor.fetchall()
    return repr(rows)


def test_database_has_no_licence_details_in_plaintext(phone):
    assert phone.opt_in(**LICENCE_FIELDS).status_code == 200

    assert find_licence_values(dump_database()) == []


def test_database_has_no_ticket_number_in_plaintext(phone):
    assert phone.opt_in(knownTicketNos=["T 0000104"]).status_code == 200

    assert "T 0000104" not in dump_database()


def test_database_has_no_device_token(phone, pending_message):
    assert phone.device_token not in dump_database()


@pytest.mark.parametrize(
    "echo_request",
    [
        lambda body: create_json_response([]),
        lambda body: create_json_response(body),
        lambda body: create_json_response(body, status_code=400),
        lambda body: create_json_response([{**body, "courtDate": body["driversLicNo"]}]),
    ],
    ids=["success", "object", "error-status", "invalid-ticket"],
)
def test_licence_details_reach_no_log(phone, portal, caplog, echo_request):
    caplog.set_level(logging.DEBUG)
    portal.routes["POST /api/traffic-tickets"] = lambda _, request: echo_request(request.body)

    phone.look_up_tickets(**LICENCE_FIELDS)
    phone.opt_in(**LICENCE_FIELDS)
    run_scheduler_after(hours=24)

    assert "/api/traffic-tickets" in caplog.text
    assert find_licence_values(caplog.text) == []


def test_unhandled_error_logs_and_mails_no_licence_details(
    phone, caplog, mailoutbox, monkeypatch, settings
):
    def raise_error(licence):
        raise RuntimeError(licence)

    settings.ADMINS = [("admin@example.com", "admin@example.com")]
    monkeypatch.setattr("tickets.views.fetch_tickets", raise_error)
    phone.client.raise_request_exception = False

    phone.look_up_tickets(**LICENCE_FIELDS)

    assert "RuntimeError" in caplog.text
    assert (find_licence_values(caplog.text), mailoutbox) == ([], [])


def test_check_re_encrypts_with_the_first_key(phone, settings):
    phone.opt_in(**LICENCE_FIELDS)
    new_key = Fernet.generate_key()
    settings.LICENCE_ENCRYPTION_KEYS = [new_key, *settings.LICENCE_ENCRYPTION_KEYS]

    run_scheduler_after(hours=24)

    settings.LICENCE_ENCRYPTION_KEYS = [new_key]
    assert Subscription.objects.get().licence.licence_number == "987654321"


def test_opt_out_works_after_the_key_is_lost(phone, pending_message, settings):
    settings.LICENCE_ENCRYPTION_KEYS = [Fernet.generate_key()]

    phone.opt_out()

    assert Subscription.objects.count() == 0


@pytest.mark.parametrize("keys", [[], ["too-short"]])
def test_invalid_encryption_keys_name_the_setting(settings, keys):
    settings.LICENCE_ENCRYPTION_KEYS = keys

    with pytest.raises(ImproperlyConfigured, match="LICENCE_ENCRYPTION_KEYS"):
        create_cipher()
