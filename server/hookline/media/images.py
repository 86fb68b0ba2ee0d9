"""Validate, orient and resize JPEG images. All of it is CPU-bound."""

import struct
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from hashlib import sha256
from io import BytesIO

from PIL import ExifTags, Image

from hookline import limits
from hookline.api.errors import ApiError

JPEG_QUALITY = 80
MAX_HEADER_BYTES = 128 * 1024
THUMBNAIL_EDGE_PIXELS = 480
DISPLAYABLE_MODES = ("RGB", "L")
DCT_COEFFICIENT_BYTES = 2
CODEC_OVERHEAD_BYTES = 32 * 1024 * 1024

# ImageOps.exif_transpose also rewrites the other EXIF tags, and fails on invalid ones.
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


class InvalidImageError(ApiError):
    def __init__(self, reason: str) -> None:
        super().__init__("invalid_image", f"file {reason}", fields={"file": reason})


@dataclass(frozen=True)
class ProcessedImage:
    full: bytes
    thumbnail: bytes
    sha256: str


def process_image(content: bytes) -> ProcessedImage:
    """Return the files to store. A conforming JPEG is kept byte for byte."""
    try:
        full = content
        if not is_conforming_jpeg(content):
            full = resize_jpeg(content, limits.MAX_PHOTO_EDGE_PIXELS)
        # Decodes every scan, so it also detects a truncated conforming file.
        thumbnail = resize_jpeg(full, THUMBNAIL_EDGE_PIXELS)
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError("must be a complete JPEG image") from error
    return ProcessedImage(full, thumbnail, sha256(full).hexdigest())


def is_small_jpeg(content: bytes) -> bool:
    """Read only a bounded prefix, so that an API worker can call it."""
    try:
        image = open_jpeg(content[:MAX_HEADER_BYTES])
    except (OSError, SyntaxError, ValueError):
        return False
    return max(image.size) <= limits.MAX_PHOTO_EDGE_PIXELS


def is_conforming_jpeg(content: bytes) -> bool:
    image = open_jpeg(content)
    return (
        get_transposition(image) is None
        and max(image.size) <= limits.MAX_PHOTO_EDGE_PIXELS
        and image.mode in DISPLAYABLE_MODES
    )


def resize_jpeg(
    content: bytes, max_edge_pixels: int, quality: int = JPEG_QUALITY
) -> bytes:
    """Re-encode `content` upright, with a long edge of at most `max_edge_pixels`."""
    image = open_jpeg(content)
    transposition = get_transposition(image)
    icc_profile = image.info.get("icc_profile") if image.mode == "RGB" else None
    scale = min(max_edge_pixels / max(image.size), 1)
    width, height = (max(round(edge * scale), 1) for edge in image.size)
    output = BytesIO()
    with detect_allocation_failure(image):
        # Lets the decoder skip the detail that the resize would discard.
        image.draft(None, (width, height))
        image = image.convert("RGB").resize((width, height))
        if transposition is not None:
            image = image.transpose(transposition)
        image.save(
            output, "JPEG", quality=quality, optimize=True, icc_profile=icc_profile
        )
    return output.getvalue()


@contextmanager
def detect_allocation_failure(image: Image.Image) -> Iterator[None]:
    """Replace an OSError by MemoryError if libjpeg's buffers for `image` do not fit.

    Pillow raises the same OSError for a failed allocation as for corrupt data.
    """
    sample_count = image.width * image.height * len(image.getbands())
    try:
        yield
    except OSError:
        # Reserves the memory without writing to it, or raises MemoryError.
        bytes(sample_count * DCT_COEFFICIENT_BYTES + CODEC_OVERHEAD_BYTES)
        raise


def open_jpeg(content: bytes) -> Image.Image:
    """Read the header only, and reject too many pixels before any is decoded."""
    pixel_limit_reason = f"must have at most {limits.MAX_PHOTO_PIXEL_COUNT} pixels"
    try:
        image = Image.open(BytesIO(content), formats=["JPEG"])
    except Image.DecompressionBombError as error:
        raise InvalidImageError(pixel_limit_reason) from error
    if image.width * image.height > limits.MAX_PHOTO_PIXEL_COUNT:
        raise InvalidImageError(
            f"{pixel_limit_reason}, got {image.width}x{image.height}"
        )
    return image


def get_transposition(image: Image.Image) -> Image.Transpose | None:
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except (IndexError, SyntaxError, struct.error):
        # Viewers also show an image with an unreadable EXIF block as it is stored.
        return None
    return TRANSPOSITIONS_BY_ORIENTATION.get(orientation)
