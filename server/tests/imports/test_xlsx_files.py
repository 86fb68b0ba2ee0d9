import io
from datetime import date

import pytest
import xlsxwriter

from tests.support.spreadsheets import (
    ImportDriver,
    build_xlsx,
    create_rows,
    create_single_row_table,
    create_workbook,
    load_assignments,
    preview_file,
    serialize_workbook,
)


def test_numeric_cells_read_as_their_text(manager_client):
    numbers = {"Account #": 123456789012345, "Year": 2019, "Model": 300, "ZIP": 2134}
    rows = create_single_row_table(numbers | {"Address": "9 Oak St"})

    [row] = preview_file(manager_client, build_xlsx(rows)).list_rows("new")

    assert row["field_values"].items() >= {
        ("case_number", "123456789012345"),
        ("year", "2019"),
        ("model", "300"),
        ("address", "9 Oak St, 02134"),
    }


@pytest.mark.parametrize(
    ("number_format", "expected_case_number"),
    [("000000", "001234"), (r"000\-000", "001-234"), ("0.00", "1234")],
)
def test_zeros_added_by_the_cell_format_are_kept(
    manager_client, number_format, expected_case_number
):
    workbook = create_workbook(Orders=create_single_row_table({"Account #": 1234}))
    workbook["Orders"]["A2"].number_format = number_format

    [row] = preview_file(manager_client, serialize_workbook(workbook)).list_rows("new")

    assert row["field_values"]["case_number"] == expected_case_number


@pytest.mark.parametrize(
    ("cells", "expected_reason"),
    [
        ({"Account #": 1234567890123450}, "scientific_notation"),
        ({"Account #": date(2027, 3, 15)}, "converted_to_date"),
        ({"Plate": "#REF!"}, "cell_error"),
        ({"Plate": "=UPPER(A2)"}, "uncalculated_formula"),
    ],
)
def test_corrupted_cell_value_names_its_cause(manager_client, cells, expected_reason):
    driver = preview_file(manager_client, build_xlsx(create_single_row_table(cells)))

    assert driver.list_reasons("invalid") == [(2, expected_reason)]


def test_last_row_of_only_uncalculated_formulas_is_listed(manager_client):
    rows = [*create_rows(1), ["=A2", "=B2", "=C2"]]

    driver = preview_file(manager_client, build_xlsx(rows))

    assert driver.list_reasons("invalid") == [(3, "uncalculated_formula")] * 3


def test_formula_reads_as_its_saved_result(manager_client):
    output = io.BytesIO()
    with xlsxwriter.Workbook(output) as workbook:
        sheet = workbook.add_worksheet()
        for row_index, cells in enumerate(create_rows(1)):
            sheet.write_row(row_index, 0, cells)
        sheet.write_formula("A2", '="B-"&7', value="B-7")

    [row] = preview_file(manager_client, output.getvalue()).list_rows("new")

    assert row["field_values"]["case_number"] == "B-7"


def test_table_away_from_the_first_cell_keeps_its_row_numbers(manager_client):
    rows = [[], [], *([None, *cells] for cells in create_rows(1))]

    [row] = preview_file(manager_client, build_xlsx(rows)).list_rows("new")

    assert row["row_number"] == 4


def test_every_sheet_with_content_is_reported(manager_client):
    workbook = create_workbook(
        Cover=[["Weekly list"]], Blank=[], Old=create_rows(3), Current=create_rows(2)
    )
    workbook["Old"].sheet_state = "hidden"

    file = ImportDriver(manager_client, serialize_workbook(workbook)).file

    sheets = [(sheet["name"], sheet["is_hidden"]) for sheet in file["sheets"]]
    assert sheets == [("Old", True), ("Current", False)]
    assert file["suggested_sheet_index"] == 1
    assert file["headerless_sheet_names"] == ["Cover"]


def test_second_sheet_imports_from_the_same_upload(app, manager_client):
    workbook = create_workbook(
        Sheet1=create_rows(1), Sheet2=create_single_row_table({"Account #": "W-1"})
    )
    driver = preview_file(manager_client, serialize_workbook(workbook))
    driver.import_rows()

    driver.request_preview(sheet_index=1)
    driver.import_rows()

    assert [item.case_number for item in load_assignments(app)] == ["A-1", "W-1"]
