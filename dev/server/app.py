"""The product's application, with the in-memory senders and the /dev routes."""

import logging
from http import HTTPStatus

from flask import Flask, Response, request
from flask_cors import CORS

from dev.server.message_senders import InMemoryMessageSender
from dev.server.request_time import reset_request_time, set_request_time
from dev.server.routes import create_dev_blueprint
from hookline.app import create_app
from hookline.messaging.senders import MessageSenders, register_message_senders
from hookline.settings import Settings

PREVIEW_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"
PREFLIGHT_CACHE_SECONDS = 3600

logger = logging.getLogger(__name__)


def create_dev_app(settings: Settings) -> Flask:
    app = create_app(settings)
    message_sender = InMemoryMessageSender()
    register_message_senders(
        app, MessageSenders(mail=message_sender, sms=message_sender)
    )
    app.register_api(create_dev_blueprint(message_sender))
    app.before_request(set_request_time)
    app.teardown_request(reset_request_time)
    app.after_request(log_write_or_failure)
    CORS(
        app,
        origins=[PREVIEW_ORIGIN_PATTERN],
        expose_headers=["Content-Disposition", "Date"],
        max_age=PREFLIGHT_CACHE_SECONDS,
    )
    return app


def log_write_or_failure(response: Response) -> Response:
    """Successful reads are not logged, because every phone pulls every 3 seconds."""
    is_read = request.method in {"GET", "HEAD", "OPTIONS"}
    if not is_read or response.status_code >= HTTPStatus.BAD_REQUEST:
        logger.info("%s %s %d", request.method, request.path, response.status_code)
    return response
