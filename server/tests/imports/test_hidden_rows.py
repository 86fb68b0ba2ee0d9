import io

import pytest
import xlsxwriter

from hookline.imports.xlsx_row_styles import StruckIndexes, read_sheet_styles
from tests.support.spreadsheets import (
    ImportDriver,
    create_rows,
    create_workbook,
    load_assignments,
    preview_file,
    serialize_workbook,
)


@pytest.fixture
def filtered_workbook():
    """Cases A-1 and A-2, with a filter that hides A-1 in row 2."""
    output = io.BytesIO()
    with xlsxwriter.Workbook(output) as workbook:
        sheet = workbook.add_worksheet("Cars & trucks")
        for row_index, cells in enumerate(create_rows(2)):
            sheet.write_row(row_index, 0, cells)
        sheet.autofilter("A1:C3")
        sheet.filter_column_list(0, ["A-2"])
        sheet.set_row(1, options={"hidden": True})
    return output.getvalue()


def test_hidden_row_is_not_imported(app, manager_client, filtered_workbook):
    preview_file(manager_client, filtered_workbook).import_rows()

    assert [assignment.case_number for assignment in load_assignments(app)] == ["A-2"]


def test_hidden_row_is_listed_with_its_reason(manager_client, filtered_workbook):
    driver = preview_file(manager_client, filtered_workbook)

    assert driver.sheet["hidden_row_count"] == 1
    assert driver.list_reasons("skipped") == [(2, "unanswered_status")]


@pytest.mark.parametrize(("answer", "expected_count"), [("active", 2), ("skip", 1)])
def test_answer_decides_whether_a_hidden_row_is_new(
    manager_client, filtered_workbook, answer, expected_count
):
    driver = preview_file(manager_client, filtered_workbook)

    driver.answer_statuses({"": answer})

    assert driver.preview["new_count"] == expected_count


def test_hidden_row_gives_no_sample_value(manager_client, filtered_workbook):
    sheet = ImportDriver(manager_client, filtered_workbook).sheet

    assert sheet["columns"][0]["sample_values"] == ["A-2"]


def test_hidden_row_of_another_sheet_has_no_effect(manager_client):
    workbook = create_workbook(Current=create_rows(2), Old=create_rows(2))
    workbook["Old"].row_dimensions[2].hidden = True

    file = ImportDriver(manager_client, serialize_workbook(workbook)).file

    assert [sheet["hidden_row_count"] for sheet in file["sheets"]] == [0, 1]


def test_hidden_column_is_read(manager_client):
    workbook = create_workbook(Orders=create_rows(1))
    workbook["Orders"].column_dimensions["A"].hidden = True

    [row] = preview_file(manager_client, serialize_workbook(workbook)).list_rows("new")

    assert row["field_values"]["case_number"] == "A-1"


@pytest.mark.parametrize(
    ("rows_xml", "expected_row_numbers"),
    [
        ('<row r="1" hidden="false"/><row r="7" hidden="true"/>', {7}),
        ('<row r="4"/><row hidden="1"/>', {5}),
    ],
)
def test_row_attribute_variants_are_read(rows_xml, expected_row_numbers):
    worksheet_xml = f'<sheetData xmlns="urn:test">{rows_xml}</sheetData>'.encode()

    styles = read_sheet_styles(io.BytesIO(worksheet_xml), StruckIndexes(set(), set()))

    assert styles.hidden_row_numbers == expected_row_numbers
