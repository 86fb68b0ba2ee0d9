"""Photo and attachment files under MEDIA_DIRECTORY.

Each upload writes to a new `remote_id`, so no file ever changes. A file is served
only after a committed photo row names it.

MEDIA_DIRECTORY itself is never created. Its absence means an unmounted volume, and
files written under the mount point would disappear when the volume returns.
"""

import logging
import os
from collections.abc import Iterable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from hashlib import sha256
from pathlib import Path

from hookline.api.errors import ServiceUnavailableError
from hookline.media.images import ProcessedImage
from hookline.settings import get_settings

SHARD_PREFIX_LENGTH = 2
TEMPORARY_SUFFIX = ".tmp"

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PhotoPaths:
    full: Path
    thumbnail: Path


def get_media_directory() -> Path:
    return get_settings().media_directory.absolute()


def get_shard_directory(company_id: str, file_id: str) -> Path:
    return get_media_directory() / company_id / file_id[:SHARD_PREFIX_LENGTH]


def get_photo_paths(company_id: str, remote_id: str) -> PhotoPaths:
    directory = get_shard_directory(company_id, remote_id)
    return PhotoPaths(
        full=directory / f"{remote_id}.jpg",
        thumbnail=directory / f"{remote_id}.thumbnail.jpg",
    )


@contextmanager
def convert_storage_errors() -> Iterator[None]:
    """Return 503 for a full, read-only or unmounted volume, so that phones retry."""
    try:
        yield
    except OSError as error:
        logger.error("MEDIA_DIRECTORY is unavailable: %s", error)
        raise ServiceUnavailableError("photo storage") from error


def is_file_missing(path: Path) -> bool:
    """Raise OSError if the company's whole directory is absent, which is an outage."""
    if path.exists():
        return False
    company_directory = path.parents[1]
    company_directory.stat()
    logger.error("photo file is missing: %s", path)
    return True


def is_file_intact(path: Path, expected_sha256: str) -> bool:
    if is_file_missing(path):
        return False
    is_intact = sha256(path.read_bytes()).hexdigest() == expected_sha256
    if not is_intact:
        logger.error("photo file differs from its SHA-256: %s", path)
    return is_intact


def write_photo_files(paths: PhotoPaths, image: ProcessedImage) -> None:
    write_files({paths.full: image.full, paths.thumbnail: image.thumbnail})


def write_files(contents_by_path: Mapping[Path, bytes]) -> None:
    """Return once the files, all in one shard, and its entries are flushed to disk."""
    [shard_directory] = {path.parent for path in contents_by_path}
    create_directory(shard_directory.parent)
    create_directory(shard_directory)
    for path, content in contents_by_path.items():
        write_file_atomically(path, content)
    sync_directory(shard_directory)


def delete_photo_files(paths: PhotoPaths) -> None:
    delete_files([paths.full, paths.thumbnail])


def delete_files(paths: Iterable[Path]) -> None:
    for path in paths:
        path.unlink(missing_ok=True)
        path.with_suffix(TEMPORARY_SUFFIX).unlink(missing_ok=True)


def write_file_atomically(path: Path, content: bytes) -> None:
    temporary_path = path.with_suffix(TEMPORARY_SUFFIX)
    with temporary_path.open("xb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
    temporary_path.rename(path)


def create_directory(directory: Path) -> None:
    if directory.is_dir():
        return
    directory.mkdir(exist_ok=True)
    sync_directory(directory.parent)


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
