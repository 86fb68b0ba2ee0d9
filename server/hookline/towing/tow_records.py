"""What hooks, releases, recoveries and police notifications share."""

from pydantic import Field

from hookline.api.schema_types import RecordId
from hookline.assignments.custody import (
    get_next_tow_position,
    list_custody_records,
    update_custodian,
)
from hookline.assignments.evidence import add_evidence
from hookline.assignments.schemas import EvidencePayload, EvidenceRecord
from hookline.changes.transaction import ChangeContext
from hookline.models.assignments import Assignment
from hookline.models.towing import TowRecord
from hookline.towing.disputed_releases import flag_disputed_release


class TowEvidencePayload(EvidencePayload):
    tow_id: RecordId | None = Field(
        default=None, description="The id of the hook or recovery that began the tow"
    )


class TowEvidenceRecord(EvidenceRecord):
    created_by: str
    tow_id: str | None
    position: int = Field(
        description="Orders an assignment's tow events, recovery and notifications"
    )


def find_own_tow_id(context: ChangeContext, assignment: Assignment) -> str | None:
    """Return the default `tow_id`: that of the user's latest unreleased tow."""
    tow_ids = [
        record.tow_id or record.id
        for record in list_custody_records(assignment)
        if record.created_by == context.user.id
    ]
    return tow_ids[-1] if tow_ids else None


def add_tow_record(
    context: ChangeContext, assignment: Assignment, record: TowRecord
) -> None:
    record.position = get_next_tow_position(assignment)
    add_evidence(context, assignment, record)
    update_custodian(context, assignment)
    flag_disputed_release(context, assignment, record)
