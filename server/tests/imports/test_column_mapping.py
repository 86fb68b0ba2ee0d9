import pytest

from hookline.imports.fields import suggest_column_fields
from tests.support.spreadsheets import (
    ImportDriver,
    build_csv,
    create_rows,
    preview_file,
)

CUSTOM_ROWS = [["Deal", "Party", "Site", "Tag"], ["D-1", "Ana Ruiz", "12 Elm St", "x"]]
CUSTOM_FIELDS = ["case_number", "debtor_name", "address", None]


def preview_custom_file(client, client_name="Mesa Credit"):
    return preview_file(
        client,
        build_csv(CUSTOM_ROWS),
        column_fields=CUSTOM_FIELDS,
        client_name=client_name,
        default_asset_type="boat",
    )


def get_suggestion(client, rows):
    return ImportDriver(client, build_csv(rows)).sheet["suggestion"]


@pytest.mark.parametrize(
    ("header", "expected_field"),
    [
        ("Account #", "case_number"),
        ("ACCT_NO", "case_number"),
        ("Client Account Number", "case_number"),
        ("Lienholder", "client_name"),
        ("Borrower", "debtor_name"),
        ("Debtor's Name", "debtor_name"),
        ("BorrowerFirstName", "debtor_first_name"),
        ("last name", "debtor_last_name"),
        ("Borrower City", "city"),
        ("Identification Number", "vin"),
        ("Vehicle Identification Number (VIN)", "vin"),
        ("License Plate", "plate"),
        ("YMM", "year_make_model"),
        ("Year/Make/Model", "year_make_model"),
        ("Vehicle Color", "colour"),
        ("Co-Borrower", None),
        ("Customer ID", None),
        ("Lender Address", None),
        ("Plate State", None),
        ("", None),
    ],
)
def test_header_suggests_its_field(header, expected_field):
    assert suggest_column_fields([header], {}) == [expected_field]


def test_higher_ranked_alias_gets_the_field():
    assert suggest_column_fields(["ID", "Case #"], {}) == [None, "case_number"]


def test_confirmed_mapping_is_suggested_for_the_same_headers_in_any_order(
    manager_client,
):
    preview_custom_file(manager_client).request_confirmation()

    suggestion = get_suggestion(manager_client, [row[::-1] for row in CUSTOM_ROWS])

    assert suggestion == {
        "column_fields": CUSTOM_FIELDS[::-1],
        "client_name": "Mesa Credit",
        "default_asset_type": "boat",
        "is_remembered": True,
    }


def test_unconfirmed_mapping_is_not_saved(manager_client):
    preview_custom_file(manager_client)

    assert not get_suggestion(manager_client, CUSTOM_ROWS)["is_remembered"]


def test_named_clients_mapping_applies_after_a_column_is_added(manager_client):
    preview_custom_file(manager_client).request_confirmation()
    header, row = CUSTOM_ROWS
    driver = ImportDriver(manager_client, build_csv([[*header, "VIN"], [*row, ""]]))

    response = manager_client.get(
        driver.url, query_string={"client_name": "mesa credit"}
    )

    suggestion = response.json["sheets"][0]["suggestion"]
    assert suggestion["column_fields"] == [*CUSTOM_FIELDS, "vin"]


def test_client_column_selects_the_saved_mapping(manager_client):
    preview_custom_file(manager_client).request_confirmation()
    header, row = CUSTOM_ROWS

    suggestion = get_suggestion(
        manager_client, [[*header, "Lender"], [*row, "Mesa Credit"]]
    )

    assert suggestion["column_fields"] == [*CUSTOM_FIELDS, "client_name"]


def test_headers_that_two_clients_use_suggest_no_client(manager_client):
    preview_custom_file(manager_client, "Mesa Credit").request_confirmation()
    preview_custom_file(manager_client, "Tempe Bank").request_confirmation()

    suggestion = get_suggestion(manager_client, CUSTOM_ROWS)

    assert suggestion["column_fields"] == CUSTOM_FIELDS
    assert suggestion["client_name"] is None


def test_correction_replaces_the_saved_mapping(manager_client):
    driver = preview_custom_file(manager_client)
    driver.request_confirmation()
    corrected_fields = [*CUSTOM_FIELDS[:3], "notes"]

    driver.request_preview(column_fields=corrected_fields, client_name="Mesa Credit")
    driver.request_confirmation()

    suggestion = get_suggestion(manager_client, CUSTOM_ROWS)
    assert suggestion["column_fields"] == corrected_fields


def test_mapping_is_not_shared_with_another_company(
    manager_client, foreign_manager_client
):
    preview_custom_file(manager_client).request_confirmation()

    assert not get_suggestion(foreign_manager_client, CUSTOM_ROWS)["is_remembered"]


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"column_fields": [None, "debtor_name", "address"]}, "case_number"),
        ({"column_fields": ["case_number", None, "address"]}, "debtor_name"),
        ({"column_fields": ["case_number", "debtor_name", "city"]}, "address"),
        ({"column_fields": ["case_number", "vin", "vin"]}, "vin"),
        ({"column_fields": CUSTOM_FIELDS}, "column_fields"),
        ({"client_name": " "}, "client_name"),
        ({"default_asset_type": None}, "default_asset_type"),
        ({"sheet_index": 1}, "sheet_index"),
    ],
)
def test_invalid_mapping_names_the_field(manager_client, overrides, expected_field):
    driver = ImportDriver(manager_client, build_csv(create_rows(1)))

    response = driver.request_preview(**overrides)

    assert response.status_code == 422
    assert expected_field in response.json["fields"]
