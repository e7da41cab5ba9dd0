"""The operations in the OpenAPI document, and how to send a request to one."""

import json
from dataclasses import dataclass
from urllib.parse import quote

from sheave.main import create_unconfigured_app

# The source of openapi.json, so that a route is covered before that is regenerated.
DOCUMENT = create_unconfigured_app().openapi()


@dataclass(frozen=True)
class Operation:
    """`schema` describes a request: an object with `path`, `query` and `body`."""

    id: str
    method: str
    path: str
    schema: dict
    is_multipart: bool

    def send_request(self, client, request):
        path_values = {
            name: quote(str(value), safe="", errors="replace")
            for name, value in request.get("path", {}).items()
        }
        return client.request(
            self.method,
            self.path.format(**path_values),
            params=encode_fields(request.get("query", {})),
            **self._encode_body(request.get("body")),
        )

    def _encode_body(self, body):
        if body is None:
            return {}
        if not self.is_multipart:
            # The client's own encoder refuses NaN and unpaired surrogates.
            headers = {"Content-Type": "application/json"}
            return {"content": json.dumps(body), "headers": headers}
        files = {
            name: value for name, value in body.items() if isinstance(value, bytes)
        }
        fields = {name: value for name, value in body.items() if name not in files}
        return {"files": files, "data": encode_fields(fields)}


def encode_fields(fields):
    def encode_value(value):
        if isinstance(value, list):
            return [encode_value(item) for item in value]
        return str(value).encode(errors="replace").decode()

    return {
        name: encode_value(value) for name, value in fields.items() if value is not None
    }


def resolve_schema(schema):
    if "$ref" not in schema:
        return schema
    return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]


def iterate_locations(schema, format_name, location=()):
    """Yield the keys that lead to each value of a format, with 0 as an array index."""
    schema = resolve_schema(schema)
    if schema.get("format") == format_name:
        yield location
    for alternative in schema.get("anyOf", []):
        yield from iterate_locations(alternative, format_name, location)
    for name, child in schema.get("properties", {}).items():
        yield from iterate_locations(child, format_name, (*location, name))
    if "items" in schema:
        yield from iterate_locations(schema["items"], format_name, (*location, 0))


def parse_operation(method, path, definition):
    parts = {}
    for parameter in definition.get("parameters", []):
        part = parts.setdefault(
            parameter["in"], {"type": "object", "properties": {}, "required": []}
        )
        part["properties"][parameter["name"]] = parameter["schema"]
        if parameter["required"]:
            part["required"].append(parameter["name"])
    content = definition.get("requestBody", {}).get("content", {})
    for media_type in content.values():
        parts["body"] = media_type["schema"]
    return Operation(
        id=definition["operationId"],
        method=method.upper(),
        path=path,
        schema={"type": "object", "properties": parts},
        is_multipart="multipart/form-data" in content,
    )


OPERATIONS = [
    parse_operation(method, path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
