"""Write timeline notes."""

from hookline.assignments.children import (
    add_child,
    has_child_capacity,
    list_children,
    select_children,
)
from hookline.assignments.models import Assignment
from hookline.clock import get_current_time
from hookline.database.base import db
from hookline.database.column_types import generate_id
from hookline.sync.change_context import ChangeContext
from hookline.sync.operation_schemas import EvidenceOperation, UpdateAssignmentOperation
from hookline.timeline.entries import NoteEntry, list_payload_entries
from hookline.timeline.models import TimelineNote, TimelineNoteKind

FLAGGED_KINDS: set[TimelineNoteKind] = {
    "rejected_recovery",
    "former_agent_operation",
    "restored_assignment",
    "late_tow_event",
}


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
        id=generate_id(),
        kind=kind,
        source_table=source_table,
        source_record_id=source_record_id,
        entries=entries,
        at=get_current_time(),
        by=context.user.id,
        is_flagged=kind in FLAGGED_KINDS,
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
    earlier_notes = db.session.scalars(
        select_children(assignment, TimelineNote).where(
            TimelineNote.kind == kind,
            TimelineNote.source_table == operation.table,
            TimelineNote.source_record_id == operation.record_id,
            TimelineNote.by == context.user.id,
        )
    ).all()
    if any(note.entries == entries for note in earlier_notes):
        return
    unresolved_notes = [note for note in earlier_notes if note.resolved_at is None]
    if unresolved_notes and operation.table != "assignments":
        unresolved_notes[0].entries = entries
        context.transaction.mark_changed(assignment)
    elif has_child_capacity(assignment):
        source = (operation.table, operation.record_id)
        add_note(context, assignment, kind, entries, source=source)


def has_unresolved_flag(assignment: Assignment) -> bool:
    notes = list_children(assignment, TimelineNote)
    return any(note.is_flagged and note.resolved_at is None for note in notes)
