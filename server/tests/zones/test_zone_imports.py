import pytest
from sqlalchemy import update

from hookline.database import begin_transaction, db
from hookline.models.accounts import User
from tests.support.reopening import close_assignment
from tests.support.spreadsheets import load_assignments, preview_table
from tests.support.statements import record_statements
from tests.support.zones import (
    GLENDALE_ADDRESS,
    GLENDALE_ZONE,
    MESA_ADDRESS,
    create_zone,
)

PO_BOX = "PO Box 12, Mesa, AZ 85204"
ADDRESSES = [
    MESA_ADDRESS,
    GLENDALE_ADDRESS,
    "9 Fig St, Tucson, AZ 85701",
    "Behind the feed store",
    PO_BOX,
]


@pytest.fixture(autouse=True)
def zone_ids(manager_client, agent, other_agent):
    return [
        create_zone(manager_client, agent_id=agent.id),
        create_zone(manager_client, agent_id=other_agent.id, **GLENDALE_ZONE),
    ]


def load_agent_ids(app):
    return [assignment.agent_id for assignment in load_assignments(app)]


def test_preview_counts_the_new_rows_by_zone(manager_client, zone_ids):
    driver = preview_table(manager_client, {"Address": ADDRESSES})

    assert manager_client.get(f"{driver.url}/zones").json == {
        "counts_by_zone_id": dict.fromkeys(zone_ids, 1),
        "outside_count": 1,
        "unlocated_count": 2,
    }


def test_each_row_goes_to_its_zone_agent(app, manager_client, agent, other_agent):
    driver = preview_table(manager_client, {"Address": ADDRESSES})

    driver.import_rows(assign_by_zone=True)

    assert load_agent_ids(app) == [agent.id, other_agent.id, None, None, None]


def test_reopened_account_goes_to_its_zone_agent(app, manager_client, agent):
    table = {"Address": [MESA_ADDRESS]}
    preview_table(manager_client, table).import_rows()
    close_assignment(manager_client, load_assignments(app)[0].id)
    driver = preview_table(manager_client, table)
    selection = {"selected_numbers": [driver.find_change("reopening")["number"]]}

    driver.import_rows(assign_by_zone=True, selection=selection)

    assert load_agent_ids(app) == [None, agent.id]


def test_zones_apply_only_on_request(app, manager_client):
    preview_table(manager_client, {"Address": [MESA_ADDRESS]}).import_rows()

    assert load_agent_ids(app) == [None]


@pytest.mark.parametrize(
    "table",
    [
        {"Address": [MESA_ADDRESS], "Latitude": ["33.53"], "Longitude": ["-112.18"]},
        {"Address": [PO_BOX], "Work Address": [GLENDALE_ADDRESS]},
        {"Address": [GLENDALE_ADDRESS], "Work Address": [MESA_ADDRESS]},
    ],
)
def test_best_location_decides_the_zone(app, manager_client, other_agent, table):
    preview_table(manager_client, table).import_rows(assign_by_zone=True)

    assert load_agent_ids(app) == [other_agent.id]


def test_agent_deactivated_during_the_import_gets_nothing(
    app, manager_client, agent, other_agent
):
    driver = preview_table(manager_client, {"Address": ADDRESSES[:2]})
    driver.request_confirmation(assign_by_zone=True)
    with app.app_context(), begin_transaction():
        db.session.execute(update(User).filter_by(id=agent.id).values(active=False))

    driver.request_batch()

    assert load_agent_ids(app) == [None, other_agent.id]


def test_statement_count_is_independent_of_the_row_count(app, manager_client):
    def count_statements(row_count):
        table = {
            "Account #": [f"{row_count}-{index}" for index in range(row_count)],
            "Address": [MESA_ADDRESS] * row_count,
        }
        driver = preview_table(manager_client, table)
        driver.request_confirmation(assign_by_zone=True)
        with record_statements(app) as statements:
            driver.request_batch()
        return len(statements)

    # The first batch also creates the client.
    count_statements(1)

    assert count_statements(40) == count_statements(2)
