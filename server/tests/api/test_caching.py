import pytest


@pytest.mark.parametrize("path", ["/sync?since=0", "/team", "/archive/assignments"])
def test_json_response_is_not_cacheable(manager_client, path):
    response = manager_client.get(path)

    assert response.status_code == 200
    assert response.headers["Cache-Control"] == "no-store"
