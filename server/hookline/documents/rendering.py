"""Render each document's template as a PDF. All of it is CPU-bound."""

from collections.abc import Mapping

from jinja2 import Environment, PackageLoader, StrictUndefined, Template

from hookline.assignments.asset_description import describe_asset
from hookline.assignments.custody import is_released
from hookline.documents import damage_diagram, formatting
from hookline.documents.events import list_attempt_events, list_recovery_events
from hookline.documents.locations import describe_position, list_location_lines
from hookline.documents.source import DocumentSource
from hookline.towing.recoveries import RecoveryRecord


def normalize_output(value: object) -> object:
    # A macro returns a subclass of str, which must keep its type to remain HTML.
    if type(value) is not str:
        return value
    return formatting.make_emoji_monochrome(formatting.normalize_text(value))


environment = Environment(
    loader=PackageLoader("hookline.documents"),
    autoescape=True,
    finalize=normalize_output,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.globals.update(
    damage_diagram=damage_diagram,
    describe_asset=describe_asset,
    describe_position=describe_position,
    format_enum=formatting.format_enum,
    format_phone=formatting.format_phone,
    format_position=formatting.format_position,
    get_text_direction=formatting.get_text_direction,
    list_location_lines=list_location_lines,
)


def render_recovery_report(source: DocumentSource, recovery: RecoveryRecord) -> bytes:
    *earlier_reports, report = source.get_submitted_reports()
    return render_document(
        "recovery_report.html.jinja",
        source,
        source.load_jpegs_by_photo_id(),
        recovery=recovery,
        is_vehicle_released=is_released(recovery, source.assignment.tow_events),
        report=report,
        # These remain evidence of what was signed, or known at the recovery.
        replaced_reports=[
            earlier_report
            for earlier_report in earlier_reports
            if earlier_report.signature_ids or earlier_report.id == recovery.report_id
        ],
        recovery_signature_ids=list_recovery_signature_ids(source, recovery),
        recovery_events=list_recovery_events(source, recovery),
        attempt_events=list_attempt_events(source),
    )


def list_recovery_signature_ids(
    source: DocumentSource, recovery: RecoveryRecord
) -> list[str]:
    other_signature_ids = [
        signature.id
        for signature in source.assignment.signatures
        if signature.signer_role != "agent" and not signature.is_for_report
    ]
    return [recovery.agent_signature_id, *other_signature_ids]


def render_document(
    template_name: str,
    source: DocumentSource,
    jpegs_by_photo_id: Mapping[str, bytes],
    **variables: object,
) -> bytes:
    """Render a template that extends base.html.jinja."""
    return print_template(
        environment.get_template(template_name),
        jpegs_by_photo_id,
        source=source,
        company=source.company,
        assignment=source.assignment,
        format_time=source.format_time,
        **variables,
    )


def print_template(
    template: Template, jpegs_by_photo_id: Mapping[str, bytes], **variables: object
) -> bytes:
    # Imported here so that only a process that renders loads WeasyPrint and Pango.
    from hookline.documents.printing import print_pdf

    urls_by_photo_id = {photo_id: f"photo:{photo_id}" for photo_id in jpegs_by_photo_id}
    jpegs_by_url = {
        urls_by_photo_id[photo_id]: jpeg for photo_id, jpeg in jpegs_by_photo_id.items()
    }
    html = template.render(urls_by_photo_id=urls_by_photo_id, **variables)
    return print_pdf(html, jpegs_by_url)
