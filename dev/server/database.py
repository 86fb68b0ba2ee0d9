"""Create databases on the MySQL server that DATABASE_URL names."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import URL, NullPool, create_engine


def create_database_if_missing(url: URL) -> None:
    _execute_database_statement("CREATE DATABASE IF NOT EXISTS", url)


@contextmanager
def create_temporary_database(server_url: URL) -> Iterator[URL]:
    """Yield the URL of a new, randomly named database, and drop it afterwards."""
    url = server_url.set(database=f"hookline_test_{secrets.token_hex(6)}")
    _execute_database_statement("CREATE DATABASE", url)
    try:
        yield url
    finally:
        _execute_database_statement("DROP DATABASE", url)


def _execute_database_statement(statement_prefix: str, url: URL) -> None:
    engine = create_engine(url.set(database=""), poolclass=NullPool)
    quoted_name = engine.dialect.identifier_preparer.quote_identifier(str(url.database))
    with engine.begin() as connection:
        connection.exec_driver_sql(f"{statement_prefix} {quoted_name}")
