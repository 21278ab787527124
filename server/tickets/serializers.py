from typing import Any

from rest_framework import serializers

from core.input_fields import OPTIONAL, OPTIONAL_TEXT, DigitsField, TrimmedSerializer
from tickets.records import MAX_TICKET_NUMBER_LENGTH, TICKET_STATUSES
from tickets.services import MAX_KNOWN_TICKET_COUNT

LICENCE_DIGIT_COUNT = 9
CONTROL_DIGIT_COUNT = 10


class DateStringField(serializers.DateField):
    def to_internal_value(self, value: Any) -> Any:
        return super().to_internal_value(value).isoformat()


class LicenceSerializer(TrimmedSerializer):
    licenceNo = DigitsField(source="licence_number", digit_count=LICENCE_DIGIT_COUNT)
    dob = DateStringField(source="birth_date")
    controlNo = DigitsField(
        source="control_number", digit_count=CONTROL_DIGIT_COUNT, **OPTIONAL_TEXT
    )
    originalIssueDate = DateStringField(source="original_issue_date", **OPTIONAL)


class TicketSerializer(serializers.Serializer):
    ticketNo = serializers.CharField(source="ticket_number")
    offence = serializers.CharField()
    fineJmd = serializers.DecimalField(source="fine_jmd", max_digits=12, decimal_places=2)
    demeritPoints = serializers.IntegerField(source="demerit_points")
    courtDate = serializers.DateField(source="court_date", allow_null=True)
    status = serializers.ChoiceField(TICKET_STATUSES)
    statusText = serializers.CharField(source="status_text", help_text="The portal's own word.")
    paymentDueDate = serializers.DateField(source="payment_due_date", allow_null=True)
    courtLocation = serializers.CharField(source="court_location", allow_null=True)
    issueDate = serializers.DateField(source="issue_date", allow_null=True)


class AlertStateSerializer(LicenceSerializer):
    """`licenceNo` and `dob` are required when `alertsOn` is true."""

    alertsOn = serializers.BooleanField(source="alerts_on")
    licenceNo = DigitsField(
        source="licence_number", digit_count=LICENCE_DIGIT_COUNT, **OPTIONAL_TEXT
    )
    dob = DateStringField(source="birth_date", **OPTIONAL)
    knownTicketNos = serializers.ListField(
        source="known_ticket_numbers",
        child=serializers.CharField(max_length=MAX_TICKET_NUMBER_LENGTH),
        max_length=MAX_KNOWN_TICKET_COUNT,
        help_text="Added to the baseline: these tickets never alert.",
        **OPTIONAL,
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs["alerts_on"]:
            return attrs
        field_errors = {
            field_name: "This field is required when alertsOn is true."
            for field_name, source in [("licenceNo", "licence_number"), ("dob", "birth_date")]
            if attrs[source] is None
        }
        if field_errors:
            raise serializers.ValidationError(field_errors)
        return attrs


class AlertStatusSerializer(serializers.Serializer):
    lastSuccessfulCheckAt = serializers.DateTimeField(
        source="last_successful_check_at", allow_null=True
    )


class AlertMessageSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    createdAt = serializers.DateTimeField(source="created_at")
