"""Serve a photo's stored file."""

from http import HTTPStatus

from flask import Response, send_file

from hookline.api.errors import ApiError
from hookline.photos.models import Photo
from hookline.photos.schemas import PhotoSize
from hookline.photos.storage import (
    convert_storage_errors,
    get_photo_paths,
    is_file_missing,
)

CACHE_DURATION_SECONDS = 365 * 24 * 60 * 60


class PhotoFileNotFoundError(ApiError):
    def __init__(self, photo: Photo, reason: str) -> None:
        message = f"the file of photo {photo.id} {reason}"
        super().__init__("not_found", message, status=HTTPStatus.NOT_FOUND)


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
