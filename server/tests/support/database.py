"""The tests' database, on the MySQL server that the development server uses."""

from contextlib import contextmanager
from itertools import compress

from sqlalchemy import make_url, text

from dev.server.database import create_temporary_database
from dev.server.settings import DevSettings
from hookline.database import Base, db


@contextmanager
def create_test_database():
    """Yield the URL of an empty database as a string, and drop it afterwards."""
    server_url = make_url(DevSettings().database_url.get_secret_value())
    with create_temporary_database(server_url) as url:
        yield url.render_as_string(hide_password=False)


def list_populated_tables(connection):
    tables = Base.metadata.tables.values()
    conditions = ", ".join(f"EXISTS (SELECT 1 FROM `{table}`)" for table in tables)
    return list(
        compress(tables, connection.execute(text(f"SELECT {conditions}")).one())
    )


def delete_all_rows(engine):
    with engine.begin() as connection:
        connection.execute(text("SET FOREIGN_KEY_CHECKS = 0"))
        for table in list_populated_tables(connection):
            connection.execute(table.delete())
        connection.execute(text("SET FOREIGN_KEY_CHECKS = 1"))


def has_pending_lock_request(app):
    query = text(
        "SELECT COUNT(*) FROM information_schema.processlist "
        "WHERE db = DATABASE() AND info LIKE '%FOR UPDATE'"
    )
    with app.app_context():
        return db.session.scalar(query) > 0
