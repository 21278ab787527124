def test_unknown_path_returns_not_found_code(api_client):
    response = api_client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_unsupported_method_returns_method_not_allowed_code(api_client):
    response = api_client.post("/health")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")
