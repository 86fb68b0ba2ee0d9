"""Read response records as JSON that MySQL builds.

PyMySQL decodes each column in Python, so one JSON column is several times faster than
a column per field, which is in turn far faster than ORM objects.
"""

from collections import defaultdict
from collections.abc import Mapping

from pydantic import BaseModel
from pydantic_core import from_json
from sqlalchemy import JSON, Column, ColumnElement, Executable, String, literal_column

from hookline.database.base import Base, db
from hookline.database.column_types import UtcDateTime

RowValues = dict[str, object]


def build_json_column(model: type[Base], schema: type[BaseModel]) -> ColumnElement[str]:
    """Return a JSON object of the columns of `model` that `schema` has a field for.

    The key `table` is added, to distinguish the rows of a UNION.
    """
    arguments = [f"'table', '{model.__tablename__}'"] + [
        f"'{column.key}', {format_json_value(column)}"
        for column in Base.metadata.tables[model.__tablename__].c
        if column.key in schema.model_fields
    ]
    return literal_column(f"JSON_OBJECT({', '.join(arguments)})", String)


def format_json_value(column: Column[object]) -> str:
    name = f"`{column.table.name}`.`{column.name}`"
    if isinstance(column.type, UtcDateTime):
        return f"CONCAT({name}, 'Z')"
    if isinstance(column.type, JSON):
        # MariaDB stores JSON as text, which it could otherwise quote as a string.
        return f"JSON_EXTRACT({name}, '$')"
    return name


def fetch_rows(
    statement: Executable, parameters: Mapping[str, object] | None = None
) -> list[RowValues]:
    """Run a statement that selects `build_json_column`. Times come back as text."""
    documents = db.session.connection().execute(statement, parameters).scalars().all()
    rows: list[RowValues] = from_json(f"[{','.join(documents)}]")
    return rows


def nest_rows(
    parent_rows: list[RowValues],
    field: str,
    child_rows: list[RowValues],
    *,
    foreign_key: str,
) -> None:
    """Set `field` of each parent row to its child rows, keeping their order."""
    child_rows_by_parent_id = defaultdict(list)
    for row in child_rows:
        child_rows_by_parent_id[row[foreign_key]].append(row)
    for row in parent_rows:
        row[field] = child_rows_by_parent_id[row["id"]]
