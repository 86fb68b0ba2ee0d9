"""Reopen the account of a closed assignment that a file lists as active."""

from hookline.assignments.addresses import NewAddress, add_address, has_address_capacity
from hookline.assignments.lot_state import find_lot_placement
from hookline.assignments.reopening import (
    create_successor,
    find_unclosed_match,
    get_last_of_chain,
)
from hookline.assignments.schemas import AssignmentChanges
from hookline.changes.transaction import ChangeContext
from hookline.database import db
from hookline.imports.addresses import ADDRESS_ADAPTER, filter_new_addresses
from hookline.imports.field_edits import CHANGES_ADAPTER
from hookline.imports.zone_assignment import find_default_agent_ids
from hookline.models.assignments import Assignment
from hookline.models.columns import generate_id
from hookline.models.imports import (
    ChangeBlocker,
    ImportChange,
    ImportPreviewRow,
    SpreadsheetImport,
)
from hookline.zones.matching import Coordinates, find_coordinates


def apply_reopening(
    context: ChangeContext,
    spreadsheet_import: SpreadsheetImport,
    change: ImportChange,
    assignment: Assignment,
) -> ChangeBlocker | None:
    uploaded_at, agent_id = spreadsheet_import.uploaded_at, spreadsheet_import.agent_id
    predecessor = get_last_of_chain(assignment)
    if find_unclosed_match(assignment):
        return "already_reopened"
    if predecessor.updated_at >= uploaded_at:
        return "changed_since_upload"
    if find_lot_placement(predecessor):
        return "vehicle_in_lot"

    values = {edit["field"]: edit["value"] for edit in change.edits}
    changes = CHANGES_ADAPTER.validate_python(values | {"agent_id": agent_id})
    successor_id = generate_id()
    if spreadsheet_import.assign_by_zone:
        coordinates = find_successor_coordinates(predecessor, changes)
        agent_ids = find_default_agent_ids(context.user, {successor_id: coordinates})
        changes["agent_id"] = agent_ids.get(successor_id, agent_id)
    create_successor(context, predecessor, successor_id, changes)
    successor = db.session.get_one(Assignment, successor_id)
    successor.client_confirmed_active_at = uploaded_at
    add_row_addresses(context, successor, change)
    return None


def find_successor_coordinates(
    predecessor: Assignment, changes: AssignmentChanges
) -> Coordinates | None:
    address = NewAddress(
        changes.get("address", predecessor.address),
        "home",
        changes.get("lat", predecessor.lat),
        changes.get("lng", predecessor.lng),
    )
    return find_coordinates([address])


def add_row_addresses(
    context: ChangeContext, successor: Assignment, change: ImportChange
) -> None:
    row = db.session.get_one(ImportPreviewRow, (change.import_id, change.row_number))
    known_texts = [address.address_text for address in successor.assignment_addresses]
    addresses = map(ADDRESS_ADAPTER.validate_python, row.addresses)
    for address in filter_new_addresses(addresses, known_texts):
        if has_address_capacity(successor):
            add_address(context, successor, generate_id(), address)
