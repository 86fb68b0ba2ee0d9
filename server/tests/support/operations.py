"""Build sync operations.

A builder takes the assignment's id, and payload fields as keyword arguments. The new
record's id is `operation["record_id"]`.
"""

from itertools import count

from hookline.models.columns import generate_id

DEVICE_TIME = "2027-01-08T03:15:00Z"
VALID_VIN = "1HGCM82633A004352"

case_numbers = count(1)


def build_operation(table, op, record_id=None, payload=None, **envelope_fields):
    return {
        "id": generate_id(),
        "table": table,
        "op": op,
        "record_id": record_id or generate_id(),
        "payload": payload,
    } | envelope_fields


def build_retry(operation, **payload_changes):
    """Return `operation` under a new operation id."""
    retry = operation | {"id": generate_id()}
    if payload_changes:
        retry["payload"] = operation["payload"] | payload_changes
    return retry


def build_delete(create_operation):
    """Return the operation that deletes the record of `create_operation`."""
    table, record_id = create_operation["table"], create_operation["record_id"]
    assignment_id = create_operation["payload"].get("assignment_id")
    payload = {"assignment_id": assignment_id} if assignment_id else None
    return build_operation(table, "delete", record_id, payload)


def build_assignment(**fields):
    defaults = {
        "case_number": f"HL-{next(case_numbers):05}",
        "client_name": "Mesa Credit Union",
        "debtor_name": "Dana Whitlock",
        "address": "410 W Main St, Mesa, AZ 85201",
        "asset_type": "truck",
        "make": "Ford",
        "model": "F-150",
        "year": 2019,
    }
    return build_operation("assignments", "create", payload=defaults | fields)


def build_assignment_update(assignment_id, version=1, **changes):
    return build_operation(
        "assignments", "update", assignment_id, changes, version=version
    )


def build_hold(assignment_id, version=1, **changes):
    return build_assignment_update(assignment_id, version, status="OnHold", **changes)


def build_hold_release(assignment_id, version=1, **changes):
    return build_assignment_update(assignment_id, version, status="Open", **changes)


def build_close(assignment_id, version=1, **changes):
    defaults = {"status": "Closed", "close_reason": "paid"}
    return build_assignment_update(assignment_id, version, **defaults | changes)


def build_assignment_delete(assignment_id, version=1):
    return build_operation("assignments", "delete", assignment_id, version=version)


def build_evidence(table, assignment_id, fields):
    payload = {"assignment_id": assignment_id} | fields
    return build_operation(table, "create", payload=payload)


def build_restriction(assignment_id, kind="bankruptcy", **fields):
    return build_evidence(
        "assignment_restrictions", assignment_id, {"kind": kind} | fields
    )


def build_clearance(assignment_id, restriction_id, version=1, **fields):
    defaults = {
        "assignment_id": assignment_id,
        "authority": "Relief from stay, docket 41",
        "scope": "vin",
    }
    return build_operation(
        "assignment_restrictions",
        "update",
        restriction_id,
        defaults | fields,
        version=version,
    )


def build_attempt(assignment_id, **fields):
    defaults = {"result": "no_contact", "at": DEVICE_TIME}
    return build_evidence("attempts", assignment_id, defaults | fields)


def build_photo(assignment_id, **fields):
    return build_evidence("photos", assignment_id, {"taken_at": DEVICE_TIME} | fields)


def build_photo_withdrawal(assignment_id, photo_id, reason="Wrong vehicle"):
    payload = {"assignment_id": assignment_id, "reason": reason}
    return build_operation("photo_withdrawals", "create", photo_id, payload)


def build_damage_item(**fields):
    return {"id": generate_id(), "area": "front_bumper", "severity": "minor"} | fields


def build_report(assignment_id, **fields):
    """Return a draft that is complete enough for `state="submitted"`."""
    defaults = {
        "odometer": 84_210,
        "fuel_pct": 50,
        "keys_present": False,
        "personal_property": False,
    }
    return build_evidence("condition_reports", assignment_id, defaults | fields)


def build_signature_operations(assignment_id, **fields):
    """Return the operations for a signature's image and for the signature."""
    image = build_photo(assignment_id, photo_type="signature")
    defaults = {
        "signer_name": "Ray Ortiz",
        "signer_role": "agent",
        "image_photo_id": image["record_id"],
        "signed_at": DEVICE_TIME,
    }
    return [image, build_evidence("signatures", assignment_id, defaults | fields)]


def build_recovery(assignment_id, **fields):
    defaults = {
        "recovered_at": DEVICE_TIME,
        "location_text": "Driveway",
        "storage_destination": "North lot",
    }
    return build_evidence("recoveries", assignment_id, defaults | fields)


def build_recovery_operations(assignment_id, **fields):
    """Return 4 photos, a signature with its image, a report and last the recovery."""
    photos = [build_photo(assignment_id) for _ in range(4)]
    image, signature = build_signature_operations(assignment_id)
    report = build_report(assignment_id, state="submitted")
    references = {
        "report_id": report["record_id"],
        "agent_signature_id": signature["record_id"],
    }
    recovery = build_recovery(assignment_id, **references | fields)
    return [*photos, image, signature, report, recovery]


def build_recovery_void(assignment_id, recovery_id, **fields):
    defaults = {
        "assignment_id": assignment_id,
        "void_reason": "Wrong order",
        "was_vehicle_taken": False,
    }
    return build_operation(
        "voided_recoveries", "create", recovery_id, defaults | fields
    )


def build_phone_confirmation(assignment_id, **fields):
    defaults = {"contact_name": "Lena at dispatch", "confirmed_at": DEVICE_TIME}
    return build_evidence("assignment_confirmations", assignment_id, defaults | fields)


def build_tow_event(assignment_id, **fields):
    defaults = {"event_type": "hooked", "at": DEVICE_TIME}
    return build_evidence("tow_events", assignment_id, defaults | fields)


def build_vehicle_release(assignment_id, **fields):
    defaults = {"event_type": "released", "release_reason": "Paid"}
    return build_tow_event(assignment_id, **defaults | fields)


def build_vin_verification(assignment_id, **fields):
    defaults = {
        "method": "scanned",
        "observed_vin": VALID_VIN,
        "expected_vin": VALID_VIN,
        "at": DEVICE_TIME,
    }
    return build_evidence("vin_verifications", assignment_id, defaults | fields)


def build_police_notification(assignment_id, **fields):
    defaults = {"agency": "Mesa Police", "notified_at": DEVICE_TIME}
    return build_evidence("police_notifications", assignment_id, defaults | fields)


def build_flag_resolution(note):
    payload = {"assignment_id": note["assignment_id"], "is_resolved": True}
    return build_operation("timeline_notes", "update", note["id"], payload)


def build_alert_acknowledgement(alert_id, acknowledged_at=DEVICE_TIME):
    payload = {"acknowledged_at": acknowledged_at}
    return build_operation("hold_alerts", "update", alert_id, payload)


def build_stops(assignment_ids):
    return [
        {"id": generate_id(), "assignment_id": assignment_id, "position": position}
        for position, assignment_id in enumerate(assignment_ids, start=1)
    ]


def build_run_list(assignment_ids=(), **fields):
    defaults = {
        "name": "Night shift",
        "date": "2027-01-08",
        "stops": build_stops(assignment_ids),
    }
    return build_operation("run_lists", "create", payload=defaults | fields)


def build_run_list_update(run_list_id, **changes):
    return build_operation("run_lists", "update", run_list_id, changes)
