"""Validates a ticket as the portal returns it: every value is a string."""

import re
from datetime import date, datetime
from decimal import Decimal
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from core.input_fields import OPTIONAL, TrimmedSerializer
from tickets.records import MAX_TICKET_NUMBER_LENGTH

THOUSANDS_SEPARATOR = re.compile(r",(?=\d{3}\b)")


class PortalDateField(serializers.DateField):
    """The Jamaican calendar date of an ISO date or date-time."""

    def to_internal_value(self, value: Any) -> date:
        try:
            timestamp = datetime.fromisoformat(value)
            return timezone.localdate(timestamp) if timestamp.tzinfo else timestamp.date()
        except (OverflowError, TypeError, ValueError):
            self.fail("invalid", format="ISO 8601")


class PortalAmountField(serializers.DecimalField):
    def to_internal_value(self, data: Any) -> Decimal:
        return super().to_internal_value(THOUSANDS_SEPARATOR.sub("", str(data)))


class PortalTicketSerializer(TrimmedSerializer):
    ticketNo = serializers.CharField(source="ticket_number", max_length=MAX_TICKET_NUMBER_LENGTH)
    offenceDesc = serializers.CharField(source="offence")
    # A blank amount is zero. A missing key is invalid: it means that the portal renamed it.
    fineAmount = PortalAmountField(
        source="fine_jmd", max_digits=12, decimal_places=2, allow_null=True
    )
    demeritPoints = serializers.IntegerField(source="demerit_points", min_value=0, allow_null=True)
    workflowState = serializers.CharField(source="status_text")
    issueDate = PortalDateField(source="issue_date", **OPTIONAL)
    paymentDueDate = PortalDateField(source="payment_due_date", **OPTIONAL)
    courtDate = PortalDateField(source="court_date", **OPTIONAL)
    courtLocation = serializers.CharField(source="court_location", **OPTIONAL)

    def validate_fineAmount(self, amount: Decimal | None) -> Decimal:
        return amount or Decimal(0)

    def validate_demeritPoints(self, points: int | None) -> int:
        return points or 0
