"""Migrates a dump of a version 1 database and reads it through today's API."""

import base64
from pathlib import Path

import pytest
from django.core.management import call_command
from django.db import connection

from tickets.models import Subscription
from tickets.tasks import check_subscription

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures" / "version_1"
ENCRYPTION_KEY = base64.urlsafe_b64encode(b"version-1-fixture".ljust(32))
ACTIVE_PASS_PATH = "/passes/9e18b9c0-330a-4128-94a7-cf3d4a778acc"
REVOKED_PASS_PATH = "/passes/5aa3488e-b74b-4ba5-93b7-27b87293e25e"
OWNER_HEADERS = {"Authorization": "Bearer version-1-owner-secret"}
DEVICE_HEADERS = {"Authorization": f"Bearer {'01' * 32}"}


@pytest.fixture(autouse=True)
def restore_and_migrate(db, settings):
    """The test's transaction is rolled back, which brings back the dropped tables."""
    settings.LICENCE_ENCRYPTION_KEYS = [ENCRYPTION_KEY]
    settings.MEDIA_ROOT = FIXTURE_DIRECTORY / "files"
    with connection.cursor() as cursor:
        cursor.execute(f"DROP TABLE {', '.join(connection.introspection.table_names())}")
        cursor.execute((FIXTURE_DIRECTORY / "database.sql").read_text())
    call_command("migrate", verbosity=0)


def test_models_need_no_further_migration(capsys):
    call_command("makemigrations", "--dry-run")

    assert capsys.readouterr().out == "No changes detected\n"


def test_active_pass_serves_its_page(api_client):
    assert b"".join(api_client.get(f"{ACTIVE_PASS_PATH}/files/1")) == b"page ciphertext"


def test_revoked_pass_stays_revoked(api_client):
    assert api_client.get(REVOKED_PASS_PATH).status_code == 410


def test_owner_secret_reads_the_activity(api_client):
    response = api_client.get(f"{ACTIVE_PASS_PATH}/activity", headers=OWNER_HEADERS)

    assert response.json() == {"viewCount": 2, "lastViewedAt": "2027-01-08T09:02:00-05:00"}


def test_device_token_reads_the_outbox(api_client):
    response = api_client.get("/alerts/messages", headers=DEVICE_HEADERS)

    assert response.json() == [
        {"id": "ea20ab47-fc8b-412a-81ab-7d0375a0b937", "createdAt": "2027-01-08T09:02:00-05:00"}
    ]


def test_stored_licence_and_baseline_alert_for_a_new_ticket_only(api_client, portal):
    portal.state.add_ticket("000000003")

    check_subscription(Subscription.objects.get().pk)

    assert len(api_client.get("/alerts/messages", headers=DEVICE_HEADERS).json()) == 2
