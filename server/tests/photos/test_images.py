import struct
import sys
from functools import partial
from hashlib import sha256
from unittest.mock import Mock

import pytest
from PIL import ExifTags, Image, ImageOps

from hookline import limits
from hookline.database import db
from hookline.media import upload
from hookline.models.evidence import Photo
from tests.support.child_functions import (
    kill_own_process,
    process_image_with_free_memory,
)
from tests.support.images import (
    create_jpeg,
    create_oriented_jpeg,
    decode_image,
    encode_image,
    is_upright,
    upload_photo,
)

NOISE = Image.effect_noise((1600, 1200), 40).convert("RGB")
START_OF_FRAME_MARKER = b"\xff\xc0"

CONFORMING_FILES = {
    "largest": create_jpeg((2048, 1536)),
    "smallest": create_jpeg((1, 1)),
    "narrow": create_jpeg((2048, 1)),
    "progressive": create_jpeg(progressive=True),
    "greyscale": encode_image(NOISE.convert("L")),
    "orientation_1": create_oriented_jpeg(1),
    "multi_picture": encode_image(NOISE, "MPO", save_all=True, append_images=[NOISE]),
}
INVALID_FILES = {
    "empty": b"",
    "html": b"<html>Sign in to Wi-Fi</html>",
    "png": encode_image(Image.new("RGB", (8, 8)), "PNG"),
    "heic": b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic",
    "header_only": encode_image(NOISE)[:300],
    "truncated": encode_image(NOISE)[:-100],
    "truncated_progressive": encode_image(NOISE, progressive=True)[:-100],
}


def create_jpeg_declaring_size(width, height):
    content = bytearray(create_jpeg())
    struct.pack_into(
        ">HH", content, content.index(START_OF_FRAME_MARKER) + 5, height, width
    )
    return bytes(content)


def download_image(client, photo_id, size="full"):
    return decode_image(client.get(f"/photos/{photo_id}?size={size}").data)


@pytest.mark.parametrize("name", CONFORMING_FILES)
def test_conforming_file_is_stored_byte_for_byte(agent_client, photo_id, name):
    upload_photo(agent_client, photo_id, CONFORMING_FILES[name])

    assert agent_client.get(f"/photos/{photo_id}").data == CONFORMING_FILES[name]


@pytest.mark.parametrize("name", INVALID_FILES)
def test_truncated_or_non_jpeg_file_is_rejected(agent_client, photo_id, name):
    response = upload_photo(agent_client, photo_id, INVALID_FILES[name])

    assert response.status_code == 422
    assert response.json["code"] == "invalid_image"


@pytest.mark.parametrize("size", ["full", "thumbnail"])
@pytest.mark.parametrize("orientation", range(1, 9))
def test_served_image_is_upright(agent_client, photo_id, orientation, size):
    content = create_oriented_jpeg(orientation)
    assert is_upright(ImageOps.exif_transpose(decode_image(content)))

    upload_photo(agent_client, photo_id, content)

    image = download_image(agent_client, photo_id, size)
    assert is_upright(image)
    assert image.getexif().get(ExifTags.Base.Orientation, 1) == 1


@pytest.mark.parametrize(
    ("size", "expected_size"), [("full", (1536, 2048)), ("thumbnail", (360, 480))]
)
def test_large_image_is_resized(agent_client, photo_id, size, expected_size):
    upload_photo(agent_client, photo_id, create_jpeg((3024, 4032)))

    assert download_image(agent_client, photo_id, size).size == expected_size


def test_cmyk_image_is_converted(agent_client, photo_id):
    upload_photo(agent_client, photo_id, encode_image(Image.new("CMYK", (64, 48))))

    assert download_image(agent_client, photo_id).mode == "RGB"


def test_jpeg_with_invalid_exif_is_accepted(agent_client, photo_id):
    content = create_jpeg(exif=b"Exif\x00\x00not a TIFF header", dpi=(72, 72))

    assert upload_photo(agent_client, photo_id, content).status_code == 200


@pytest.mark.parametrize("orientation", [1, 6])
def test_stored_sha256_is_that_of_the_served_file(
    app, agent_client, photo_id, orientation
):
    upload_photo(agent_client, photo_id, create_oriented_jpeg(orientation))

    served_file = agent_client.get(f"/photos/{photo_id}").data
    with app.app_context():
        stored_sha256 = db.session.get_one(Photo, photo_id).sha256
    assert stored_sha256 == sha256(served_file).hexdigest()


@pytest.mark.parametrize("edge_pixels", [8000, 65_000])
def test_too_many_pixels_are_rejected_from_the_header(
    agent_client, photo_id, edge_pixels
):
    content = create_jpeg_declaring_size(edge_pixels, edge_pixels)

    response = upload_photo(agent_client, photo_id, content)

    assert response.status_code == 422
    assert str(limits.MAX_PHOTO_PIXEL_COUNT) in response.json["fields"]["file"]


def test_too_many_bytes_are_rejected(agent_client, photo_id):
    content = create_jpeg() + bytes(limits.MAX_PHOTO_UPLOAD_BYTES)

    response = upload_photo(agent_client, photo_id, content)

    assert response.status_code == 413
    assert response.json["code"] == "request_too_large"


@pytest.mark.skipif(sys.platform != "linux", reason="only Linux enforces RLIMIT_DATA")
def test_valid_photo_gets_503_when_libjpeg_cannot_allocate(
    agent_client, photo_id, monkeypatch
):
    # Pillow's buffer takes 17 MB, and libjpeg's coefficients 101 MB.
    content = create_jpeg((4096, 4096), progressive=True, subsampling=0)
    process_image = partial(process_image_with_free_memory, 50_000_000)
    monkeypatch.setattr(upload, "process_image", process_image)

    assert upload_photo(agent_client, photo_id, content).status_code == 503


def test_photo_gets_503_when_its_process_is_killed(agent_client, photo_id, monkeypatch):
    monkeypatch.setattr(upload, "process_image", kill_own_process)

    assert upload_photo(agent_client, photo_id, create_jpeg()).status_code == 503


def test_photo_gets_503_when_the_worker_cannot_allocate(
    agent_client, photo_id, monkeypatch
):
    monkeypatch.setattr(upload, "run_in_child_process", Mock(side_effect=MemoryError))

    assert upload_photo(agent_client, photo_id, create_jpeg()).status_code == 503
