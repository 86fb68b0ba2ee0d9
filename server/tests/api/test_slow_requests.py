from io import BytesIO

import pytest

from hookline.database import db


class ConnectionCountingStream(BytesIO):
    """A request body that records the number of connections in use at each read."""

    def __init__(self, content):
        super().__init__(content)
        self.connection_counts = set()

    def readinto(self, buffer):
        self.connection_counts.add(db.engine.pool.checkedout())
        return super().readinto(buffer)


@pytest.mark.parametrize(
    ("path", "content_type"),
    [
        ("/photos", "multipart/form-data; boundary=b"),
        ("/imports", "multipart/form-data; boundary=b"),
        ("/sync/ops", "application/json"),
    ],
)
def test_no_connection_is_held_while_the_body_is_read(
    manager_client, path, content_type
):
    stream = ConnectionCountingStream(b"{}")

    manager_client.post(path, input_stream=stream, content_type=content_type)

    assert stream.connection_counts == {0}
