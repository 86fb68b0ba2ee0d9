"""`agent` is the spotter, and `other_agent` the driver."""

import pytest

from tests.support.operations import build_attempt
from tests.support.restrictions import build_current_update
from tests.support.sync import push_accepted
from tests.support.tow_requests import build_tow_request


@pytest.fixture
def update_assignment(manager_client, assignment_id):
    def push_update(**changes):
        update = build_current_update(manager_client, assignment_id, **changes)
        return push_accepted(manager_client, update)

    return push_update


@pytest.fixture
def tow_request(agent_client, assignment_id):
    creation = build_tow_request(assignment_id)
    sighting = build_attempt(assignment_id, result="asset_located")
    push_accepted(agent_client, sighting, creation)
    return creation


@pytest.fixture
def dispatched_request(tow_request, other_agent, update_assignment):
    update_assignment(agent_id=other_agent.id)
    return tow_request
