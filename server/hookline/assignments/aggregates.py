"""Load assignment aggregates with at most one query per table."""

from collections.abc import Collection

from pydantic import BaseModel
from sqlalchemy import Select, bindparam, select

from hookline.api.errors import NotFoundError
from hookline.api.schema_types import is_record_id
from hookline.assignments.access import select_visible_assignments
from hookline.assignments.aggregate_schema import AssignmentAggregate
from hookline.assignments.child_models import AssignmentChild
from hookline.assignments.models import Assignment
from hookline.assignments.schemas import AssignmentRecord
from hookline.attempts.models import Attempt
from hookline.attempts.schemas import AttemptRecord
from hookline.condition_reports.models import ConditionReport, DamageItem
from hookline.condition_reports.schemas import ConditionReportRecord, DamageItemRecord
from hookline.confirmations.models import AssignmentConfirmation
from hookline.confirmations.schemas import AssignmentConfirmationRecord
from hookline.database.column_types import UUID_TYPE
from hookline.database.rows import (
    RowValues,
    fetch_rows,
    list_schema_columns,
    nest_rows,
)
from hookline.photos.models import Photo
from hookline.photos.schemas import PhotoRecord
from hookline.police_notifications.models import PoliceNotification
from hookline.police_notifications.schemas import PoliceNotificationRecord
from hookline.recoveries.models import Recovery
from hookline.recoveries.schemas import RecoveryRecord
from hookline.signatures.models import Signature
from hookline.signatures.schemas import SignatureRecord
from hookline.timeline.models import StatusEvent, TimelineNote
from hookline.timeline.schemas import StatusEventRecord, TimelineNoteRecord
from hookline.tow_events.models import TowEvent
from hookline.tow_events.schemas import TowEventRecord
from hookline.users.models import User
from hookline.vin_verifications.models import VinVerification
from hookline.vin_verifications.schemas import VinVerificationRecord

COMPANY_ID_PARAMETER = bindparam("company_id", type_=UUID_TYPE)
ASSIGNMENT_IDS_PARAMETER = bindparam("assignment_ids", type_=UUID_TYPE, expanding=True)


def select_child_rows(
    model: type[AssignmentChild],
    schema: type[BaseModel],
    server_time_column: str = "received_at",
) -> Select[*tuple[object, ...]]:
    columns = model.__table__.c
    return (
        select(*list_schema_columns(model, schema))
        .where(
            columns.company_id == COMPANY_ID_PARAMETER,
            columns.assignment_id.in_(ASSIGNMENT_IDS_PARAMETER),
        )
        .order_by(columns[server_time_column], columns.id)
    )


ASSIGNMENT_COLUMNS = list_schema_columns(Assignment, AssignmentRecord)
CHILD_STATEMENTS_BY_TABLE = {
    "status_events": select_child_rows(StatusEvent, StatusEventRecord, "at"),
    "timeline_notes": select_child_rows(TimelineNote, TimelineNoteRecord, "at"),
    "attempts": select_child_rows(Attempt, AttemptRecord),
    "photos": select_child_rows(Photo, PhotoRecord),
    "condition_reports": select_child_rows(ConditionReport, ConditionReportRecord),
    "signatures": select_child_rows(Signature, SignatureRecord),
    "recoveries": select_child_rows(Recovery, RecoveryRecord),
    "assignment_confirmations": select_child_rows(
        AssignmentConfirmation, AssignmentConfirmationRecord
    ),
    "tow_events": select_child_rows(TowEvent, TowEventRecord),
    "vin_verifications": select_child_rows(VinVerification, VinVerificationRecord),
    "police_notifications": select_child_rows(
        PoliceNotification, PoliceNotificationRecord
    ),
}
# An assignment has no rows in most tables, so asking first saves several queries.
TABLE_PRESENCE_STATEMENT = select(
    *(
        statement.with_only_columns(statement.selected_columns.id)
        .order_by(None)
        .exists()
        .label(table)
        for table, statement in CHILD_STATEMENTS_BY_TABLE.items()
    )
)


def get_assignment_aggregate(user: User, assignment_id: str) -> AssignmentAggregate:
    valid_ids = [assignment_id] if is_record_id(assignment_id) else []
    aggregates = load_assignment_aggregates(user, valid_ids)
    if not aggregates:
        raise NotFoundError("assignments", assignment_id)
    return aggregates[0]


def load_assignment_aggregates(
    user: User, assignment_ids: Collection[str]
) -> list[AssignmentAggregate]:
    """Return those of `assignment_ids` that `user` can see, in change order.

    Assignments are read before their children. An aggregate that changes in between
    therefore carries its earlier `change_sequence`, and the next pull replaces it.
    """
    if not assignment_ids:
        return []
    assignment_rows = fetch_rows(
        select_visible_assignments(user)
        .with_only_columns(*ASSIGNMENT_COLUMNS)
        .where(Assignment.id.in_(assignment_ids))
    )
    if assignment_rows:
        attach_children(user.company_id, assignment_rows)
    aggregates = map(AssignmentAggregate.model_validate, assignment_rows)
    return sorted(aggregates, key=lambda aggregate: aggregate.change_sequence)


def attach_children(company_id: str, assignment_rows: list[RowValues]) -> None:
    parameters = {
        "company_id": company_id,
        "assignment_ids": [row["id"] for row in assignment_rows],
    }
    [has_rows] = fetch_rows(TABLE_PRESENCE_STATEMENT, parameters)
    rows_by_table = {
        table: fetch_rows(statement, parameters) if has_rows[table] else []
        for table, statement in CHILD_STATEMENTS_BY_TABLE.items()
    }
    if report_rows := rows_by_table["condition_reports"]:
        attach_damage_items(report_rows)
    recovery_rows = {
        row["assignment_id"]: row for row in rows_by_table.pop("recoveries")
    }
    for row in assignment_rows:
        row["recovery"] = recovery_rows.get(row["id"])
    for table, child_rows in rows_by_table.items():
        nest_rows(assignment_rows, table, child_rows, foreign_key="assignment_id")


def attach_damage_items(report_rows: list[RowValues]) -> None:
    item_rows = fetch_rows(
        select(*list_schema_columns(DamageItem, DamageItemRecord))
        .where(DamageItem.report_id.in_([row["id"] for row in report_rows]))
        .order_by(DamageItem.position)
    )
    nest_rows(report_rows, "damage_items", item_rows, foreign_key="report_id")
