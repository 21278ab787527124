"""Checks the API, served by Daphne, against the committed openapi.yaml."""

import uuid
from datetime import timedelta

import hypothesis
import pytest
import schemathesis
from django.conf import settings as django_settings
from django.core.cache import cache
from django.core.management import call_command
from django.utils import timezone
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.processes import ProcessGroup
from passes.tests.factories import OWNER_HEADERS, RentalPassFactory
from tickets.models import AlertMessage, Subscription
from tickets.tests.phone import EMPTY_LICENCE_NUMBER, Phone

SCHEMA_PATH = django_settings.BASE_DIR / "openapi.yaml"
OPERATIONS_BY_ID = {
    result.ok().definition.raw["operationId"]: result.ok()
    for result in schemathesis.openapi.from_path(SCHEMA_PATH).get_all_operations()
}
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
EXAMPLE_COUNT = 50


@pytest.fixture(scope="module")
def processes(django_db_setup, tmp_path_factory):
    with ProcessGroup(tmp_path_factory.mktemp("processes")) as group:
        yield group


@pytest.fixture(scope="module")
def api_url(processes):
    processes.start_redis()
    processes.start_portal()
    return f"http://127.0.0.1:{processes.start_web_server()}"


@pytest.fixture
def call_and_validate(api_url, processes, settings, transactional_db):
    settings.MEDIA_ROOT = processes.environment["MEDIA_ROOT"]
    phone = Phone()
    phone.opt_in()

    def send_case(case):
        device_headers = {"Authorization": f"Bearer {phone.device_token}"}
        credentials = OWNER_HEADERS if case.path.startswith("/passes") else device_headers
        # A new install id for each request keeps the cases under the install throttle.
        headers = {**credentials, "X-Install-Id": str(uuid.uuid4())}
        return case.call_and_validate(base_url=api_url, headers=headers, checks=CHECKS)

    yield send_case
    # The throttle counters are in the cache table, which the flush between tests skips.
    cache.clear()


@pytest.fixture
def valid_arguments(call_and_validate):
    """The arguments of a successful request for each operation, which fuzzing cannot guess."""
    pass_id = str(RentalPassFactory().id)
    message = AlertMessage.objects.create(subscription=Subscription.objects.get())
    Subscription.objects.update(last_successful_check_at=timezone.now())
    new_pass = {
        "renterName": "Sample Renter",
        "expiresAt": (timezone.now() + timedelta(days=1)).isoformat(),
        "installId": str(uuid.uuid4()),
        "files": [b"manifest"],
    }
    certificate_query = {"type": "fitness", "certificateNo": "F0000001", "mvId": "0000000101"}
    alert_state = {"alertsOn": True, "licenceNo": EMPTY_LICENCE_NUMBER, "dob": "1990-01-01"}
    return {
        "getHealth": {},
        "createPass": {"body": new_pass, "media_type": "multipart/form-data"},
        "getPass": {"path_parameters": {"id": pass_id}},
        "getPassFile": {"path_parameters": {"id": pass_id, "index": 0}},
        "getPassActivity": {"path_parameters": {"id": pass_id}},
        "revokePass": {"path_parameters": {"id": pass_id}},
        "fetchCertificate": {"body": certificate_query},
        "lookupTickets": {"body": {"licenceNo": "000000002", "dob": "1990-01-01"}},
        "updateAlerts": {"body": alert_state},
        "listAlertMessages": {},
        "acknowledgeAlertMessage": {"path_parameters": {"id": str(message.id)}},
    }


@pytest.mark.parametrize("operation_id", OPERATIONS_BY_ID)
def test_successful_response_matches_the_schema(operation_id, valid_arguments, call_and_validate):
    case = OPERATIONS_BY_ID[operation_id].Case(**valid_arguments[operation_id])

    assert call_and_validate(case).status_code in (200, 201, 204)


@pytest.mark.parametrize("operation_id", OPERATIONS_BY_ID)
def test_generated_requests_cause_no_5xx_or_schema_mismatch(operation_id, call_and_validate):
    operation = OPERATIONS_BY_ID[operation_id]
    cases = hypothesis.strategies.one_of(
        operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode
    )

    @hypothesis.seed(1)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(cases)
    def validate_case(case):
        call_and_validate(case)

    validate_case()


def test_committed_schema_matches_the_views(tmp_path):
    generated_path = tmp_path / "openapi.yaml"

    call_command("spectacular", "--validate", "--fail-on-warn", f"--file={generated_path}")

    assert generated_path.read_text() == SCHEMA_PATH.read_text(), "Run `npm run generate:api`."
