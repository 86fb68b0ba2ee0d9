"""Render a case file. It is CPU-bound."""

from hookline.case_files import checks
from hookline.case_files.findings import collect_findings
from hookline.case_files.history import list_history_events
from hookline.case_files.source import CaseFileSource
from hookline.case_files.tows import list_tows
from hookline.case_files.withdrawals import list_withdrawals
from hookline.documents.rendering import render_document
from hookline.documents.source import select_photo_files

# Prints at 220 dpi. A quarter of the stored size, which a JPEG decodes to directly.
PHOTO_EDGE_PIXELS = 512


def render_case_file(source: CaseFileSource) -> bytes:
    photos = source.get_asset_photos() + [
        photo
        for photo in source.assignment.photos
        if photo.photo_type == "incident" and photo.withdrawn_at is None
    ]
    photo_source = select_photo_files(source, {photo.id for photo in photos})
    return render_document(
        "case_file.html.jinja",
        source,
        photo_source.load_jpegs_by_photo_id(PHOTO_EDGE_PIXELS),
        findings=collect_findings(source),
        order_checks=[
            checks.describe_client_status(source),
            *checks.list_restriction_checks(source),
        ],
        checks_by_tow=[
            checks.list_tow_checks(source, tow) for tow in list_tows(source.assignment)
        ],
        checks_by_withdrawal=[
            checks.list_withdrawal_checks(source, withdrawal)
            for withdrawal in list_withdrawals(source)
            if withdrawal.reason != "closed" or withdrawal.alerts
        ],
        history_events=list_history_events(source),
        photos=photos,
    )
