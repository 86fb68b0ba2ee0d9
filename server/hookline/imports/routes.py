from http import HTTPStatus

from flask import Response, request
from werkzeug.exceptions import RequestEntityTooLarge

from hookline import limits
from hookline.access.authentication import get_current_user
from hookline.access.blueprints import create_manager_blueprint
from hookline.api.errors import ErrorResponse
from hookline.api.responses import create_json_response
from hookline.imports.confirmation import confirm_preview
from hookline.imports.execution import import_next_batch
from hookline.imports.mappings import describe_import
from hookline.imports.preview import create_preview
from hookline.imports.results import load_change_page, load_row_page
from hookline.imports.schemas import (
    ImportChangesQuery,
    ImportChangesResponse,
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
    ImportZoneCounts,
    InvalidSpreadsheetResponse,
)
from hookline.imports.sheets import InvalidSpreadsheetError
from hookline.imports.staging import discard_import, get_visible_import, stage_file
from hookline.imports.zone_assignment import count_rows_by_zone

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
    """Stage a spreadsheet, and return its columns with a suggested mapping."""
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
    """Apply a mapping and status answers to one sheet. Changes no assignment."""
    return create_json_response(
        create_preview(get_current_user(), path.import_id, body)
    )


@blueprint.get("/imports/<import_id>/rows", responses={200: ImportRowsResponse})
def list_import_rows(path: ImportPath, query: ImportRowsQuery) -> Response:
    """Return one page of the previewed rows that have `outcome`."""
    page = load_row_page(get_current_user(), path.import_id, query)
    return create_json_response(page)


@blueprint.get("/imports/<import_id>/changes", responses={200: ImportChangesResponse})
def list_import_changes(path: ImportPath, query: ImportChangesQuery) -> Response:
    """Return one page of the previewed changes, in the order of their application."""
    page = load_change_page(get_current_user(), path.import_id, query)
    return create_json_response(page)


@blueprint.get("/imports/<import_id>/zones", responses={200: ImportZoneCounts})
def count_import_zones(path: ImportPath) -> Response:
    """Count the previewed new rows in each zone."""
    return create_json_response(count_rows_by_zone(get_current_user(), path.import_id))


@blueprint.put(
    "/imports/<import_id>/confirmation",
    responses={200: ImportCounts, 409: ErrorResponse},
)
def confirm_import(path: ImportPath, body: ImportConfirmationRequest) -> Response:
    """Accept the preview, and remember its mapping and status answers."""
    counts = confirm_preview(get_current_user(), path.import_id, body)
    return create_json_response(counts)


@blueprint.post(
    "/imports/<import_id>/batches", responses={200: ImportCounts, 409: ErrorResponse}
)
def import_batch(path: ImportPath) -> Response:
    """Apply one batch. Repeat until `new_count` and `pending_change_count` are 0."""
    return create_json_response(import_next_batch(get_current_user(), path.import_id))


@blueprint.delete("/imports/<import_id>", responses={204: None})
def delete_import(path: ImportPath) -> Response:
    """Delete the staged rows. What was applied stays."""
    discard_import(get_current_user(), path.import_id)
    return Response(status=HTTPStatus.NO_CONTENT)
