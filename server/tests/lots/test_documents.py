from tests.support.documents import download_pdf, download_text, extract_text
from tests.support.images import create_jpeg, upload_photo
from tests.support.lots import (
    build_custody_event,
    build_disposition,
    build_inventory,
    build_property_item,
    build_return_operations,
    create_lot,
)
from tests.support.operations import build_photo, build_report
from tests.support.sync import push_accepted


def download_inventory(client, assignment_id):
    return download_text(client, assignment_id, "property-inventory")


def test_client_report_has_no_text_or_image_of_property(
    manager_client, assignment_id, tow_id
):
    photo = build_photo(assignment_id, photo_type="property")
    item = build_property_item(assignment_id, photo_id=photo["record_id"])
    image, disposition = build_return_operations(assignment_id, [item["record_id"]])
    push_accepted(manager_client, photo, item, image, disposition)
    for operation in (photo, image):
        upload_photo(manager_client, operation["record_id"], create_jpeg())

    pdf = download_pdf(manager_client, assignment_id, include_internal_notes=True)

    text = extract_text(pdf).lower()
    assert [word for word in ("property", "gym", "collector") if word in text] == []
    assert [image for page in pdf.pages for image in page.images] == []


def test_inventory_replaces_the_list_of_the_report(agent_client, assignment_id, tow_id):
    report = build_report(
        assignment_id, state="submitted", personal_property=True, property_list="Hat"
    )
    push_accepted(agent_client, report, build_inventory(assignment_id, tow_id))

    text = download_inventory(agent_client, assignment_id)

    assert "No personal property was found." in text
    assert "Hat" not in text


def test_property_stays_at_the_lot_from_which_the_vehicle_was_transferred(
    manager_client, assignment_id, tow_id, lot_id, item_id
):
    first_lot_id = create_lot(
        manager_client, "North lot", phone="480 555 0109", hours="Weekdays 8 to 5"
    )
    push_accepted(
        manager_client,
        build_custody_event(assignment_id, tow_id, first_lot_id),
        build_custody_event(assignment_id, tow_id, lot_id, event_type="transfer"),
        build_custody_event(assignment_id, tow_id, lot_id),
    )

    text = download_inventory(manager_client, assignment_id)

    assert "Blue gym bag To collect your property, call us at (480) 555-0109" in text
    assert "North lot HOURS Weekdays 8 to 5" in text


def test_returned_item_prints_with_its_recipient(
    manager_client, assignment_id, item_id
):
    push_accepted(manager_client, *build_return_operations(assignment_id, [item_id]))

    text = download_inventory(manager_client, assignment_id)

    assert "Robin Collector Signed for the items above" in text
    assert "To collect your property" not in text


def test_voided_item_is_not_printed(manager_client, assignment_id, item_id):
    voiding = build_disposition(assignment_id, [item_id], "voided", note="Wrong car")
    push_accepted(manager_client, voiding)

    assert "gym bag" not in download_inventory(manager_client, assignment_id)
