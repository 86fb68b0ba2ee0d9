"""Push operations and read records through the API."""

from tests.support.operations import build_assignment


def push_operations(client, *operations, device_id="test-device"):
    """Return the response body. Users never count as sharing a device."""
    response = client.post(
        "/sync/ops", json={"device_id": device_id, "operations": operations}
    )
    assert response.status_code == 200, response.text
    return response.json


def push_accepted(client, *operations, device_id="test-device"):
    """Assert that every operation is `ok`, and return the response body."""
    body = push_operations(client, *operations, device_id=device_id)
    assert list_results(body) == ["ok"] * len(operations), body["results"]
    return body


def push_rejected(client, operation):
    """Assert that `operation` is rejected, and return its error."""
    [result] = push_operations(client, operation)["results"]
    assert result["result"] == "rejected", result
    return result["error"]


def list_ids(records):
    return [record["id"] for record in records]


def list_results(push_body):
    return [result["result"] for result in push_body["results"]]


def pull_changes(client, since=0):
    response = client.get("/sync", query_string={"since": since})
    assert response.status_code == 200, response.text
    return response.json


def fetch_assignment(client, assignment_id):
    response = client.get(f"/assignments/{assignment_id}")
    assert response.status_code == 200, response.text
    return response.json


def create_assignment(manager_client, agent=None, **fields):
    """Create an assignment for `agent`, and return its id."""
    operation = build_assignment(agent_id=agent.id if agent else None, **fields)
    push_accepted(manager_client, operation)
    return operation["record_id"]


def find_client_id(api_client, name):
    clients = pull_changes(api_client)["clients"]
    return next(client["id"] for client in clients if client["name"] == name)


def get_note_values(note):
    return {entry["field"]: entry["value"] for entry in note["entries"]}


def list_flagged_notes(client, assignment_id):
    notes = fetch_assignment(client, assignment_id)["timeline_notes"]
    return [note for note in notes if note["is_flagged"]]


def list_flag_kinds(client, assignment_id):
    return [note["kind"] for note in list_flagged_notes(client, assignment_id)]


def list_alert_recipients(body):
    return [(alert["agent_id"], alert["reason"]) for alert in body["hold_alerts"]]
