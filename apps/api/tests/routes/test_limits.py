"""The limits on text, lists and dates. Upload limits are tested with their features."""

import pytest

from tests.routes.examples import EXAMPLES, get_permitted_client
from tests.routes.operations import OPERATIONS
from tests.routes.placeholders import fill_placeholders
from tests.support.responses import get_error

ITEM = {"section": "Car", "text": "Alarm works"}
parametrize_limits = pytest.mark.parametrize(
    ("operation_id", "field_name", "unit", "limit"),
    [
        ("create_building", "name", "é", 200),
        ("create_contact", "name", "é", 200),
        ("create_invitation", "displayName", "é", 200),
        ("create_lift", "name", "é", 200),
        ("create_template", "name", "é", 200),
        ("update_firm", "name", "é", 200),
        ("update_profile", "displayName", "é", 200),
        ("upload_signature", "signerName", "é", 200),
        ("create_building", "accessNotes", "é", 4000),
        ("create_job", "instructions", "é", 4000),
        ("create_ticket", "body", "é", 4000),
        ("create_ticket_message", "text", "é", 4000),
        ("resolve_defect", "note", "é", 4000),
        ("save_result", "note", "é", 4000),
        ("submit_job", "technicianNotes", "é", 4000),
        ("change_password", "newPassword", "é", 128),
        ("create_template", "items", [ITEM], 500),
        ("update_template", "items", [ITEM], 500),
    ],
)


def send_field(firm, operation_id, field_name, value):
    [operation] = [
        operation for operation in OPERATIONS if operation.id == operation_id
    ]
    request = fill_placeholders(EXAMPLES[operation_id], firm)
    body = request.get("body", {}) | {field_name: value}
    return operation.send_request(
        get_permitted_client(operation, firm), request | {"body": body}
    )


@parametrize_limits
def test_value_at_limit_is_accepted(firm, operation_id, field_name, unit, limit):
    assert send_field(firm, operation_id, field_name, unit * limit).is_success


@parametrize_limits
def test_value_over_limit_returns_422_naming_limit(
    firm, operation_id, field_name, unit, limit
):
    response = send_field(firm, operation_id, field_name, unit * (limit + 1))

    assert get_error(response) == (422, "invalid_input")
    assert f"at most {limit} " in response.json()["details"]["fields"][field_name]


@pytest.mark.parametrize(
    "timestamp", ["1900-01-01T00:00:00+01:00", "2200-12-31T23:59:59-01:00"]
)
def test_timestamp_outside_year_range_in_utc_returns_422(firm, timestamp):
    response = send_field(firm, "save_result", "updatedAt", timestamp)

    assert get_error(response) == (422, "invalid_input")
