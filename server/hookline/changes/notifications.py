"""Send Socket.IO messages after a commit.

Each is sent from a background task, so an unreachable Redis delays no request. A
message lost that way is harmless, because phones also pull on a timer.
"""

import time
from collections.abc import Iterable

from flask import current_app
from flask_socketio import SocketIO

from hookline.changes.alert_events import AlertEvent
from hookline.models.accounts import User

CHANGES_AVAILABLE_EVENT = "changes_available"
HOLD_ALERTS_EVENT = "hold_alerts"
MANAGER_DELAY_SECONDS = 0.05
# A commit with this many alerts is probably one batch of several.
MIN_BULK_ALERT_COUNT = 25
BULK_DELAY_SECONDS = 2


def list_rooms(user: User, session_id: str) -> list[str]:
    """Return the rooms that a socket of `user` joins."""
    role_room = (
        f"managers:{user.company_id}" if user.role == "manager" else f"agent:{user.id}"
    )
    return [f"session:{session_id}", f"company:{user.company_id}", role_room]


def notify_company(company_id: str) -> None:
    emit_changes_available([f"company:{company_id}"])


def notify_managers_and_agents(company_id: str, agent_ids: Iterable[str]) -> None:
    agent_rooms = [f"agent:{agent_id}" for agent_id in agent_ids]
    emit_changes_available([*agent_rooms, f"managers:{company_id}"])


def notify_agents_before_managers(
    company_id: str, agent_ids: Iterable[str], alert_events: list[AlertEvent]
) -> None:
    """Keep pulls and receipts from competing with the delivery of holds."""
    alert_count = sum(len(event.alerts) for event in alert_events)
    delay_seconds = BULK_DELAY_SECONDS if alert_count >= MIN_BULK_ALERT_COUNT else 0
    agent_rooms = [f"agent:{agent_id}" for agent_id in agent_ids]
    emit_changes_available(agent_rooms, delay_seconds, alert_events)
    emit_changes_available(
        [f"managers:{company_id}"], delay_seconds + MANAGER_DELAY_SECONDS
    )


def emit_changes_available(
    rooms: list[str], delay_seconds: float = 0, alert_events: Iterable[AlertEvent] = ()
) -> None:
    """`alert_events` are emitted first."""

    def emit_events(socketio: SocketIO) -> None:
        for session_ids, alerts in alert_events:
            records = [alert.model_dump(mode="json") for alert in alerts]
            session_rooms = [f"session:{session_id}" for session_id in session_ids]
            # The stubs omit that `to` takes a list, which costs one Redis message.
            socketio.emit(HOLD_ALERTS_EVENT, records, to=session_rooms)  # type: ignore[arg-type]
        if delay_seconds:
            time.sleep(delay_seconds)
        socketio.emit(CHANGES_AVAILABLE_EVENT, to=rooms)  # type: ignore[arg-type]

    if socketio := find_socketio():
        socketio.start_background_task(emit_events, socketio)


def disconnect_sessions(session_ids: Iterable[str]) -> None:
    """Disconnect the sockets of the given sessions, on every worker."""
    if socketio := find_socketio():
        for session_id in session_ids:
            socketio.start_background_task(socketio.close_room, f"session:{session_id}")


def find_socketio() -> SocketIO | None:
    socketio: SocketIO | None = current_app.extensions.get("socketio")
    return socketio
