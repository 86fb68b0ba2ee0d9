import pytest

from hookline import limits
from tests.support.spreadsheets import (
    ImportDriver,
    build_csv,
    create_table,
    import_table,
    load_assignments,
    load_statuses,
    preview_table,
)
from tests.support.sync import fetch_assignment


def list_answers(client, columns):
    return [row["answer"] for row in preview_table(client, columns).preview["statuses"]]


def test_unanswered_status_opens_nothing(app, manager_client):
    driver = preview_table(manager_client, {"Status": ["Active"]})

    driver.import_rows()

    assert load_statuses(app) == {}
    assert driver.list_reasons("skipped") == [(2, "unanswered_status")]


def test_answers_decide_how_new_rows_start(app, manager_client):
    values = ["Active", "STOP", "PIF", "SCRA", "BK dismissed"]

    import_table(manager_client, {"Status": values}, {"BK dismissed": "active"})

    assert load_statuses(app) == {
        "A-1": "Open",
        "A-2": "OnHold",
        "A-4": "OnHold",
        "A-5": "Open",
    }


@pytest.mark.parametrize(
    ("status", "expected_statuses"), [("Active", {}), ("Hold", {"A-1": "OnHold"})]
)
def test_unanswered_status_overrides_only_an_active_one(
    app, manager_client, status, expected_statuses
):
    import_table(manager_client, {"Status": [status], "Stage": ["L2"]})

    assert load_statuses(app) == expected_statuses


def test_row_gets_each_of_its_restrictions(app, manager_client):
    import_table(manager_client, {"Status": ["SCRA"], "Bankruptcy": "Y"})

    assignment = fetch_assignment(manager_client, load_assignments(app)[0].id)

    kinds = {row["kind"] for row in assignment["assignment_restrictions"]}
    assert kinds == {"bankruptcy", "military_service"}


@pytest.mark.parametrize("values", [["Active", "Hold"], ["Hold", "Active"]])
def test_stop_in_any_row_of_an_account_applies(app, manager_client, values):
    import_table(manager_client, {"Account #": ["AB-1", "ab-1"], "Status": values})

    assert load_statuses(app) == {"AB-1": "OnHold"}


@pytest.mark.parametrize(
    ("columns", "expected_answer"),
    [
        ({"STATUS": ["pend-l2"]}, "hold"),
        ({"Status": ["PEND-L3"]}, None),
        ({"Stage": ["PEND-L2"]}, None),
        ({"Status": ["PEND-L2"], "Client": ["Other Bank"]}, None),
    ],
)
def test_answer_is_saved_per_client_header_and_value(
    manager_client, columns, expected_answer
):
    import_table(manager_client, {"Status": ["PEND-L2"]}, {"PEND-L2": "hold"})

    assert list_answers(manager_client, columns) == [expected_answer]


def test_new_answer_replaces_the_saved_one(manager_client):
    import_table(manager_client, {"Status": ["L2"]}, {"L2": "active"})
    import_table(manager_client, {"Status": ["L2"]}, {"L2": "hold"})

    assert list_answers(manager_client, {"Status": ["L2"]}) == ["hold"]


def test_answer_is_not_shared_with_another_company(
    manager_client, foreign_manager_client
):
    import_table(manager_client, {"Status": ["Active"]})

    assert list_answers(foreign_manager_client, {"Status": ["Active"]}) == [None]


def test_merge_keeps_only_the_answers_that_do_not_conflict(app, manager_client):
    source_columns = {"Client": ["East"] * 2, "Status": ["L1", "L2"]}
    import_table(manager_client, source_columns, {"L1": "hold", "L2": "hold"})
    import_table(
        manager_client, {"Client": ["West"], "Status": ["L1"]}, {"L1": "active"}
    )
    ids = {row.client_name: row.client_id for row in load_assignments(app)}

    manager_client.post(
        f"/clients/{ids['East']}/merge", json={"target_id": ids["West"]}
    )

    assert list_answers(manager_client, source_columns) == [None, "hold"]


def test_too_many_statuses_are_rejected(manager_client):
    values = [f"S{index}" for index in range(limits.MAX_IMPORT_STATUSES + 1)]
    driver = ImportDriver(manager_client, build_csv(create_table({"Status": values})))

    assert list(driver.request_preview().json["fields"]) == ["status_count"]
