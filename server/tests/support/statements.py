"""Record the SQL statements that an application runs."""

from contextlib import contextmanager

from sqlalchemy import event

from hookline.database import db


@contextmanager
def record_statements(app):
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    with app.app_context():
        engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
