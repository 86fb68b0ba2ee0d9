"""Read aggregates in bulk, as JSON that MySQL builds.

PyMySQL decodes each column in Python, so ORM objects would make a first sync several
times slower. A schema's fields select the model's columns and relationships of the
same name, and the result equals `schema.model_validate(orm_object)`.
"""

from collections import defaultdict
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from functools import cache
from operator import itemgetter
from typing import TypeVar, cast, get_args

from pydantic import BaseModel
from pydantic_core import from_json
from sqlalchemy import (
    JSON,
    ColumnElement,
    CompoundSelect,
    Executable,
    Select,
    String,
    bindparam,
    func,
    select,
    union_all,
)
from sqlalchemy.orm import RelationshipProperty

from hookline.access.visibility import select_synced_assignments
from hookline.aggregates.schemas import AssignmentAggregate
from hookline.api.errors import NotFoundError
from hookline.api.schema_types import is_record_id
from hookline.database import Base, db
from hookline.models.accounts import User
from hookline.models.assignments import PRIMARY_ADDRESS_COLUMNS
from hookline.models.columns import UUID_TYPE, UtcDateTime

Model = TypeVar("Model", bound=Base)
Schema = TypeVar("Schema", bound=BaseModel)
# The fields of a schema, and `byte_count`: the size of all values, children included.
RowValues = dict[str, object]


@dataclass(frozen=True)
class ChildField:
    """A schema field that a relationship fills."""

    name: str
    model: type[Base]
    schema: type[BaseModel]
    parent_id_column: str
    order_columns: list[str]
    is_list: bool


def get_assignment_aggregate(user: User, assignment_id: str) -> AssignmentAggregate:
    valid_ids = [assignment_id] if is_record_id(assignment_id) else []
    rows = load_assignment_rows(user, valid_ids)
    if not rows:
        raise NotFoundError("assignments", assignment_id)
    return AssignmentAggregate.model_validate(rows[0])


def load_assignment_rows(user: User, ids: Collection[str]) -> list[RowValues]:
    return load_rows(user, AssignmentAggregate, select_synced_assignments(user), ids)


def validate_rows(
    schema: type[Schema], rows: list[RowValues], ids: Collection[str]
) -> list[Schema]:
    """Convert those of `rows` that `ids` names."""
    return [schema.model_validate(row) for row in rows if row["id"] in ids]


def load_rows(
    user: User,
    schema: type[BaseModel],
    visible_rows: Select[Model],
    ids: Collection[str],
) -> list[RowValues]:
    """Return those of `visible_rows` that `ids` names, in change order.

    Parents are read before their children. An aggregate that changes in between
    therefore carries its earlier `change_sequence`, and the next pull replaces it.
    """
    if not ids:
        return []
    model = visible_rows.column_descriptions[0]["entity"]
    statement = visible_rows.with_only_columns(build_json_array(model, schema))
    rows = convert_arrays(
        model, schema, fetch_arrays(statement.where(model.id.in_(ids)))
    )
    rows.sort(key=itemgetter("change_sequence"))
    attach_children(user.company_id, model, schema, rows)
    if schema is AssignmentAggregate:
        copy_primary_addresses(rows)
    return rows


def copy_primary_addresses(assignment_rows: list[RowValues]) -> None:
    for row in assignment_rows:
        primary_address = cast(list[RowValues], row["assignment_addresses"])[0]
        for field, column in PRIMARY_ADDRESS_COLUMNS.items():
            row[field] = primary_address[column]


def attach_children(
    company_id: str, model: type[Base], schema: type[BaseModel], rows: list[RowValues]
) -> None:
    """Fill the child fields of `rows`, with one query for each level of nesting."""
    fields = list_child_fields(model, schema)
    if not rows or not fields:
        return
    parameters = {"company_id": company_id, "parent_ids": [row["id"] for row in rows]}
    arrays_by_table = defaultdict(list)
    for array in fetch_arrays(build_children_statement(model, schema), parameters):
        arrays_by_table[array[0]].append(array)
    for field in fields:
        arrays = arrays_by_table[field.model.__tablename__]
        child_rows = convert_arrays(field.model, field.schema, arrays)
        attach_children(company_id, field.model, field.schema, child_rows)
        fill_field(rows, field, child_rows)


