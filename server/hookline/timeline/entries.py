"""Convert changed or reported fields to the entries of a timeline note."""

from pydantic_core import to_jsonable_python

from hookline.assignments.child_schemas import EvidencePayload
from hookline.assignments.schemas import AssignmentChanges
from hookline.timeline.models import NoteValue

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
