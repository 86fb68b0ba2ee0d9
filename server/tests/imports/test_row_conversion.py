from zoneinfo import ZoneInfo

import pytest

from hookline.imports.appointments import MONTH_FIRST_DATE_FORMATS, AppointmentFormat
from hookline.imports.fields import suggest_column_fields
from hookline.imports.rows import convert_row
from hookline.imports.schemas import ImportPreviewRequest
from hookline.imports.sheets import normalize_cell
from tests.support.spreadsheets import PREVIEW_DEFAULTS, create_single_row_table

SPLIT_ADDRESS = {"Address": "9 Oak St", "City": "Boston", "State": "ma"}


def convert_cells(cells_by_header):
    headers, cells = create_single_row_table(cells_by_header)
    request = ImportPreviewRequest(
        sheet_index=0,
        column_fields=suggest_column_fields(headers, {}),
        **PREVIEW_DEFAULTS,
    )
    field_values, _, issues = convert_row(
        [normalize_cell(cell) for cell in cells],
        headers,
        request,
        AppointmentFormat(MONTH_FIRST_DATE_FORMATS, ZoneInfo("UTC")),
    )
    return field_values, issues


@pytest.mark.parametrize(
    ("cells", "field", "expected_value"),
    [
        ({"Account #": "00123"}, "case_number", "00123"),
        ({"Account #": '="00123"'}, "case_number", "00123"),
        ({"Account #": "100234.0"}, "case_number", "100234"),
        ({"Account #": "12E45"}, "case_number", "12E45"),
        ({"Account #": "\u200bA-1\xa0"}, "case_number", "A-1"),
        ({"Client": "Tempe Bank"}, "client_name", "Tempe Bank"),
        ({"Client": ""}, "client_name", "Fixture Finance"),
        ({"Borrower": "Jose\u0301  Ruiz"}, "debtor_name", "José Ruiz"),
        ({"Borrower": None, "First": "Al", "Last": "Null"}, "debtor_name", "Al Null"),
        ({"Borrower": None, "Name": "Lisa", "Surname": "Li"}, "debtor_name", "Lisa Li"),
        ({"First": "Ana", "Last": "Ruiz"}, "debtor_name", "Ana Ruiz"),
        (SPLIT_ADDRESS | {"ZIP": "2134"}, "address", "9 Oak St, Boston, MA 02134"),
        (
            SPLIT_ADDRESS | {"ZIP": "21341001"},
            "address",
            "9 Oak St, Boston, MA 02134-1001",
        ),
        ({"City": "Mesa", "ZIP": "85201"}, "address", "12 Elm St, Mesa, AZ 85201"),
        (
            {"Address": "9 Oak St, Boston, MA 2134"},
            "address",
            "9 Oak St, Boston, MA 02134",
        ),
        ({"Lat": "33,41", "Lon": "-111,83"}, "lng", "-111.83"),
        ({"Lat": "33.41", "Lon": "(111.83)"}, "lng", "-111.83"),
        ({"Notes": "Dog\xa0outside"}, "notes", "Dog outside"),
        ({"Lat": "0", "Lon": "0.0"}, "lat", None),
        ({"Asset Type": "PICKUP"}, "asset_type", "truck"),
        ({"Asset Type": ""}, "asset_type", "car"),
        ({"Year": "19"}, "year", "2019"),
        ({"Year": "98"}, "year", "1998"),
        ({"YMM": "2019 Honda Civic", "Year": "2020"}, "year", "2020"),
        ({"VIN": " 1hgcm82633a004352 "}, "vin", "1HGCM82633A004352"),
        ({"VIN": "N/A"}, "vin", None),
        ({"Notes": "=Gate 4\r\nDog"}, "notes", "=Gate 4\nDog"),
        ({"Notes": "Dog", "Memo": "Gate"}, "notes", "Notes: Dog\nMemo: Gate"),
        ({"Body Style": "4D Sedan"}, "asset_type", "car"),
        ({"Body Style": "Crew Cab"}, "asset_type", "truck"),
        ({"Vehicle": "Silver 2020 Honda Civic"}, "colour", "Silver"),
    ],
)
def test_cells_give_the_field_value(cells, field, expected_value):
    field_values, issues = convert_cells(cells)

    assert issues == []
    assert field_values.get(field) == expected_value


@pytest.mark.parametrize(
    ("text", "expected_values"),
    [
        ("2019 Honda Civic LX", ["2019", "Honda", "Civic LX"]),
        ("2021/Ford/F-150", ["2021", "Ford", "F-150"]),
        ("2018 LAND ROVER Discovery", ["2018", "LAND ROVER", "Discovery"]),
        ("'17 Mercedes-Benz C 300", ["2017", "Mercedes-Benz", "C 300"]),
        ("Silver 2020 Honda Civic", ["2020", "Honda", "Civic"]),
        ("Ford F-150 2019", ["2019", "Ford", "F-150"]),
        ("Peugeot 2008", [None, "Peugeot", "2008"]),
        ("Ram 1500", [None, "Ram", "1500"]),
    ],
)
def test_year_make_model_is_split(text, expected_values):
    field_values, _ = convert_cells({"YMM": text})

    assert [
        field_values.get(name) for name in ("year", "make", "model")
    ] == expected_values


@pytest.mark.parametrize(
    ("cells", "expected_issue"),
    [
        ({"Account #": ""}, ("missing_value", "case_number", "")),
        ({"Account #": "1.23E+15"}, ("scientific_notation", "case_number", "1.23E+15")),
        ({"Account #": "1,23e+15"}, ("scientific_notation", "case_number", "1,23e+15")),
        ({"VIN": "1E+16"}, ("scientific_notation", "vin", "1E+16")),
        ({"Model": "3-Sep"}, ("converted_to_date", "model", "3-Sep")),
        ({"Borrower": "#N/A"}, ("cell_error", "debtor_name", "#N/A")),
        ({"Address": "", "City": "Mesa"}, ("missing_value", "address", "")),
        ({"VIN": "1HGCM82633AOO4352"}, ("invalid_vin", "vin", "1HGCM82633AOO4352")),
        ({"Year": "1949"}, ("invalid_year", "year", "1949")),
        ({"YMM": "2999 Ford Focus"}, ("invalid_year", "year", "2999")),
        ({"Lat": "91", "Lng": "10"}, ("invalid_coordinate", "lat", "91")),
        ({"Lat": "33.4", "Lng": ""}, ("missing_value", "lng", "")),
        ({"Asset Type": "Piano"}, ("unknown_asset_type", "asset_type", "Piano")),
        ({"Plate": "A" * 17}, ("too_long", "plate", "A" * 17)),
        ({"Notes": "n" * 9000}, ("too_long", "notes", "n" * 120 + "…")),
    ],
)
def test_issue_names_the_reason_field_and_value(cells, expected_issue):
    _, [issue] = convert_cells(cells)

    assert (issue.reason, issue.field, issue.value) == expected_issue


def test_row_reports_all_of_its_issues():
    _, issues = convert_cells({"Borrower": "", "VIN": "123", "Year": "soon"})

    assert {issue.field for issue in issues} == {"debtor_name", "vin", "year"}


def test_too_long_issue_states_the_limit():
    _, [issue] = convert_cells({"Account #": "A" * 65})

    assert issue.max_length == 64
