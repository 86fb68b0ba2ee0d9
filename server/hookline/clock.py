"""The server's clock."""

from collections.abc import Callable
from contextvars import ContextVar
from datetime import UTC, datetime

# An entry point may set another source for one request.
time_source: ContextVar[Callable[[], datetime]] = ContextVar(
    "time_source", default=lambda: datetime.now(UTC)
)


def get_current_time() -> datetime:
    return time_source.get()()
