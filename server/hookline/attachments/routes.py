"""Upload, download and remove an assignment's attachment."""

from http import HTTPStatus
from pathlib import Path

from flask import Response, request, send_file
from pydantic import Field

from hookline import limits
from hookline.access.authentication import get_current_user
from hookline.access.blueprints import (
    create_authenticated_blueprint,
    create_manager_blueprint,
)
from hookline.access.visibility import get_visible_attachment
from hookline.api.errors import ErrorResponse, NotFoundError
from hookline.api.responses import describe_file_response
from hookline.api.schema_types import QuerySchema, RequestSchema, UploadedFile
from hookline.assignments.schemas import AssignmentPath
from hookline.attachments import service
from hookline.media.storage import convert_storage_errors, is_file_missing

blueprint = create_authenticated_blueprint("attachments")
manager_blueprint = create_manager_blueprint("attachment_changes")


class AttachmentPath(RequestSchema):
    attachment_id: str


class AttachmentQuery(QuerySchema):
    page: int | None = Field(
        default=None,
        ge=1,
        le=limits.MAX_ATTACHMENT_PAGES,
        description="Selects one page as a JPEG, in place of the original file.",
    )


class AttachmentUploadForm(RequestSchema):
    file: UploadedFile


@manager_blueprint.before_request
def limit_upload_size() -> None:
    request.max_content_length = limits.MAX_ATTACHMENT_BYTES


@manager_blueprint.put(
    "/assignments/<assignment_id>/attachment",
    responses={204: None, 413: ErrorResponse, 503: ErrorResponse},
)
def upload_attachment(path: AssignmentPath, form: AttachmentUploadForm) -> Response:
    """Attach the client's order, a PDF or JPEG, in place of any earlier one."""
    service.store_attachment(get_current_user(), path.assignment_id, form.file.read())
    return Response(status=HTTPStatus.NO_CONTENT)


# flask-openapi3 documents a path from only one blueprint.
@blueprint.delete("/attachments/<attachment_id>", responses={204: None})
def remove_attachment(path: AttachmentPath) -> Response:
    """Take the attachment off agents' phones. Managers can still download it."""
    service.remove_attachment(get_current_user(), path.attachment_id)
    return Response(status=HTTPStatus.NO_CONTENT)


@blueprint.get(
    "/attachments/<attachment_id>",
    responses={
        200: describe_file_response("application/pdf", "image/jpeg"),
        503: ErrorResponse,
    },
)
def download_attachment(path: AttachmentPath, query: AttachmentQuery) -> Response:
    """Return the file as it was uploaded, or one of its pages."""
    attachment = get_visible_attachment(get_current_user(), path.attachment_id)
    if query.page is None:
        return send_stored_file(service.get_original_path(attachment))
    if query.page > attachment.page_count:
        raise NotFoundError("attachment pages", str(query.page))
    return send_stored_file(service.get_page_path(attachment, query.page))


def send_stored_file(path: Path) -> Response:
    with convert_storage_errors():
        if is_file_missing(path):
            raise NotFoundError("attachment files", path.name)
        return send_file(path)
