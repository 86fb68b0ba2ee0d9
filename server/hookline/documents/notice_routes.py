from flask import Response

from hookline.access.authentication import get_current_user
from hookline.access.blueprints import create_manager_blueprint
from hookline.api.schema_types import RecordId, RequestSchema
from hookline.documents import notice_files
from hookline.documents.routes import PDF_RESPONSES, send_pdf

blueprint = create_manager_blueprint("notices")


class NoticeEventPath(RequestSchema):
    notice_event_id: RecordId


@blueprint.post("/notices/print", responses=PDF_RESPONSES)
def print_notices(body: notice_files.NoticePrintRequest) -> Response:
    """Return open notices as one PDF. A repeat with unchanged values stores nothing."""
    return send_pdf(notice_files.print_notices(get_current_user(), body))


@blueprint.get("/notice-events/<notice_event_id>/file", responses=PDF_RESPONSES)
def download_notice_file(path: NoticeEventPath) -> Response:
    """Return the stored PDF of a `printed` or `sent` event."""
    return send_pdf(
        notice_files.get_event_file(get_current_user(), path.notice_event_id)
    )
