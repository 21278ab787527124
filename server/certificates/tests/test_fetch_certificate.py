import base64

import pytest

from dev.fake_portal.certificates import SAMPLES_DIRECTORY
from dev.fake_portal.routes import Response, create_json_response

CERTIFICATE_ROUTE = "POST /api/certificates"
VALID_RECORD = {"pdfBase64": "JVBERi0xLjc=", "expiryDate": "2027-09-14", "certificateNo": "F1"}


@pytest.fixture
def fetch_certificate(api_client, portal):
    def send_request(**fields):
        query = {"type": "fitness", "certificateNo": "F0000001", "chassisNo": "NZE161-0000001"}
        return api_client.post("/certificates/fetch", {**query, **fields}, format="json")

    return send_request


@pytest.mark.parametrize(
    ("certificate_type", "certificate_number", "expiry_date"),
    [("fitness", "F0000001", "2027-09-14"), ("registration", "R0000001", "2027-08-31")],
)
def test_returns_pdf_and_expiry_date(
    fetch_certificate, certificate_type, certificate_number, expiry_date
):
    expected_pdf = (SAMPLES_DIRECTORY / f"{certificate_type}.pdf").read_bytes()

    response = fetch_certificate(type=certificate_type, certificateNo=certificate_number)

    assert response.json() == {
        "pdfBase64": base64.b64encode(expected_pdf).decode(),
        "expiryDate": expiry_date,
        "certificateNo": certificate_number,
    }


@pytest.mark.parametrize(
    "fields",
    [
        {"chassisNo": None, "mvId": "0000000101"},
        {"chassisNo": "", "mvId": "0000000101"},
        {"chassisNo": "WRONG-1", "mvId": "0000000101"},
        {"mvId": "999"},
        {"mvId": " "},
    ],
)
def test_one_matching_vehicle_identifier_is_enough(fetch_certificate, fields):
    assert fetch_certificate(**fields).status_code == 200


@pytest.mark.parametrize(
    "fields",
    [
        {"certificateNo": " f0000001\n"},
        {"certificateNo": "F 000\u00a00001"},
        {"certificateNo": "\u202aF0000001\u202c"},
        {"chassisNo": "nze161 \u2013 0000001"},
        {"chassisNo": "NZE161 0000001"},
        {"chassisNo": "ＮＺＥ１６１－０００００01"},
    ],
)
def test_accepts_numbers_as_typed_or_pasted(fetch_certificate, fields):
    assert fetch_certificate(**fields).json()["certificateNo"] == "F0000001"


@pytest.mark.parametrize(
    "fields", [{"certificateNo": "F9999999"}, {"chassisNo": "WRONG-1"}, {"type": "registration"}]
)
def test_no_match_returns_certificate_not_found(fetch_certificate, fields):
    response = fetch_certificate(**fields)

    assert (response.status_code, response.json()["code"]) == (404, "certificate_not_found")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("type", "insurance"),
        ("certificateNo", ""),
        ("certificateNo", "\u200b"),
        ("certificateNo", "F" * 65),
        ("certificateNo", "F\x00"),
        ("chassisNo", None),
    ],
)
def test_invalid_field_is_named(fetch_certificate, field_name, value):
    response = fetch_certificate(**{field_name: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, [field_name])


@pytest.mark.parametrize("certificate_number", ["F0000005", "F0000006", "F0000007"])
def test_failing_portal_returns_portal_unavailable(fetch_certificate, certificate_number):
    response = fetch_certificate(certificateNo=certificate_number)

    assert (response.status_code, response.json()["code"]) == (502, "portal_unavailable")


def test_404_from_a_wrong_portal_url_returns_portal_unavailable(fetch_certificate, settings):
    settings.CERTIFICATE_PORTAL_URL += "/wrong-path"

    assert fetch_certificate().json()["code"] == "portal_unavailable"


@pytest.mark.parametrize(
    "fields",
    [
        {"pdfBase64": base64.b64encode(b"<html>").decode()},
        {"pdfBase64": "not base64"},
        {"pdfBase64": 1},
        {"expiryDate": "2027/AUG"},
        {"certificateNo": None},
    ],
)
def test_invalid_portal_record_returns_portal_unavailable(fetch_certificate, portal, fields):
    portal.routes[CERTIFICATE_ROUTE] = lambda *_: create_json_response({**VALID_RECORD, **fields})

    assert fetch_certificate().json()["code"] == "portal_unavailable"


def test_oversized_portal_response_returns_portal_unavailable(fetch_certificate, portal):
    padded_content = create_json_response(VALID_RECORD).content + b" " * 16 * 1024 * 1024
    portal.routes[CERTIFICATE_ROUTE] = lambda *_: Response(200, padded_content)

    assert fetch_certificate().json()["code"] == "portal_unavailable"


def test_stalled_portal_returns_portal_timeout(fetch_certificate, settings):
    settings.PORTAL_TIMEOUT_SECONDS = 0.1

    response = fetch_certificate(certificateNo="F0000004")

    assert (response.status_code, response.json()["code"]) == (504, "portal_timeout")


def test_unset_portal_url_returns_portal_not_configured(fetch_certificate, settings):
    settings.CERTIFICATE_PORTAL_URL = ""

    response = fetch_certificate()

    assert (response.status_code, response.json()["code"]) == (503, "portal_not_configured")


def test_response_is_not_cacheable(fetch_certificate):
    assert "no-store" in fetch_certificate().headers["Cache-Control"]


def test_61st_request_in_an_hour_is_throttled(fetch_certificate):
    for _ in range(60):
        fetch_certificate(certificateNo="")

    response = fetch_certificate()

    assert (response.status_code, response.json()["code"]) == (429, "throttled")
