"""The Socket.IO endpoint that delivers hold alerts, and tells phones when to pull."""

import socket
from collections.abc import Iterable
from contextlib import suppress
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask
from flask_socketio import SocketIO, join_room
from gevent import monkey
from socketio import Manager, RedisManager, Server
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from hookline.access.authentication import decode_session_id
from hookline.access.sessions import load_live_session
from hookline.api.errors import UnauthenticatedError
from hookline.changes.notifications import list_rooms
from hookline.settings import Settings

# A phone sends nothing but its token.
MAX_MESSAGE_BYTES = 4096
AUTHENTICATION_TIMEOUT_SECONDS = 15


class DisconnectingManager(Manager):
    """Closing a room disconnects its sockets.

    Socket.IO has no call that disconnects a room across workers, but it does forward
    `close_room` to each of them.
    """

    def close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in self.get_participants(namespace, room):
            self.server.disconnect(socket_id, namespace, ignore_queue=True)


class DisconnectingRedisManager(RedisManager, DisconnectingManager):
    """`RedisManager` forwards `close_room`; `DisconnectingManager` carries it out."""


def accept_connection(auth: object = None) -> bool:
    """Admit a socket whose `auth` holds the token of a live session."""
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str) or not token.isascii():
        return False
    session_id = decode_session_id(token)
    if session_id is None:
        return False
    try:
        user = load_live_session(session_id).user
    except (UnauthenticatedError, OperationalError, PoolTimeoutError):
        # The app reconnects after a rejection. An exception would send no reply.
        return False
    for room in list_rooms(user, session_id):
        join_room(room)
    return True


def close_when_unauthenticated(
    server: Server, engine_id: str, environ: WSGIEnvironment
) -> None:
    """Close a transport that has no session: never sent, rejected or ended."""
    server.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
    while server.manager.sid_from_eio_sid(engine_id, "/"):
        server.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
    if transport := server.eio.sockets.get(engine_id):
        transport.close(wait=False)
    server.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
    # simple-websocket waits without a timeout for the reply to its close frame.
    if tcp_socket := environ.get("gunicorn.socket"):
        with suppress(OSError):
            tcp_socket.shutdown(socket.SHUT_RDWR)


def register_authentication_timeout(server: Server) -> None:
    """python-socketio keeps any transport open for as long as it answers pings."""
    open_transport = server.eio.handlers["connect"]

    def open_monitored_transport(engine_id: str, environ: WSGIEnvironment) -> None:
        open_transport(engine_id, environ)
        server.start_background_task(
            close_when_unauthenticated, server, engine_id, environ
        )

    server.eio.on("connect", open_monitored_transport)


def decline_compression(wsgi_app: WSGIApplication) -> WSGIApplication:
    """Hide a client's offer of permessage-deflate, which Engine.IO always accepts.

    Its zlib state takes about 100 KB per socket, and most events have 23 bytes.
    """

    def handle_request(
        environ: WSGIEnvironment, start_response: StartResponse
    ) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return wsgi_app(environ, start_response)

    return handle_request


def register_live_updates(app: Flask, settings: Settings) -> SocketIO:
    """Serve /socket.io. Without Redis, events stay in this process."""
    redis_url = settings.get_redis_url()
    # The stubs omit `transports`, which Flask-SocketIO passes on to Engine.IO.
    socketio = SocketIO(  # type: ignore[call-arg]
        app,
        async_mode="gevent" if monkey.is_module_patched("socket") else "threading",
        client_manager=(
            DisconnectingRedisManager(redis_url, channel=settings.get_redis_namespace())
            if redis_url
            else DisconnectingManager()
        ),
        # Long polling would need sticky sessions.
        transports=["websocket"],
        # Android sends an Origin header that need not match the proxied host. No
        # cookie authenticates a socket, so another origin gains nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
    socketio.on_event("connect", accept_connection)
    register_authentication_timeout(socketio.server)  # type: ignore[attr-defined]  # the stubs omit `server`
    app.wsgi_app = decline_compression(app.wsgi_app)  # type: ignore[method-assign, assignment]
    return socketio
