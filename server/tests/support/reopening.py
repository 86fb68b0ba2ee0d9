"""Close and reopen assignments through the API."""

from hookline.models.columns import generate_id
from tests.support.restrictions import build_current_update
from tests.support.sync import push_accepted


def close_assignment(client, assignment_id, close_reason="paid"):
    close = build_current_update(
        client, assignment_id, status="Closed", close_reason=close_reason
    )
    push_accepted(client, close)


def request_successor(client, assignment_id, **fields):
    body = {"id": generate_id()} | fields
    return client.post(f"/assignments/{assignment_id}/successor", json=body)


def reopen_assignment(client, assignment_id, **fields):
    response = request_successor(client, assignment_id, **fields)
    assert response.status_code == 200, response.text
    return response.json


def close_and_reopen(client, assignment_id, **fields):
    close_assignment(client, assignment_id)
    return reopen_assignment(client, assignment_id, **fields)
