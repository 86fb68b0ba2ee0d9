import pytest

from hookline.api import protocol
from tests.support.operations import build_hold
from tests.support.sync import pull_changes


@pytest.mark.parametrize(
    ("min_version", "headers", "expected_status"),
    [
        (1, {}, 200),
        (1, {"Hookline-Protocol-Version": "1"}, 200),
        (1, {"Hookline-Protocol-Version": "2"}, 200),
        (2, {}, 426),
        (2, {"Hookline-Protocol-Version": "1"}, 426),
        (2, {"Hookline-Protocol-Version": "2"}, 200),
    ],
)
def test_version_below_the_minimum_gets_426(
    monkeypatch, agent_client, min_version, headers, expected_status
):
    monkeypatch.setattr(protocol, "MIN_PROTOCOL_VERSION", min_version)

    assert agent_client.get("/sync", headers=headers).status_code == expected_status


def test_push_of_an_unserved_version_applies_nothing(
    monkeypatch, manager_client, assignment_id
):
    body = {"device_id": "phone", "operations": [build_hold(assignment_id)]}

    with monkeypatch.context() as patch:
        patch.setattr(protocol, "MIN_PROTOCOL_VERSION", 2)
        response = manager_client.post("/sync/ops", json=body)

    assert response.json["code"] == "upgrade_required"
    assert pull_changes(manager_client)["assignments"][0]["status"] == "Open"


def test_health_check_needs_no_version(monkeypatch, anonymous_client):
    monkeypatch.setattr(protocol, "MIN_PROTOCOL_VERSION", 2)

    assert anonymous_client.get("/health").status_code == 200
