"""Photo files under MEDIA_DIRECTORY.

Each upload writes to a new `remote_id`, so no file is ever replaced. A file is served
only after a committed photo row names it.
"""

import logging
import os
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from http import HTTPStatus
from pathlib import Path

from hookline.api.errors import ApiError
from hookline.photos.images import ProcessedImage
from hookline.settings import get_settings

SHARD_PREFIX_LENGTH = 2

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PhotoPaths:
    full: Path
    thumbnail: Path


def get_photo_paths(company_id: str, remote_id: str) -> PhotoPaths:
    media_directory = get_settings().media_directory.absolute()
    directory = media_directory / company_id / remote_id[:SHARD_PREFIX_LENGTH]
    return PhotoPaths(
        full=directory / f"{remote_id}.jpg",
        thumbnail=directory / f"{remote_id}.thumbnail.jpg",
    )


@contextmanager
def convert_storage_errors() -> Iterator[None]:
    """Answer 503 to a full, read-only or unmounted volume, so that phones retry."""
    try:
        yield
    except OSError as error:
        logger.error("MEDIA_DIRECTORY is unavailable: %s", error)
        raise ApiError(
            "service_unavailable",
            "photo storage is unavailable; retry the request",
            status=HTTPStatus.SERVICE_UNAVAILABLE,
        ) from error


def write_photo_files(paths: PhotoPaths, image: ProcessedImage) -> None:
    """Return once both files would survive a power failure."""
    create_directory(paths.full.parent)
    try:
        write_file_atomically(paths.full, image.full)
        write_file_atomically(paths.thumbnail, image.thumbnail)
        sync_directory(paths.full.parent)
    except OSError:
        delete_photo_files(paths)
        raise


def delete_photo_files(paths: PhotoPaths) -> None:
    paths.full.unlink(missing_ok=True)
    paths.thumbnail.unlink(missing_ok=True)


def write_file_atomically(path: Path, content: bytes) -> None:
    temporary_path = path.with_suffix(".tmp")
    try:
        with temporary_path.open("xb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.rename(path)
    finally:
        temporary_path.unlink(missing_ok=True)


def create_directory(directory: Path) -> None:
    if directory.is_dir():
        return
    create_directory(directory.parent)
    directory.mkdir(exist_ok=True)
    sync_directory(directory.parent)


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
