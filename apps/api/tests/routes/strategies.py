"""Hypothesis strategies for the requests that an OpenAPI schema describes."""

import json
from datetime import date, datetime, timedelta, timezone

from hypothesis import strategies as st

from tests.routes.operations import resolve_schema
from tests.routes.placeholders import iterate_values, replace_value

UNUSUAL_TEXTS = [
    "",
    " ",
    "\x00",
    "\ud800",
    "a\r\nb",
    "%_\\",
    "İß\u202e😀",
    "=1+1",
    "{{a}}",
]
BOUNDARY_DATES = ["0001-01-01", "1900-01-01", "2200-12-31", "9999-12-31"]
BOUNDARY_TIMESTAMPS = [
    f"{day}T{time}"
    for day in BOUNDARY_DATES
    for time in ("00:00:00+23:59", "23:59:59-23:59")
]
UNUSUAL_EMAILS = ["İ@example.com", "ü@bücher.example.com", "=?utf-8?q?a?=@example.com"]
# Lets an operation meet a job in every state.
JOB_KEYS = ["scheduled_job", "graded_job", "submitted_job", "signed_job", "closed_job"]

malformed_values = st.sampled_from(
    [
        *UNUSUAL_TEXTS,
        None,
        True,
        -1,
        2**31,
        2**64,
        1e308,
        float("nan"),
        [],
        {},
        [None],
        "a" * 4001,
    ]
)
utc_offsets = st.integers(-23, 23).map(lambda hours: timezone(timedelta(hours=hours)))
dates = st.dates(date(1900, 1, 1), date(2200, 12, 31))
timestamps = st.builds(datetime.combine, dates, st.times(), utc_offsets)
STRATEGIES_BY_FORMAT = {
    "date": dates.map(str) | st.sampled_from(BOUNDARY_DATES),
    "date-time": timestamps.map(datetime.isoformat)
    | st.sampled_from(BOUNDARY_TIMESTAMPS),
    "email": st.emails(domains=st.just("example.com"))
    | st.sampled_from(UNUSUAL_EMAILS),
}


def prefer_strategy(usual, rare):
    """Draw from `rare` one time in four, so that most requests pass validation."""
    return st.sampled_from([usual, usual, usual, rare]).flatmap(
        lambda strategy: strategy
    )


def build_request_strategy(operation, example, firm):
    """Vary `example`, mostly keeping its ids, so that requests reach real records."""
    ids = st.sampled_from([firm.ids[key] for key in JOB_KEYS]) | st.uuids().map(str)
    parts = {
        name: build_strategy(schema, example.get(name), ids)
        for name, schema in operation.schema["properties"].items()
    }
    requests = st.fixed_dictionaries(parts)
    return prefer_strategy(requests, requests.flatmap(corrupt_field))


@st.composite
def corrupt_field(draw, request):
    locations = [
        location for location, _ in iterate_values(request) if len(location) > 1
    ]
    if not locations:
        return request
    return replace_value(
        request, draw(st.sampled_from(locations)), draw(malformed_values)
    )


def build_strategy(schema, example, ids):
    """`example` is a value that the server accepts, or None."""
    schema = resolve_schema(schema)
    generated_values = build_generating_strategy(schema, example, ids)
    if example is None or isinstance(example, dict | list):
        return generated_values
    if schema.get("format") == "uuid" or isinstance(example, bytes):
        return prefer_strategy(st.just(example), generated_values)
    return st.just(example) | generated_values


def build_generating_strategy(schema, example, ids):
    match schema:
        case {"anyOf": [first, *others]}:
            return prefer_strategy(
                build_strategy(first, example, ids),
                st.one_of([build_strategy(other, None, ids) for other in others]),
            )
        case {"const": value}:
            return st.just(value)
        case {"enum": values}:
            return st.sampled_from(values)
        case {"type": "null"}:
            return st.none()
        case {"type": "boolean"}:
            return st.booleans()
        case {"type": "integer"}:
            return st.integers(
                int(schema.get("minimum", -(2**64))), int(schema.get("maximum", 2**64))
            )
        case {"type": "number"}:
            return st.floats(schema.get("minimum"), schema.get("maximum"))
        case {"type": "array"}:
            items = build_strategy(
                schema["items"], example[0] if example else None, ids
            )
            return st.lists(items, min_size=schema.get("minItems", 0), max_size=3)
        case {"type": "object"}:
            return build_object_strategy(schema, example or {}, ids)
        case {"format": "uuid"}:
            return ids
        case {"contentSchema": content_schema}:
            return build_strategy(content_schema, None, ids).map(json.dumps)
        case {"type": "string"}:
            return build_string_strategy(schema)
    raise NotImplementedError(f"add a case for schema {schema} to {__name__}")


def build_object_strategy(schema, example, ids):
    if "properties" not in schema:
        keys = build_strategy(
            schema.get("propertyNames", {"type": "string"}), None, ids
        )
        values = build_strategy(schema["additionalProperties"], None, ids)
        return st.dictionaries(keys, values, max_size=3)

    required, optional = {}, {}
    for name, child in schema["properties"].items():
        fields = required if name in schema.get("required", []) else optional
        fields[name] = build_strategy(child, example.get(name), ids)
    return st.fixed_dictionaries(required, optional=optional)


def build_string_strategy(schema):
    if "contentMediaType" in schema:
        return st.binary()
    if "format" in schema:
        return STRATEGIES_BY_FORMAT[schema["format"]]
    if "pattern" in schema:
        return st.from_regex(schema["pattern"])
    max_length = schema.get("maxLength", 5000)
    return st.text(max_size=max_length) | st.sampled_from(
        [*UNUSUAL_TEXTS, "😀" * max_length]
    )
