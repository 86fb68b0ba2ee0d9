import pytest

from hookline import limits
from tests.support.addresses import (
    WORK_ADDRESS,
    build_address,
    build_address_update,
    fetch_addresses,
)
from tests.support.spreadsheets import import_table, load_assignments, preview_table
from tests.support.sync import push_accepted

HOME_ADDRESS = "12 Elm St, Mesa, AZ 85204"
HOME_ROW = {"Account #": "1", "Address": [HOME_ADDRESS]}
HOME_AND_WORK = [("home", HOME_ADDRESS), ("work", WORK_ADDRESS)]
TABLES_WITH_BOTH = {
    "a row each": {
        "Account #": "11",
        "Address": [WORK_ADDRESS, HOME_ADDRESS],
        "Address Type": ["POE", "Residence"],
    },
    "one column each": HOME_ROW | {"Employer Address": [WORK_ADDRESS]},
    "several columns": HOME_ROW
    | {
        "Work Address": ["300 Kiln Rd"],
        "Work City": ["Tempe"],
        "Work State": ["AZ"],
        "Work Zip": ["85281"],
    },
}
with_each_table = pytest.mark.parametrize(
    "table", TABLES_WITH_BOTH.values(), ids=TABLES_WITH_BOTH
)


def list_addresses(app):
    [assignment] = load_assignments(app)
    rows = assignment.assignment_addresses
    return [(row.address_type, row.address_text) for row in rows]


@with_each_table
def test_new_assignment_gets_both_addresses_with_home_first(app, manager_client, table):
    import_table(manager_client, table)

    assert list_addresses(app) == HOME_AND_WORK


@with_each_table
def test_existing_assignment_gains_the_new_address(app, manager_client, table):
    import_table(manager_client, HOME_ROW)

    import_table(manager_client, table)

    assert list_addresses(app) == HOME_AND_WORK


@with_each_table
def test_same_file_again_changes_nothing(manager_client, table):
    import_table(manager_client, table)

    assert preview_table(manager_client, table).preview["changed_count"] == 0


def test_work_row_alone_does_not_replace_the_home(app, manager_client):
    import_table(manager_client, HOME_ROW)

    import_table(
        manager_client, HOME_ROW | {"Address": [WORK_ADDRESS], "Address Type": ["Work"]}
    )

    assert list_addresses(app) == HOME_AND_WORK


def test_address_added_after_the_preview_is_not_repeated(app, manager_client):
    import_table(manager_client, HOME_ROW)
    driver = preview_table(manager_client, TABLES_WITH_BOTH["a row each"])
    push_accepted(manager_client, build_address(load_assignments(app)[0].id))

    driver.apply_changes()

    assert list_addresses(app) == HOME_AND_WORK


@pytest.mark.parametrize(
    "columns",
    [
        {"Latitude": ["33.1"], "Longitude": ["-111.1"]},
        {"Address": [f"{HOME_ADDRESS}-1234"]},
    ],
)
def test_file_does_not_overwrite_a_pin(app, manager_client, columns):
    import_table(manager_client, HOME_ROW)
    [address] = fetch_addresses(manager_client, load_assignments(app)[0].id)
    push_accepted(manager_client, build_address_update(address, lat=33.4, lng=-111.8))

    import_table(manager_client, HOME_ROW | columns)

    assert load_assignments(app)[0].lat == 33.4


def test_address_past_the_limit_is_listed_as_not_added(app, manager_client):
    row_count = limits.MAX_ADDRESSES_PER_ASSIGNMENT + 1
    streets = [f"{number} Elm St" for number in range(row_count)]
    driver = preview_table(
        manager_client, {"Account #": "1" * row_count, "Address": streets}
    )

    driver.apply_changes()

    assert len(list_addresses(app)) == limits.MAX_ADDRESSES_PER_ASSIGNMENT
    assert driver.find_change("second_address")["blocker"] == "unsupported"


def test_overlong_work_address_is_reported_on_its_new_row(manager_client):
    driver = preview_table(manager_client, HOME_ROW | {"Work Address": ["1" * 256]})

    assert driver.list_reasons("new") == [(2, "too_long")]
