"""Image files for upload."""

from io import BytesIO

from PIL import ExifTags, Image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def decode_image(content):
    return Image.open(BytesIO(content))


def create_jpeg(size=(640, 480), colour="navy", **options):
    return encode_image(Image.new("RGB", size, colour), **options)


def create_oriented_jpeg(orientation, size=(600, 400)):
    """Return a JPEG that shows white with a red top left quarter once oriented."""
    image = Image.new("RGB", size, "white")
    image.paste("red", (0, 0, size[0] // 2, size[1] // 2))
    if orientation in (2, 4, 5, 7):
        image = image.transpose(Image.Transpose.FLIP_LEFT_RIGHT)
    angle = {3: 180, 4: 180, 5: 90, 6: 90, 7: 270, 8: 270}.get(orientation, 0)
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return encode_image(image.rotate(angle, expand=True), exif=exif)


def is_upright(image):
    """Check the pixels of an image that came from `create_oriented_jpeg`."""
    _, green, _ = image.getpixel((image.width // 4, image.height // 4))
    return image.width > image.height and green < 50


def upload_photo(client, photo_id, content):
    form = {"photo_id": photo_id, "file": (BytesIO(content), "photo.jpg")}
    return client.post("/photos", data=form)


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]
