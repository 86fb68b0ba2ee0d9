"""For each operation type: a valid operation and each caller's expected outcome.

Each operation sets every id field of its schema, from the `AgentRecords` it is given.
"""

from collections.abc import Callable
from dataclasses import dataclass

from hookline.models.columns import generate_id
from tests.access.route_cases import UNRELATED_CALLERS, AccessRule
from tests.access.scenario import AGENTS, MANAGERS
from tests.support import lots, notices, operations, releases
from tests.support.addresses import WORK_ADDRESS, build_address
from tests.support.contacts import build_contact
from tests.support.incidents import build_incident
from tests.support.operations import build_operation
from tests.support.restores import build_reinstated_hold
from tests.support.tow_requests import build_tow_request

ASSIGNED_AGENT = AccessRule("agent", dict.fromkeys(UNRELATED_CALLERS, "not_found"))
AUTHOR = AccessRule(
    "agent", ASSIGNED_AGENT.expected_outcomes | {"manager": "forbidden"}
)
COMPANY_MANAGER = AccessRule(
    "manager", dict.fromkeys(AGENTS, "forbidden") | {"foreign_manager": "not_found"}
)
# Any manager may create an assignment, but not for another company's agent.
MANAGER_OF_AGENT = AccessRule(
    "manager",
    COMPANY_MANAGER.expected_outcomes | {"foreign_manager": "validation_failed"},
)
ANY_AGENT = AccessRule("agent", dict.fromkeys(MANAGERS, "forbidden"))
RUN_LIST_OWNER = AccessRule(
    "agent", ASSIGNED_AGENT.expected_outcomes | {"manager": "not_found"}
)


@dataclass(frozen=True)
class OperationCase:
    rule: AccessRule
    build_operation: Callable


def build_child_operation(table, op, record_id, records, **fields):
    payload = {"assignment_id": records.assignment_id} | fields
    return build_operation(table, op, record_id, payload)


def build_linked_report(records):
    return operations.build_report(
        records.assignment_id,
        damage_items=[operations.build_damage_item(photo_id=records.photo_id)],
        signature_ids=[records.signature_id],
    )


def list_stop_addresses(records):
    return [{"assignment_id": records.assignment_id, "address_id": records.address_id}]


def convert_to_update(operation, record_id):
    return operation | {"op": "update", "record_id": record_id}


