"""Client for the certificate portal contract in docs/portals.md."""

from dataclasses import dataclass
from datetime import date

from asgiref.sync import async_to_sync
from rest_framework.exceptions import NotFound

from certificates.serializers import CertificateSerializer
from core.portal import (
    UnexpectedPortalStatus,
    open_portal,
    parse_json,
    post_json,
    release_database_connection,
    validate_record,
)


class CertificateNotFound(NotFound):
    default_code = "certificate_not_found"
    default_detail = "No certificate matches certificateNo with chassisNo or mvId."


@dataclass(frozen=True)
class CertificateQuery:
    certificate_type: str
    certificate_number: str
    chassis_number: str | None
    motor_vehicle_id: str | None


@dataclass(frozen=True)
class Certificate:
    pdf_base64: str
    expiry_date: date
    certificate_number: str


def fetch_certificate(query: CertificateQuery) -> Certificate:
    """Return the certificate, or raise `CertificateNotFound` or a `PortalError`."""
    release_database_connection()
    return async_to_sync(request_certificate)(query)


async def request_certificate(query: CertificateQuery) -> Certificate:
    body = {
        "type": query.certificate_type,
        "certificateNo": query.certificate_number,
        "chassisNo": query.chassis_number,
        "mvId": query.motor_vehicle_id,
    }
    async with open_portal("CERTIFICATE_PORTAL_URL") as client:
        try:
            content = await post_json(client, "/api/certificates", body)
        except UnexpectedPortalStatus as error:
            if is_no_match(error):
                raise CertificateNotFound from None
            raise
        return Certificate(**validate_record(CertificateSerializer(), parse_json(content)))


def is_no_match(error: UnexpectedPortalStatus) -> bool:
    """Tell "no match" from the 404 that a wrong CERTIFICATE_PORTAL_URL produces."""
    return error.status_code == 404 and parse_json(error.content) == {"code": "no_match"}
