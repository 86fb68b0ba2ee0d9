"""What the client's two documents may print."""

import re
from typing import get_args

import pytest
from sqlalchemy import CHAR, Enum, String, update

from hookline.clock import get_current_time
from hookline.database import Base, begin_transaction, db
from hookline.models.assignments import Assignment, TimelineNote, TimelineNoteKind
from tests.support import lots, notices, operations, releases
from tests.support.addresses import build_address
from tests.support.attachments import attach_file
from tests.support.contacts import build_contact
from tests.support.documents import download_pdf, extract_text, recover_assignment
from tests.support.hold_links import ACCOUNT_NUMBER, HoldLinkDriver
from tests.support.images import create_jpeg
from tests.support.incidents import build_incident, build_incident_resolution
from tests.support.restrictions import OTHER_VIN, build_first_clearance
from tests.support.sync import create_assignment
from tests.support.tow_requests import build_tow_request

MARKER_PATTERN = re.compile(r"QZ\d{3}X", re.IGNORECASE)
MARKER_LENGTH = 6
# The server derives these, and parses them.
STRUCTURED_COLUMNS = {"remote_id", "time_zone"}
RECOVERY_REPORT_COLUMNS = {
    "assignments.case_number",
    "assignments.client_name",
    "assignments.client_reference",
    "assignments.colour",
    "assignments.debtor_name",
    "assignments.lienholder_name",
    "assignments.make",
    "assignments.model",
    "assignments.plate",
    "assignments.serial_number",
    "assignments.vin",
    "assignment_addresses.address_text",
    "assignment_confirmations.contact_name",
    "attempts.location_text",
    "condition_reports.notes",
    "damage_items.area",
    "damage_items.note",
    "photos.caption",
    "police_notifications.agency",
    "police_notifications.officer",
    "police_notifications.reference",
    "recoveries.location_text",
    "recoveries.storage_destination",
    "recoveries.tow_reference",
    "signatures.signer_name",
    "tow_events.location_text",
}
PRINTED_COLUMNS_BY_DOCUMENT = {
    "recovery-report": RECOVERY_REPORT_COLUMNS,
    "case-file": {
        *RECOVERY_REPORT_COLUMNS,
        "handovers.recipient_name",
        "incidents.description",
        "incidents.location_text",
        "incidents.witnesses",
        "notice_events.tracking_number",
        "release_authorizations.recipient_name",
        "release_authorizations.reference",
        "status_events.clerk_name",
    },
}

pytestmark = pytest.mark.parametrize("name", PRINTED_COLUMNS_BY_DOCUMENT)


def read_document(case, name):
    pdf = download_pdf(case.manager_client, case.id, name)
    return f"{extract_text(pdf)} {pdf.metadata}"


def list_text_columns():
    """Return the free-text columns of every table that belongs to an assignment."""
    tables = [
        *(row.mapper.local_table for row in Assignment.__mapper__.relationships),
        *map(Base.metadata.tables.get, ["assignments", "damage_items", "hold_alerts"]),
    ]
    return [
        column
        for table in dict.fromkeys(tables)
        for column in table.c
        if isinstance(column.type, String)
        and not isinstance(column.type, Enum | CHAR)
        and (column.type.length or MARKER_LENGTH) >= MARKER_LENGTH
        and column.computed is None
        and column.name not in STRUCTURED_COLUMNS
    ]


def create_every_record(case):
    case.push_as_agent(build_incident(case.id))
    case.reopen_assignment()
    case.void_new_recovery(was_vehicle_taken=False)
    case.update_assignment(status="Open")
    manager_client, assignment_id = case.manager_client, case.id
    notices.confirm_rule(manager_client)
    attach_file(manager_client, assignment_id, create_jpeg())
    incident = build_incident(assignment_id)
    case.push_as_manager(build_contact(assignment_id), build_address(assignment_id))
    case.push_as_agent(
        incident,
        operations.build_run_list([assignment_id]),
        operations.build_attempt(assignment_id, result="asset_located"),
        operations.build_phone_confirmation(assignment_id),
        operations.build_vin_verification(assignment_id),
        build_tow_request(assignment_id),
    )
    tow_id = notices.hook_vehicle(case.agent_client, assignment_id)
    damage = {"damage_items": [operations.build_damage_item()]}
    recover_assignment(case.agent_client, assignment_id, condition_reports=damage)
    lot_id = lots.create_lot(manager_client)
    item = lots.build_property_item(assignment_id)
    authorization = releases.build_authorization(assignment_id, tow_id)
    notices_by_type = notices.fetch_notices(manager_client, assignment_id)
    case.push_as_manager(
        build_incident_resolution(incident),
        operations.build_police_notification(assignment_id),
        notices.build_sending(notices_by_type["seizure"]),
        lots.build_custody_event(assignment_id, tow_id, lot_id),
        item,
        *lots.build_return_operations(assignment_id, [item["record_id"]]),
        authorization,
        *releases.build_handover_operations(authorization, lot_id),
        releases.build_revocation(assignment_id, authorization["record_id"]),
        operations.build_restriction(assignment_id),
        operations.build_vehicle_release(assignment_id, tow_id=tow_id),
    )
    case.push_as_manager(build_first_clearance(manager_client, assignment_id))


