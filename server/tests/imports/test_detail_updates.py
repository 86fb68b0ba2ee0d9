import pytest

from tests.support.operations import build_assignment_update
from tests.support.spreadsheets import import_table, load_assignments, preview_table
from tests.support.sync import pull_changes, push_accepted

VIN = "1HGCM82633A004352"
OTHER_VIN = "1FTFW1E50KFA41872"


def test_preview_shows_the_old_and_the_new_value(manager_client):
    import_table(manager_client, {"Plate": ["TMP 1180", "ABC 123"]})

    driver = preview_table(manager_client, {"Plate": ["BRV 6604", "abc-123"]})

    assert (driver.preview["changed_count"], driver.preview["same_count"]) == (1, 1)
    assert driver.find_change("details")["edits"] == [
        {"field": "plate", "previous_value": "TMP 1180", "value": "BRV 6604"}
    ]


@pytest.mark.parametrize(
    ("header", "old_cell", "new_cell", "field", "expected_value"),
    [
        ("Plate", "TMP 1180", "BRV 6604", "plate", "BRV 6604"),
        ("Plate", "TMP 1180", "", "plate", "TMP 1180"),
        ("Plate", "TMP 1180", "#REF!", "plate", "TMP 1180"),
        ("Year", "2019", "2020", "year", 2020),
        ("Asset Type", "Boat", "", "asset_type", "boat"),
        ("Address", "9 Oak St, Mesa", "9 OAK ST.", "address", "9 Oak St, Mesa"),
        ("VIN", "", VIN, "vin", VIN),
        ("VIN", VIN, OTHER_VIN, "vin", VIN),
        ("Notes", "Dog in yard", "Gate 4411", "notes", "Dog in yard\nGate 4411"),
    ],
)
def test_second_file_gives_the_field_value(
    app, manager_client, header, old_cell, new_cell, field, expected_value
):
    import_table(manager_client, {header: [old_cell]})

    import_table(manager_client, {header: [new_cell]})

    assert getattr(load_assignments(app)[0], field) == expected_value


@pytest.mark.parametrize(
    ("selected_kinds", "expected_values"),
    [([], (VIN, "Honda")), (["vehicle"], (OTHER_VIN, "Ford"))],
)
def test_vehicle_changes_together_with_its_vin(
    app, manager_client, selected_kinds, expected_values
):
    import_table(manager_client, {"VIN": [VIN], "Make": ["Honda"]})
    driver = preview_table(manager_client, {"VIN": [OTHER_VIN], "Make": ["Ford"]})

    driver.apply_changes(*selected_kinds)

    [assignment] = load_assignments(app)
    assert (assignment.vin, assignment.make) == expected_values


def test_new_address_drops_the_coordinates_of_the_old(app, manager_client):
    import_table(manager_client, {"Lat": ["33.4"], "Lng": ["-111.8"]})

    import_table(manager_client, {"Address": ["300 Kiln Rd"]})

    [assignment] = load_assignments(app)
    assert (assignment.address, assignment.lat) == ("300 Kiln Rd", None)


def test_confirmation_without_a_selection_edits_nothing(app, manager_client):
    import_table(manager_client, {"Plate": ["OLD"]})

    preview_table(manager_client, {"Plate": ["NEW", "ADDED"]}).import_rows()

    assert [row.plate for row in load_assignments(app)] == ["OLD", "ADDED"]


def test_edit_made_after_the_preview_stays(app, manager_client):
    import_table(manager_client, {"Plate": ["OLD"]})
    driver = preview_table(manager_client, {"Plate": ["FILE"]})
    assignment_id = load_assignments(app)[0].id
    push_accepted(manager_client, build_assignment_update(assignment_id, plate="TYPED"))

    driver.apply_changes()

    assert load_assignments(app)[0].plate == "TYPED"


def test_order_of_address_rows_changes_nothing(app, manager_client):
    addresses = ["12 Elm St", "300 Kiln Rd"]
    import_table(manager_client, {"Account #": "11", "Address": addresses})
    driver = preview_table(
        manager_client, {"Account #": "11", "Address": addresses[::-1]}
    )

    driver.apply_changes()

    assert driver.preview["changed_count"] == 0
    assert [row.address for row in load_assignments(app)] == ["12 Elm St"]


def test_two_clients_may_use_one_account_number(app, manager_client):
    import_table(manager_client, {"Account #": "77", "Lender": ["North", "South"]})

    numbers = [(row.case_number, row.client_reference) for row in load_assignments(app)]
    assert numbers == [("7", "7"), ("7-C2", "7")]


@pytest.mark.parametrize("reference", ["7", "\N{ARABIC-INDIC DIGIT SEVEN}"])
def test_only_a_taken_account_number_gets_the_first_free_suffix(
    app, manager_client, reference
):
    import_table(manager_client, {"Account #": ["7", "7-C2"], "Lender": ["North"] * 2})

    import_table(manager_client, {"Account #": [reference, "8"]})

    case_numbers = [row.case_number for row in load_assignments(app)]
    assert case_numbers == ["7", "7-C2", f"{reference}-C3", "8"]


def test_applying_a_file_twice_changes_nothing(manager_client):
    import_table(manager_client, {"Status": ["Active"] * 4, "Notes": "abcd"})
    columns = {
        "Status": ["Active", "Hold", "Paid", "Ch 13"] * 2,
        "Notes": "stuvwxyz",
        "Lat": ["33.40"] * 8,
        "Lng": ["-111.8"] * 8,
    }
    import_table(manager_client, columns)
    cursor = pull_changes(manager_client)["cursor"]

    counts = import_table(manager_client, columns)

    assert counts["changed_count"] == 0
    assert pull_changes(manager_client, cursor)["cursor"] == cursor


def test_only_active_rows_record_the_upload_time(app, manager_client):
    import_table(manager_client, {"Status": ["Hold", "Active"]})
    first_time = load_assignments(app)[1].client_confirmed_active_at

    import_table(manager_client, {"Status": ["Hold", "Active"]})

    held_assignment, active_assignment = load_assignments(app)
    assert held_assignment.client_confirmed_active_at is None
    assert active_assignment.client_confirmed_active_at > first_time


def test_older_upload_does_not_move_the_time_back(app, manager_client):
    import_table(manager_client, {"Account #": "1"})
    older_driver = preview_table(manager_client, {"Account #": "1"})
    import_table(manager_client, {"Account #": "1"})
    expected_time = load_assignments(app)[0].client_confirmed_active_at

    older_driver.apply_changes()

    assert load_assignments(app)[0].client_confirmed_active_at == expected_time
