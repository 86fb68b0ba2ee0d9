import pytest

from tests.support.operations import build_photo
from tests.support.sync import push_accepted


@pytest.fixture
def media_directory(app, tmp_path, monkeypatch):
    directory = tmp_path / "media"
    directory.mkdir()
    monkeypatch.setattr(app.extensions["settings"], "media_directory", directory)
    return directory


@pytest.fixture
def photo_id(agent_client, assignment_id):
    """A photo record of `agent`, whose file has not been uploaded."""
    operation = build_photo(assignment_id)
    push_accepted(agent_client, operation)
    return operation["record_id"]
