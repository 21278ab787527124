from unittest.mock import patch

from django.db import OperationalError


def test_health_reports_database_and_broker_up(api_client):
    response = api_client.get("/health")

    assert response.json() == {"database": "up", "broker": "up"}


def test_health_returns_200_while_the_broker_is_down(api_client, settings, closed_port):
    settings.REDIS_URL = f"redis://127.0.0.1:{closed_port}/0"

    response = api_client.get("/health")

    assert (response.status_code, response.json()["broker"]) == (200, "down")


def test_health_returns_503_while_the_database_is_down(api_client):
    with patch("core.health.connection") as connection:
        connection.cursor.side_effect = OperationalError
        response = api_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
