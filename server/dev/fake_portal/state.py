"""What the /dev routes change: added tickets and failure modes. It is held in memory."""

import random
import threading
from enum import StrEnum

from dev.fake_portal.licences import INITIAL_TICKETS, FakeTicket

MAX_STALL_SECONDS = 60


class Mode(StrEnum):
    NORMAL = "normal"
    SLOW = "slow"
    FAILING = "failing"
    MALFORMED = "malformed"
    FORBIDDEN = "forbidden"


# Keyed by licence number or certificate number.
INITIAL_MODES = {
    f"{prefix}{last_digit}": mode
    for prefix in ("00000000", "F000000", "R000000")
    for last_digit, mode in enumerate(
        [Mode.SLOW, Mode.FAILING, Mode.MALFORMED, Mode.FORBIDDEN], start=4
    )
}


class PortalState:
    def __init__(self) -> None:
        self.tickets_by_licence = dict(INITIAL_TICKETS)
        self.modes_by_number = dict(INITIAL_MODES)
        self.stalled_request_count = 0
        self.condition = threading.Condition()

    def get_tickets(self, licence_number: str) -> list[FakeTicket]:
        return self.tickets_by_licence.get(licence_number, [])

    def add_ticket(self, licence_number: str) -> FakeTicket:
        # A counter would restart with the process and repeat numbers that are in a baseline.
        ticket_number = str(random.randrange(1_000_000, 10_000_000))
        ticket = FakeTicket(ticket_number, "Disobeying a red light", 24_000, 6, age_days=0)
        with self.condition:
            self.tickets_by_licence[licence_number] = [ticket, *self.get_tickets(licence_number)]
        return ticket

    def get_mode(self, number: str) -> Mode:
        return self.modes_by_number.get(number, Mode.NORMAL)

    def set_mode(self, number: str, mode: Mode) -> None:
        with self.condition:
            self.modes_by_number[number] = mode
            self.condition.notify_all()

    def stall_while_slow(self, number: str) -> None:
        with self.condition:
            if self.get_mode(number) != Mode.SLOW:
                return
            self.stalled_request_count += 1
            self.condition.wait_for(lambda: self.get_mode(number) != Mode.SLOW, MAX_STALL_SECONDS)
            self.stalled_request_count -= 1
