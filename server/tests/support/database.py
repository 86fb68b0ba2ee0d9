"""Temporary databases on the MySQL server that the tests use."""

import os
import secrets
from contextlib import contextmanager

from sqlalchemy import create_engine, make_url, text

from hookline.database.base import Base

DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306"


@contextmanager
def create_temporary_database():
    """Yield the URL of a new database on the server that DATABASE_URL names."""
    server_url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    database_name = f"hookline_test_{secrets.token_hex(4)}"
    engine = create_engine(server_url.set(database=""), pool_pre_ping=True)
    with engine.begin() as connection:
        connection.execute(text(f"CREATE DATABASE {database_name}"))
    try:
        database_url = server_url.set(database=database_name)
        yield database_url.render_as_string(hide_password=False)
    finally:
        with engine.begin() as connection:
            connection.execute(text(f"DROP DATABASE {database_name}"))
        engine.dispose()


def delete_all_rows(engine):
    with engine.begin() as connection:
        connection.execute(text("SET FOREIGN_KEY_CHECKS = 0"))
        for table in Base.metadata.tables.values():
            connection.execute(table.delete())
        connection.execute(text("SET FOREIGN_KEY_CHECKS = 1"))
