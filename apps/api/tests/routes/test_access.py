"""Calls every operation in the OpenAPI document as callers who must be refused."""

import pytest

from tests.routes.examples import (
    ADMIN_EXAMPLES,
    EXAMPLES,
    OWNER_EXAMPLES,
    PUBLIC_EXAMPLES,
    USER_EXAMPLES,
    get_permitted_client,
)
from tests.routes.operations import OPERATIONS, iterate_locations
from tests.routes.placeholders import (
    fill_placeholders,
    find_placeholders,
    format_location,
    replace_value,
)
from tests.routes.populated_firm import PRIVATE_TEXT
from tests.support.database_rows import read_tables
from tests.support.responses import get_error

PROTECTED_EXAMPLES = USER_EXAMPLES | OWNER_EXAMPLES | ADMIN_EXAMPLES
ID_CASES = [
    pytest.param(
        operation,
        location,
        placeholder,
        id=f"{operation.id}-{format_location(location)}",
    )
    for operation in OPERATIONS
    for location, placeholder in find_placeholders(
        PROTECTED_EXAMPLES.get(operation.id)
    ).items()
]


def parametrize_operations(operation_ids):
    operations = [
        operation for operation in OPERATIONS if operation.id in operation_ids
    ]
    return pytest.mark.parametrize("operation", operations, ids=lambda value: value.id)


@pytest.fixture
def own_request(operation, firm):
    """The example without its filters, which could hide a leak."""
    return fill_placeholders(EXAMPLES[operation.id], firm) | {"query": {}}


def list_referring_rows(tables, firm):
    ids = set(firm.ids.values())
    return [
        row
        for table_name in sorted(tables)
        for row in tables[table_name]
        if ids.intersection(map(str, row.values()))
    ]


def find_leaked_values(response, firm):
    return {
        value for value in (firm.name, *firm.ids.values()) if value in response.text
    }


def test_every_operation_has_example():
    missing_ids = [
        operation.id for operation in OPERATIONS if operation.id not in EXAMPLES
    ]

    assert not missing_ids, (
        f"add a valid request for each of {missing_ids} to tests/routes/examples.py,"
        " in the group of the users who may send it"
    )


def test_every_uuid_field_has_placeholder():
    missing_fields = [
        f"{operation.id}: {format_location(location)}"
        for operation in OPERATIONS
        for location in iterate_locations(operation.schema, "uuid")
        if location not in find_placeholders(EXAMPLES.get(operation.id))
    ]

    assert not missing_fields, (
        f"add an Id, NewId or IgnoredId for each of {missing_fields}"
        " to tests/routes/examples.py"
    )


@parametrize_operations(PUBLIC_EXAMPLES)
def test_public_operation_needs_no_token(client, operation, own_request):
    assert operation.send_request(client, own_request).is_success


@parametrize_operations(PROTECTED_EXAMPLES)
def test_missing_token_returns_401(client, operation, own_request):
    response = operation.send_request(client, own_request)

    assert get_error(response) == (401, "session_expired")


@parametrize_operations(PROTECTED_EXAMPLES)
def test_deactivated_user_gets_403(firm, operation, own_request):
    response = operation.send_request(firm.clients["deactivated_admin"], own_request)

    assert get_error(response) == (403, "account_deactivated")


@parametrize_operations(ADMIN_EXAMPLES)
def test_admin_operation_refuses_technician(firm, operation, own_request):
    response = operation.send_request(firm.clients["technician"], own_request)

    assert get_error(response) == (403, "permission_denied")


@parametrize_operations(OWNER_EXAMPLES)
def test_owner_operation_refuses_other_technician(firm, operation, own_request):
    response = operation.send_request(firm.clients["other_technician"], own_request)

    assert get_error(response) in [(404, "not_found"), (409, "job_not_assigned")]


@parametrize_operations(USER_EXAMPLES)
def test_response_omits_work_of_other_technician(firm, operation, own_request):
    response = operation.send_request(firm.clients["other_technician"], own_request)

    assert PRIVATE_TEXT not in response.raise_for_status().text


@parametrize_operations(PROTECTED_EXAMPLES)
def test_own_ids_succeed_without_reaching_other_firm(
    client, firm, other_firm, initial_tables, operation, own_request
):
    expected_rows = list_referring_rows(initial_tables, other_firm)

    response = operation.send_request(
        get_permitted_client(operation, firm), own_request
    )

    assert response.is_success, response.text
    assert find_leaked_values(response, other_firm) == set()
    assert list_referring_rows(read_tables(client), other_firm) == expected_rows


@pytest.mark.parametrize(
    ("operation", "location", "placeholder"),
    [case for case in ID_CASES if "-query." in case.id],
)
def test_filter_by_own_id_matches_records(
    firm, operation, own_request, location, placeholder
):
    request = replace_value(own_request, location, firm.ids[placeholder.key])

    response = operation.send_request(get_permitted_client(operation, firm), request)

    assert firm.name in response.raise_for_status().text


@pytest.mark.parametrize(("operation", "location", "placeholder"), ID_CASES)
def test_foreign_id_does_not_reach_other_firm(
    client,
    firm,
    other_firm,
    initial_tables,
    operation,
    own_request,
    location,
    placeholder,
):
    expected_rows = list_referring_rows(initial_tables, other_firm)
    foreign_id = other_firm.ids[placeholder.key]
    request = replace_value(own_request, location, foreign_id)

    response = operation.send_request(get_permitted_client(operation, firm), request)

    assert response.status_code == placeholder.foreign_status
    assert find_leaked_values(response, other_firm) <= {foreign_id}
    assert list_referring_rows(read_tables(client), other_firm) == expected_rows


def test_cursor_of_other_firm_pulls_own_snapshot(firm, other_firm):
    cursor = other_firm.clients["technician"].get("/sync").json()["cursor"]

    response = firm.clients["technician"].get("/sync", params={"cursor": cursor})

    assert response.json() == firm.clients["technician"].get("/sync").json()
