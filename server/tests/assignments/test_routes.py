import pytest


@pytest.mark.parametrize(
    "client_name", ["other_agent_client", "foreign_manager_client"]
)
def test_assignment_of_another_user_is_not_found(request, client_name, assignment_id):
    response = request.getfixturevalue(client_name).get(f"/assignments/{assignment_id}")

    assert (response.status_code, response.json["code"]) == (404, "not_found")


@pytest.mark.parametrize("path_id", ["abc", "é🚚", "%00", "%ff"])
def test_malformed_id_is_not_found(manager_client, path_id):
    assert manager_client.get(f"/assignments/{path_id}").status_code == 404