OPERATION_CASES = {
    "assignments.create": OperationCase(
        MANAGER_OF_AGENT,
        lambda records: operations.build_assignment(
            agent_id=records.agent_id,
            previous_assignment_id=records.archived_assignment_id,
        ),
    ),
    "assignments.update": OperationCase(
        AccessRule(
            "manager", ASSIGNED_AGENT.expected_outcomes | {"agent": "forbidden"}
        ),
        lambda records: operations.build_hold(
            records.assignment_id, agent_id=records.agent_id
        ),
    ),
    "assignments.delete": OperationCase(
        COMPANY_MANAGER,
        lambda records: operations.build_assignment_delete(records.empty_assignment_id),
    ),
    "assignment_restrictions.create": OperationCase(
        COMPANY_MANAGER,
        lambda records: operations.build_restriction(records.assignment_id),
    ),
    "assignment_restrictions.update": OperationCase(
        COMPANY_MANAGER,
        lambda records: operations.build_clearance(
            records.archived_assignment_id, records.restriction_id, scope="assignment"
        ),
    ),
    "reinstated_holds.create": OperationCase(
        COMPANY_MANAGER,
        lambda records: build_reinstated_hold(
            records.assignment_id, restriction_kinds=["bankruptcy"]
        ),
    ),
    "assignment_contacts.create": OperationCase(
        ASSIGNED_AGENT, lambda records: build_contact(records.assignment_id)
    ),
    "assignment_contacts.update": OperationCase(
        ASSIGNED_AGENT,
        lambda records: build_child_operation(
            "assignment_contacts", "update", records.contact_id, records, note="Days"
        ),
    ),
    "assignment_contacts.delete": OperationCase(
        ASSIGNED_AGENT,
        lambda records: build_child_operation(
            "assignment_contacts", "delete", records.contact_id, records
        ),
    ),
    "timeline_notes.update": OperationCase(
        COMPANY_MANAGER,
        lambda records: build_child_operation(
            "timeline_notes",
            "update",
            records.flagged_note_id,
            records,
            is_resolved=True,
        ),
    ),
    "assignment_addresses.create": OperationCase(
        ASSIGNED_AGENT, lambda records: build_address(records.assignment_id)
    ),
    "assignment_addresses.update": OperationCase(
        ASSIGNED_AGENT,
        lambda records: build_child_operation(
            "assignment_addresses",
            "update",
            records.address_id,
            records,
            base_text=WORK_ADDRESS,
            notes="Rear lot",
        ),
    ),
    "assignment_addresses.delete": OperationCase(
        ASSIGNED_AGENT,
        lambda records: build_child_operation(
            "assignment_addresses", "delete", records.address_id, records
        ),
    ),
    "attempts.create": OperationCase(
        ASSIGNED_AGENT,
        lambda records: operations.build_attempt(
            records.assignment_id,
            address_id=records.address_id,
            photo_id=records.photo_id,
            run_list_id=records.run_list_id,
        ),
    ),
    "attempts.delete": OperationCase(
        AUTHOR,
        lambda records: build_child_operation(
            "attempts", "delete", records.attempt_id, records
        ),
    ),
    "photos.create": OperationCase(
        ASSIGNED_AGENT, lambda records: operations.build_photo(records.assignment_id)
    ),
    "photos.update": OperationCase(
        AUTHOR,
        lambda records: build_child_operation(
            "photos", "update", records.photo_id, records, caption="Front"
        ),
    ),
    "photos.delete": OperationCase(
        AUTHOR,
        lambda records: build_child_operation(
            "photos", "delete", records.photo_id, records
        ),
    ),
    "photo_withdrawals.create": OperationCase(
        ASSIGNED_AGENT,
        lambda records: operations.build_photo_withdrawal(
            records.assignment_id, records.photo_id
        ),
    ),
    "condition_reports.create": OperationCase(ASSIGNED_AGENT, build_linked_report),
    "condition_reports.update": OperationCase(
        AUTHOR,
        lambda records: convert_to_update(
            build_linked_report(records), records.draft_report_id
        ),
    ),
    "condition_reports.delete": OperationCase(
        AUTHOR,
        lambda records: build_child_operation(
            "condition_reports", "delete", records.draft_report_id, records
        ),
    ),
    "signatures.create": OperationCase(
        ASSIGNED_AGENT,
        lambda records: operations.build_signature_operations(
            records.assignment_id, image_photo_id=records.signature_image_id
        )[-1],
    ),
    "recoveries.create": OperationCase(
        ASSIGNED_AGENT,
        lambda records: operations.build_recovery(
            records.assignment_id,
            report_id=records.report_id,
            agent_signature_id=records.signature_id,
            run_list_id=records.run_list_id,
            tow_id=generate_id(),
        ),
    ),
    "voided_recoveries.create": OperationCase(
        COMPANY_MANAGER,
        lambda records: operations.build_recovery_void(
            records.recovered_assignment_id, records.notice_tow_id
        ),
    ),
    "assignment_confirmations.create": OperationCase(
        ASSIGNED_AGENT,
        lambda records: operations.build_phone_confirmation(records.assignment_id),
    ),
    "tow_events.create": OperationCase(
        ASSIGNED_AGENT,
        lambda records: operations.build_tow_event(
            records.assignment_id,
            confirmation_id=records.confirmation_id,
            run_list_id=records.run_list_id,
            tow_id=generate_id(),
        ),
    ),
    "tow_requests.create": OperationCase(
        AUTHOR, lambda records: build_tow_request(records.assignment_id)
    ),
    "tow_requests.update": OperationCase(
        ASSIGNED_AGENT,
        lambda records: build_child_operation(
            "tow_requests", "update", records.tow_request_id, records, action="cancel"
        ),
    ),
    "incidents.create": OperationCase(
        ASSIGNED_AGENT,
        lambda records: build_incident(
            records.assignment_id,
            address_id=records.address_id,
            photo_ids=[records.photo_id],
        ),
    ),
    "incidents.update": OperationCase(
        COMPANY_MANAGER,
        lambda records: build_child_operation(
            "incidents", "update", records.incident_id, records
        ),
    ),
    "vin_verifications.create": OperationCase(
        ASSIGNED_AGENT,
        lambda records: operations.build_vin_verification(records.assignment_id),
    ),
    "police_notifications.create": OperationCase(
        ASSIGNED_AGENT,
        lambda records: operations.build_police_notification(
            records.assignment_id, tow_id=generate_id()
        ),
    ),
    "custody_events.create": OperationCase(
        ASSIGNED_AGENT,
        lambda records: lots.build_custody_event(
            records.recovered_assignment_id, generate_id(), records.storage_lot_id
        ),
    ),
    "property_inventories.create": OperationCase(
        ASSIGNED_AGENT,
        lambda records: lots.build_inventory(
            records.recovered_assignment_id, generate_id()
        ),
    ),
    "property_items.create": OperationCase(
        ASSIGNED_AGENT,
        lambda records: lots.build_property_item(
            records.recovered_assignment_id, photo_id=records.property_photo_id
        ),
    ),
    "property_items.update": OperationCase(
        ASSIGNED_AGENT,
        lambda records: lots.build_item_update(
            records.recovered_assignment_id,
            records.property_item_id,
            photo_id=records.property_photo_id,
        ),
    ),
    "property_dispositions.create": OperationCase(
        COMPANY_MANAGER,
        lambda records: lots.build_disposition(
            records.recovered_assignment_id,
            [records.property_item_id],
            "handed_to_police",
            recipient_name="Mesa Police",
            receipt_number="27-118",
            photo_id=records.property_photo_id,
        ),
    ),
    "release_authorizations.create": OperationCase(
        COMPANY_MANAGER,
        lambda records: releases.build_authorization(
            records.recovered_assignment_id, generate_id()
        ),
    ),
    "release_authorizations.update": OperationCase(
        COMPANY_MANAGER,
        lambda records: releases.build_revocation(
            records.recovered_assignment_id, records.authorization_id
        ),
    ),
    "handovers.create": OperationCase(
        COMPANY_MANAGER,
        lambda records: releases.build_handover(
            records.recovered_assignment_id,
            records.storage_lot_id,
            records.handover_image_id,
            photo_ids=[records.property_photo_id],
        ),
    ),
    "tow_jurisdictions.create": OperationCase(
        COMPANY_MANAGER,
        lambda records: notices.build_state_correction(
            records.recovered_assignment_id, records.notice_tow_id, notices.ARIZONA
        ),
    ),
    "notice_events.create": OperationCase(
        COMPANY_MANAGER,
        lambda records: notices.build_notice_event(
            records.recovered_assignment_id,
            records.notice_id,
            "reverted",
            reverted_event_id=records.printed_event_id,
        ),
    ),
    "hold_alerts.update": OperationCase(
        AUTHOR,
        lambda records: operations.build_alert_acknowledgement(records.hold_alert_id),
    ),
    "run_lists.create": OperationCase(
        ANY_AGENT,
        lambda records: operations.build_run_list(
            [records.assignment_id], stop_addresses=list_stop_addresses(records)
        ),
    ),
    "run_lists.update": OperationCase(
        RUN_LIST_OWNER,
        lambda records: operations.build_run_list_update(
            records.run_list_id,
            end_point={"name": "North lot", "lat": 33.5, "lng": -112.1},
            removed_assignment_ids=[records.assignment_id],
            added_assignment_ids=[records.empty_assignment_id],
            moves=[{"assignment_id": records.empty_assignment_id, "position": 1}],
            stop_addresses=list_stop_addresses(records),
        ),
    ),
    "run_lists.delete": OperationCase(
        RUN_LIST_OWNER,
        lambda records: build_operation("run_lists", "delete", records.run_list_id),
    ),
}
