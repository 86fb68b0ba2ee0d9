import io
import sys
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
import xlsxwriter

from hookline import limits
from hookline.blocking import LARGE_FILE_POOL
from hookline.imports import reader
from tests.support.child_functions import block_forever, kill_own_process
from tests.support.spreadsheets import (
    build_csv,
    build_xlsx,
    create_rows,
    create_workbook,
    serialize_workbook,
    upload_file,
)

OLE_HEADER = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(504)


def build_zip(contents_by_name):
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for name, content in contents_by_name.items():
            archive.writestr(name, content)
    return output.getvalue()


def get_rejection(client, content):
    response = upload_file(client, content)
    assert (response.status_code, response.json["code"]) == (400, "invalid_spreadsheet")
    return response.json


@pytest.mark.parametrize(
    ("expected_cause", "content"),
    [
        ("empty_file", b""),
        ("empty_file", b"\xef\xbb\xbf\r\n,,\r\n"),
        ("empty_file", build_xlsx([])),
        ("no_header", build_csv(create_rows(3)[1:])),
        ("no_data_rows", build_csv(create_rows(0))),
        ("unknown_delimiter", b"Please see the attached list\nThanks\n"),
        ("pdf_file", b"%PDF-1.7\n"),
        ("damaged_file", OLE_HEADER + "Workbook".encode("utf-16-le")),
        ("password_protected", OLE_HEADER + "EncryptedPackage".encode("utf-16-le")),
        ("unsupported_format", b"\xff\xd8\xff\xe0\x00\x10JFIF\x00"),
        ("unsupported_format", b"<html><table><tr><td>a, b</td></tr></table></html>"),
        ("unsupported_format", build_zip({"Index/Document.iwa": "x"})),
        ("damaged_file", build_xlsx(create_rows(3))[:2000]),
        ("damaged_file", build_zip({"xl/workbook.xml": "<workbook"})),
        ("too_many_columns", build_csv([["x"] * (limits.MAX_IMPORT_COLUMNS + 1)])),
    ],
    ids=lambda value: value if isinstance(value, str) else "file",
)
def test_rejection_names_its_cause(manager_client, expected_cause, content):
    assert get_rejection(manager_client, content)["cause"] == expected_cause


def test_unclosed_quote_is_rejected_with_its_row_number(manager_client):
    content = b'Case,Debtor,Address\n1,Al,9 Oak St\n2,"Bo,9 Oak St\n3,Cy,9 Oak St\n'

    rejection = get_rejection(manager_client, content)

    assert (rejection["cause"], rejection["row_number"]) == ("malformed_csv", 3)


@pytest.mark.parametrize("excess_bytes", [1, 1_000_000])
def test_file_past_the_size_limit_is_rejected(manager_client, excess_bytes):
    content = b"x" * (limits.MAX_IMPORT_FILE_BYTES + excess_bytes)

    rejection = get_rejection(manager_client, content)

    assert rejection["cause"] == "file_too_large"
    assert rejection["limit"] == limits.MAX_IMPORT_FILE_BYTES


def test_file_at_the_row_limit_is_accepted(manager_client):
    content = build_csv([["Title"], *create_rows(limits.MAX_IMPORT_ROWS)])

    assert upload_file(manager_client, content).status_code == 201


@pytest.mark.parametrize("excess_row_count", [1, 50_000])
def test_file_past_the_row_limit_is_rejected(manager_client, excess_row_count):
    content = build_csv(create_rows(limits.MAX_IMPORT_ROWS + excess_row_count))

    rejection = get_rejection(manager_client, content)

    assert (rejection["cause"], rejection["limit"]) == ("too_many_rows", 20_000)


def test_workbook_past_the_sheet_limit_is_rejected(manager_client):
    sheets = {f"Sheet{index}": [] for index in range(limits.MAX_IMPORT_SHEETS + 1)}
    content = serialize_workbook(create_workbook(**sheets))

    assert get_rejection(manager_client, content)["cause"] == "too_many_sheets"


def test_workbook_past_the_unpacked_limit_is_rejected(manager_client):
    content = build_zip(
        {"xl/workbook.xml": bytes(limits.MAX_IMPORT_UNPACKED_BYTES + 1)}
    )

    assert get_rejection(manager_client, content)["cause"] == "unpacked_too_large"


@pytest.mark.skipif(sys.platform != "linux", reason="only Linux enforces RLIMIT_AS")
@pytest.mark.parametrize("coordinate", ["J1048576", "BZ1048576", "XFD1048576"])
def test_distant_cell_does_not_exhaust_memory(manager_client, coordinate):
    workbook = create_workbook(Orders=create_rows(1))
    workbook["Orders"][coordinate] = "x"

    rejection = get_rejection(manager_client, serialize_workbook(workbook))

    assert rejection["cause"] == "sheet_too_large"


def test_workbook_past_the_character_limit_is_rejected(manager_client):
    text, output = "x" * limits.MAX_NOTE_LENGTH, io.BytesIO()
    row_count = limits.MAX_IMPORT_CHARACTERS // len(text) + 1
    # XlsxWriter stores a repeated string once, so the file is within the size limits.
    with xlsxwriter.Workbook(output) as workbook:
        workbook.add_worksheet().write_column(0, 0, [text] * row_count)

    assert (
        get_rejection(manager_client, output.getvalue())["cause"] == "sheet_too_large"
    )


def test_reader_is_stopped_at_its_timeout(manager_client, monkeypatch):
    monkeypatch.setattr(LARGE_FILE_POOL, "timeout_seconds", 0)
    monkeypatch.setattr(reader, "read_sheets_or_reject", block_forever)

    rejection = get_rejection(manager_client, build_csv(create_rows(1)))

    assert rejection["cause"] == "sheet_too_large"


def test_valid_file_gets_503_when_its_reader_is_killed(manager_client, monkeypatch):
    monkeypatch.setattr(reader, "read_sheets_or_reject", kill_own_process)

    assert upload_file(manager_client, build_csv(create_rows(1))).status_code == 503


@pytest.mark.parametrize("text", ["text", "[" * 5000], ids=["text", "nested JSON"])
def test_text_in_place_of_the_file_names_the_field(manager_client, text):
    response = manager_client.post("/imports", data={"file": text})

    assert list(response.json["fields"]) == ["file"]
