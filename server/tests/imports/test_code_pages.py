import pytest

from tests.support.spreadsheets import (
    ImportDriver,
    build_csv,
    create_single_row_table,
    upload_file,
)

NAMES_BY_CODE_PAGE = [
    ("mac_roman", "José Peña"),
    ("mac_roman", "François Lefèvre"),
    # Windows-1252 reads this "á" as a no-break space, which normalization replaces.
    ("cp850", "Juárez"),
    ("cp850", "Müller"),
    ("cp1250", "Wałęsa Dvořák"),
    ("cp1251", "Ли"),
]


def build_debtor_csv(debtor_name, encoding):
    return build_csv(create_single_row_table({"Borrower": debtor_name}), encoding)


@pytest.mark.parametrize(("code_page", "debtor_name"), NAMES_BY_CODE_PAGE)
def test_samples_include_the_correct_spelling(manager_client, code_page, debtor_name):
    sheet = ImportDriver(manager_client, build_debtor_csv(debtor_name, code_page)).sheet

    decodings = [sheet, *sheet["code_page_alternatives"]]
    assert debtor_name.split() in [
        decoding["non_ascii_words"] for decoding in decodings
    ]


@pytest.mark.parametrize(("code_page", "debtor_name"), NAMES_BY_CODE_PAGE)
def test_chosen_code_page_decodes_the_file(manager_client, code_page, debtor_name):
    content = build_debtor_csv(debtor_name, code_page)
    driver = ImportDriver(manager_client, content, code_page=code_page)

    driver.request_preview()

    assert driver.list_rows("new")[0]["field_values"]["debtor_name"] == debtor_name


def test_samples_have_one_word_per_non_ascii_character(manager_client):
    content = build_debtor_csv("José René André Ana Peña Muñoz", "cp1252")

    sheet = ImportDriver(manager_client, content).sheet

    assert sheet["non_ascii_words"] == ["José", "Peña"]


@pytest.mark.parametrize(
    ("encoding", "debtor_name"),
    [("utf-8", "Peña"), ("utf-8-sig", "Peña"), ("utf-16", "Peña"), ("ascii", "Ruiz")],
)
def test_unambiguous_file_has_no_samples(manager_client, encoding, debtor_name):
    sheet = ImportDriver(manager_client, build_debtor_csv(debtor_name, encoding)).sheet

    assert sheet["non_ascii_words"] == sheet["code_page_alternatives"] == []


def test_code_page_that_cannot_decode_the_file_is_rejected(manager_client):
    content = build_debtor_csv("Müller", "cp850")

    response = upload_file(manager_client, content, code_page="cp1252")

    assert (response.status_code, response.json["cause"]) == (400, "wrong_code_page")


def test_unknown_code_page_is_rejected(manager_client):
    content = build_debtor_csv("Ruiz", "ascii")

    response = upload_file(manager_client, content, code_page="zlib")

    assert list(response.json["fields"]) == ["code_page"]
