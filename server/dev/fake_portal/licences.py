"""Invented licences and their tickets, in the ticket portal's format."""

import re
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from zoneinfo import ZoneInfo

BIRTH_DATE = "1990-01-01"
EMPTY_LICENCE_PATTERN = re.compile(r"9\d{8}")
PAYMENT_PERIOD_DAYS = 21
COURT_DELAY_DAYS = 47


@dataclass(frozen=True)
class FakeTicket:
    ticket_number: str
    offence: str
    fine_jmd: int
    demerit_points: int
    age_days: int
    workflow_state: str = "Outstanding"


def create_ticket_history(ticket_count: int) -> list[FakeTicket]:
    offences = [
        ("Exceeding speed limit", 10_000, 4),
        ("No seat belt", 2_000, 2),
        ("Unlawful parking", 3_000, 0),
        ("Failing to stop at a pedestrian crossing while a pedestrian is crossing", 12_000, 4),
    ]
    unpaid_states = ["Outstanding", "Outstanding", "Court", "Warrant", "Under Review"]
    return [
        FakeTicket(
            f"{2000 - index:07}",
            *offences[index % len(offences)],
            age_days=3 + 14 * index,
            workflow_state=unpaid_states[index] if index < len(unpaid_states) else "Paid",
        )
        for index in range(ticket_count)
    ]


INITIAL_TICKETS = {
    "000000001": [
        FakeTicket("0000104", "Exceeding speed limit", 10_000, 4, age_days=15),
        FakeTicket("0000098", "No seat belt", 2_000, 2, age_days=1),
        FakeTicket("0000031", "Unlawful parking", 3_000, 0, age_days=120, workflow_state="Paid"),
    ],
    "000000002": create_ticket_history(45),
    "000000003": [FakeTicket("0000301", "No seat belt", 2_000, 2, age_days=4)],
}
# Licence number -> (control number, original issue date)
REQUIRED_BACK_FIELDS = {"000000003": ("0000000003", "2010-01-01")}


def is_known_licence(licence_number: str) -> bool:
    return licence_number in INITIAL_TICKETS or bool(
        EMPTY_LICENCE_PATTERN.fullmatch(licence_number)
    )


def matches_licence(body: dict[str, Any]) -> bool:
    licence_number = body["driversLicNo"]
    if not is_known_licence(licence_number) or body["dateOfBirth"][:10] != BIRTH_DATE:
        return False
    if licence_number not in REQUIRED_BACK_FIELDS:
        return True
    back_fields = (body["controlNo"], (body["origLicIssueDate"] or "")[:10])
    return back_fields == REQUIRED_BACK_FIELDS[licence_number]


def format_relative_date(offset_days: int) -> str:
    timestamp = datetime.now(ZoneInfo("America/Jamaica")) + timedelta(days=offset_days)
    return f"{timestamp.date()} 00:00:00.000"


def format_ticket(ticket: FakeTicket) -> dict[str, str]:
    is_paid = ticket.workflow_state == "Paid"
    return {
        "ticketNo": ticket.ticket_number,
        "issueDate": format_relative_date(-ticket.age_days),
        "offenceCode": "X000",
        "offenceDesc": ticket.offence,
        "fineAmount": str(ticket.fine_jmd),
        "demeritPoints": str(ticket.demerit_points),
        "workflowState": ticket.workflow_state,
        "mandatoryCourtApp": "false",
        "courtDate": "" if is_paid else format_relative_date(COURT_DELAY_DAYS - ticket.age_days),
        "courtLocation": "" if is_paid else "Kingston and St Andrew Traffic Court",
        "paymentDueDate": format_relative_date(PAYMENT_PERIOD_DAYS - ticket.age_days),
    }
