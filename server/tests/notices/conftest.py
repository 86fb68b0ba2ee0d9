import pytest

from tests.support.notices import confirm_rule, fetch_notices, hook_vehicle


@pytest.fixture
def tow_id(manager_client, agent_client, assignment_id):
    """The `agent` fixture has hooked the vehicle in California, which has a rule."""
    confirm_rule(manager_client)
    return hook_vehicle(agent_client, assignment_id)


@pytest.fixture
def notices(manager_client, assignment_id, tow_id):
    return fetch_notices(manager_client, assignment_id)
