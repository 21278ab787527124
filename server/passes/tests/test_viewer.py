import gzip

import pytest
from django.core.exceptions import ImproperlyConfigured

HTML = b"<!doctype html>" + b"<p>Criss rental pass</p>" * 50


@pytest.fixture(autouse=True)
def viewer_path(settings, tmp_path):
    settings.VIEWER_PATH = tmp_path / "index.html"
    settings.VIEWER_PATH.write_bytes(HTML)
    return settings.VIEWER_PATH


def test_viewer_is_served_compressed(client):
    response = client.get("/p", headers={"Accept-Encoding": "gzip"})

    assert gzip.decompress(response.content) == HTML


def test_viewer_cannot_be_framed(client):
    assert client.get("/p").headers["Content-Security-Policy"] == "frame-ancestors 'none'"


def test_unchanged_viewer_returns_304(client):
    etag = client.get("/p").headers["ETag"]

    assert client.get("/p", headers={"If-None-Match": etag}).status_code == 304


def test_missing_build_names_the_build_command(client, viewer_path):
    viewer_path.unlink()

    with pytest.raises(ImproperlyConfigured, match="npm run build:viewer"):
        client.get("/p")
