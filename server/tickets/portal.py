"""Client for the traffic ticket portal; docs/portals.md describes its requests."""

from itertools import count

import httpx
from asgiref.sync import async_to_sync
from django.conf import settings
from rest_framework.exceptions import NotFound

from core.portal import (
    InvalidPortalResponse,
    open_portal,
    parse_json,
    post_json,
    release_database_connection,
    validate_record,
)
from tickets.portal_serializers import PortalTicketSerializer
from tickets.records import Licence, Ticket

PAGE_SIZE = 20
MIDNIGHT_UTC_SUFFIX = "T00:00:00.000Z"


class LicenceNotFound(NotFound):
    default_code = "licence_not_found"
    default_detail = "No licence matches licenceNo, dob, controlNo and originalIssueDate."


def fetch_tickets(licence: Licence) -> list[Ticket]:
    """Return every ticket, newest first, or raise `LicenceNotFound` or a `PortalError`."""
    release_database_connection()
    return async_to_sync(request_tickets)(licence)


async def request_tickets(licence: Licence) -> list[Ticket]:
    async with open_portal("TICKET_PORTAL_URL") as client:
        # The ticket list alone cannot distinguish an unknown licence from one with no tickets.
        await verify_licence(client, licence)
        return await request_all_pages(client, licence)


async def verify_licence(client: httpx.AsyncClient, licence: Licence) -> None:
    body = build_request_body(licence, date_suffix=MIDNIGHT_UTC_SUFFIX)
    content = await post_json(client, "/api/driver-licences/is-valid", body)
    if not content.strip():
        raise LicenceNotFound
    driver = parse_json(content)
    if not isinstance(driver, dict) or not driver:
        raise InvalidPortalResponse("is-valid did not return a driver object")


async def request_all_pages(client: httpx.AsyncClient, licence: Licence) -> list[Ticket]:
    # A ticket issued between two requests shifts the pages, so a ticket can appear twice.
    tickets_by_number: dict[str, Ticket] = {}
    for page_index in count():
        page = await request_page(client, licence, page_index)
        previous_ticket_count = len(tickets_by_number)
        tickets_by_number.update({ticket.ticket_number: ticket for ticket in page})
        if len(page) < PAGE_SIZE:
            break
        if len(tickets_by_number) == previous_ticket_count:
            raise InvalidPortalResponse(f"page {page_index} repeats an earlier page")
    return list(tickets_by_number.values())


async def request_page(
    client: httpx.AsyncClient, licence: Licence, page_index: int
) -> list[Ticket]:
    path = f"/api/traffic-tickets?page={page_index}&size={PAGE_SIZE}&sort=id,desc"
    records = parse_json(await post_json(client, path, build_request_body(licence)))
    if not isinstance(records, list):
        raise InvalidPortalResponse(f"page {page_index} is not an array")
    serializer = PortalTicketSerializer()
    return [Ticket(**validate_record(serializer, record)) for record in records]


def build_request_body(licence: Licence, date_suffix: str = "") -> dict[str, str | None]:
    issue_date = licence.original_issue_date
    return {
        "driversLicNo": licence.licence_number,
        "dateOfBirth": licence.birth_date + date_suffix,
        "controlNo": licence.control_number,
        "origLicIssueDate": issue_date + date_suffix if issue_date else None,
        "ipAddress": settings.PORTAL_CALLER_ADDRESS,
    }
