"""Read response records as plain rows, which is far faster than ORM objects."""

from collections import defaultdict
from collections.abc import Mapping

from pydantic import BaseModel
from sqlalchemy import ColumnElement, Executable

from hookline.database.base import Base, db

RowValues = dict[str, object]


def list_schema_columns(
    model: type[Base], schema: type[BaseModel]
) -> list[ColumnElement[object]]:
    """Return the columns of `model` that `schema` has a field for."""
    return [column for column in model.__table__.c if column.key in schema.model_fields]


def fetch_rows(
    statement: Executable, parameters: Mapping[str, object] | None = None
) -> list[RowValues]:
    result = db.session.connection().execute(statement, parameters)
    keys = list(result.keys())
    return [dict(zip(keys, row, strict=True)) for row in result.all()]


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
