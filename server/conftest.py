import socket

import pytest
from rest_framework.test import APIClient


@pytest.fixture
def api_client(db):
    return APIClient(headers={"X-Install-Id": "00000000-0000-4000-8000-000000000001"})


@pytest.fixture
def closed_port():
    """A loopback port that this process has bound and that refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]
