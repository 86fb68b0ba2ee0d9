from flask import Response, request

from hookline import limits
from hookline.api.blueprints import create_authenticated_blueprint
from hookline.api.errors import ErrorResponse, InvalidFieldsError
from hookline.api.responses import create_json_response, describe_file_response
from hookline.auth.authentication import get_current_user
from hookline.photos.access import get_visible_photo
from hookline.photos.download import create_photo_response
from hookline.photos.schemas import (
    PhotoPath,
    PhotoQuery,
    PhotoUploadForm,
    PhotoUploadResponse,
)
from hookline.photos.upload import store_photo_file

blueprint = create_authenticated_blueprint("photos")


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
