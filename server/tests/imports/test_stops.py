"""A file holds, restricts, closes and releases existing assignments."""

import pytest
from sqlalchemy import select

from hookline.database import db
from hookline.models.assignments import AssignmentRevision
from tests.support.hold_links import HoldLinkDriver
from tests.support.operations import build_hold, build_recovery_operations
from tests.support.spreadsheets import (
    PREVIEW_DEFAULTS,
    create_rows,
    create_table,
    create_workbook,
    import_table,
    load_statuses,
    preview_file,
    preview_table,
    serialize_workbook,
)
from tests.support.sync import (
    create_assignment,
    fetch_assignment,
    pull_changes,
    push_accepted,
    push_operations,
)

VIN = "1HGCM82633A004352"


@pytest.fixture
def assignment_id(manager_client, agent):
    return create_assignment(
        manager_client,
        agent,
        case_number="A-1",
        client_name=PREVIEW_DEFAULTS["client_name"],
        vin=VIN,
    )


@pytest.fixture
def release_preview(manager_client, assignment_id):
    push_accepted(manager_client, build_hold(assignment_id))
    return preview_table(manager_client, {"Status": ["Active"]}).answer_statuses()


@pytest.mark.parametrize(
    ("value", "expected_reason"),
    [("STOP", "on_hold"), ("Ch 13", "on_hold"), ("Reinstated", "closed")],
)
def test_stop_alerts_the_agent(
    manager_client, agent_client, assignment_id, value, expected_reason
):
    import_table(manager_client, {"Status": [value]})

    [alert] = pull_changes(agent_client)["hold_alerts"]
    assert alert["reason"] == expected_reason
    assert alert["note"] == f"From the client's file: “{value}”"


@pytest.mark.parametrize(
    "lines",
    [
        "Account,Borrower,Address,Year,Status\nA-1,,#REF!,1900,Hold",
        "Account,Borrower,Address,Status\nA-2,Al,9 Oak,Open\nA-1,Ruiz, Ana,9 Elm,Hold",
        f"Account,Borrower,Address,VIN,Status\n1.2E+15,Ana Ruiz,12 Elm,{VIN},Hold",
        "Account,Borrower,Address\nA-2,Al,9 Oak\nName,Status,Account\nAna,Hold,A-1",
        "Status,Account,Borrower,Address\nHold,A-1,,\nOpen,A-2,Al,9 Oak",
        "Account,Status\nA-1,Hold",
    ],
)
def test_stop_applies_although_its_row_is_invalid(
    app, manager_client, assignment_id, lines
):
    preview_file(manager_client, lines.encode()).answer_statuses().import_rows()

    assert load_statuses(app)["A-1"] == "OnHold"


def test_close_of_an_old_account_spares_the_listed_one_with_its_vin(
    app, manager_client, assignment_id
):
    import_table(manager_client, {"Status": ["Active", "Paid"], "VIN": [VIN, VIN]})

    assert load_statuses(app) == {"A-1": "Open"}


def test_hold_spares_another_clients_account_with_the_same_number(
    app, manager_client, assignment_id
):
    import_table(manager_client, {"Status": ["Hold"], "Client": ["South Bank"]})

    assert load_statuses(app) == {"A-1": "Open", "A-1-C2": "OnHold"}


@pytest.mark.parametrize("address", ["9 Oak St", ""])
def test_bankruptcy_holds_the_vin_under_another_client(
    app, manager_client, assignment_id, address
):
    columns = {"Status": ["Ch 7"], "Client": ["South Bank"], "VIN": [VIN]}

    import_table(manager_client, columns | {"Address": [address]})

    assert load_statuses(app)["A-1"] == "OnHold"


def test_batches_apply_stops_before_they_open_anything(
    app, manager_client, assignment_id
):
    driver = preview_table(manager_client, {"Status": ["Hold", "Active", "Hold"]})
    driver.answer_statuses().request_confirmation()

    driver.request_batch()
    first_statuses = load_statuses(app)
    driver.request_batch()

    assert first_statuses == {"A-1": "OnHold"}
    assert load_statuses(app) == {"A-1": "OnHold", "A-3": "OnHold"}


def test_row_whose_vin_a_later_row_restricts_is_never_open(app, manager_client):
    import_table(manager_client, {"Status": ["Active", "Ch 13"], "VIN": [VIN, VIN]})

    with app.app_context():
        assert set(db.session.scalars(select(AssignmentRevision.status))) == {"OnHold"}


