"""Condition reports and their damage items."""

from collections.abc import Iterator
from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from hookline import limits
from hookline.api.errors import ApiError, InvalidFieldsError
from hookline.api.schema_types import (
    DeviceTime,
    Note,
    RecordId,
    RequestSchema,
    RequiredName,
    ResponseSchema,
)
from hookline.assignments.children import describe_invalid_reference, remove_child
from hookline.assignments.evidence import (
    add_evidence,
    find_own_evidence,
    get_evidence_assignment,
)
from hookline.assignments.late_operations import get_correctable_assignment
from hookline.assignments.schemas import (
    EvidenceOperation,
    EvidencePayload,
    EvidenceRecord,
)
from hookline.changes.operations import DeletionNotAllowedError
from hookline.changes.transaction import ChangeContext
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.assignments import Assignment
from hookline.models.evidence import (
    ConditionReport,
    DamageItem,
    DamageSeverity,
    OdometerUnit,
    ReportState,
)

Odometer = Annotated[int, Field(ge=0, le=limits.MAX_ODOMETER)]
FuelPercent = Annotated[int, Field(ge=0, le=100, multiple_of=limits.FUEL_STEP_PERCENT)]

# A change to any other field of a draft detaches its signatures.
UNSIGNED_FIELDS = {
    "is_fuel_unreadable",
    "is_odometer_unreadable",
    "signature_ids",
    "state",
    "submitted_at",
}


class DamageItemPayload(RequestSchema):
    id: RecordId
    area: RequiredName
    severity: DamageSeverity
    note: Note = ""
    photo_id: RecordId | None = None


class ConditionReportPayload(EvidencePayload):
    """The whole report; it replaces the stored draft."""

    odometer: Odometer | None = None
    odometer_unit: OdometerUnit = "miles"
    is_odometer_unreadable: bool = False
    fuel_pct: FuelPercent | None = None
    is_fuel_unreadable: bool = False
    keys_present: bool | None = None
    personal_property: bool | None = None
    property_list: Note = ""
    notes: Note = ""
    state: ReportState = "draft"
    submitted_at: DeviceTime | None = None
    signature_ids: list[RecordId] = Field(
        default=[], max_length=limits.MAX_SIGNATURES_PER_REPORT
    )
    damage_items: list[DamageItemPayload] = Field(
        default=[], max_length=limits.MAX_DAMAGE_ITEMS_PER_REPORT
    )


class DamageItemRecord(ResponseSchema):
    id: str
    report_id: str
    area: str
    severity: DamageSeverity
    note: str
    photo_id: str | None


class ConditionReportRecord(EvidenceRecord):
    created_by: str
    odometer: int | None
    odometer_unit: OdometerUnit
    is_odometer_unreadable: bool
    fuel_pct: int | None
    is_fuel_unreadable: bool
    keys_present: bool | None
    personal_property: bool | None
    property_list: str
    notes: str
    state: ReportState
    submitted_at: datetime | None
    signature_ids: list[str]
    damage_items: list[DamageItemRecord]


class SaveConditionReportOperation(EvidenceOperation):
    table: Literal["condition_reports"]
    op: Literal["create", "update"]
    payload: ConditionReportPayload


class DeleteConditionReportOperation(EvidenceOperation):
    table: Literal["condition_reports"]
    op: Literal["delete"]


def save_report(
    context: ChangeContext, operation: SaveConditionReportOperation
) -> None:
    """Create the report, or replace its draft."""
    assignment = get_evidence_assignment(context, operation)
    report = find_own_evidence(
        context, assignment, ConditionReport, operation.record_id
    )
    payload = omit_outdated_signatures(assignment, report, operation.payload)
    if report is not None and report.state == "submitted":
        # `submitted_at` differs when Submit is tapped twice.
        if has_same_values(report, payload, ignored_fields={"submitted_at"}):
            return
        raise ApiError("report_submitted", f"report {report.id} has been submitted")
    validate_report(assignment, payload)

    if report is None:
        report = ConditionReport(id=operation.record_id, created_by=context.user.id)
        add_evidence(context, assignment, report)
    replace_content(report, payload)
    mark_signatures_attached(assignment, report)
    # A photo can reference only a report that has been inserted.
    db.session.flush()
    link_photos_to_reports(assignment, assignment.condition_reports)
    context.transaction.mark_changed(assignment)


def delete_report(
    context: ChangeContext, operation: DeleteConditionReportOperation
) -> None:
    assignment = get_correctable_assignment(
        context.user, operation.payload.assignment_id
    )
    report = find_own_evidence(
        context, assignment, ConditionReport, operation.record_id
    )
    if report is None:
        return
    if report.state == "submitted":
        raise DeletionNotAllowedError(f"report {report.id} has been submitted")

    remaining_reports = [
        row for row in assignment.condition_reports if row is not report
    ]
    link_photos_to_reports(assignment, remaining_reports)
    remove_child(context, assignment, report)


