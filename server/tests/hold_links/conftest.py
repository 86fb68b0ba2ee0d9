import pytest

from tests.support.hold_links import ACCOUNT_NUMBER, HoldLinkDriver
from tests.support.operations import VALID_VIN
from tests.support.sync import create_assignment, fetch_assignment


@pytest.fixture
def link(manager_client):
    return HoldLinkDriver(manager_client)


@pytest.fixture
def create_matching_assignment(manager_client, agent):
    def create_with_defaults(**fields):
        defaults = {"client_reference": ACCOUNT_NUMBER, "vin": VALID_VIN}
        return create_assignment(manager_client, agent, **defaults | fields)

    return create_with_defaults


@pytest.fixture
def assignment_id(create_matching_assignment):
    return create_matching_assignment()


@pytest.fixture
def get_status(manager_client):
    return lambda record_id: fetch_assignment(manager_client, record_id)["status"]