def test_hold_reaches_an_assignment_created_after_the_preview(app, manager_client):
    driver = preview_table(manager_client, {"Status": ["Hold"]}).answer_statuses()
    import_table(manager_client, {"Status": ["Active"]})

    driver.import_rows()

    assert load_statuses(app) == {"A-1": "OnHold"}


def test_deselected_stop_is_not_applied(app, manager_client, assignment_id):
    driver = preview_table(manager_client, {"Status": ["Paid"]}).answer_statuses()

    driver.import_rows(selection={"deselected_numbers": [1]})

    assert load_statuses(app) == {"A-1": "Open"}


def test_close_becomes_a_hold_after_an_unseen_recovery(
    app, manager_client, agent_client, assignment_id
):
    driver = preview_table(manager_client, {"Status": ["Paid"]}).answer_statuses()
    push_accepted(agent_client, *build_recovery_operations(assignment_id))

    driver.import_rows()

    assert load_statuses(app) == {"A-1": "OnHold"}
    assert driver.find_change("stop")["blocker"] == "recovered_since_upload"


def test_release_is_not_preselected(app, release_preview):
    release_preview.apply_changes()

    assert load_statuses(app) == {"A-1": "OnHold"}


def test_selected_release_is_applied_with_the_details(app, release_preview):
    counts = release_preview.apply_changes("release")

    assert load_statuses(app) == {"A-1": "Open"}
    assert counts["applied_change_count"] == 2


def test_hold_repeated_after_the_upload_stays(
    app, manager_client, assignment_id, release_preview
):
    push_operations(manager_client, build_hold(assignment_id, version=2))

    counts = release_preview.apply_changes("release")

    assert load_statuses(app) == {"A-1": "OnHold"}
    assert counts["blocked_change_count"] == 1


def test_hold_from_a_link_after_the_upload_stays(app, manager_client, release_preview):
    link = HoldLinkDriver(manager_client, PREVIEW_DEFAULTS["client_name"])
    link.place_hold(account_or_vin="A-1")

    release_preview.apply_changes("release")

    assert load_statuses(app) == {"A-1": "OnHold"}


def test_hold_that_a_later_file_repeats_stays(app, manager_client, release_preview):
    later_driver = preview_table(manager_client, {"Status": ["Hold"]})
    later_driver.answer_statuses().import_rows()

    release_preview.apply_changes("release")

    assert load_statuses(app) == {"A-1": "OnHold"}


def test_hold_between_upload_and_preview_cannot_be_released(
    app, manager_client, assignment_id
):
    driver = preview_table(manager_client, {"Status": ["Active"]})
    push_accepted(manager_client, build_hold(assignment_id))

    driver.answer_statuses().apply_changes("release")

    assert load_statuses(app) == {"A-1": "OnHold"}
    assert driver.find_change("release")["blocker"] == "changed_since_upload"


def test_restricted_assignment_cannot_be_released(app, manager_client):
    import_table(manager_client, {"Status": ["SCRA"]})
    driver = preview_table(manager_client, {"Status": ["Active"]}).answer_statuses()

    driver.apply_changes("release")

    assert load_statuses(app) == {"A-1": "OnHold"}
    assert driver.find_change("release")["blocker"] == "restricted"


def test_reopening_is_not_preselected(app, manager_client, assignment_id):
    import_table(manager_client, {"Status": ["Paid"]})
    driver = preview_table(manager_client, {"Status": ["Active"]}).answer_statuses()

    driver.apply_changes()

    assert load_statuses(app) == {"A-1": "Closed"}


@pytest.mark.parametrize(
    ("selected_kinds", "expected_reason"),
    [([], None), (["missing"], "cancelled_by_client")],
)
def test_missing_assignment_closes_only_if_selected(
    manager_client, assignment_id, selected_kinds, expected_reason
):
    driver = preview_table(manager_client, {"Account #": ["A-2"]})

    driver.apply_changes(*selected_kinds)

    assignment = fetch_assignment(manager_client, assignment_id)
    assert assignment["close_reason"] == expected_reason


def test_another_clients_assignment_is_not_missing(manager_client, assignment_id):
    driver = preview_table(manager_client, {"Client": ["South Bank"]})

    assert driver.preview["missing_count"] == 0


def test_assignment_on_another_sheet_is_not_missing(manager_client, assignment_id):
    workbook = create_workbook(
        East=create_table({"Account #": "7"}), West=create_rows(1)
    )

    driver = preview_file(manager_client, serialize_workbook(workbook))

    assert driver.preview["missing_count"] == 0
