"""Build an export in short jobs, each of which queues the next.

Other jobs of the queue therefore wait for one case file, not for the export.
"""

from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select, update

from hookline.api.errors import NotFoundError
from hookline.audit_exports import files
from hookline.audit_exports.packaging import IndexRow, build_index_row, write_zip
from hookline.case_files.rendering import render_case_file
from hookline.case_files.source import load_case_file_source
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.job_queue import enqueue_job
from hookline.models.accounts import Company, User
from hookline.models.assignments import Assignment
from hookline.models.audit_exports import AuditExport, AuditExportItem

# The concurrency of hookline-worker.service.
PARALLEL_JOB_COUNT = 2
# Longer than a job's timeout.
STALL_TIMEOUT = timedelta(minutes=1)
RETENTION_PERIOD = timedelta(hours=24)


def enqueue_steps(export_id: str, job_count: int = PARALLEL_JOB_COUNT) -> None:
    expires_at = get_current_time() + STALL_TIMEOUT
    for _ in range(job_count):
        enqueue_job(advance_audit_export, export_id, expires_at=expires_at)


def lock_export(export_id: str) -> AuditExport | None:
    """Return None if the export has been canceled. Its lock also guards its items."""
    return db.session.get(
        AuditExport, export_id, with_for_update=True, populate_existing=True
    )


def advance_audit_export(export_id: str) -> None:
    """Render the next case file, or write the ZIP once all are rendered."""
    with begin_transaction():
        export = lock_export(export_id)
        if export is None or export.state != "rendering":
            return
        item = db.session.scalar(
            select(AuditExportItem)
            .filter_by(export_id=export_id, state="pending")
            .order_by(AuditExportItem.position)
            .limit(1)
        )
        if item:
            item.state = "claimed"
        elif export.completed_count == export.total_count:
            export.state = "packaging"
        else:
            return
        export.heartbeat_at = get_current_time()
    if item:
        complete_item(item, render_item(export, item))
        enqueue_steps(export_id, job_count=1)
    else:
        package_export(export)


def render_item(export: AuditExport, item: AuditExportItem) -> dict[str, object]:
    """Write the item's PDF, and return its `index_values`."""
    # Any manager, since the one who started the export may have been demoted.
    managers = select(User).filter_by(company_id=export.company_id, role="manager")
    manager = db.session.scalars(managers.limit(1)).one()
    try:
        source = load_case_file_source(manager, item.assignment_id)
    except NotFoundError:
        return {}
    if source.assignment.client_id != export.client_id:
        return {}
    content = render_case_file(source)
    with files.replace_file(files.get_pdf_path(export.id, item.position)) as path:
        path.write_bytes(content)
    return build_index_row(source).model_dump(mode="json")


def complete_item(item: AuditExportItem, index_values: dict[str, object]) -> None:
    """After a restart, two jobs can complete one item. Only the first counts."""
    with begin_transaction():
        export = lock_export(item.export_id)
        if export is None:
            files.delete_export_files(item.export_id)
            return
        result = db.session.connection().execute(
            update(AuditExportItem)
            .filter_by(export_id=export.id, position=item.position)
            .where(AuditExportItem.state != "done")
            .values(state="done", index_values=index_values)
        )
        export.completed_count += result.rowcount
        export.restart_count = 0


def package_export(export: AuditExport) -> None:
    """Leave out an assignment that has been deleted or moved to another client."""
    with begin_transaction():
        time_zone = ZoneInfo(db.session.get_one(Company, export.company_id).time_zone)
        items = db.session.scalars(
            select(AuditExportItem)
            .filter_by(export_id=export.id)
            .join(AuditExport)
            .join(Assignment, Assignment.id == AuditExportItem.assignment_id)
            .where(Assignment.client_id == AuditExport.client_id)
            .where(Assignment.deleted_at.is_(None))
            .order_by(AuditExportItem.position)
        )
        rows_by_pdf_path = {
            files.get_pdf_path(export.id, item.position): IndexRow.model_validate(
                item.index_values
            )
            for item in items
            if item.index_values
        }
    with files.replace_file(files.get_zip_path(export.id)) as path:
        write_zip(path, rows_by_pdf_path, time_zone)
        byte_count = path.stat().st_size
    complete_export(export.id, len(rows_by_pdf_path), byte_count)


def complete_export(export_id: str, file_count: int, byte_count: int) -> None:
    with begin_transaction():
        export = lock_export(export_id)
        if export is None:
            files.delete_export_files(export_id)
            return
        export.state = "ready"
        export.total_count = export.completed_count = file_count
        export.byte_count = byte_count
        export.expires_at = get_current_time() + RETENTION_PERIOD
    files.delete_pdf_files(export_id)