def write_markers(case):
    """Return the name of the column into which each marker was written."""
    names_by_marker = {"QZ000X": "timeline_notes.entries"}
    for number, column in enumerate(list_text_columns(), start=1):
        marker = f"QZ{number:03}X"
        statement = update(column.table).values({column: marker})
        if column.table is Assignment.__table__:
            statement = statement.filter_by(id=case.id)
        result = db.session.execute(statement)
        assert result.rowcount, f"create_every_record must add to {column.table.name}"
        names_by_marker[marker] = str(column)
    entries = [
        {"field": field, "value": "QZ000X", "previous_value": "QZ000X"}
        for field in {column.name for column in list_text_columns()} - {"client_name"}
    ]
    db.session.add_all(
        TimelineNote(
            company_id=case.manager.company_id,
            assignment_id=case.id,
            kind=kind,
            source_table="assignments",
            source_record_id=case.id,
            entries=entries,
            by=case.manager.id,
        )
        for kind in get_args(TimelineNoteKind)
    )
    return names_by_marker


def test_only_allowlisted_columns_are_printed(app, case, name):
    create_every_record(case)
    with app.app_context(), begin_transaction():
        names_by_marker = write_markers(case)

    markers = MARKER_PATTERN.findall(read_document(case, name).replace(" ", ""))

    printed_columns = {names_by_marker[marker.upper()] for marker in markers}
    assert printed_columns == PRINTED_COLUMNS_BY_DOCUMENT[name]


@pytest.mark.parametrize("suffix", ["-C2", "-R1"])
def test_case_number_suffix_is_omitted(case, name, suffix):
    case.update_assignment(case_number=f"4471{suffix}", client_reference="4471")
    recover_assignment(case.agent_client, case.id)

    assert suffix not in read_document(case, name)


def test_reading_of_another_vehicles_vin_is_masked(case, name):
    case.verify_vin(observed_vin=OTHER_VIN)
    recover_assignment(case.agent_client, case.id)

    text = read_document(case, name)

    assert OTHER_VIN not in text
    assert "Scanned 1***********0****" in text


def test_former_client_is_omitted(case, manager_client, name):
    case.update_assignment(case_number=ACCOUNT_NUMBER, client_reference=ACCOUNT_NUMBER)
    case.push_as_agent(operations.build_phone_confirmation(case.id))
    recover_assignment(case.agent_client, case.id)
    HoldLinkDriver(manager_client).place_hold()
    case.update_row(Assignment, case.id, client_confirmed_active_at=get_current_time())
    case.update_assignment(client_name="Copper State Bank", client_reference="CS-9")

    text = read_document(case, name)

    former_texts = ["Mesa Credit", ACCOUNT_NUMBER, "Joan", "Lena", "In its file"]
    assert [value for value in former_texts if value in text] == []


def test_file_name_omits_the_former_clients_account_number(case, name):
    case.update_assignment(case_number=ACCOUNT_NUMBER, client_reference=ACCOUNT_NUMBER)
    recover_assignment(case.agent_client, case.id)
    case.update_assignment(client_name="Copper State Bank", client_reference="CS-9")

    response = case.manager_client.get(f"/assignments/{case.id}/{name}")

    assert response.headers["Content-Disposition"].endswith(f"{name}-CS-9.pdf")


def test_inherited_restriction_reveals_nothing_of_its_source(
    case, manager_client, name
):
    recover_assignment(case.agent_client, case.id)
    other_id = create_assignment(
        manager_client,
        client_name="Rival Bank",
        case_number="Rival-1",
        vin=operations.VALID_VIN,
    )
    case.push_as_manager(operations.build_restriction(other_id, note="Rival called"))
    case.push_as_manager(
        build_first_clearance(manager_client, other_id, authority="Rival's motion")
    )

    assert not re.search("rival|another|inherit", read_document(case, name).lower())
