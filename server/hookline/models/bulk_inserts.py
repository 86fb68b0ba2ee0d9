"""Insert many rows from JSON arrays, which MySQL expands with JSON_TABLE.

`executemany` converts and escapes each value in Python, which takes about ten times as
long and stops a gevent worker's other requests meanwhile.
"""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from datetime import datetime
from functools import cache
from typing import NamedTuple

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    Boolean,
    Float,
    Insert,
    Select,
    bindparam,
    column,
    insert,
    select,
    text,
)
from sqlalchemy.types import TypeEngine

from hookline.database import Base, db
from hookline.models.columns import UtcDateTime, convert_to_naive_utc

# Bounds the time of one statement, and keeps it far below `max_allowed_packet`.
MAX_CHUNK_BYTES = 256 * 1024


class EncodedRows(NamedTuple):
    model: type[Base]
    column_keys: tuple[str, ...]
    # JSON arrays of rows. Each row is an array in the order of `column_keys`.
    chunks: list[bytes]


def encode_json_chunks(items: Iterable[object]) -> Iterator[bytes]:
    """Split `items` into JSON arrays, each ending once it reaches MAX_CHUNK_BYTES."""
    encoded_items = []
    byte_count = 0
    for encoded_item in map(to_json, items):
        encoded_items.append(encoded_item)
        byte_count += len(encoded_item)
        if byte_count >= MAX_CHUNK_BYTES:
            yield b"[%s]" % b",".join(encoded_items)
            encoded_items, byte_count = [], 0
    if encoded_items:
        yield b"[%s]" % b",".join(encoded_items)


def convert_values(
    column_type: TypeEngine[object], values: list[object]
) -> list[object]:
    if isinstance(column_type, UtcDateTime):
        return [
            convert_to_naive_utc(value) if isinstance(value, datetime) else value
            for value in values
        ]
    # MySQL's JSON parser can change the last digit of a number, but not of a string.
    if isinstance(column_type, Float):
        return [None if value is None else str(value) for value in values]
    return values


def encode_rows(model: type[Base], rows: Sequence[Mapping[str, object]]) -> EncodedRows:
    """All `rows` must have the same keys. A child process can call this."""
    column_keys = tuple(rows[0]) if rows else ()
    columns = [
        convert_values(model.__table__.columns[key].type, [row[key] for row in rows])
        for key in column_keys
    ]
    chunks = encode_json_chunks(zip(*columns, strict=True))
    return EncodedRows(model, column_keys, list(chunks))


def insert_rows(rows: EncodedRows, **shared_values: object) -> None:
    """Insert `rows`, each with `shared_values` and the model's constant defaults."""
    for chunk in rows.chunks:
        statement = build_insert(rows.model, rows.column_keys, tuple(shared_values))
        db.session.connection().execute(statement, {"chunk": chunk, **shared_values})


def get_json_table_type(column_type: TypeEngine[object]) -> str:
    """TEXT leaves conversion to the INSERT, which rejects what JSON_TABLE would cut."""
    if isinstance(column_type, JSON):
        return "JSON"
    return "TINYINT" if isinstance(column_type, Boolean) else "MEDIUMTEXT"


@cache
def build_insert(
    model: type[Base], column_keys: tuple[str, ...], shared_keys: tuple[str, ...]
) -> Insert:
    types = {key: value.type for key, value in model.__table__.columns.items()}
    definitions = ", ".join(
        f"value_{index} {get_json_table_type(types[key])}"
        f" PATH '$[{index}]' ERROR ON ERROR"
        for index, key in enumerate(column_keys)
    )
    json_table = text(
        f"JSON_TABLE(CONVERT(:chunk USING utf8mb4), '$[*]' COLUMNS ({definitions}))"
        " AS chunk_rows"
    )
    values: Select[*tuple[object, ...]] = select(
        *(column(f"value_{index}") for index in range(len(column_keys))),
        *(bindparam(key, type_=types[key]) for key in shared_keys),
    )
    return insert(model).from_select(
        [*column_keys, *shared_keys], values.select_from(json_table)
    )
