"""Derive each photo's `report_id` from the reports that use it."""

from hookline.assignments.children import list_children
from hookline.assignments.models import Assignment
from hookline.condition_reports.models import ConditionReport
from hookline.photos.models import Photo
from hookline.signatures.models import Signature


def link_photos_to_reports(
    assignment: Assignment, reports: list[ConditionReport]
) -> None:
    """Link the photos of damage items and signatures, and unlink all others.

    A photo that several reports use belongs to the first submitted one, if any.
    """
    image_ids_by_signature_id = {
        signature.id: signature.image_photo_id
        for signature in list_children(assignment, Signature)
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
    for photo in list_children(assignment, Photo):
        photo.report_id = report_ids_by_photo_id.get(photo.id)
