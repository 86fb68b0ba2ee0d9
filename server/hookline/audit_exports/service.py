"""Start, find and delete a company's audit exports."""

from collections.abc import Sequence
from contextlib import suppress
from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import Select, insert, select

from hookline.access.visibility import (
    get_record,
    get_visible_client,
    select_visible_assignments,
)
from hookline.api.errors import (
    ApiError,
    InvalidFieldsError,
    ServiceUnavailableError,
)
from hookline.audit_exports.files import delete_export_files
from hookline.audit_exports.schemas import AuditExportRequest
from hookline.audit_exports.steps import RETENTION_PERIOD, enqueue_steps
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.limits import MAX_AUDIT_CASE_FILES, MAX_AUDIT_EXPORTS
from hookline.models.accounts import Company, User
from hookline.models.assignments import Assignment
from hookline.models.audit_exports import RUNNING_STATES, AuditExport, AuditExportItem


def select_exports(manager: User) -> Select[AuditExport]:
    return (
        select(AuditExport)
        .filter_by(company_id=manager.company_id)
        .where(AuditExport.expires_at > get_current_time())
    )


def list_exports(manager: User) -> Sequence[AuditExport]:
    statement = select_exports(manager).order_by(AuditExport.created_at.desc())
    return db.session.scalars(statement).all()


def get_export(manager: User, export_id: str) -> AuditExport:
    return get_record(select_exports(manager), export_id)


def start_export(manager: User, request: AuditExportRequest) -> AuditExport:
    """A repeat of a running export's request returns that export."""
    with begin_transaction():
        get_visible_client(manager, request.client_id)
        running_export = db.session.scalar(
            select_exports(manager)
            .filter_by(**dict(request))
            .where(AuditExport.state.in_(RUNNING_STATES))
        )
        if running_export:
            return running_export
        export = insert_export(manager, request)
    # While Redis is down the export waits for `restart_stalled_audit_exports`.
    with suppress(ServiceUnavailableError):
        enqueue_steps(export.id)
    return export


def insert_export(manager: User, request: AuditExportRequest) -> AuditExport:
    if len(list_exports(manager)) >= MAX_AUDIT_EXPORTS:
        message = f"a company must have at most {MAX_AUDIT_EXPORTS} exports"
        raise ApiError("limit_exceeded", message, fields={"client_id": message})
    assignment_ids = list_assignment_ids(manager, request)
    export = AuditExport(
        company_id=manager.company_id,
        total_count=len(assignment_ids),
        expires_at=get_current_time() + RETENTION_PERIOD,
        **dict(request),
    )
    db.session.add(export)
    db.session.flush()
    items = [
        {"export_id": export.id, "position": position, "assignment_id": assignment_id}
        for position, assignment_id in enumerate(assignment_ids)
    ]
    db.session.execute(insert(AuditExportItem), items)
    return export


def list_assignment_ids(manager: User, request: AuditExportRequest) -> Sequence[str]:
    """Return the client's assignments that were unclosed at any time in the range."""
    if request.end_date < request.start_date:
        reason = f"must be at least {request.start_date}, got {request.end_date}"
        raise InvalidFieldsError({"end_date": reason})
    time_zone = ZoneInfo(db.session.get_one(Company, manager.company_id).time_zone)
    start_time = datetime.combine(request.start_date, time.min, time_zone)
    end_time = datetime.combine(
        request.end_date + timedelta(days=1), time.min, time_zone
    )
    assignment_ids = db.session.scalars(
        select_visible_assignments(manager)
        .filter_by(client_id=request.client_id)
        .where(Assignment.created_at < end_time)
        .where(Assignment.closed_at.is_(None) | (Assignment.closed_at >= start_time))
        .with_only_columns(Assignment.id)
        .order_by(Assignment.created_at, Assignment.case_number)
        .limit(MAX_AUDIT_CASE_FILES + 1)
    ).all()
    if not assignment_ids:
        message = f"client {request.client_id} has no assignment in the range"
        raise ApiError("nothing_to_report", message, fields={"end_date": message})
    if len(assignment_ids) > MAX_AUDIT_CASE_FILES:
        message = f"the range must have at most {MAX_AUDIT_CASE_FILES} assignments"
        raise ApiError("export_too_large", message, fields={"end_date": message})
    return assignment_ids


def delete_export(manager: User, export_id: str) -> None:
    with begin_transaction():
        db.session.delete(get_export(manager, export_id))
    delete_export_files(export_id)
