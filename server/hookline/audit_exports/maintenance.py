"""Restart stalled exports, and delete expired ones."""

from datetime import timedelta

from sqlalchemy import delete, select, update

from hookline.audit_exports import files
from hookline.audit_exports.steps import STALL_TIMEOUT, enqueue_steps
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.models.audit_exports import RUNNING_STATES, AuditExport, AuditExportItem

STALL_SCAN_INTERVAL = timedelta(seconds=15)
MAX_RESTART_COUNT = 3


def restart_stalled_audit_exports() -> None:
    """A job that raises an error or loses its worker queues no successor."""
    with begin_transaction():
        exports = db.session.scalars(
            select(AuditExport)
            .where(AuditExport.state.in_(RUNNING_STATES))
            .where(AuditExport.heartbeat_at <= get_current_time() - STALL_TIMEOUT)
            .with_for_update()
        ).all()
        for export in exports:
            reset_claims(export)
    for export in exports:
        if export.state == "failed":
            files.delete_export_files(export.id)
        else:
            enqueue_steps(export.id)


def reset_claims(export: AuditExport) -> None:
    export.restart_count += 1
    export.state = "failed" if export.restart_count > MAX_RESTART_COUNT else "rendering"
    export.heartbeat_at = get_current_time()
    db.session.execute(
        update(AuditExportItem)
        .filter_by(export_id=export.id, state="claimed")
        .values(state="pending")
    )


def purge_audit_exports() -> None:
    # Listed first, so that an export that starts meanwhile keeps its files.
    stored_ids = files.list_stored_export_ids()
    with begin_transaction():
        db.session.execute(
            delete(AuditExport).where(AuditExport.expires_at <= get_current_time())
        )
        current_ids = set(db.session.scalars(select(AuditExport.id)))
    for export_id in stored_ids - current_ids:
        files.delete_export_files(export_id)
