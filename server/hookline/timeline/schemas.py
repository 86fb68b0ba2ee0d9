from datetime import datetime
from typing import Literal

from hookline.api.schema_types import ResponseSchema
from hookline.assignments.child_schemas import ChildRecord, EvidencePayload
from hookline.assignments.models import AssignmentStatus
from hookline.timeline.models import NoteValue, TimelineNoteKind


class StatusEventRecord(ChildRecord):
    from_status: AssignmentStatus
    to_status: AssignmentStatus
    at: datetime
    by: str
    note: str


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
