"""A second, small pool for the read that starts every request.

Its connections need no rollback afterwards and never wait for a company lock, so an
idle pull takes one round trip and is answered even when writers fill the main pool.
"""

from collections.abc import Mapping
from typing import TypeVarTuple

from flask import Flask, current_app
from sqlalchemy import Engine, Row, Select, create_engine, event

from hookline.database.engine import ENGINE_OPTIONS, register_idle_connection_ping

AUTOCOMMIT_OPTIONS = {
    "isolation_level": "AUTOCOMMIT",
    "skip_autocommit_rollback": True,
    "pool_size": 5,
}

Columns = TypeVarTuple("Columns")


def register_autocommit_engine(app: Flask, main_engine: Engine) -> None:
    engine = create_engine(main_engine.url, **ENGINE_OPTIONS | AUTOCOMMIT_OPTIONS)
    register_idle_connection_ping(engine)
    event.listen(main_engine, "engine_disposed", lambda _: engine.dispose())
    app.extensions["autocommit_engine"] = engine


def get_autocommit_engine() -> Engine:
    engine: Engine = current_app.extensions["autocommit_engine"]
    return engine


def find_committed_row(
    statement: Select[*Columns], parameters: Mapping[str, object]
) -> Row[*Columns] | None:
    with get_autocommit_engine().connect() as connection:
        return connection.execute(statement, parameters).one_or_none()
