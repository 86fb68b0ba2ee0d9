from http import HTTPStatus

from flask import Response, request
from werkzeug.exceptions import RequestEntityTooLarge

from hookline import limits
from hookline.access.authentication import get_current_user
from hookline.access.blueprints import create_manager_blueprint
from hookline.api.errors import ErrorResponse
from hookline.api.responses import create_json_response
from hookline.imports.execution import confirm_preview, import_next_batch
from hookline.imports.mappings import describe_import
from hookline.imports.preview import create_preview, load_preview_page
from hookline.imports.schemas import (
    ImportConfirmationRequest,
    ImportCounts,
    ImportFileResponse,
    ImportPath,
    ImportPreviewRequest,
    ImportPreviewResponse,
    ImportQuery,
    ImportRowsQuery,
    ImportRowsResponse,
    ImportUploadForm,
    InvalidSpreadsheetResponse,
)
from hookline.imports.sheets import InvalidSpreadsheetError
from hookline.imports.staging import discard_import, get_visible_import, stage_file

MULTIPART_OVERHEAD_BYTES = 16 * 1024

blueprint = create_manager_blueprint("imports")
upload_blueprint = create_manager_blueprint("import_uploads")


@upload_blueprint.before_request
def set_upload_size_limit() -> None:
    request.max_content_length = limits.MAX_IMPORT_FILE_BYTES + MULTIPART_OVERHEAD_BYTES


@upload_blueprint.errorhandler(InvalidSpreadsheetError)
def handle_invalid_spreadsheet(error: InvalidSpreadsheetError) -> Response:
    body = InvalidSpreadsheetResponse(
        code="invalid_spreadsheet",
        message=error.message,
        fields={"file": error.cause},
        cause=error.cause,
        limit=error.limit,
        row_number=error.row_number,
    )
    return create_json_response(body, HTTPStatus.BAD_REQUEST)


@upload_blueprint.errorhandler(RequestEntityTooLarge)
def handle_oversized_upload(error: RequestEntityTooLarge) -> Response:
    limit = limits.MAX_IMPORT_FILE_BYTES
    message = f"file must be at most {limit} bytes"
    return handle_invalid_spreadsheet(
        InvalidSpreadsheetError("file_too_large", message, limit=limit)
    )


@upload_blueprint.post(
    "/imports", responses={201: ImportFileResponse, 400: InvalidSpreadsheetResponse}
)
def upload_spreadsheet(form: ImportUploadForm) -> Response:
    """Stage a CSV or XLSX file, and return its columns with a suggested mapping."""
    content = form.file.read()
    if len(content) > limits.MAX_IMPORT_FILE_BYTES:
        raise RequestEntityTooLarge
    spreadsheet_import = stage_file(get_current_user(), content, form.code_page)
    return create_json_response(describe_import(spreadsheet_import), HTTPStatus.CREATED)


@blueprint.get("/imports/<import_id>", responses={200: ImportFileResponse})
def get_import(path: ImportPath, query: ImportQuery) -> Response:
    """Return a staged file's columns, with the mapping suggested for a client."""
    spreadsheet_import = get_visible_import(get_current_user(), path.import_id)
    return create_json_response(describe_import(spreadsheet_import, query.client_name))


@blueprint.put("/imports/<import_id>/preview", responses={200: ImportPreviewResponse})
def preview_import(path: ImportPath, body: ImportPreviewRequest) -> Response:
    """Apply a mapping to one sheet and count the outcomes. Creates no assignment."""
    return create_json_response(
        create_preview(get_current_user(), path.import_id, body)
    )


@blueprint.get("/imports/<import_id>/rows", responses={200: ImportRowsResponse})
def list_import_rows(path: ImportPath, query: ImportRowsQuery) -> Response:
    """Return one page of the previewed rows that have `outcome`."""
    page = load_preview_page(get_current_user(), path.import_id, query)
    return create_json_response(page)


@blueprint.put(
    "/imports/<import_id>/confirmation",
    responses={200: ImportCounts, 409: ErrorResponse},
)
def confirm_import(path: ImportPath, body: ImportConfirmationRequest) -> Response:
    """Accept the preview, choose the agent and remember the mapping."""
    counts = confirm_preview(get_current_user(), path.import_id, body.agent_id)
    return create_json_response(counts)


@blueprint.post(
    "/imports/<import_id>/batches", responses={200: ImportCounts, 409: ErrorResponse}
)
def import_batch(path: ImportPath) -> Response:
    """Create the next 200 assignments. Repeat until `new_count` is 0."""
    return create_json_response(import_next_batch(get_current_user(), path.import_id))


@blueprint.delete("/imports/<import_id>", responses={204: None})
def delete_import(path: ImportPath) -> Response:
    """Delete the staged rows. The assignments that were created stay."""
    discard_import(get_current_user(), path.import_id)
    return Response(status=HTTPStatus.NO_CONTENT)
