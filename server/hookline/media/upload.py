"""Attach an uploaded file to its photo record, exactly once."""

from hookline.access.visibility import get_authored_photo
from hookline.api.errors import ApiError
from hookline.blocking import (
    LARGE_FILE_POOL,
    PHOTO_POOL,
    run_in_child_process,
    run_in_thread_pool,
)
from hookline.changes.transaction import begin_company_transaction
from hookline.database import begin_transaction
from hookline.media.images import (
    InvalidImageError,
    ProcessedImage,
    is_small_jpeg,
    process_image,
)
from hookline.media.pending_uploads import PendingUpload, begin_upload, finish_upload
from hookline.media.storage import (
    PhotoPaths,
    convert_storage_errors,
    get_photo_paths,
    write_photo_files,
)
from hookline.models.accounts import User
from hookline.models.columns import generate_id


def store_photo_file(user: User, photo_id: str, content: bytes) -> str:
    """Return the photo's `remote_id`. A repeat gets that of the first upload."""
    with begin_transaction():
        photo = get_authored_photo(user, photo_id)
    if photo.remote_id is not None:
        paths = get_photo_paths(photo.company_id, photo.remote_id)
        replace_missing_files(paths, photo.sha256, content)
        return photo.remote_id

    image = process_upload(content)
    upload = PendingUpload(user.company_id, photo_id, remote_id=generate_id())
    with convert_storage_errors():
        begin_upload(upload)
        # After a database error the commit may have succeeded, so the upload stays
        # pending until `purge_abandoned_uploads` can read its outcome.
        try:
            write_upload(upload, image)
            remote_id = record_upload(user, photo_id, upload.remote_id, image.sha256)
        except ApiError:
            finish_upload(upload, stored_remote_id=None)
            raise
        finish_upload(upload, remote_id)
    return remote_id


def process_upload(content: bytes) -> ProcessedImage:
    pool = PHOTO_POOL if is_small_jpeg(content) else LARGE_FILE_POOL
    return run_in_child_process(process_image, content, pool=pool)


def replace_missing_files(
    paths: PhotoPaths, expected_sha256: str | None, content: bytes
) -> None:
    """A restored media directory can be older than its database."""
    with convert_storage_errors():
        if paths.full.exists() and paths.thumbnail.exists():
            return
    image = process_upload(content)
    if image.sha256 != expected_sha256:
        raise InvalidImageError("must be the image that was first uploaded")
    with convert_storage_errors():
        run_in_thread_pool(write_photo_files, paths, image)


def write_upload(upload: PendingUpload, image: ProcessedImage) -> None:
    paths = get_photo_paths(upload.company_id, upload.remote_id)
    with convert_storage_errors():
        run_in_thread_pool(write_photo_files, paths, image)


def record_upload(user: User, photo_id: str, remote_id: str, sha256: str) -> str:
    """Return `remote_id`, or that of an overlapping upload that committed first."""
    with begin_company_transaction(user.company_id) as transaction:
        photo = get_authored_photo(user, photo_id)
        if photo.remote_id is None:
            photo.remote_id = remote_id
            photo.sha256 = sha256
            photo.upload_state = "done"
            transaction.mark_changed(photo.assignment)
        return photo.remote_id
