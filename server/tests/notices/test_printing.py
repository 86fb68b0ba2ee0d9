from io import BytesIO

import pypdfium2
import pytest
from pypdf import PdfReader

from tests.support.documents import extract_text
from tests.support.lots import build_disposition, build_inventory, build_property_item
from tests.support.notices import build_print_request, confirm_rule, print_notices
from tests.support.operations import build_police_notification
from tests.support.sync import find_client_id, push_accepted

pytestmark = pytest.mark.usefixtures("frozen_time")

POINTS_PER_INCH = 72
PAGE_HEIGHT_INCHES = 11
ADDRESS_TEXT = "Dana Whitlock 18 Example Way, Apt 4 Needles, CA 92363"


def print_text(client, notice):
    return extract_text(PdfReader(BytesIO(print_notices(client, notice))))


def extract_area_text(file, left, top, right, bottom):
    """The area is in inches from the top left corner of the first page."""
    edges = [left, PAGE_HEIGHT_INCHES - bottom, right, PAGE_HEIGHT_INCHES - top]
    text_page = pypdfium2.PdfDocument(file)[0].get_textpage()
    text = text_page.get_text_bounded(*(edge * POINTS_PER_INCH for edge in edges))
    return " ".join(text.split())


def test_seizure_notice_has_the_owner_local_time_and_wording(manager_client, notices):
    client_id = find_client_id(manager_client, "Mesa Credit Union")
    details = {"address": "5 Bank St", "phone": "+16025550188"}
    manager_client.patch(f"/clients/{client_id}", json=details)

    text = print_text(manager_client, notices["seizure"])

    assert "Mesa Credit Union 5 Bank St (602) 555-0188" in text
    assert "Jan 7, 2027, 7:15 PM PST" in text
    assert "License RA 0000" in text
    assert "Sample seizure wording." in text


def test_police_notice_has_the_call_and_no_property(
    manager_client, assignment_id, notices
):
    push_accepted(
        manager_client,
        build_police_notification(assignment_id, reference="27-118"),
        build_property_item(assignment_id),
    )

    text = print_text(manager_client, notices["police"])

    assert "Reference 27-118" in text
    assert "gym bag" not in text


def test_inventory_notice_omits_voided_items(
    manager_client, assignment_id, tow_id, notices
):
    mistake = build_property_item(assignment_id, description="Mistake")
    push_accepted(
        manager_client,
        build_property_item(assignment_id, quantity=2),
        mistake,
        build_inventory(assignment_id, tow_id),
        build_disposition(assignment_id, [mistake["record_id"]], "voided", note="Typo"),
    )

    text = print_text(manager_client, notices["inventory"])

    assert "Blue gym bag · Quantity 2" in text
    assert "Mistake" not in text


def test_inventory_notice_needs_an_inventory(manager_client, notices):
    body = build_print_request([notices["inventory"]["id"]])

    assert manager_client.post("/notices/print", json=body).status_code == 409


def test_recipient_stays_in_the_window_as_the_sheet_slides(manager_client, notices):
    file = print_notices(manager_client, notices["seizure"])

    assert extract_area_text(file, 0.875, 2.5, 4.375, 3.167) == ADDRESS_TEXT


def test_top_third_has_only_the_addresses(manager_client, notices):
    manager_client.patch("/company", json={"address": "9 Yard Rd, Mesa, AZ 85201"})

    file = print_notices(manager_client, notices["seizure"])

    expected_text = f"9 Yard Rd Mesa, AZ 85201 {ADDRESS_TEXT}"
    assert extract_area_text(file, 0, 0, 8.5, 3.85) == expected_text


@pytest.mark.parametrize(
    ("line_count", "is_duplex", "expected_indexes"),
    [(1, False, [0, 1]), (1, True, [0, 2]), (40, True, [0, 2]), (90, True, [0, 4])],
)
def test_each_notice_of_a_batch_starts_a_sheet(
    manager_client, notices, line_count, is_duplex, expected_indexes
):
    confirm_rule(manager_client, seizure_notice_text="Wording\n" * line_count)

    file = print_notices(
        manager_client, notices["seizure"], notices["police"], is_duplex=is_duplex
    )

    texts = [page.extract_text() for page in PdfReader(BytesIO(file)).pages]
    indexes = [index for index, text in enumerate(texts) if "Example Way" in text]
    assert indexes == expected_indexes
