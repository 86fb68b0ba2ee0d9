from io import BytesIO

from PIL import Image

from tests.support.images import encode_image
from tests.support.sync import fetch_assignment

LETTER_SIZE_POINTS = (612, 792)


def create_pdf(colours=("white",), size=LETTER_SIZE_POINTS):
    """Return a PDF with one plain page in each of `colours`."""
    first_page, *other_pages = (Image.new("RGB", size, colour) for colour in colours)
    return encode_image(first_page, "PDF", save_all=True, append_images=other_pages)


def upload_attachment(client, assignment_id, content):
    form = {"file": (BytesIO(content), "order")}
    return client.put(f"/assignments/{assignment_id}/attachment", data=form)


def list_attachments(client, assignment_id):
    return fetch_assignment(client, assignment_id)["assignment_attachments"]


def attach_file(client, assignment_id, content):
    """Assert that `content` is accepted, and return its attachment's id."""
    response = upload_attachment(client, assignment_id, content)
    assert response.status_code == 204, response.text
    return list_attachments(client, assignment_id)[-1]["id"]
