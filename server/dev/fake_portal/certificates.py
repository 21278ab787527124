"""The specimen vehicle's certificates."""

import base64
from pathlib import Path
from typing import Any

SAMPLES_DIRECTORY = Path(__file__).resolve().parents[3] / "dev" / "samples"
CHASSIS_NUMBER = "NZE161-0000001"
MOTOR_VEHICLE_ID = "0000000101"
CERTIFICATES_BY_TYPE = {
    "fitness": {"certificateNo": "F0000001", "expiryDate": "2027-09-14"},
    "registration": {"certificateNo": "R0000001", "expiryDate": "2027-08-31"},
}


def matches_identifier(actual: str | None, expected: str) -> bool:
    return (actual or "").replace("-", "") == expected.replace("-", "")


def find_certificate(query: dict[str, Any]) -> dict[str, str] | None:
    certificate = CERTIFICATES_BY_TYPE[query["type"]]
    is_number_match = matches_identifier(query["certificateNo"], certificate["certificateNo"])
    is_chassis_match = matches_identifier(query["chassisNo"], CHASSIS_NUMBER)
    is_id_match = matches_identifier(query["mvId"], MOTOR_VEHICLE_ID)
    if not (is_number_match and (is_chassis_match or is_id_match)):
        return None
    pdf_bytes = (SAMPLES_DIRECTORY / f"{query['type']}.pdf").read_bytes()
    return {**certificate, "pdfBase64": base64.b64encode(pdf_bytes).decode()}
