"""The SQLAlchemy engine, session, declarative base and transaction boundary."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

from flask_sqlalchemy import SQLAlchemy
from flask_sqlalchemy.session import Session
from sqlalchemy import Engine, MetaData, NullPool, create_engine
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import DeclarativeBase

# If MySQL hangs, a request waits twice: for the pool or the ping, then for a new
# connection. The sum is below the app's 15-second timeout, so a phone gets a 503.
ENGINE_OPTIONS = {
    # Under REPEATABLE READ, the authentication query makes later reads stale.
    "isolation_level": "READ COMMITTED",
    # Keeps debtor details out of logged exceptions.
    "hide_parameters": True,
    # All requests of a gevent worker share the pool. Overflow connections would be
    # opened and closed for each request, exactly when the load is highest.
    "pool_size": 20,
    "max_overflow": 0,
    "pool_timeout": 7,
    "pool_pre_ping": True,
    # Closing a session or connection rolls back; the pool would do it a second time.
    "pool_reset_on_return": None,
    "connect_args": {
        "connect_timeout": 5,
        "read_timeout": 6,
        "write_timeout": 6,
        # Below `read_timeout`, so that a lock timeout keeps its connection.
        "init_command": "SET SESSION innodb_lock_wait_timeout = 5",
    },
}

logger = logging.getLogger(__name__)


class DisconnectTolerantSession(Session):
    """Closes without raising if MySQL has dropped the connection.

    Flask closes the session after the response is complete. An error there would
    replace the response by a 500, and leave the session to a later request.
    """

    def close(self) -> None:
        try:
            super().close()
        except OperationalError:
            logger.warning("database connection lost before its final rollback")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
        }
    )


db = SQLAlchemy(
    metadata=Base.metadata,
    session_options={"class_": DisconnectTolerantSession, "expire_on_commit": False},
)


def create_maintenance_engine() -> Engine:
    """Return an engine without timeouts, for statements that rewrite whole tables."""
    return create_engine(
        db.engine.url,
        isolation_level="READ COMMITTED",
        hide_parameters=True,
        poolclass=NullPool,
    )


@contextmanager
def begin_transaction() -> Iterator[None]:
    """Commit the session when the block ends, or roll it back if the block raises.

    A write to a synced record needs `begin_company_transaction` instead.
    """
    try:
        yield
        db.session.commit()
    except BaseException:
        db.session.rollback()
        raise
