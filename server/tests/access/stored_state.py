"""Read, restore and compare everything that the server stores."""

from contextlib import contextmanager
from functools import cache
from io import BytesIO
from zipfile import ZipFile, is_zipfile

from sqlalchemy import select, text

from hookline.database import Base, db
from tests.support.images import list_files

# A rejected request also records its caller's activity and its operation's result.
BOOKKEEPING_TABLES = {"applied_operations", "unknown_usernames"}
BOOKKEEPING_COLUMNS = {"last_seen_at"}


class Snapshot:
    """The rows and media files of `app` at the time of construction."""

    def __init__(self, app):
        self._app = app
        self._contents_by_path = read_media_files(app)
        with app.app_context(), db.engine.connect() as connection:
            self._checksums = compute_checksums(connection)
            self._rows_by_table = {
                table: load_rows(connection, table) for table in self._checksums
            }

    def restore_state(self):
        self._restore_changed_tables()
        self._restore_files()

    def _restore_changed_tables(self):
        with self._app.app_context(), db.engine.begin() as connection:
            connection.execute(text("SET FOREIGN_KEY_CHECKS = 0"))
            for table, checksum in compute_checksums(connection).items():
                if checksum != self._checksums[table]:
                    connection.execute(table.delete())
                    if rows := self._rows_by_table[table]:
                        connection.execute(table.insert(), rows)
            connection.execute(text("SET FOREIGN_KEY_CHECKS = 1"))

    def _restore_files(self):
        contents_by_path = read_media_files(self._app)
        for path in contents_by_path.keys() - self._contents_by_path.keys():
            path.unlink()
        for path, content in self._contents_by_path.items() - contents_by_path.items():
            path.parent.mkdir(parents=True, exist_ok=True)
            path.write_bytes(content)


def list_media_files(app):
    return list_files(app.extensions["settings"].media_directory)


def read_media_files(app):
    return {path: path.read_bytes() for path in list_media_files(app)}


def compute_checksums(connection):
    tables = Base.metadata.tables.values()
    names = ", ".join(f"`{table}`" for table in tables)
    rows = connection.exec_driver_sql(f"CHECKSUM TABLE {names}")
    return {table: row.Checksum for table, row in zip(tables, rows, strict=True)}


def load_rows(connection, table):
    columns = [column for column in table.c if not column.computed]
    return [
        {column.key: row[column] for column in columns}
        for row in connection.execute(select(*columns)).mappings()
    ]


@cache
def build_state_query():
    """One statement with one JSON value per row, which PyMySQL decodes quickly."""

    def build_value(column):
        # MySQL and MariaDB encode bytes differently in JSON.
        is_binary = column.type.python_type is bytes
        return f"LOWER(HEX(`{column.name}`))" if is_binary else f"`{column.name}`"

    def build_select(table):
        members = ", ".join(
            f"'{column.name}', {build_value(column)}"
            for column in table.c
            if not column.computed and column.name not in BOOKKEEPING_COLUMNS
        )
        return f"SELECT '{table}', JSON_OBJECT({members}) FROM `{table}`"

    return " UNION ALL ".join(
        build_select(table)
        for table in Base.metadata.tables.values()
        if table.name not in BOOKKEEPING_TABLES
    )


def describe_state(app):
    """Return one line of text for each row and media file."""
    with app.app_context(), db.engine.connect() as connection:
        rows = connection.exec_driver_sql(build_state_query()).all()
    row_lines = {f"{table_name} {row_json}" for table_name, row_json in rows}
    return row_lines | set(map(str, list_media_files(app)))


@contextmanager
def assert_state_unchanged(app, exempt_texts=()):
    """Fail if the block changes a row or file that contains none of `exempt_texts`."""
    initial_state = describe_state(app)
    yield
    changes = [
        line
        for line in initial_state ^ describe_state(app)
        if not any(exempt_text in line for exempt_text in exempt_texts)
    ]
    assert not changes, f"unexpected changes: {changes}"


def find_leaks(response, hidden_values, request_text=""):
    """Return the `hidden_values` in `response` that the request did not supply."""
    content = response.data
    if is_zipfile(BytesIO(content)):
        workbook = ZipFile(BytesIO(content))
        content = b"".join(map(workbook.read, workbook.namelist()))
    content += str(response.headers).encode()
    return [
        value
        for value in hidden_values
        if value.encode() in content and value not in request_text
    ]
