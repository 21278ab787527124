import json
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from dev.fake_portal.certificates import find_certificate
from dev.fake_portal.licences import format_ticket, is_known_licence, matches_licence
from dev.fake_portal.state import Mode, PortalState


@dataclass(frozen=True)
class Request:
    headers: dict[str, str]
    query: dict[str, str]
    body: dict[str, Any]


@dataclass(frozen=True)
class Response:
    status_code: int
    content: bytes = b""
    content_type: str = "application/json"


Route = Callable[[PortalState, Request], Response]

FAILURE_RESPONSES = {
    Mode.FAILING: Response(500, b"<h1>Internal Server Error</h1>", "text/html"),
    Mode.MALFORMED: Response(200, b"<h1>Down for maintenance</h1>", "text/html"),
    Mode.FORBIDDEN: Response(403, b"<h1>Forbidden</h1>", "text/html"),
}


def create_json_response(value: Any, status_code: int = 200) -> Response:
    return Response(status_code, json.dumps(value).encode())


def apply_modes(route: Route, number_field: str) -> Route:
    """Wrap `route` with the failure mode of the number in the body's `number_field`."""

    def handle_request(state: PortalState, request: Request) -> Response:
        number = request.body[number_field]
        state.stall_while_slow(number)
        return FAILURE_RESPONSES.get(state.get_mode(number)) or route(state, request)

    return handle_request


def verify_licence(state: PortalState, request: Request) -> Response:
    if not matches_licence(request.body):
        return Response(200)
    return create_json_response({"driversLicNo": request.body["driversLicNo"]})


def list_tickets(state: PortalState, request: Request) -> Response:
    if not matches_licence(request.body):
        return create_json_response([])
    page_size = int(request.query["size"])
    start_index = int(request.query["page"]) * page_size
    page = state.get_tickets(request.body["driversLicNo"])[start_index : start_index + page_size]
    return create_json_response([format_ticket(ticket) for ticket in page])


def get_certificate(state: PortalState, request: Request) -> Response:
    certificate = find_certificate(request.body)
    if certificate is None:
        return create_json_response({"code": "no_match"}, 404)
    return create_json_response(certificate)


def add_ticket(state: PortalState, request: Request) -> Response:
    licence_number = request.body["licenceNo"]
    if not is_known_licence(licence_number):
        return create_json_response({"message": f"Unknown licenceNo {licence_number}."}, 404)
    return create_json_response(format_ticket(state.add_ticket(licence_number)), 201)


def set_mode(state: PortalState, request: Request) -> Response:
    state.set_mode(request.body["number"], Mode(request.body["mode"]))
    return Response(204)


def get_status(state: PortalState, request: Request) -> Response:
    return create_json_response({"stalledRequestCount": state.stalled_request_count})


ROUTES: dict[str, Route] = {
    "POST /api/driver-licences/is-valid": apply_modes(verify_licence, "driversLicNo"),
    "POST /api/traffic-tickets": apply_modes(list_tickets, "driversLicNo"),
    "POST /api/certificates": apply_modes(get_certificate, "certificateNo"),
    "POST /dev/tickets": add_ticket,
    "POST /dev/mode": set_mode,
    "GET /dev/status": get_status,
}
