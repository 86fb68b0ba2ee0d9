"""Read aggregates in bulk, as JSON documents that MySQL builds.

Sync sends them unparsed: ORM objects would make a first sync several times slower, and
pydantic objects nearly twice. A schema's fields select the model's columns and
relationships of the same name, so it can have no validator or computed field. A
document equals `schema.model_validate(orm_object).model_dump_json()` as JSON.
"""

import json
from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from functools import cache
from typing import TypeVar, get_args

from pydantic import BaseModel
from sqlalchemy import (
    JSON,
    Boolean,
    ColumnElement,
    CompoundSelect,
    Select,
    String,
    bindparam,
    func,
    literal_column,
    select,
    union_all,
)
from sqlalchemy.orm import RelationshipProperty

from hookline.access.visibility import select_synced_assignments
from hookline.aggregates.schemas import AssignmentAggregate
from hookline.api.errors import NotFoundError
from hookline.api.responses import add_json_members, join_json_array
from hookline.api.schema_types import is_record_id
from hookline.database import Base, db
from hookline.models.accounts import User
from hookline.models.addresses import AssignmentAddress
from hookline.models.assignments import PRIMARY_ADDRESS_COLUMNS, Assignment
from hookline.models.columns import UUID_TYPE, UtcDateTime

Model = TypeVar("Model", bound=Base)
# JSON objects by record id.
Documents = dict[str, str]

# Padded to the length of an id, integers and timestamps also sort as text.
SORT_VALUE_LENGTH = 36
# The ids in a JSON array. IN lists would be rendered and parsed once per child table.
ID_COLUMN_DEFINITION = "id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PATH '$'"
PARENT_IDS = select(
    func.json_table(
        bindparam("parent_ids"),
        literal_column(f"'$[*]' COLUMNS ({ID_COLUMN_DEFINITION})"),
    ).table_valued("id")
).cte("parent_ids")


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
    documents = load_assignment_documents(user, valid_ids)
    if not documents:
        raise NotFoundError("assignments", assignment_id)
    return AssignmentAggregate.model_validate_json(documents[assignment_id])


def load_assignment_documents(user: User, ids: Collection[str]) -> Documents:
    visible_rows = select_synced_assignments(user)
    return load_documents(user, AssignmentAggregate, visible_rows, ids)


def load_documents(
    user: User,
    schema: type[BaseModel],
    visible_rows: Select[Model],
    ids: Collection[str],
) -> Documents:
    """Return those of `visible_rows` that `ids` names, in change order.

    Parents are read before their children. An aggregate that changes in between
    therefore carries its earlier `change_sequence`, and the next pull replaces it.
    """
    if not ids:
        return {}
    model = visible_rows.column_descriptions[0]["entity"]
    statement = visible_rows.where(model.id.in_(ids)).with_only_columns(
        model.change_sequence, model.id, build_json_object(model, schema)
    )
    if model is Assignment:
        statement = statement.where(AssignmentAddress.id == Assignment.id)
    rows = sorted(map(tuple, db.session.connection().execute(statement)))
    documents = {record_id: document for _, record_id, document in rows}
    return attach_children(user.company_id, model, schema, documents)


def attach_children(
    company_id: str, model: type[Base], schema: type[BaseModel], documents: Documents
) -> Documents:
    """Add the child fields to `documents`, with one query for each level of nesting."""
    fields = list_child_fields(model, schema)
    if not documents or not fields:
        return documents
    ids = list(documents)
    lines = db.session.connection().scalars(
        build_children_statement(model, schema, has_one_parent=len(ids) == 1),
        {"company_id": company_id, "parent_ids": json.dumps(ids), "parent_id": ids[0]},
    )
    rows_by_field = defaultdict(list)
    for line in sorted(lines.all()):
        name, parent_id, _sort_key, child_id, document = line.split("|", 4)
        rows_by_field[name].append((parent_id, child_id, document))

    empty_members = {field.name: "[]" if field.is_list else "null" for field in fields}
    members_by_id = {parent_id: empty_members.copy() for parent_id in documents}
    for field in fields:
        groups = group_children(company_id, field, rows_by_field[field.name])
        for parent_id, children in groups.items():
            value = join_json_array(children) if field.is_list else children[0]
            members_by_id[parent_id][field.name] = value
    return {
        record_id: add_json_members(document, members_by_id[record_id])
        for record_id, document in documents.items()
    }


