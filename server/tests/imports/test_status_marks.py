"""Whatever marks a row is asked about, and opens nothing until it is answered."""

import pytest
from openpyxl.cell.rich_text import CellRichText, TextBlock
from openpyxl.cell.text import InlineFont
from openpyxl.styles import Font

from hookline.imports.status_words import suggest_cell_answer
from tests.support.spreadsheets import (
    build_csv,
    create_rows,
    create_table,
    create_workbook,
    import_table,
    load_statuses,
    preview_file,
    serialize_workbook,
)


def list_labels(client, content):
    return [row["label"] for row in preview_file(client, content).preview["statuses"]]


@pytest.mark.parametrize(
    ("header", "values", "expected_answer"),
    [
        ("Status", ["Active", "OPEN"], "active"),
        ("Status", ["STOP", "Held", "Don't repo", "ON_HOLD", "Hold - paid"], "hold"),
        ("Status", ["Reinstated", "Redeemed", "PIF", "Paid off"], "close_paid"),
        ("Status", ["Recalled", "CANCELLED"], "close_cancelled"),
        ("Status", ["Ch 13", "BK7"], "bankruptcy"),
        ("Status", ["SCRA", "Active Duty"], "military_service"),
        ("Status", ["BK dismissed - OK to repo", "Off hold", "PEND-L2", ""], None),
        ("DoNotRepo", ["Y", "X", "TRUE", "1/5/2027"], "hold"),
        ("Hold", ["N", "0"], "active"),
        ("Active", ["N", ""], "hold"),
        ("Bankruptcy status", ["Active", "Open"], "bankruptcy"),
    ],
)
def test_words_suggest_an_answer(header, values, expected_answer):
    assert {suggest_cell_answer(header, value) for value in values} == {expected_answer}


@pytest.mark.parametrize(
    ("header", "values", "expected_labels"),
    [
        ("Repo Status", ["Active", "CANCELLED"], ["“Active”", "“CANCELLED”"]),
        ("Stage code", ["R1", "L2"], ["“R1”", "“L2”"]),
        ("Queue", ["Field", "Recalled"], ["“Field”", "“Recalled”"]),
        ("State", ["Active", "Hold"], ["“Active”", "“Hold”"]),
        ("Legal", ["N", "Y"], ["Legal: “N”", "Legal: “Y”"]),
        ("Do Not Repo", ["", "X"], ["Do Not Repo: “X”"]),
        ("Status", ["Active", " active ", ""], ["“Active”", "Status: empty"]),
        ("Hold date", ["", "1/5/27", "1/6/27"], ["Hold date: “1/5/27”"]),
        ("BK case", [f"27-{n}" for n in range(60)], ["BK case: filled in"]),
        ("Comments", ["Dog in yard", "Do not repo"], ["“Do not repo”"]),
        ("Days late", ["61", "75"], []),
        ("Amount paid", ["120", "0"], []),
        ("Status", ["", ""], []),
    ],
)
def test_column_gives_its_marks(manager_client, header, values, expected_labels):
    content = build_csv(create_table({header: values}))

    assert list_labels(manager_client, content) == expected_labels


def test_any_flag_column_stops_its_row(app, manager_client):
    flags = {"Hold": "NYN ", "Bankruptcy": "NNY ", "Do Not Repo": "   X"}

    import_table(manager_client, flags)

    assert list(load_statuses(app).values()) == ["Open", "OnHold", "OnHold", "OnHold"]


@pytest.mark.parametrize("heading", [["ON HOLD"], ["PEND-L2"], ["Holds", "2 accounts"]])
def test_heading_marks_the_rows_up_to_the_next(app, manager_client, heading):
    header, *rows = create_rows(4)
    content = build_csv([header, rows[0], heading, *rows[1:3], ["Active"], rows[3]])
    driver = preview_file(manager_client, content)

    driver.answer_statuses({"PEND-L2": "hold"}).import_rows()

    assert list(load_statuses(app).values()) == ["Open", "OnHold", "OnHold", "Open"]


@pytest.mark.parametrize(
    ("title", "expected_labels"),
    [("Cancelled accounts", ["Under “Cancelled accounts”"]), ("Open orders", [])],
)
def test_title_is_a_mark_if_it_names_a_stop(manager_client, title, expected_labels):
    content = build_csv([[title], *create_rows(1)])

    assert list_labels(manager_client, content) == expected_labels


def test_sheet_name_marks_its_rows(manager_client):
    content = serialize_workbook(create_workbook(Holds=create_rows(1)))

    assert list_labels(manager_client, content) == ["Sheet “Holds”"]


def test_row_that_a_stop_sheet_also_lists_is_not_opened(app, manager_client):
    workbook = create_workbook(Active=create_rows(2), Holds=create_rows(1))
    driver = preview_file(manager_client, serialize_workbook(workbook))

    driver.answer_statuses().import_rows()

    assert load_statuses(app) == {"A-1": "OnHold", "A-2": "Open"}


def test_merged_cell_applies_to_every_row_that_it_covers(app, manager_client):
    workbook = create_workbook(Orders=create_table({"Status": ["Hold", "", "Active"]}))
    workbook["Orders"].merge_cells("D2:D3")
    driver = preview_file(manager_client, serialize_workbook(workbook))

    driver.answer_statuses().import_rows()

    assert list(load_statuses(app).values()) == ["OnHold", "OnHold", "Open"]


@pytest.mark.parametrize(
    ("cell", "expected_label"),
    [("A3", "Struck-through row"), ("C3", "Struck-through Address")],
)
def test_struck_cell_marks_its_row(manager_client, cell, expected_label):
    workbook = create_workbook(Orders=create_rows(2))
    workbook["Orders"][cell].font = Font(strike=True)

    driver = preview_file(manager_client, serialize_workbook(workbook))

    [row] = driver.list_rows("skipped")
    assert (row["row_number"], row["statuses"][0]["label"]) == (3, expected_label)


def test_struck_text_within_a_cell_marks_its_row(manager_client):
    workbook = create_workbook(Orders=create_rows(1))
    workbook["Orders"]["A2"] = CellRichText(TextBlock(InlineFont(strike=True), "A-1"))

    labels = list_labels(manager_client, serialize_workbook(workbook))

    assert labels == ["Struck-through row"]
