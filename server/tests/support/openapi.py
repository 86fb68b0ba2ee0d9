"""The committed OpenAPI document."""

import json
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]
OPENAPI_DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
SCHEMAS = OPENAPI_DOCUMENT["components"]["schemas"]
ROUTE_DEFINITIONS = {
    f"{method.upper()} {path}": definition
    for path, definitions in OPENAPI_DOCUMENT["paths"].items()
    for method, definition in definitions.items()
}


def resolve_schema(schema):
    while "$ref" in schema:
        schema = SCHEMAS[schema["$ref"].rpartition("/")[2]]
    return schema


def walk_schema(schema, path=()):
    """Yield the path and schema of each value in `schema`. A list item has key 0."""
    schema = resolve_schema(schema)
    yield path, schema
    for alternative in schema.get("anyOf", []):
        yield from walk_schema(alternative, path)
    for name, property_schema in schema.get("properties", {}).items():
        yield from walk_schema(property_schema, (*path, name))
    if "items" in schema:
        yield from walk_schema(schema["items"], (*path, 0))


def list_operation_schemas():
    """Yield a name such as `photos.create`, with the schema of that operation."""
    for schema in map(resolve_schema, SCHEMAS["SyncOperation"]["anyOf"]):
        table, op = schema["properties"]["table"], schema["properties"]["op"]
        for op_name in op.get("enum") or [op["const"]]:
            yield f"{table['const']}.{op_name}", schema


OPERATION_SCHEMAS = dict(list_operation_schemas())
