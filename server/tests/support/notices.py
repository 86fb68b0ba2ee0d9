"""Confirm rules by state, and print and send notices."""

from tests.support.operations import DEVICE_TIME, build_evidence, build_tow_event
from tests.support.sync import fetch_assignment, push_accepted

CALIFORNIA = {"state_code": "CA", "time_zone": "America/Los_Angeles"}
ARIZONA = {"state_code": "AZ", "time_zone": "America/Phoenix"}
RULE = {
    "police_deadline_minutes": 60,
    "police_notice_business_days": 1,
    "seizure_notice_hours": 48,
    "inventory_notice_hours": 48,
    "has_weekend_extension": True,
    "property_retention_days": 60,
    "licence_number": "RA 0000",
    "seizure_notice_text": "Sample seizure wording.",
    "inventory_notice_text": "Sample inventory wording.",
    "police_notice_text": "Sample police wording.",
}
RECIPIENT = {
    "recipient_name": "Dana Whitlock",
    "recipient_address": "18 Example Way, Apt 4, Needles, CA 92363",
}


def confirm_rule(manager_client, state_code="CA", **changes):
    path = f"/jurisdiction-rules/{state_code}"
    response = manager_client.patch(path, json=RULE | changes)
    assert response.status_code == 200, response.text


def hook_vehicle(client, assignment_id, **fields):
    """Return the id of the tow, which is in California by default."""
    hook = build_tow_event(assignment_id, **CALIFORNIA | fields)
    push_accepted(client, hook)
    return hook["record_id"]


def fetch_notices(client, assignment_id):
    """Return the assignment's notices by type."""
    notices = fetch_assignment(client, assignment_id)["notices"]
    return {notice["notice_type"]: notice for notice in notices}


def build_state_correction(assignment_id, tow_id, locality):
    fields = {"tow_id": tow_id} | locality
    return build_evidence("tow_jurisdictions", assignment_id, fields)


def build_notice_event(assignment_id, notice_id, event_type, **fields):
    defaults = {"notice_id": notice_id, "event_type": event_type, "at": DEVICE_TIME}
    return build_evidence("notice_events", assignment_id, defaults | fields)


def build_sending(notice, **fields):
    fields = {"delivery_method": "first_class_mail"} | fields
    return build_notice_event(notice["assignment_id"], notice["id"], "sent", **fields)


def build_print_request(notice_ids, **recipient_fields):
    recipient = RECIPIENT | recipient_fields
    return {"notices": [{"notice_id": value} | recipient for value in notice_ids]}


def print_notices(manager_client, *notices, is_duplex=True, **recipient_fields):
    body = build_print_request([row["id"] for row in notices], **recipient_fields)
    response = manager_client.post(
        "/notices/print", json=body | {"is_duplex": is_duplex}
    )
    assert response.status_code == 200, response.text
    return response.data