def fill_field(
    rows: list[RowValues], field: ChildField, child_rows: list[RowValues]
) -> None:
    if field.is_list:
        child_rows.sort(key=itemgetter(*field.order_columns))
    children_by_parent_id = defaultdict(list)
    for child_row in child_rows:
        children_by_parent_id[child_row[field.parent_id_column]].append(child_row)
    for row in rows:
        children = children_by_parent_id[row["id"]]
        row[field.name] = children if field.is_list else next(iter(children), None)
        if children:
            row["byte_count"] = sum(map(get_byte_count, [row, *children]))


def get_byte_count(row: RowValues) -> int:
    return cast(int, row["byte_count"])


def fetch_arrays(
    statement: Executable, parameters: Mapping[str, object] | None = None
) -> list[list[object]]:
    """Return each row's array, with its size in bytes appended."""
    documents = db.session.connection().scalars(statement, parameters).all()
    arrays: list[list[object]] = from_json(f"[{','.join(documents)}]")
    for array, document in zip(arrays, documents, strict=True):
        array.append(len(document.encode()))
    return arrays


def convert_arrays(
    model: type[Base], schema: type[BaseModel], arrays: list[list[object]]
) -> list[RowValues]:
    names = ["table", *list_column_names(model, schema), "byte_count"]
    return [dict(zip(names, array, strict=True)) for array in arrays]


@cache
def list_column_names(model: type[Base], schema: type[BaseModel]) -> list[str]:
    """`position` orders the rows of a model even where its schema omits it."""
    names = {*schema.model_fields, "position"}
    return [column.key for column in model.__table__.c if column.key in names]


@cache
def list_child_fields(model: type[Base], schema: type[BaseModel]) -> list[ChildField]:
    return [
        describe_child_field(relationship, schema)
        for relationship in model.__mapper__.relationships
        if relationship.key in schema.model_fields
    ]


def describe_child_field(
    relationship: RelationshipProperty[Base], schema: type[BaseModel]
) -> ChildField:
    child_columns = {
        parent.key: child.key for parent, child in relationship.synchronize_pairs
    }
    return ChildField(
        name=relationship.key,
        model=relationship.mapper.class_,
        # The annotation is `list[Record]` or `Record | None`.
        schema=get_args(schema.model_fields[relationship.key].annotation)[0],
        parent_id_column=str(child_columns["id"]),
        order_columns=[str(column.key) for column in relationship.order_by or ()],
        is_list=bool(relationship.uselist),
    )


@cache
def build_children_statement(
    model: type[Base], schema: type[BaseModel]
) -> CompoundSelect[str, str]:
    company_id = bindparam("company_id", type_=UUID_TYPE)
    parent_ids = bindparam("parent_ids", type_=UUID_TYPE, expanding=True)
    return union_all(
        *(
            select(build_json_array(field.model, field.schema)).where(
                field.model.__table__.c.company_id == company_id,
                field.model.__table__.c[field.parent_id_column].in_(parent_ids),
            )
            for field in list_child_fields(model, schema)
        )
    )


@cache
def build_json_array(model: type[Base], schema: type[BaseModel]) -> ColumnElement[str]:
    columns = [model.__table__.c[name] for name in list_column_names(model, schema)]
    return func.json_array(
        model.__tablename__, *map(build_json_value, columns), type_=String
    )


def build_json_value(
    column: ColumnElement[object],
) -> ColumnElement[object] | ColumnElement[str]:
    if isinstance(column.type, UtcDateTime):
        return func.concat(column, "Z")
    if isinstance(column.type, JSON):
        # MariaDB stores JSON as text, which it could otherwise quote as a string.
        return func.json_extract(column, "$")
    return column
