from typing import Literal

from sqlalchemy import JSON, Index
from sqlalchemy.orm import Mapped, mapped_column

from hookline.assignments.child_models import AssignmentChild, create_child_table_args
from hookline.assignments.models import AssignmentStatus
from hookline.database.base import create_company_foreign_key
from hookline.database.column_types import (
    IdColumn,
    IdentifierColumn,
    NoteColumn,
    ServerTimeColumn,
    TimestampColumn,
)

TimelineNoteKind = Literal[
    "conflict",
    "field_edit",
    "reassignment",
    "deleted_attempt",
    "rejected_recovery",
    "former_agent_operation",
    "restored_assignment",
    "late_tow_event",
]
NoteValue = str | bool | int | float | None


class StatusEvent(AssignmentChild):
    __tablename__ = "status_events"
    __table_args__ = create_child_table_args(author_column="by")

    from_status: Mapped[AssignmentStatus]
    to_status: Mapped[AssignmentStatus]
    at: Mapped[ServerTimeColumn]
    by: Mapped[IdColumn]
    note: Mapped[NoteColumn]


class TimelineNote(AssignmentChild):
    """A structured history entry. The app renders it from `kind` and `entries`."""

    __tablename__ = "timeline_notes"
    __table_args__ = create_child_table_args(
        create_company_foreign_key("resolved_by", "users"),
        Index(
            "ix_timeline_notes_flags",
            "company_id",
            "is_flagged",
            "resolved_at",
            "assignment_id",
        ),
        author_column="by",
    )

    kind: Mapped[TimelineNoteKind]
    # The record that the note is about; a retried operation finds its note by these.
    source_table: Mapped[IdentifierColumn]
    source_record_id: Mapped[IdColumn]
    entries: Mapped[list[dict[str, NoteValue]]] = mapped_column(JSON, default=list)
    at: Mapped[ServerTimeColumn]
    by: Mapped[IdColumn]
    is_flagged: Mapped[bool] = mapped_column(default=False)
    resolved_at: Mapped[TimestampColumn | None]
    resolved_by: Mapped[IdColumn | None]
