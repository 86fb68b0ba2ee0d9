"""Remove the files of uploads that never committed, as when a worker is killed.

An upload keeps a marker file from before its first write until after its commit. Only
marked files are ever removed: after a restore, the database does not name the files
uploaded since its backup, and they are the only copies of that evidence.
"""

from dataclasses import astuple, dataclass
from datetime import timedelta
from pathlib import Path

from sqlalchemy import select

from hookline.clock import get_current_time
from hookline.database import db
from hookline.media.storage import (
    delete_photo_files,
    get_media_directory,
    get_photo_paths,
)
from hookline.models.evidence import Photo

MARKER_DIRECTORY_NAME = "pending"
MARKER_NAME_SEPARATOR = "_"
# Far longer than a request lasts, so an older upload can no longer commit.
ABANDONED_UPLOAD_AGE = timedelta(hours=24)


@dataclass(frozen=True)
class PendingUpload:
    company_id: str
    photo_id: str
    remote_id: str


def begin_upload(upload: PendingUpload) -> None:
    marker_path = _get_marker_path(upload)
    marker_path.parent.mkdir(exist_ok=True)
    marker_path.touch()


def finish_upload(upload: PendingUpload, stored_remote_id: str | None) -> None:
    """Keep the upload's files only if the photo's row names them."""
    if stored_remote_id != upload.remote_id:
        delete_photo_files(get_photo_paths(upload.company_id, upload.remote_id))
    _get_marker_path(upload).unlink(missing_ok=True)


def purge_abandoned_uploads() -> None:
    cutoff = (get_current_time() - ABANDONED_UPLOAD_AGE).timestamp()
    for marker_path in (get_media_directory() / MARKER_DIRECTORY_NAME).glob("*"):
        try:
            is_abandoned = marker_path.stat().st_mtime < cutoff
        except FileNotFoundError:
            # The upload finished after the directory was listed.
            continue
        if is_abandoned:
            upload = PendingUpload(*marker_path.name.split(MARKER_NAME_SEPARATOR))
            statement = select(Photo.remote_id).where(Photo.id == upload.photo_id)
            finish_upload(upload, db.session.scalar(statement))


def _get_marker_path(upload: PendingUpload) -> Path:
    name = MARKER_NAME_SEPARATOR.join(astuple(upload))
    return get_media_directory() / MARKER_DIRECTORY_NAME / name
