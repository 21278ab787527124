import socket
import threading

import pytest
from rest_framework.test import APIClient

from dev.fake_portal.server import FakePortalServer


@pytest.fixture
def api_client(db):
    return APIClient(headers={"X-Install-Id": "00000000-0000-4000-8000-000000000001"})


@pytest.fixture
def closed_port():
    """A loopback port that this process has bound and that refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture(autouse=True)
def unset_portal_urls(settings):
    """Keeps a portal URL in the developer's environment out of reach of every test."""
    settings.TICKET_PORTAL_URL = settings.CERTIFICATE_PORTAL_URL = ""


@pytest.fixture
def portal(settings, unset_portal_urls):
    """A new fake portal on an ephemeral port, with both clients pointed at it."""
    with FakePortalServer(port=0) as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        settings.TICKET_PORTAL_URL = settings.CERTIFICATE_PORTAL_URL = server.url
        yield server
        server.shutdown()
