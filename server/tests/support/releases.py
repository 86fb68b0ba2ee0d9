"""Build the operations that authorize a release and hand a vehicle over."""

from hookline.models.columns import generate_id
from tests.support.operations import (
    DEVICE_TIME,
    build_evidence,
    build_operation,
    build_photo,
)


def build_authorization(assignment_id, tow_id, version=2, **fields):
    defaults = {
        "tow_id": tow_id,
        "recipient_type": "debtor",
        "recipient_name": "Devon Ashby",
        "reference": "R-20418",
        "expires_on": "2999-01-18",
        "known_hold_count": 0,
    }
    operation = build_evidence(
        "release_authorizations", assignment_id, defaults | fields
    )
    return operation | {"version": version}


def build_revocation(assignment_id, authorization_id):
    payload = {"assignment_id": assignment_id, "reason": "Payment bounced"}
    return build_operation(
        "release_authorizations", "update", authorization_id, payload
    )


def build_handover(assignment_id, storage_lot_id, signature_photo_id, **fields):
    defaults = {
        "at": DEVICE_TIME,
        "tow_id": generate_id(),
        "storage_lot_id": storage_lot_id,
        "key_count": 2,
        "authorization_id": generate_id(),
        "recipient_type": "debtor",
        "recipient_name": "Devon Ashby",
        "id_document_type": "drivers_license",
        "asset_check_method": "description",
        "observed_identifier": "",
        "signature_photo_id": signature_photo_id,
        "photo_ids": [],
        "confirmed_at": DEVICE_TIME,
    }
    return build_evidence("handovers", assignment_id, defaults | fields)


def build_handover_operations(authorization, storage_lot_id, **fields):
    """Return the operations for the signature image and the handover."""
    payload = authorization["payload"]
    image = build_photo(payload["assignment_id"], photo_type="signature")
    defaults = {
        "tow_id": payload["tow_id"],
        "authorization_id": authorization["record_id"],
    }
    return [
        image,
        build_handover(
            payload["assignment_id"],
            storage_lot_id,
            image["record_id"],
            **defaults | fields,
        ),
    ]


def request_release_check(client, authorization):
    return client.post(
        f"/assignments/{authorization['payload']['assignment_id']}/release-checks",
        json={"authorization_id": authorization["record_id"]},
    )


def fetch_release_state(client, authorization):
    response = request_release_check(client, authorization)
    assert response.status_code == 200, response.text
    return response.json["state"]
