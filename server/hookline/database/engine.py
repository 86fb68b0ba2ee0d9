"""Options of the SQLAlchemy engine and its connection pool."""

from time import monotonic

from pymysql import MySQLError
from sqlalchemy import Engine, event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.pool import ConnectionPoolEntry

MAX_UNCHECKED_IDLE_SECONDS = 1

# Every wait is shorter than the app's 15-second timeout, so a phone gets a 503.
ENGINE_OPTIONS = {
    # Under REPEATABLE READ, the authentication query makes later reads stale.
    "isolation_level": "READ COMMITTED",
    # Keeps debtor details out of logged exceptions.
    "hide_parameters": True,
    # All requests of a gevent worker share the pool. Overflow connections would be
    # opened and closed for each request, exactly when the load is highest.
    "pool_size": 20,
    "max_overflow": 0,
    "pool_timeout": 10,
    # Reuses the latest connection, which needs no ping.
    "pool_use_lifo": True,
    # Closing a session or connection rolls back; the pool would do it a second time.
    "pool_reset_on_return": None,
    "connect_args": {
        "connect_timeout": 5,
        "init_command": "SET SESSION innodb_lock_wait_timeout = 10",
    },
}


def register_idle_connection_ping(engine: Engine) -> None:
    """Replace connections that a MySQL restart or idle timeout has closed.

    `pool_pre_ping` would add a round trip to every request. A connection that breaks
    just after its last use costs one 503, like one that breaks during a request.
    """

    @event.listens_for(engine, "checkin")
    def record_last_use(_: object, record: ConnectionPoolEntry) -> None:
        record.info["last_used_at"] = monotonic()

    @event.listens_for(engine, "checkout")
    def ping_if_idle(
        connection: DBAPIConnection, record: ConnectionPoolEntry, _: object
    ) -> None:
        now = monotonic()
        if now - record.info.get("last_used_at", now) > MAX_UNCHECKED_IDLE_SECONDS:
            try:
                engine.dialect.do_ping(connection)
            except MySQLError as error:
                raise DisconnectionError from error
