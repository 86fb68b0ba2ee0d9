"""An export's files under MEDIA_DIRECTORY, which the API and the workers share."""

import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from hookline.media.storage import TEMPORARY_SUFFIX, get_media_directory
from hookline.models.columns import generate_id


def get_root_directory() -> Path:
    return get_media_directory() / "audit_exports"


def get_zip_path(export_id: str) -> Path:
    return get_root_directory() / export_id / "audit.zip"


def get_pdf_path(export_id: str, position: int) -> Path:
    return get_root_directory() / export_id / f"{position}.pdf"


@contextmanager
def replace_file(path: Path) -> Iterator[Path]:
    """Yield a unique path that then replaces `path`, since a job can run twice."""
    get_root_directory().mkdir(exist_ok=True)
    path.parent.mkdir(exist_ok=True)
    temporary_path = path.with_name(generate_id() + TEMPORARY_SUFFIX)
    try:
        yield temporary_path
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)


def list_stored_export_ids() -> set[str]:
    return {directory.name for directory in get_root_directory().glob("*")}


def delete_pdf_files(export_id: str) -> None:
    for path in (get_root_directory() / export_id).glob("*.pdf"):
        path.unlink(missing_ok=True)


def delete_export_files(export_id: str) -> None:
    """`purge_audit_exports` removes whatever this fails to, or a late job adds."""
    shutil.rmtree(get_root_directory() / export_id, ignore_errors=True)
