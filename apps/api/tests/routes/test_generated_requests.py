"""No input causes a server error. FUZZ_SEED and FUZZ_EXAMPLE_COUNT widen the search."""

import os

import pytest
from hypothesis import HealthCheck, given, seed, settings

from sheave.signing.schemas import LinkApproval, LinkDecline
from tests.routes.examples import EXAMPLES, get_permitted_client
from tests.routes.operations import OPERATIONS, Operation, iterate_locations
from tests.routes.placeholders import fill_placeholders, format_location, replace_value
from tests.routes.strategies import (
    BOUNDARY_DATES,
    BOUNDARY_TIMESTAMPS,
    build_request_strategy,
)
from tests.support.images import create_signature_png

SEED = int(os.environ.get("FUZZ_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "20"))


def has_free_input(operation):
    """Return False if every input is a UUID in the path."""
    parts = operation.schema["properties"]
    path_schemas = parts.get("path", {}).get("properties", {}).values()
    has_path_input = any(schema.get("format") != "uuid" for schema in path_schemas)
    return "body" in parts or "query" in parts or has_path_input


@pytest.fixture
def check_generated_requests(firm, restore_tables):
    def check_operation(operation, example):
        user_client = get_permitted_client(operation, firm)
        statuses = set()

        @seed(SEED)
        @settings(
            max_examples=EXAMPLE_COUNT,
            database=None,
            deadline=None,
            suppress_health_check=[HealthCheck.too_slow],
        )
        @given(build_request_strategy(operation, example, firm))
        def check_request(request):
            restore_tables()

            response = operation.send_request(user_client, request)

            statuses.add(response.status_code)
            assert not response.is_server_error
            if response.is_success and operation.method != "GET":
                # A stored value must not break a later read either.
                assert not firm.clients["technician"].get("/sync").is_server_error

        check_request()
        assert min(statuses) < 300, f"no generated request succeeded: {statuses}"

    return check_operation


@pytest.mark.parametrize(
    "operation", list(filter(has_free_input, OPERATIONS)), ids=lambda value: value.id
)
def test_operation_never_returns_5xx(check_generated_requests, firm, operation):
    check_generated_requests(operation, fill_placeholders(EXAMPLES[operation.id], firm))


@pytest.mark.parametrize(
    ("action", "form_model"), [("approve", LinkApproval), ("decline", LinkDecline)]
)
def test_signing_form_never_returns_5xx(
    check_generated_requests, firm, action, form_model
):
    operation = Operation(
        id=action,
        method="POST",
        path=f"/sign/{firm.ids['signing_token']}/{action}",
        schema={"properties": {"body": form_model.model_json_schema()}},
        is_multipart=True,
    )
    body = {"signerName": "Priya", "image": create_signature_png(), "reason": "Late"}

    check_generated_requests(operation, {"body": body})


@pytest.mark.parametrize(
    ("operation", "location", "values"),
    [
        pytest.param(
            operation,
            location,
            values,
            id=f"{operation.id}-{format_location(location)}",
        )
        for operation in OPERATIONS
        for format_name, values in [
            ("date", BOUNDARY_DATES),
            ("date-time", BOUNDARY_TIMESTAMPS),
        ]
        for location in iterate_locations(operation.schema, format_name)
    ],
)
def test_boundary_date_is_accepted_or_refused(
    firm, restore_tables, operation, location, values
):
    """A short random search can miss these, so each field gets all of them."""
    user_client = get_permitted_client(operation, firm)
    example = {location[0]: {}} | fill_placeholders(EXAMPLES[operation.id], firm)
    for value in values:
        restore_tables()

        response = operation.send_request(
            user_client, replace_value(example, location, value)
        )

        assert response.status_code in (200, 201, 422), value
