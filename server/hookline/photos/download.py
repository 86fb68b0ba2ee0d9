"""Serve a photo's stored file."""

from http import HTTPStatus

from flask import Response, send_file

from hookline.api.errors import ApiError
from hookline.photos.models import Photo
from hookline.photos.schemas import PhotoSize
from hookline.photos.storage import convert_storage_errors, get_photo_paths

CACHE_DURATION_SECONDS = 365 * 24 * 60 * 60


def create_photo_response(photo: Photo, size: PhotoSize) -> Response:
    if photo.remote_id is None:
        raise ApiError(
            "not_found",
            f"the file of photo {photo.id} has not been uploaded",
            status=HTTPStatus.NOT_FOUND,
        )
    paths = get_photo_paths(photo.company_id, photo.remote_id)
    with convert_storage_errors():
        response = send_file(
            paths.full if size == "full" else paths.thumbnail,
            mimetype="image/jpeg",
            etag=f"{photo.sha256}-{size}",
        )
    # The file never changes, but only this user's own cache may keep it.
    response.headers["Cache-Control"] = (
        f"private, max-age={CACHE_DURATION_SECONDS}, immutable"
    )
    response.vary.add("Authorization")
    return response
