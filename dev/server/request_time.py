"""Handle a request at the time in its `Dev-Time` header, which the simulation sends."""

from datetime import datetime, timedelta
from itertools import count

from flask import g, request

from dev.server.routes import require_loopback_caller
from hookline.clock import time_source


def set_request_time() -> None:
    """Each reading is 1 ms later, so that a request's records keep their order."""
    if header := request.headers.get("Dev-Time"):
        require_loopback_caller()
        start_time, reading_counter = datetime.fromisoformat(header), count(1)
        g.time_source_token = time_source.set(
            lambda: start_time + timedelta(milliseconds=next(reading_counter))
        )


def reset_request_time(_error: BaseException | None) -> None:
    if token := g.pop("time_source_token", None):
        time_source.reset(token)
