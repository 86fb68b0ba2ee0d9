import pytest

from tests.support.factories import create_signed_in_client
from tests.support.lots import build_property_item, create_lot, recover_vehicle
from tests.support.sync import push_accepted


@pytest.fixture
def lot_id(manager_client):
    return create_lot(manager_client)


@pytest.fixture
def tow_id(agent_client, assignment_id):
    """The `agent` fixture has recovered the `assignment_id` fixture in this tow."""
    return recover_vehicle(agent_client, assignment_id)


@pytest.fixture
def item_id(agent_client, assignment_id, tow_id):
    item = build_property_item(assignment_id, bin="14")
    push_accepted(agent_client, item)
    return item["record_id"]


@pytest.fixture
def sign_in_after(app, advance_time):
    """Advance the time past the session timeout, and return a new client."""

    def create_client(user, duration):
        advance_time(duration)
        return create_signed_in_client(app, user)

    return create_client
