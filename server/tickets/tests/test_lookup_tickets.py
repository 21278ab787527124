import pytest

from tickets.tests.phone import EMPTY_LICENCE_NUMBER, SAMPLE_TICKET_NUMBERS


def get_ticket_numbers(response):
    return [ticket["ticketNo"] for ticket in response.json()]


def test_returns_tickets_in_the_portal_order(phone):
    assert get_ticket_numbers(phone.look_up_tickets()) == ["0000104", "0000098", "0000031"]


def test_licence_without_tickets_returns_an_empty_list(phone):
    assert phone.look_up_tickets(licenceNo=EMPTY_LICENCE_NUMBER).json() == []


def test_reads_every_page(phone):
    response = phone.look_up_tickets(licenceNo="000000002")

    assert len(set(get_ticket_numbers(response))) == 45


@pytest.mark.parametrize(
    "fields",
    [
        {"licenceNo": "000-000-001"},
        {"licenceNo": " 000 000 001\n"},
        {"licenceNo": "000.000.001"},
        {"licenceNo": "000\u2013000\u2011001"},
        {"licenceNo": "\u202d000\u00a0000\u202f001\u202c"},
        {"dob": " 1990-01-01 "},
        {"controlNo": "", "originalIssueDate": " "},
        {"controlNo": None, "originalIssueDate": None},
    ],
)
def test_accepts_fields_as_typed_or_pasted(phone, fields):
    assert get_ticket_numbers(phone.look_up_tickets(**fields)) == SAMPLE_TICKET_NUMBERS


def test_control_number_and_original_issue_date_reach_the_portal(phone):
    response = phone.look_up_tickets(
        licenceNo="000000003", controlNo="00000 00003", originalIssueDate="2010-01-01"
    )

    assert get_ticket_numbers(response) == ["0000301"]


@pytest.mark.parametrize(
    "fields", [{"licenceNo": "123456789"}, {"dob": "1990-01-02"}, {"licenceNo": "000000003"}]
)
def test_no_match_returns_licence_not_found(phone, fields):
    response = phone.look_up_tickets(**fields)

    assert (response.status_code, response.json()["code"]) == (404, "licence_not_found")


@pytest.mark.parametrize("licence_number", ["00000001", "0000000001", "OOO000001", "٠٠٠٠٠٠٠٠١"])
def test_invalid_licence_number_error_gives_the_digit_count(phone, licence_number):
    response = phone.look_up_tickets(licenceNo=licence_number)

    assert response.json()["fieldErrors"] == {"licenceNo": ["Must be exactly 9 digits."]}


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("licenceNo", ""),
        ("dob", "01/02/1990"),
        ("dob", "1990-02-30"),
        ("controlNo", "123"),
        ("originalIssueDate", "2010"),
    ],
)
def test_invalid_field_is_named(phone, field_name, value):
    response = phone.look_up_tickets(**{field_name: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, [field_name])


@pytest.mark.parametrize("licence_number", ["000000005", "000000006", "000000007"])
def test_failing_portal_returns_portal_unavailable(phone, licence_number):
    response = phone.look_up_tickets(licenceNo=licence_number)

    assert (response.status_code, response.json()["code"]) == (502, "portal_unavailable")


def test_refused_connection_returns_portal_unavailable(phone, settings, closed_port):
    settings.TICKET_PORTAL_URL = f"http://127.0.0.1:{closed_port}"

    assert phone.look_up_tickets().json()["code"] == "portal_unavailable"


def test_stalled_portal_returns_portal_timeout(phone, settings):
    settings.PORTAL_TIMEOUT_SECONDS = 0.1

    response = phone.look_up_tickets(licenceNo="000000004")

    assert (response.status_code, response.json()["code"]) == (504, "portal_timeout")


def test_unset_portal_url_returns_portal_not_configured(phone, settings):
    settings.TICKET_PORTAL_URL = ""

    response = phone.look_up_tickets()

    assert (response.status_code, response.json()["code"]) == (503, "portal_not_configured")


def test_response_is_not_cacheable(phone):
    assert "no-store" in phone.look_up_tickets().headers["Cache-Control"]


def test_61st_request_in_an_hour_is_throttled(phone):
    for _ in range(60):
        phone.look_up_tickets(licenceNo="")

    response = phone.look_up_tickets()

    assert (response.status_code, response.json()["code"]) == (429, "throttled")
