import pytest


def test_unknown_path_returns_not_found_code(api_client):
    response = api_client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_unsupported_method_returns_method_not_allowed_code(api_client):
    response = api_client.post("/health")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "body",
    [b'{"licenceNo":', b"\xff\xfe", b"[" * 100_000, b"[]", b"null"],
    ids=["truncated", "not-utf-8", "deeply-nested", "array", "null"],
)
def test_body_that_is_not_a_json_object_returns_invalid_request_code(api_client, body):
    response = api_client.post("/tickets/lookup", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "invalid_request")


def test_oversized_json_body_returns_the_limit(api_client):
    response = api_client.post("/tickets/lookup", {"licenceNo": "0" * 3_000_000}, format="json")

    assert response.json() == {
        "code": "invalid_request",
        "message": "The request body exceeds 2621440 bytes.",
    }
