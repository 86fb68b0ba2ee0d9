import pytest

from tests.support.spreadsheets import (
    build_csv,
    create_rows,
    create_single_row_table,
    load_assignments,
    preview_file,
)


def test_lender_list_becomes_assignments(app, manager_client):
    content = (
        "Assignments, week 2\r\n\r\n"
        "CLIENT ACCOUNT NUMBER;first name;last name;Street;City;State;ZIP;YMM;"
        "Identification Number;License Plate;Latitude;Longitude\r\n"
        "0042;José;Peña;9 Oak St;Boston;MA;2134;2003 Honda Accord;"
        "1hgcm82633a004352;7abc123;42,35;-71,13\r\n"
    ).encode("cp1252")
    expected_fields = {
        "case_number": "0042",
        "client_name": "Fixture Finance",
        "debtor_name": "José Peña",
        "address": "9 Oak St, Boston, MA 02134",
        "asset_type": "car",
        "year": 2003,
        "make": "Honda",
        "model": "Accord",
        "vin": "1HGCM82633A004352",
        "plate": "7ABC123",
        "lat": 42.35,
        "lng": -71.13,
        "agent_id": None,
    }

    preview_file(manager_client, content).import_rows()

    [assignment] = load_assignments(app)
    assert {
        name: getattr(assignment, name) for name in expected_fields
    } == expected_fields


@pytest.mark.parametrize(
    ("encoding", "debtor_name"),
    [
        ("cp1252", "Ana Peña"),
        ("cp1252", "José Ruiz"),
        ("cp1252", "Pat O’Brien"),
        ("cp1251", "Иван Петров"),
        ("utf-8", "Nguyễn Văn 🚗"),
        ("utf-8-sig", "Ana Peña"),
        ("utf-16", "Ana Peña"),
        ("utf-16-le", "Ana Peña"),
    ],
)
def test_name_is_decoded_in_the_detected_encoding(
    manager_client, encoding, debtor_name
):
    rows = create_single_row_table({"Borrower": debtor_name})

    driver = preview_file(manager_client, build_csv(rows, encoding, "\t"))

    [row] = driver.list_rows("new")
    assert row["field_values"]["debtor_name"] == debtor_name


def test_nul_padding_is_removed(manager_client):
    content = build_csv(create_single_row_table({"Borrower": "Ana Ruiz\0\0"}))

    [row] = preview_file(manager_client, content).list_rows("new")

    assert row["field_values"]["debtor_name"] == "Ana Ruiz"


def test_only_accent_at_the_end_of_a_long_file_is_decoded(manager_client):
    rows = [*create_rows(6000), ["B-1", "Ana Peña", ""]]

    [row] = preview_file(manager_client, build_csv(rows, "cp1252")).list_rows("invalid")

    assert row["field_values"]["debtor_name"] == "Ana Peña"


@pytest.mark.parametrize("delimiter", [",", ";", "\t", "|"])
def test_title_and_empty_rows_keep_spreadsheet_row_numbers(manager_client, delimiter):
    header, first_row, second_row = create_rows(2)
    rows = [[], header, first_row, ["", " ", ""], second_row]
    content = b"Orders, January 8, 2027\r\n" + build_csv(rows, delimiter=delimiter)

    driver = preview_file(manager_client, content)

    assert [row["row_number"] for row in driver.list_rows("new")] == [4, 6]
    assert driver.list_reasons("skipped") == [(1, "above_header")]


def test_line_break_in_a_cell_does_not_shift_row_numbers(manager_client):
    rows = create_rows(2)
    rows[1][2] = "12 Elm St\nMesa, AZ"

    new_rows = preview_file(manager_client, build_csv(rows)).list_rows("new")

    assert [row["row_number"] for row in new_rows] == [2, 3]


def test_repeated_header_and_total_are_listed_as_skipped(manager_client):
    header, first_row, second_row = create_rows(2)
    rows = [header, first_row, header, second_row, ["Grand Total", "2", "2"]]

    driver = preview_file(manager_client, build_csv(rows))

    assert driver.list_reasons("skipped") == [(3, "repeated_header"), (5, "total_row")]


def test_rows_under_a_different_header_are_invalid(manager_client):
    rows = create_rows(1)

    driver = preview_file(manager_client, build_csv(rows + [row[::-1] for row in rows]))

    assert driver.list_reasons("invalid") == [
        (3, "different_header"),
        (4, "different_header"),
    ]


def test_unquoted_comma_makes_the_row_invalid(manager_client):
    content = build_csv(create_rows(2)) + b"A-9,Ruiz, Ana,12 Elm St\r\n"

    driver = preview_file(manager_client, content)

    assert driver.list_reasons("invalid") == [(4, "extra_cells")]


@pytest.mark.parametrize("row_suffix", [b"", b",", b",,"])
def test_trailing_empty_cells_are_optional(manager_client, row_suffix):
    content = b"Case,Debtor,Address,Notes\nA-1,Ana Ruiz,12 Elm St" + row_suffix

    assert len(preview_file(manager_client, content).list_rows("new")) == 1


def test_overlong_case_number_is_listed_as_invalid(manager_client):
    content = build_csv(create_single_row_table({"Account #": "A" * 200_000}))

    driver = preview_file(manager_client, content)

    assert driver.list_reasons("invalid") == [(2, "too_long")]
