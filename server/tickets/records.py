from dataclasses import dataclass
from datetime import date
from decimal import Decimal

TICKET_STATUSES = ["outstanding", "paid", "court", "warrant", "other"]
MAX_TICKET_NUMBER_LENGTH = 64


# Without a generated repr, no log line or traceback can print the fields.
@dataclass(frozen=True, repr=False)
class Licence:
    """Dates are `YYYY-MM-DD` strings."""

    licence_number: str
    birth_date: str
    control_number: str | None = None
    original_issue_date: str | None = None


@dataclass(frozen=True)
class Ticket:
    ticket_number: str
    offence: str
    fine_jmd: Decimal
    demerit_points: int
    status_text: str
    issue_date: date | None
    payment_due_date: date | None
    court_date: date | None
    court_location: str | None

    @property
    def status(self) -> str:
        status = self.status_text.lower()
        return status if status in TICKET_STATUSES else "other"
