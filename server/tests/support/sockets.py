"""A synchronous Socket.IO client, which reads packets in order of arrival."""

import json
from contextlib import contextmanager

import websocket

from tests.support.processes import WAIT_TIMEOUT_SECONDS, serve_wsgi_app

# Packets of the Socket.IO protocol, version 5.
CONNECT_PREFIX = "40"
DISCONNECT_PACKET = "41"
CHANGES_AVAILABLE_PACKET = '42["changes_available"]'
SENTINEL_PACKET = '42["sentinel"]'
CONNECT_ERROR_PREFIX = "44"


@contextmanager
def connect_websocket(app, auth):
    """Serve `app`, and yield a websocket that has sent `auth`, unless that is None."""
    with serve_wsgi_app(app) as url:
        connection = websocket.create_connection(
            url.replace("http:", "ws:") + "/socket.io/?EIO=4&transport=websocket",
            timeout=WAIT_TIMEOUT_SECONDS,
            # Android sends the public origin, which differs from the proxied host.
            origin="https://api.example.com",
            header={"Sec-WebSocket-Extensions": "permessage-deflate"},
        )
        try:
            connection.recv()
            if auth is not None:
                connection.send(CONNECT_PREFIX + json.dumps(auth))
            yield connection
        finally:
            connection.shutdown()


def assert_no_packet(app, connection):
    """A pending packet would precede the broadcast sentinel."""
    app.extensions["socketio"].emit("sentinel")
    assert connection.recv() == SENTINEL_PACKET