def group_children(
    company_id: str, field: ChildField, rows: list[tuple[str, str, str]]
) -> dict[str, list[str]]:
    """Return complete documents by parent id. A row is parent id, id and document."""
    nested_documents = {}
    if rows and list_child_fields(field.model, field.schema):
        documents = {child_id: document for _, child_id, document in rows}
        nested_documents = attach_children(
            company_id, field.model, field.schema, documents
        )
    children_by_parent_id = defaultdict(list)
    for parent_id, child_id, document in rows:
        children_by_parent_id[parent_id].append(
            nested_documents.get(child_id, document)
        )
    return children_by_parent_id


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
    model: type[Base], schema: type[BaseModel], *, has_one_parent: bool
) -> CompoundSelect[str]:
    """Most reads have one parent, which needs no table of ids."""
    company_id = bindparam("company_id", type_=UUID_TYPE)
    statements = []
    for field in list_child_fields(model, schema):
        table = field.model.__table__
        parent_id = table.c[field.parent_id_column]
        statement = select(build_child_line(field)).where(
            table.c.company_id == company_id
        )
        if has_one_parent:
            statement = statement.where(parent_id == bindparam("parent_id"))
        else:
            statement = statement.join_from(
                PARENT_IDS, table, parent_id == PARENT_IDS.c.id
            ).prefix_with("STRAIGHT_JOIN")
        statements.append(statement)
    return union_all(*statements)


def build_child_line(field: ChildField) -> ColumnElement[str]:
    """One column, because PyMySQL decodes each column in Python."""
    columns = field.model.__table__.c
    length = literal_column(str(SORT_VALUE_LENGTH), String)
    sort_values = [
        func.lpad(columns[name], length, quote_constant("0"))
        for name in field.order_columns or ["id"]
    ]
    return func.concat_ws(
        quote_constant("|"),
        quote_constant(field.name),
        columns[field.parent_id_column],
        func.concat(*sort_values),
        columns.id,
        build_json_object(field.model, field.schema),
        type_=String,
    )


@cache
def build_json_object(model: type[Base], schema: type[BaseModel]) -> ColumnElement[str]:
    columns_by_name = dict(model.__table__.c.items())
    if model is Assignment:
        for name, column_name in PRIMARY_ADDRESS_COLUMNS.items():
            columns_by_name[name] = AssignmentAddress.__table__.c[column_name]
    arguments = [
        argument
        for name in schema.model_fields
        if name not in model.__mapper__.relationships
        for argument in (quote_constant(name), build_json_value(columns_by_name[name]))
    ]
    return func.json_object(*arguments, type_=String)


def build_json_value(
    column: ColumnElement[object],
) -> ColumnElement[object] | ColumnElement[bool]:
    if isinstance(column.type, UtcDateTime):
        text = func.date_format(column, quote_constant("%Y-%m-%dT%H:%i:%s.%fZ"))
        return func.replace(text, quote_constant(".000000"), quote_constant(""))
    if isinstance(column.type, Boolean):
        # The column is an integer; only a predicate becomes a JSON boolean.
        return column != literal_column("0")
    if isinstance(column.type, JSON):
        # MariaDB stores JSON as text, which it could otherwise quote as a string.
        return func.json_extract(column, quote_constant("$"))
    return column


def quote_constant(text: str) -> ColumnElement[str]:
    """Hundreds of bound parameters would be processed at each execution."""
    return literal_column(f"'{text}'", String)
