"""The report that the company sends to its client.

It leaves out the personal property list, which is confidential to the debtor, and
the assignment's notes, which are internal to the company.
"""

from itertools import dropwhile

from hookline.documents.formatting import format_position
from hookline.documents.layout import theme
from hookline.documents.layout.blocks import Field, draw_fields, draw_heading
from hookline.documents.layout.document import Document, open_document
from hookline.documents.sections.asset import draw_asset
from hookline.documents.sections.condition import draw_condition
from hookline.documents.sections.events import draw_attempts, draw_timeline
from hookline.documents.sections.letterhead import draw_closing_text, draw_letterhead
from hookline.documents.sections.photos import draw_photos
from hookline.documents.sections.signatures import draw_signatures
from hookline.documents.source import DocumentSource
from hookline.towing.recoveries import RecoveryRecord

TITLE = "Recovery report"
ADDRESS_SPAN = 1.45


def render_recovery_report(source: DocumentSource, recovery: RecoveryRecord) -> bytes:
    # A report submitted after the one that the recovery names corrects it.
    reports = list(
        dropwhile(
            lambda report: report.id != recovery.report_id,
            source.get_submitted_reports(),
        )
    )
    signature_ids = {recovery.agent_signature_id}
    title = f"{TITLE} · {source.assignment.case_number}"
    with open_document(title, source.model_dump_json()) as document:
        draw_letterhead(document, source, TITLE)
        draw_asset(document, source, "Recovered", theme.SUCCESS)
        draw_assignment(document, source)
        draw_recovery(document, source, recovery)
        draw_timeline(document, source, recovery)
        for report in reports:
            is_update = report.id != recovery.report_id
            draw_condition(
                document,
                source,
                report,
                "Condition, updated" if is_update else "Condition",
            )
            signature_ids.update(report.signature_ids)
        draw_photos(document, source)
        draw_attempts(document, source)
        draw_signatures(document, source, signature_ids)
        draw_closing_text(document, source)
        return bytes(document.output())


def draw_assignment(document: Document, source: DocumentSource) -> None:
    assignment = source.assignment
    received_at = source.format_time(assignment.created_at)
    draw_heading(document, "Order", f"Received {received_at}")
    draw_fields(
        document,
        [
            Field("Client", assignment.client_name),
            Field("Debtor", assignment.debtor_name),
            Field("Address on the order", assignment.address, column_span=ADDRESS_SPAN),
        ],
    )


def draw_recovery(
    document: Document, source: DocumentSource, recovery: RecoveryRecord
) -> None:
    position = format_position(recovery.lat, recovery.lng)
    draw_heading(document, "Recovery")
    draw_fields(
        document,
        [
            Field("Recovered at", source.format_time(recovery.recovered_at)),
            Field("Recovered by", source.user_names_by_id[recovery.created_by]),
            Field(
                "Tow reference",
                recovery.tow_reference or "None",
                column_span=ADDRESS_SPAN,
            ),
        ],
    )
    draw_fields(
        document,
        [
            Field(
                "Location",
                recovery.location_text or position or "Not recorded",
                detail=position if recovery.location_text else "",
                column_span=2,
            ),
            Field("Stored at", recovery.storage_destination, column_span=ADDRESS_SPAN),
        ],
    )
