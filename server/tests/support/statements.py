"""Record the SQL statements that an application runs."""

from contextlib import contextmanager

from sqlalchemy import event

from hookline.database.autocommit import get_autocommit_engine
from hookline.database.base import db


@contextmanager
def record_statements(app):
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    with app.app_context():
        engines = [db.engine, get_autocommit_engine()]
    for engine in engines:
        event.listen(engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        for engine in engines:
            event.remove(engine, "before_cursor_execute", record_statement)
