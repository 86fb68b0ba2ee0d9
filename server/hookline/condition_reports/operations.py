"""Handlers of the operations on condition reports."""

from hookline.api.errors import ApiError
from hookline.assignments.children import list_children, remove_child
from hookline.assignments.evidence import (
    add_evidence,
    find_own_evidence,
    get_evidence_assignment,
)
from hookline.clock import get_current_time
from hookline.condition_reports.models import ConditionReport, DamageItem
from hookline.condition_reports.photo_links import link_photos_to_reports
from hookline.condition_reports.schemas import ConditionReportPayload
from hookline.condition_reports.validation import validate_report
from hookline.sync.errors import DeletionNotAllowedError
from hookline.sync.operation_context import OperationContext
from hookline.sync.operation_schemas import (
    DeleteConditionReportOperation,
    SaveConditionReportOperation,
)


def save_report(
    context: OperationContext, operation: SaveConditionReportOperation
) -> None:
    """Create the report, or replace its draft."""
    payload = operation.payload
    assignment = get_evidence_assignment(context, operation)
    report = find_own_evidence(
        context, assignment, ConditionReport, operation.record_id
    )
    if report is not None and report.state == "submitted":
        if has_same_content(report, payload):
            return
        raise ApiError("report_submitted", f"report {report.id} has been submitted")
    validate_report(assignment, payload)

    if report is None:
        report = ConditionReport(id=operation.record_id, created_by=context.user.id)
        add_evidence(context, assignment, report)
    replace_content(report, payload)
    link_photos_to_reports(assignment, list_children(assignment, ConditionReport))
    context.transaction.mark_changed(assignment)


def delete_report(
    context: OperationContext, operation: DeleteConditionReportOperation
) -> None:
    assignment = context.get_assignment(operation.payload.assignment_id)
    report = find_own_evidence(
        context, assignment, ConditionReport, operation.record_id
    )
    if report is None:
        return
    if report.state == "submitted":
        raise DeletionNotAllowedError(f"report {report.id} has been submitted")

    remaining_reports = list_children(assignment, ConditionReport)
    remaining_reports.remove(report)
    link_photos_to_reports(assignment, remaining_reports)
    remove_child(context, assignment, report)


def has_same_content(report: ConditionReport, payload: ConditionReportPayload) -> bool:
    """Ignore `submitted_at`, which differs when Submit is tapped twice."""
    stored_payload = ConditionReportPayload.model_validate(report, from_attributes=True)
    ignored_fields = {"submitted_at"}
    stored_content = stored_payload.model_dump(exclude=ignored_fields)
    return stored_content == payload.model_dump(exclude=ignored_fields)


def replace_content(report: ConditionReport, payload: ConditionReportPayload) -> None:
    report.damage_items = [
        DamageItem(company_id=report.company_id, position=position, **dict(item))
        for position, item in enumerate(payload.damage_items, start=1)
    ]
    values = payload.model_dump(exclude={"damage_items", "submitted_at"})
    for field, value in values.items():
        setattr(report, field, value)
    if payload.state == "submitted":
        report.received_at = get_current_time()
        report.submitted_at = payload.submitted_at or report.received_at
