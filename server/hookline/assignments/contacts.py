"""Add, change and remove an assignment's contacts."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from hookline import limits
from hookline.api.errors import ApiError, NotFoundError
from hookline.api.schema_types import RequiredName
from hookline.assignments.children import find_child, require_child_capacity
from hookline.assignments.evidence import (
    add_evidence,
    find_stored_evidence,
    get_evidence_assignment,
)
from hookline.assignments.schemas import (
    EvidenceOperation,
    EvidencePayload,
    EvidenceRecord,
)
from hookline.assignments.search_text import refresh_search_text
from hookline.assignments.timeline import add_note, create_entry
from hookline.changes.transaction import ChangeContext
from hookline.clock import get_current_time
from hookline.models.contacts import AssignmentContact, ContactType

# The app converts what is typed, so that a number saved offline is never rejected.
E164Number = Annotated[str, Field(pattern=r"^\+[1-9][0-9]{7,14}$")]
ContactNote = Annotated[str, Field(max_length=limits.MAX_CAPTION_LENGTH)]


class ContactPayload(EvidencePayload):
    contact_type: ContactType
    name: RequiredName
    phone: E164Number
    note: ContactNote = ""


class AssignmentContactChanges(EvidencePayload):
    """Only what the user changed. The last write of each field wins."""

    contact_type: ContactType | None = None
    name: RequiredName | None = None
    phone: E164Number | None = None
    note: ContactNote | None = None


class ContactRecord(EvidenceRecord):
    created_by: str
    contact_type: ContactType
    name: str
    phone: str
    note: str
    removed_at: datetime | None
    removed_by: str | None


class CreateContactOperation(EvidenceOperation):
    table: Literal["assignment_contacts"]
    op: Literal["create"]
    payload: ContactPayload


class UpdateContactOperation(EvidenceOperation):
    table: Literal["assignment_contacts"]
    op: Literal["update"]
    payload: AssignmentContactChanges


class DeleteContactOperation(EvidenceOperation):
    table: Literal["assignment_contacts"]
    op: Literal["delete"]


def create_contact(context: ChangeContext, operation: CreateContactOperation) -> None:
    if find_stored_evidence(context, AssignmentContact, operation):
        return
    assignment = get_evidence_assignment(context, operation)
    if len(assignment.current_contacts) >= limits.MAX_CONTACTS_PER_ASSIGNMENT:
        raise ApiError(
            "limit_exceeded",
            f"assignment {assignment.id} has reached the limit of "
            f"{limits.MAX_CONTACTS_PER_ASSIGNMENT} contacts",
        )
    contact = AssignmentContact(
        id=operation.record_id, created_by=context.user.id, **dict(operation.payload)
    )
    add_evidence(context, assignment, contact)
    refresh_search_text(assignment)


def update_contact(context: ChangeContext, operation: UpdateContactOperation) -> None:
    contact = get_contact(context, operation)
    changes = operation.payload.model_dump(exclude={"assignment_id"}, exclude_none=True)
    entries = [
        create_entry(field, value, getattr(contact, field))
        for field, value in changes.items()
        if value != getattr(contact, field)
    ]
    if not entries:
        return
    require_child_capacity(contact.assignment)
    for field, value in changes.items():
        setattr(contact, field, value)
    if all(entry["field"] != "name" for entry in entries):
        entries.append(create_entry("name", contact.name))
    source = (operation.table, contact.id)
    add_note(context, contact.assignment, "field_edit", entries, source=source)
    refresh_search_text(contact.assignment)


def delete_contact(context: ChangeContext, operation: DeleteContactOperation) -> None:
    contact = get_contact(context, operation)
    if contact.removed_at is None:
        contact.removed_at = get_current_time()
        contact.removed_by = context.user.id
        context.transaction.mark_changed(contact.assignment)
        refresh_search_text(contact.assignment)


def get_contact(
    context: ChangeContext, operation: EvidenceOperation
) -> AssignmentContact:
    assignment = get_evidence_assignment(context, operation)
    contact = find_child(assignment.assignment_contacts, operation.record_id)
    if contact is None:
        raise NotFoundError(operation.table, operation.record_id)
    return contact
