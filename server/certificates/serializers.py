import base64
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.input_fields import OPTIONAL_TEXT, IdentifierField, TrimmedSerializer

CERTIFICATE_TYPES = ["fitness", "registration"]
MAX_IDENTIFIER_LENGTH = 64
PDF_SIGNATURE = b"%PDF-"


@extend_schema_field(str)
class PdfBase64Field(serializers.Field):
    """Not a `CharField`, whose validators iterate over every character in Python."""

    default_error_messages = {"invalid": "Must be a base64-encoded PDF."}

    def to_internal_value(self, data: Any) -> str:
        try:
            pdf_bytes = base64.b64decode(data, validate=True)
        except (TypeError, ValueError):
            self.fail("invalid")
        if not pdf_bytes.startswith(PDF_SIGNATURE):
            self.fail("invalid")
        return data

    def to_representation(self, value: str) -> str:
        return value


class CertificateQuerySerializer(TrimmedSerializer):
    """Requires `chassisNo`, `mvId` or both. A match on either is enough."""

    type = serializers.ChoiceField(CERTIFICATE_TYPES, source="certificate_type")
    certificateNo = IdentifierField(source="certificate_number", max_length=MAX_IDENTIFIER_LENGTH)
    chassisNo = IdentifierField(
        source="chassis_number", max_length=MAX_IDENTIFIER_LENGTH, **OPTIONAL_TEXT
    )
    mvId = IdentifierField(
        source="motor_vehicle_id", max_length=MAX_IDENTIFIER_LENGTH, **OPTIONAL_TEXT
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs["chassis_number"] and not attrs["motor_vehicle_id"]:
            raise serializers.ValidationError({"chassisNo": "chassisNo or mvId is required."})
        return attrs


class CertificateSerializer(serializers.Serializer):
    pdfBase64 = PdfBase64Field(source="pdf_base64")
    expiryDate = serializers.DateField(source="expiry_date")
    certificateNo = serializers.CharField(source="certificate_number")
