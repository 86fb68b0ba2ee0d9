import json

import pytest

from hookline import limits
from hookline.api.request_limits import (
    MAX_JSON_DELIMITER_COUNT,
    MAX_JSON_DEPTH,
    MAX_PUBLIC_REQUEST_BYTES,
    MAX_REQUEST_BYTES,
)
from hookline.models.columns import generate_id
from tests.support.operations import build_damage_item, build_report
from tests.support.sync import push_operations


def post_text(client, path, text):
    return client.post(path, data=text, content_type="application/json")


@pytest.mark.parametrize(
    ("path", "max_bytes"),
    [("/auth/login", MAX_PUBLIC_REQUEST_BYTES), ("/sync/ops", MAX_REQUEST_BYTES)],
)
def test_oversized_body_gets_413(agent_client, path, max_bytes):
    response = post_text(agent_client, path, " " * (max_bytes + 1))

    assert (response.status_code, response.json["code"]) == (413, "request_too_large")


@pytest.mark.parametrize(
    "text",
    [
        "[" * (MAX_JSON_DEPTH + 1) + "]" * (MAX_JSON_DEPTH + 1),
        '{"a":' * 100_000,
        str([[]] * MAX_JSON_DELIMITER_COUNT),
        json.dumps({"operations": [{"payload": dict.fromkeys(range(1000))}]}),
    ],
    ids=["deep", "deeper_than_the_parser", "wide", "many_fields"],
)
def test_json_past_its_limits_is_rejected(agent_client, text):
    response = post_text(agent_client, "/sync/ops", text)

    assert response.status_code == 422
    assert "JSON must have at most" in response.json["fields"]["body"]


@pytest.mark.parametrize("text", ["", "{", "[]", '"text"', "9" * 5000, b"\xff\xfe\xfd"])
def test_body_that_is_no_json_object_gets_422(anonymous_client, text):
    assert post_text(anonymous_client, "/auth/login", text).status_code == 422


def test_object_encoded_as_a_string_is_rejected(agent_client):
    body = json.dumps({"device_id": "phone", "operations": []})

    assert agent_client.post("/sync/ops", json=body).status_code == 422


def test_batch_of_the_largest_reports_is_within_the_limits(agent_client):
    note = "a" * limits.MAX_NOTE_LENGTH
    damage_items = [
        build_damage_item(note=note) for _ in range(limits.MAX_DAMAGE_ITEMS_PER_REPORT)
    ]
    operations = [
        build_report(
            generate_id(), notes=note, property_list=note, damage_items=damage_items
        )
        for _ in range(limits.MAX_OPERATIONS_PER_BATCH)
    ]

    body = push_operations(agent_client, *operations)

    assert len(body["results"]) == limits.MAX_OPERATIONS_PER_BATCH
