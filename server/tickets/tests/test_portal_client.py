import pytest
from django.db import connections

from dev.fake_portal.routes import Response, create_json_response

LICENCE_ROUTE = "POST /api/driver-licences/is-valid"
TICKETS_ROUTE = "POST /api/traffic-tickets"
PORTAL_TICKET = {
    "ticketNo": "0000104",
    "issueDate": "2026-12-24 23:30:00.000",
    "offenceCode": "X000",
    "offenceDesc": "Exceeding speed limit",
    "fineAmount": "10000",
    "demeritPoints": "4",
    "workflowState": "Outstanding",
    "mandatoryCourtApp": "false",
    "courtDate": "2027-02-09 10:00:00.000",
    "courtLocation": "Sample Court",
    "paymentDueDate": "2027-01-14 00:00:00.000",
}


def create_page(ticket_numbers):
    return create_json_response(
        [{**PORTAL_TICKET, "ticketNo": str(number)} for number in ticket_numbers]
    )


def serve_pages(portal, *pages):
    portal.routes[TICKETS_ROUTE] = lambda _, request: pages[int(request.query["page"])]


def serve_ticket(portal, **fields):
    serve_pages(portal, create_json_response([{**PORTAL_TICKET, **fields}]))


def test_maps_every_portal_field(phone, portal):
    serve_ticket(portal)

    assert phone.look_up_tickets().json() == [
        {
            "ticketNo": "0000104",
            "offence": "Exceeding speed limit",
            "fineJmd": "10000.00",
            "demeritPoints": 4,
            "courtDate": "2027-02-09",
            "status": "outstanding",
            "statusText": "Outstanding",
            "paymentDueDate": "2027-01-14",
            "courtLocation": "Sample Court",
            "issueDate": "2026-12-24",
        }
    ]


@pytest.mark.parametrize(
    ("portal_fields", "field_name", "expected"),
    [
        ({"fineAmount": "10,000.50"}, "fineJmd", "10000.50"),
        ({"fineAmount": ""}, "fineJmd", "0.00"),
        ({"demeritPoints": None}, "demeritPoints", 0),
        ({"courtDate": ""}, "courtDate", None),
        ({"courtDate": "2027-02-09"}, "courtDate", "2027-02-09"),
        ({"issueDate": "2026-12-25T04:30:00Z"}, "issueDate", "2026-12-24"),
        ({"courtLocation": " "}, "courtLocation", None),
        ({"workflowState": "PAID "}, "status", "paid"),
        ({"workflowState": "Not Paid"}, "status", "other"),
        ({"workflowState": "Not Paid"}, "statusText", "Not Paid"),
    ],
)
def test_converts_portal_value(phone, portal, portal_fields, field_name, expected):
    serve_ticket(portal, **portal_fields)

    assert phone.look_up_tickets().json()[0][field_name] == expected


@pytest.mark.parametrize(
    "portal_fields",
    [
        {"ticketNo": ""},
        {"fineAmount": "NaN"},
        {"fineAmount": "100,50"},
        {"demeritPoints": "four"},
        {"courtDate": "09/02/2027"},
        {"courtDate": "0001-01-01T00:00:00Z"},
    ],
)
def test_invalid_ticket_fails_the_lookup(phone, portal, portal_fields):
    serve_ticket(portal, **portal_fields)

    assert phone.look_up_tickets().json()["code"] == "portal_unavailable"


def test_missing_fine_fails_the_lookup(phone, portal):
    ticket = {name: value for name, value in PORTAL_TICKET.items() if name != "fineAmount"}
    serve_pages(portal, create_json_response([ticket]))

    assert phone.look_up_tickets().json()["code"] == "portal_unavailable"


@pytest.mark.parametrize(
    "page",
    [
        Response(200),
        Response(200, b"null"),
        Response(200, b"{}"),
        Response(200, b"[null]"),
        Response(200, b"<html>"),
        Response(302, b"[]"),
        Response(404, b"[]"),
        Response(429, b"[]"),
    ],
)
def test_invalid_page_is_not_reported_as_no_tickets(phone, portal, page):
    serve_pages(portal, page)

    assert phone.look_up_tickets().json()["code"] == "portal_unavailable"


@pytest.mark.parametrize("response", [Response(200, b"false"), Response(200, b"{}"), Response(404)])
def test_invalid_licence_response_returns_portal_unavailable(phone, portal, response):
    portal.routes[LICENCE_ROUTE] = lambda *_: response

    assert phone.look_up_tickets().json()["code"] == "portal_unavailable"


def test_failure_on_a_later_page_returns_no_partial_list(phone, portal):
    serve_pages(portal, create_page(range(20)), Response(500))

    assert phone.look_up_tickets().json()["code"] == "portal_unavailable"


def test_empty_page_after_a_full_page_ends_the_list(phone, portal):
    serve_pages(portal, create_page(range(20)), create_page([]))

    assert len(phone.look_up_tickets().json()) == 20


def test_ticket_on_two_pages_is_listed_once(phone, portal):
    serve_pages(portal, create_page(range(20)), create_page([19, 20]))

    assert len(phone.look_up_tickets().json()) == 21


def test_portal_that_ignores_the_page_parameter_fails_the_lookup(phone, portal):
    portal.routes[TICKETS_ROUTE] = lambda *_: create_page(range(20))

    assert phone.look_up_tickets().json()["code"] == "portal_unavailable"


def test_one_timeout_covers_all_pages(phone, portal, settings):
    settings.PORTAL_TIMEOUT_SECONDS = 0.3
    portal.routes[TICKETS_ROUTE] = lambda _, request: create_page(
        f"{request.query['page']}-{index}" for index in range(20)
    )

    assert phone.look_up_tickets().json()["code"] == "portal_timeout"


def test_licence_request_has_full_date_times(phone, licence_requests, settings):
    settings.PORTAL_CALLER_ADDRESS = "127.0.0.1"

    phone.look_up_tickets(controlNo="0000000003", originalIssueDate="2010-01-01")

    assert licence_requests[0].body == {
        "driversLicNo": "000000001",
        "dateOfBirth": "1990-01-01T00:00:00.000Z",
        "controlNo": "0000000003",
        "origLicIssueDate": "2010-01-01T00:00:00.000Z",
        "ipAddress": "127.0.0.1",
    }


def test_client_identifies_itself_truthfully(phone, licence_requests):
    phone.look_up_tickets()

    headers = licence_requests[0].headers
    assert headers["User-Agent"] == "Criss/1.0"
    assert headers.keys().isdisjoint({"Origin", "Referer"})


@pytest.mark.django_db(transaction=True)
def test_no_database_connection_is_held_during_a_portal_call(phone, portal):
    request_thread_database = connections["default"]
    held_connections = []

    def record_held_connection(state, request):
        held_connections.append(request_thread_database.connection)
        return Response(200)

    portal.routes[LICENCE_ROUTE] = record_held_connection

    phone.look_up_tickets()

    assert held_connections == [None]
