import subprocess
import sys

import pytest

from hookline.documents.rendering import environment, print_template
from tests.support.images import create_jpeg


def print_image(url):
    return print_template(environment.from_string('<img src="{{ url }}">'), {}, url=url)


def test_file_url_is_rejected(tmp_path):
    path = tmp_path / "photo.jpg"
    path.write_bytes(create_jpeg())

    with pytest.raises(ValueError, match="URL outside the document"):
        print_image(path.as_uri())


@pytest.mark.parametrize("url", ["asset:../printing.py", "photo:unknown", "data:,text"])
def test_unlisted_url_is_rejected(url):
    with pytest.raises(ValueError, match="URL outside the document"):
        print_image(url)


def test_application_does_not_import_weasyprint():
    script = "import sys, hookline.app; print('weasyprint' in sys.modules)"

    output = subprocess.check_output([sys.executable, "-c", script], text=True)

    assert output.strip() == "False"
