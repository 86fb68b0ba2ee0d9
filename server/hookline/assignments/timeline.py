"""Write timeline notes, and resolve the flagged ones."""

from datetime import datetime
from typing import Literal, get_args

from pydantic_core import to_jsonable_python

from hookline.access.visibility import get_visible_assignment, require_manager
from hookline.api.errors import InvalidFieldsError, NotFoundError
from hookline.api.schema_types import ResponseSchema
from hookline.assignments.children import add_child, find_child
from hookline.assignments.schemas import (
    AssignmentChanges,
    ChildRecord,
    EvidenceOperation,
    EvidencePayload,
    UpdateAssignmentOperation,
)
from hookline.changes.operations import Operation
from hookline.changes.transaction import ChangeContext
from hookline.clock import get_current_time
from hookline.models.assignments import (
    Assignment,
    FlagKind,
    NoteValue,
    TimelineNote,
    TimelineNoteKind,
)


class TimelineNoteEntry(ResponseSchema):
    """One field of the note's source record. `previous_value` is set for edits."""

    field: str
    value: NoteValue
    previous_value: NoteValue


class TimelineNoteRecord(ChildRecord):
    kind: TimelineNoteKind
    source_table: str
    source_record_id: str
    entries: list[TimelineNoteEntry]
    at: datetime
    by: str
    is_flagged: bool
    resolved_at: datetime | None
    resolved_by: str | None


class FlagResolutionPayload(EvidencePayload):
    is_resolved: Literal[True]


class ResolveFlagOperation(Operation):
    table: Literal["timeline_notes"]
    op: Literal["update"]
    payload: FlagResolutionPayload


NoteEntry = dict[str, NoteValue]


def create_entry(field: str, value: object, previous_value: object = None) -> NoteEntry:
    return {
        "field": field,
        "value": to_jsonable_python(value),
        "previous_value": to_jsonable_python(previous_value),
    }


def list_payload_entries(
    payload: EvidencePayload | AssignmentChanges,
) -> list[NoteEntry]:
    """Return the non-empty fields other than ids; a list is given as its length."""
    return [
        create_entry(field, len(value) if isinstance(value, list) else value)
        for field, value in dict(payload).items()
        if value not in (None, "", []) and not field.endswith(("_id", "_ids"))
    ]


def add_note(
    context: ChangeContext,
    assignment: Assignment,
    kind: TimelineNoteKind,
    entries: list[NoteEntry],
    *,
    source: tuple[str, str] | None = None,
) -> None:
    """`source` is the table and id of the note's subject, by default the assignment."""
    source_table, source_record_id = source or ("assignments", assignment.id)
    note = TimelineNote(
        kind=kind,
        source_table=source_table,
        source_record_id=source_record_id,
        entries=entries,
        at=get_current_time(),
        by=context.user.id,
        is_flagged=kind in get_args(FlagKind),
    )
    add_child(context, assignment, note)


def flag_operation(
    context: ChangeContext,
    assignment: Assignment,
    kind: TimelineNoteKind,
    operation: EvidenceOperation | UpdateAssignmentOperation,
) -> None:
    """Show managers what `operation` reported, in one note however often it is sent.

    A newer state of the same evidence, such as a draft report, replaces the entries of
    its unresolved note. Each distinct edit of the assignment gets a note of its own.
    """
    entries = list_payload_entries(operation.payload)
    source = (operation.table, operation.record_id)
    earlier_notes = [
        note
        for note in assignment.timeline_notes
        if note.kind == kind
        and (note.source_table, note.source_record_id) == source
        and note.by == context.user.id
    ]
    if any(note.entries == entries for note in earlier_notes):
        return
    unresolved_notes = [note for note in earlier_notes if note.resolved_at is None]
    if unresolved_notes and operation.table != "assignments":
        unresolved_notes[0].entries = entries
        context.transaction.mark_changed(assignment)
    else:
        add_note(context, assignment, kind, entries, source=source)


def has_unresolved_flag(assignment: Assignment) -> bool:
    notes = assignment.timeline_notes
    return any(note.is_flagged and note.resolved_at is None for note in notes)


def resolve_flag(context: ChangeContext, operation: ResolveFlagOperation) -> None:
    require_manager(context.user)
    assignment = get_visible_assignment(context.user, operation.payload.assignment_id)
    note = find_child(assignment.timeline_notes, operation.record_id)
    if note is None:
        raise NotFoundError(operation.table, operation.record_id)
    if not note.is_flagged:
        raise InvalidFieldsError({"is_resolved": f"note {note.id} is not flagged"})
    if note.resolved_at is None:
        note.resolved_at = get_current_time()
        note.resolved_by = context.user.id
        context.transaction.mark_changed(assignment)
