"""Checks of a condition report that span fields or need the database."""

from collections.abc import Iterator

from hookline.api.errors import InvalidFieldsError
from hookline.assignments.children import describe_invalid_reference, list_child_ids
from hookline.assignments.models import Assignment
from hookline.condition_reports.schemas import ConditionReportPayload
from hookline.photos.models import Photo
from hookline.signatures.models import Signature

FieldErrors = Iterator[tuple[str, str]]


def validate_report(assignment: Assignment, payload: ConditionReportPayload) -> None:
    fields = dict(
        [
            *find_required_field_errors(payload),
            *find_damage_item_errors(assignment, payload),
            *find_signature_errors(assignment, payload),
        ]
    )
    if fields:
        raise InvalidFieldsError(fields)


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
    if not payload.damage_items:
        return
    photo_ids = list_child_ids(assignment, Photo)
    item_ids = [item.id for item in payload.damage_items]
    for index, item in enumerate(payload.damage_items):
        if item.id in item_ids[:index]:
            yield f"damage_items.{index}.id", f"must be unique, got {item.id} again"
        if item.photo_id is not None and item.photo_id not in photo_ids:
            reason = describe_invalid_reference(Photo, item.photo_id)
            yield f"damage_items.{index}.photo_id", reason


def find_signature_errors(
    assignment: Assignment, payload: ConditionReportPayload
) -> FieldErrors:
    if not payload.signature_ids:
        return
    stored_ids = list_child_ids(assignment, Signature)
    for index, signature_id in enumerate(payload.signature_ids):
        if signature_id in payload.signature_ids[:index]:
            yield f"signature_ids.{index}", f"must be unique, got {signature_id} again"
        if signature_id not in stored_ids:
            reason = describe_invalid_reference(Signature, signature_id)
            yield f"signature_ids.{index}", reason
