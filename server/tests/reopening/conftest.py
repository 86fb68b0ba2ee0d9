import pytest

from tests.support.operations import VALID_VIN
from tests.support.spreadsheets import PREVIEW_DEFAULTS
from tests.support.sync import create_assignment


@pytest.fixture
def assignment_id(manager_client, agent):
    return create_assignment(
        manager_client,
        agent,
        case_number="A-1",
        client_name=PREVIEW_DEFAULTS["client_name"],
        vin=VALID_VIN,
        plate="KTR4821",
    )
