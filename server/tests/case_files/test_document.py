from datetime import timedelta

from tests.support.documents import download_pdf, download_text, recover_assignment
from tests.support.factories import create_signed_in_client
from tests.support.hold_alerts import send_alert_receipt
from tests.support.images import create_jpeg, upload_photo
from tests.support.incidents import build_incident
from tests.support.operations import (
    VALID_VIN,
    build_alert_acknowledgement,
    build_photo,
    build_photo_withdrawal,
    build_police_notification,
)
from tests.support.sync import pull_changes


def read_first_page(case):
    pdf = download_pdf(case.manager_client, case.id, "case-file")
    return " ".join(pdf.pages[0].extract_text().split())


def test_first_page_proves_a_clean_tow(case, agent_client):
    case.verify_vin()
    case.hook_vehicle(confirmation_id=case.confirm_assignment())
    for photo_id in recover_assignment(agent_client, case.id):
        upload_photo(agent_client, photo_id, create_jpeg())
    case.push_as_agent(build_police_notification(case.id))
    case.update_assignment(status="Closed")

    text = read_first_page(case)

    assert "Yes: the order was confirmed active and the VIN matched" in text
    assert "Jan 8, 2027, 12:00 PM UTC When we received the order" in text
    assert f"Matched Scanned {VALID_VIN}" in text
    assert "Active on Jan 8, 2027, 12:10 PM UTC" in text
    assert "HOOK TIME Jan 8, 2027, 12:15 PM UTC" in text
    assert "HOOK PLACE Driveway" in text


def test_first_page_answers_no_for_a_hook_during_a_hold(case):
    case.update_assignment(status="OnHold")
    case.hook_vehicle()

    assert "No: the order was stopped before the hook" in read_first_page(case)


def test_first_page_has_the_server_times_of_each_hold(case, agent_client):
    case.update_assignment(status="OnHold")
    case.advance_clock()
    send_alert_receipt(agent_client)
    [alert] = pull_changes(agent_client)["hold_alerts"]
    case.push_as_agent(build_alert_acknowledgement(alert["id"]))
    case.update_assignment(status="Open")
    case.update_assignment(status="OnHold")

    _, first_hold, second_hold = read_first_page(case).split("HOLD Created ")

    assert first_hold.startswith("Jan 8, 2027, 12:05 PM UTC")
    assert "On the phone Jan 8, 2027, 12:10 PM UTC" in first_hold
    assert "Received Jan 8, 2027, 12:15 PM UTC" in first_hold
    assert "No receipt from the phone" in second_hold


def test_archived_assignment_without_a_tow_has_a_case_file(case, app, manager):
    case.update_assignment(status="Closed", close_reason="paid")
    case.advance_clock(timedelta(days=400))
    case.manager_client = create_signed_in_client(app, manager)

    assert "No tow is recorded" in read_first_page(case)


def test_markup_in_an_incident_stays_text(case, manager_client):
    description = '<img src="photo:x"> & {{ 7 * 7 }}'
    case.push_as_agent(build_incident(case.id, description=description))

    assert description in download_text(manager_client, case.id, "case-file")


def test_only_unwithdrawn_asset_and_incident_photos_are_embedded(
    case, agent_client, manager_client
):
    photo_types = ["asset", "incident", "asset", "incident", "property"]
    photos = [build_photo(case.id, photo_type=value) for value in photo_types]
    case.push_as_agent(*photos)
    for width, photo in enumerate(photos, start=100):
        upload_photo(agent_client, photo["record_id"], create_jpeg((width, 80)))
    for photo in photos[2:4]:
        case.push_as_agent(build_photo_withdrawal(case.id, photo["record_id"]))

    pdf = download_pdf(manager_client, case.id, "case-file")

    widths = {row.image.width for page in pdf.pages for row in page.images}
    assert widths == {100, 101}
