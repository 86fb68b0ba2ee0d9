"""Load assignment aggregates with at most three queries."""

from collections.abc import Collection
from functools import cache

from pydantic import BaseModel
from sqlalchemy import Select, bindparam, select, union_all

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
from hookline.database.rows import RowValues, build_json_column, fetch_rows, nest_rows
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
from hookline.users.access import create_parameterized_user, get_user_parameters
from hookline.users.models import User, UserRole
from hookline.vin_verifications.models import VinVerification
from hookline.vin_verifications.schemas import VinVerificationRecord

COMPANY_ID_PARAMETER = bindparam("company_id", type_=UUID_TYPE)
ASSIGNMENT_IDS_PARAMETER = bindparam("assignment_ids", type_=UUID_TYPE, expanding=True)


CHILD_SCHEMAS_BY_MODEL: dict[type[AssignmentChild], type[BaseModel]] = {
    StatusEvent: StatusEventRecord,
    TimelineNote: TimelineNoteRecord,
    Attempt: AttemptRecord,
    Photo: PhotoRecord,
    ConditionReport: ConditionReportRecord,
    Signature: SignatureRecord,
    Recovery: RecoveryRecord,
    AssignmentConfirmation: AssignmentConfirmationRecord,
    TowEvent: TowEventRecord,
    VinVerification: VinVerificationRecord,
    PoliceNotification: PoliceNotificationRecord,
}
CHILDREN_STATEMENT = union_all(
    *(
        select(build_json_column(model, schema)).where(
            model.company_id == COMPANY_ID_PARAMETER,
            model.assignment_id.in_(ASSIGNMENT_IDS_PARAMETER),
        )
        for model, schema in CHILD_SCHEMAS_BY_MODEL.items()
    )
)


@cache
def build_assignments_statement(role: UserRole) -> Select[str]:
    return (
        select_visible_assignments(create_parameterized_user(role))
        .with_only_columns(build_json_column(Assignment, AssignmentRecord))
        .where(Assignment.id.in_(ASSIGNMENT_IDS_PARAMETER))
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
        build_assignments_statement(user.role),
        {**get_user_parameters(user), "assignment_ids": list(assignment_ids)},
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
    rows_by_table: dict[str, list[RowValues]] = {
        model.__tablename__: [] for model in CHILD_SCHEMAS_BY_MODEL
    }
    for row in sorted(
        fetch_rows(CHILDREN_STATEMENT, parameters), key=get_arrival_order
    ):
        rows_by_table[str(row["table"])].append(row)
    if report_rows := rows_by_table["condition_reports"]:
        attach_damage_items(report_rows)
    recovery_rows = {
        row["assignment_id"]: row for row in rows_by_table.pop("recoveries")
    }
    for row in assignment_rows:
        row["recovery"] = recovery_rows.get(row["id"])
    for table, child_rows in rows_by_table.items():
        nest_rows(assignment_rows, table, child_rows, foreign_key="assignment_id")


def get_arrival_order(child_row: RowValues) -> str:
    """Evidence has `received_at`. The server writes all other children, at `at`."""
    return f"{child_row.get('received_at') or child_row['at']} {child_row['id']}"


def attach_damage_items(report_rows: list[RowValues]) -> None:
    item_rows = fetch_rows(
        select(build_json_column(DamageItem, DamageItemRecord))
        .where(DamageItem.report_id.in_([row["id"] for row in report_rows]))
        .order_by(DamageItem.position)
    )
    nest_rows(report_rows, "damage_items", item_rows, foreign_key="report_id")
