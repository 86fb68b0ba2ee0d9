import pytest

from tests.support.hold_links import ACCOUNT_NUMBER
from tests.support.lots import build_custody_event, create_lot, recover_vehicle
from tests.support.releases import build_authorization, build_handover_operations
from tests.support.restrictions import OTHER_VIN
from tests.support.sync import create_assignment, push_accepted


@pytest.fixture
def assignment_id(manager_client, agent):
    return create_assignment(
        manager_client, agent, vin=OTHER_VIN, client_reference=ACCOUNT_NUMBER
    )


@pytest.fixture
def lot_id(manager_client):
    return create_lot(manager_client)


@pytest.fixture
def tow_id(agent_client, assignment_id, lot_id):
    """The vehicle of this tow is stored in the `lot_id` fixture."""
    tow_id = recover_vehicle(agent_client, assignment_id)
    push_accepted(agent_client, build_custody_event(assignment_id, tow_id, lot_id))
    return tow_id


@pytest.fixture
def authorization(manager_client, assignment_id, tow_id):
    operation = build_authorization(assignment_id, tow_id)
    push_accepted(manager_client, operation)
    return operation


@pytest.fixture
def build_release(authorization, lot_id):
    def build_operations(**fields):
        reading = {
            "asset_check_method": "vin_scanned",
            "observed_identifier": OTHER_VIN,
        }
        return build_handover_operations(authorization, lot_id, **reading | fields)

    return build_operations
