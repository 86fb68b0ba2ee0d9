import io
from datetime import date

import pytest
import xlwt

from tests.support.spreadsheets import create_rows, preview_file


@pytest.fixture
def sheet():
    sheet = xlwt.Workbook().add_sheet("Orders", cell_overwrite_ok=True)
    for row_index, cells in enumerate(create_rows(2)):
        for column_index, cell in enumerate(cells):
            sheet.write(row_index, column_index, cell)
    return sheet


def preview_sheet(client, sheet):
    output = io.BytesIO()
    sheet.parent.save(output)
    return preview_file(client, output.getvalue())


def test_numbers_read_as_excel_shows_them(manager_client, sheet):
    sheet.write(1, 0, 100234)
    sheet.write(2, 0, 42, xlwt.easyxf(num_format_str="0000"))

    rows = preview_sheet(manager_client, sheet).list_rows("new")

    assert [row["field_values"]["case_number"] for row in rows] == ["100234", "0042"]


def test_date_is_not_read_as_its_serial_number(manager_client, sheet):
    sheet.write(1, 0, date(2027, 3, 15), xlwt.easyxf(num_format_str="M/D/YY"))

    driver = preview_sheet(manager_client, sheet)

    assert driver.list_reasons("invalid") == [(2, "converted_to_date")]


def test_styles_and_merged_cells_mark_their_rows(manager_client, sheet):
    sheet.write(0, 3, "Status")
    sheet.write_merge(1, 2, 3, 3, "Hold")
    sheet.row(1).hidden = True
    sheet.write(2, 0, "A-2", xlwt.easyxf("font: struck_out on"))

    statuses = preview_sheet(manager_client, sheet).preview["statuses"]

    assert {row["label"]: row["row_count"] for row in statuses} == {
        "“Hold”": 2,
        "Hidden row": 1,
        "Struck-through row": 1,
    }