def has_same_values(
    report: ConditionReport, payload: ConditionReportPayload, ignored_fields: set[str]
) -> bool:
    stored_payload = ConditionReportPayload.model_validate(report, from_attributes=True)
    stored_values = stored_payload.model_dump(exclude=ignored_fields)
    return stored_values == payload.model_dump(exclude=ignored_fields)


def omit_outdated_signatures(
    assignment: Assignment,
    report: ConditionReport | None,
    payload: ConditionReportPayload,
) -> ConditionReportPayload:
    """A signature is valid only for the content with which a report first listed it.

    The report is not rejected, because a queued recovery may depend on it.
    """
    outdated_ids = {row.id for row in assignment.signatures if row.attached_at}
    if report is not None and has_same_values(report, payload, UNSIGNED_FIELDS):
        outdated_ids -= set(report.signature_ids)
    signature_ids = [key for key in payload.signature_ids if key not in outdated_ids]
    return payload.model_copy(update={"signature_ids": signature_ids})


def mark_signatures_attached(assignment: Assignment, report: ConditionReport) -> None:
    for signature in assignment.signatures:
        if signature.id in report.signature_ids and signature.attached_at is None:
            signature.attached_at = get_current_time()
            signature.is_for_report = True


def replace_content(report: ConditionReport, payload: ConditionReportPayload) -> None:
    report.damage_items = [
        DamageItem(position=position, **dict(item))
        for position, item in enumerate(payload.damage_items, start=1)
    ]
    values = payload.model_dump(exclude={"damage_items", "submitted_at"})
    for field, value in values.items():
        setattr(report, field, value)
    if payload.state == "submitted":
        report.received_at = get_current_time()
        report.submitted_at = payload.submitted_at or report.received_at


def link_photos_to_reports(
    assignment: Assignment, reports: list[ConditionReport]
) -> None:
    """Link the photos of damage items and signatures, and unlink all others.

    A photo that several reports use belongs to the first submitted one, if any.
    """
    image_ids_by_signature_id = {
        signature.id: signature.image_photo_id for signature in assignment.signatures
    }
    report_ids_by_photo_id: dict[str, str] = {}
    for report in sorted(
        reports, key=lambda report: (report.state == "draft", report.received_at)
    ):
        photo_ids = [
            *(item.photo_id for item in report.damage_items if item.photo_id),
            *(image_ids_by_signature_id[key] for key in report.signature_ids),
        ]
        for photo_id in photo_ids:
            report_ids_by_photo_id.setdefault(photo_id, report.id)
    for photo in assignment.photos:
        photo.report_id = report_ids_by_photo_id.get(photo.id)


FieldErrors = Iterator[tuple[str, str]]


def validate_report(assignment: Assignment, payload: ConditionReportPayload) -> None:
    fields = dict(
        [
            *find_odometer_errors(payload),
            *find_required_field_errors(payload),
            *find_damage_item_errors(assignment, payload),
            *find_signature_errors(assignment, payload),
        ]
    )
    if fields:
        raise InvalidFieldsError(fields)


def find_odometer_errors(payload: ConditionReportPayload) -> FieldErrors:
    if payload.odometer_unit == "none" and payload.odometer is not None:
        yield "odometer", "must be null when odometer_unit is none"


def find_required_field_errors(payload: ConditionReportPayload) -> FieldErrors:
    if payload.state == "draft":
        return
    if payload.keys_present is None:
        yield "keys_present", "is required when state is submitted"
    if payload.personal_property is None:
        yield "personal_property", "is required when state is submitted"
    if payload.personal_property and not payload.property_list:
        yield "property_list", "is required when personal_property is true"


def find_damage_item_errors(
    assignment: Assignment, payload: ConditionReportPayload
) -> FieldErrors:
    photo_ids = {photo.id for photo in assignment.photos}
    item_ids = [item.id for item in payload.damage_items]
    for index, item in enumerate(payload.damage_items):
        if item.id in item_ids[:index]:
            yield f"damage_items.{index}.id", f"must be unique, got {item.id} again"
        if item.photo_id is not None and item.photo_id not in photo_ids:
            reason = describe_invalid_reference(item.photo_id)
            yield f"damage_items.{index}.photo_id", reason


def find_signature_errors(
    assignment: Assignment, payload: ConditionReportPayload
) -> FieldErrors:
    stored_ids = {signature.id for signature in assignment.signatures}
    for index, signature_id in enumerate(payload.signature_ids):
        if signature_id in payload.signature_ids[:index]:
            yield f"signature_ids.{index}", f"must be unique, got {signature_id} again"
        if signature_id not in stored_ids:
            reason = describe_invalid_reference(signature_id)
            yield f"signature_ids.{index}", reason
