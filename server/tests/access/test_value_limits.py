"""Every text and list in openapi.json has a limit, which its column can hold."""

import re
from copy import deepcopy
from functools import reduce
from operator import getitem

import pytest

from tests.access.operation_cases import OPERATION_CASES
from tests.access.route_cases import HOLD_LINK, ROUTE_CASES, build_request
from tests.support.openapi import OPERATION_SCHEMAS, ROUTE_DEFINITIONS, walk_schema
from tests.support.sync import push_accepted, push_rejected

FOUR_BYTE_CHARACTER = "🚗"
JSON_BODY_SCHEMAS = {
    route: content["application/json"]["schema"]
    for route, definition in ROUTE_DEFINITIONS.items()
    if "application/json"
    in (content := definition.get("requestBody", {}).get("content", {}))
}
ROUTE_BODY_SCHEMAS = {
    route: schema
    for route, schema in JSON_BODY_SCHEMAS.items()
    if route != "POST /sync/ops"
}


def list_limited_fields(schemas_by_name, keyword):
    return [
        pytest.param(name, path, field[keyword], id=f"{name} {format_path(path)}")
        for name, schema in schemas_by_name.items()
        for path, field in walk_schema(schema)
        if keyword in field
    ]


def format_path(path):
    return ".".join(map(str, path)).removeprefix("payload.")


def replace_value(body, path, value):
    body = deepcopy(body)
    reduce(getitem, path[:-1], body)[path[-1]] = value
    return body


def build_operation(scenario, name, path, value):
    operation = OPERATION_CASES[name].build_operation(scenario.records["agent"])
    return replace_value(operation, path, value)


def is_bounded(field):
    has_bounded_pattern = re.search(r"\d}\$$", field.get("pattern", ""))
    is_time = field.get("format") in {"date", "date-time"}
    keywords = field.keys() & {"maxLength", "maxItems", "enum", "const"}
    return bool(has_bounded_pattern or is_time or keywords)


def test_every_text_and_list_has_a_limit():
    unbounded_fields = [
        (route, path)
        for route, schema in JSON_BODY_SCHEMAS.items()
        for path, field in walk_schema(schema)
        if field.get("type") in {"string", "array"} and not is_bounded(field)
    ]

    assert unbounded_fields == []


# An address update with any other `base_text` conflicts.
@pytest.mark.parametrize(
    ("name", "path", "limit"),
    [
        case
        for case in list_limited_fields(OPERATION_SCHEMAS, "maxLength")
        if case.id != "assignment_addresses.update base_text"
    ],
)
def test_operation_stores_text_up_to_its_limit(scenario, name, path, limit):
    client = scenario.clients[OPERATION_CASES[name].rule.permitted_caller]
    text = FOUR_BYTE_CHARACTER * limit

    error = push_rejected(client, build_operation(scenario, name, path, text + "a"))
    body = push_accepted(client, build_operation(scenario, name, path, text))

    assert f"at most {limit} " in error["fields"][format_path(path)]
    assert text in str(body)


@pytest.mark.parametrize(
    ("name", "path", "limit"), list_limited_fields(OPERATION_SCHEMAS, "maxItems")
)
def test_operation_with_too_many_items_is_rejected(scenario, name, path, limit):
    operation = OPERATION_CASES[name].build_operation(scenario.records["agent"])
    items = reduce(getitem, path, operation) * (limit + 1)

    error = push_rejected(
        scenario.clients["agent"], replace_value(operation, path, items)
    )

    assert f"at most {limit} " in error["fields"][format_path(path)]


@pytest.mark.parametrize(
    ("route", "path", "limit"),
    list_limited_fields(ROUTE_BODY_SCHEMAS, "maxLength")
    + list_limited_fields(ROUTE_BODY_SCHEMAS, "maxItems"),
)
def test_route_rejects_a_value_past_its_limit(scenario, route, path, limit):
    request = build_request(scenario, route)
    valid_value = reduce(getitem, path, request["json"]) or "a"
    request["json"] = replace_value(
        request["json"], path, valid_value[:1] * (limit + 1)
    )
    caller = "hold_link" if ROUTE_CASES[route].rule == HOLD_LINK else "manager"

    response = scenario.clients[caller].open(**request)

    assert response.status_code == 422
    assert list(response.json["fields"]) == [format_path(path)]
