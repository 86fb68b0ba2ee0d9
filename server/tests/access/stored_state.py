"""Read, restore and compare everything that the server stores."""

from contextlib import contextmanager
from io import BytesIO
from zipfile import ZipFile, is_zipfile

from sqlalchemy import select, text

from hookline.database import Base, db
from tests.support.database import delete_all_rows
from tests.support.images import list_files

# A rejected request also records its caller's activity and its operation's result.
BOOKKEEPING_TABLES = {"applied_operations", "unknown_usernames"}
BOOKKEEPING_COLUMNS = {"last_seen_at": None}


def load_rows(app):
    with app.app_context(), db.engine.connect() as connection:
        return {
            table: [
                {column.key: row[column] for column in table.c if not column.computed}
                for row in connection.execute(select(table)).mappings()
            ]
            for table in Base.metadata.tables.values()
        }


def restore_rows(app, rows_by_table):
    with app.app_context():
        delete_all_rows(db.engine)
        with db.engine.begin() as connection:
            connection.execute(text("SET FOREIGN_KEY_CHECKS = 0"))
            for table, rows in rows_by_table.items():
                if rows:
                    connection.execute(table.insert(), rows)
            connection.execute(text("SET FOREIGN_KEY_CHECKS = 1"))


def describe_state(app):
    """Return one line of text for each row and media file."""
    media_files = list_files(app.extensions["settings"].media_directory)
    return set(map(str, media_files)) | {
        f"{table.name} {row | BOOKKEEPING_COLUMNS}"
        for table, rows in load_rows(app).items()
        if table.name not in BOOKKEEPING_TABLES
        for row in rows
    }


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
