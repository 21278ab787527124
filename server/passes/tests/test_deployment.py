import socket
import subprocess
import sys

import httpx
import pytest


@pytest.fixture
def run_pass_lifecycle(api_client, post_pass):
    """Creates, reads and revokes a pass, reads it again, and returns the four status codes."""

    def send_requests():
        creation = post_pass()
        path = f"/passes/{creation.json()['serverPassId']}"
        headers = {"Authorization": f"Bearer {creation.json()['ownerSecret']}"}
        return [
            creation.status_code,
            api_client.get(f"{path}/files/0").status_code,
            api_client.delete(path, headers=headers).status_code,
            api_client.get(f"{path}/files/0").status_code,
        ]

    return send_requests


@pytest.fixture
def daphne_url(settings):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        descriptor = listener.fileno()
        command = [sys.executable, "-m", "daphne", f"--fd={descriptor}", "config.asgi:application"]
        with subprocess.Popen(command, cwd=settings.BASE_DIR, pass_fds=[descriptor]) as process:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
            process.terminate()


def test_passes_work_while_redis_is_down(run_pass_lifecycle, settings, closed_port):
    settings.REDIS_URL = settings.CELERY_BROKER_URL = f"redis://127.0.0.1:{closed_port}/0"

    assert run_pass_lifecycle() == [201, 200, 204, 410]


def test_passes_use_the_configured_storage(run_pass_lifecycle, settings, media_root):
    settings.STORAGES = {"default": {"BACKEND": "django.core.files.storage.InMemoryStorage"}}

    assert run_pass_lifecycle() == [201, 200, 204, 410]
    assert not media_root.exists()


def test_daphne_leaves_multipart_parsing_to_django(daphne_url):
    # Twisted's parser would answer this malformed body with an empty 400.
    response = httpx.post(
        f"{daphne_url}/unknown",
        content=b"malformed",
        headers={"Content-Type": "multipart/form-data"},
        timeout=60,
        trust_env=False,
    )

    assert response.status_code == 404
