import pytest

from tests.support.documents import download_pdf, download_text, extract_text
from tests.support.images import create_jpeg, upload_photo
from tests.support.lots import build_property_item, build_return_operations
from tests.support.sync import fetch_assignment, push_accepted

RECEIPT = "handover-receipt"


@pytest.fixture
def item_id(manager_client, assignment_id, tow_id):
    item = build_property_item(assignment_id)
    push_accepted(manager_client, item)
    return item["record_id"]


def test_receipt_has_the_checks_reference_and_signature(
    manager_client, assignment_id, build_release
):
    image, handover = build_release()
    push_accepted(manager_client, image, handover)
    upload_photo(manager_client, image["record_id"], create_jpeg())

    pdf = download_pdf(manager_client, assignment_id, RECEIPT)

    text = extract_text(pdf)
    expected_texts = ["Devon Ashby", "s license", "VIN scanned", "R-20418", "Main lot"]
    assert [value for value in expected_texts if value not in text] == []
    assert [len(page.images) for page in pdf.pages] == [1]


def test_transporter_receipt_names_no_property_or_debtor(
    manager_client, assignment_id, item_id, build_release
):
    push_accepted(manager_client, *build_release(recipient_type="transporter"))
    debtor_name = fetch_assignment(manager_client, assignment_id)["debtor_name"]

    text = download_text(manager_client, assignment_id, RECEIPT).lower()

    private_words = ["property", "gym", "inventory", debtor_name.lower()]
    assert [word for word in private_words if word in text] == []


def test_later_collection_does_not_change_the_debtor_receipt(
    manager_client, assignment_id, item_id, build_release
):
    push_accepted(manager_client, *build_release())
    push_accepted(manager_client, *build_return_operations(assignment_id, [item_id]))

    text = download_text(manager_client, assignment_id, RECEIPT)

    assert "1 item on your inventory stayed with us" in text


def test_each_of_two_handovers_has_its_receipt(
    manager_client, assignment_id, build_release
):
    image, first = build_release(recipient_name="Sam Okoro", confirmed_at=None)
    push_accepted(manager_client, image, first, *build_release())

    text = download_text(
        manager_client, assignment_id, RECEIPT, handover_id=first["record_id"]
    )

    assert "Sam Okoro" in text
    assert "Not checked online" in text


def test_stored_vehicle_has_no_receipt(manager_client, assignment_id, authorization):
    response = manager_client.get(f"/assignments/{assignment_id}/{RECEIPT}")

    assert response.json["code"] == "nothing_to_report"
