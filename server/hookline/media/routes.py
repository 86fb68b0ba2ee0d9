"""Upload and download a photo's file."""

from http import HTTPStatus
from typing import Literal

from flask import Response, request, send_file

from hookline import limits
from hookline.access.authentication import get_current_user
from hookline.access.blueprints import create_authenticated_blueprint
from hookline.access.visibility import get_visible_photo
from hookline.api.errors import ApiError, ErrorResponse, InvalidFieldsError
from hookline.api.responses import create_json_response, describe_file_response
from hookline.api.schema_types import (
    QuerySchema,
    RecordId,
    RequestSchema,
    ResponseSchema,
    UploadedFile,
)
from hookline.media.storage import (
    convert_storage_errors,
    get_photo_paths,
    is_file_missing,
)
from hookline.media.upload import store_photo_file
from hookline.models.evidence import Photo

blueprint = create_authenticated_blueprint("photos")

CACHE_DURATION_SECONDS = 365 * 24 * 60 * 60
PhotoSize = Literal["thumbnail", "full"]


class PhotoPath(RequestSchema):
    photo_id: str


class PhotoQuery(QuerySchema):
    size: PhotoSize = "full"


class PhotoUploadForm(RequestSchema):
    photo_id: RecordId
    file: UploadedFile


class PhotoUploadResponse(ResponseSchema):
    remote_id: str


class PhotoFileNotFoundError(ApiError):
    def __init__(self, photo: Photo, reason: str) -> None:
        message = f"the file of photo {photo.id} {reason}"
        super().__init__("not_found", message, status=HTTPStatus.NOT_FOUND)


@blueprint.before_request
def enforce_upload_limits() -> None:
    request.max_content_length = limits.MAX_PHOTO_UPLOAD_BYTES
    # flask-openapi3 parses form text as JSON, where deep nesting overflows the stack.
    if len(request.form.get("photo_id", "")) > limits.MAX_IDENTIFIER_LENGTH:
        raise InvalidFieldsError({"photo_id": "must be a UUID"})


@blueprint.post(
    "/photos",
    responses={200: PhotoUploadResponse, 413: ErrorResponse, 503: ErrorResponse},
)
def upload_photo(form: PhotoUploadForm) -> Response:
    """Store the JPEG of a photo record that the caller created."""
    remote_id = store_photo_file(get_current_user(), form.photo_id, form.file.read())
    return create_json_response(PhotoUploadResponse(remote_id=remote_id))


@blueprint.get(
    "/photos/<photo_id>",
    responses={200: describe_file_response("image/jpeg"), 503: ErrorResponse},
)
def download_photo(path: PhotoPath, query: PhotoQuery) -> Response:
    """Return the photo's JPEG or its thumbnail."""
    photo = get_visible_photo(get_current_user(), path.photo_id)
    return create_photo_response(photo, query.size)


def create_photo_response(photo: Photo, size: PhotoSize) -> Response:
    if photo.remote_id is None:
        raise PhotoFileNotFoundError(photo, "has not been uploaded")
    paths = get_photo_paths(photo.company_id, photo.remote_id)
    path = paths.full if size == "full" else paths.thumbnail
    with convert_storage_errors():
        if is_file_missing(path):
            raise PhotoFileNotFoundError(photo, "is missing from storage")
        response = send_file(path, mimetype="image/jpeg", etag=f"{photo.sha256}-{size}")
    # The file never changes, but only this user's own cache may keep it.
    response.headers["Cache-Control"] = (
        f"private, max-age={CACHE_DURATION_SECONDS}, immutable"
    )
    response.vary.add("Authorization")
    return response
