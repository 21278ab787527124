import secrets
import uuid

from rest_framework.test import APIClient

EMPTY_LICENCE_NUMBER = "900000001"
SAMPLE_LICENCE_NUMBER = "000000001"
SAMPLE_TICKET_NUMBERS = ["0000104", "0000098", "0000031"]


class Phone:
    """Calls the API as one install of the app does."""

    def __init__(self):
        self.device_token = secrets.token_hex(32)
        self.client = APIClient(
            headers={
                "Authorization": f"Bearer {self.device_token}",
                "X-Install-Id": str(uuid.uuid4()),
            }
        )

    def look_up_tickets(self, **fields):
        licence = {"licenceNo": SAMPLE_LICENCE_NUMBER, "dob": "1990-01-01", **fields}
        return self.client.post("/tickets/lookup", licence, format="json")

    def opt_in(self, **fields):
        state = {"alertsOn": True, "licenceNo": EMPTY_LICENCE_NUMBER, "dob": "1990-01-01", **fields}
        return self.client.put("/alerts", state, format="json")

    def opt_out(self):
        return self.client.put("/alerts", {"alertsOn": False}, format="json")

    def list_messages(self):
        response = self.client.get("/alerts/messages")
        assert response.status_code == 200
        return response.json()

    def acknowledge_message(self, message):
        return self.client.delete(f"/alerts/messages/{message['id']}")
