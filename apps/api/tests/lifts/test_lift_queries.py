from datetime import UTC, date, datetime

import pytest

from tests.support.firm_factory import FirmFactory
from tests.support.responses import get_error, get_item_values


def test_list_lifts_excludes_archived_lifts(factory, technician_client, clock):
    factory.create_lift(archived_at=clock.time)

    assert get_item_values(technician_client.get("/lifts"), "name") == []


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        ("goods", ["Goods Lift"]),
        ("CALDER", ["Bed Lift"]),
        ("wharf goods", ["Goods Lift"]),
        ("%", []),
        ("_", []),
        ("/", []),
    ],
)
def test_list_lifts_searches_lift_and_building_names(
    factory, technician_client, search, expected_names
):
    factory.create_lift(
        factory.create_building(name="Tanner Wharf").id, name="Goods Lift"
    )
    factory.create_lift(
        factory.create_building(name="Calder House").id, name="Bed Lift"
    )

    response = technician_client.get("/lifts", params={"search": search})

    assert get_item_values(response, "name") == expected_names


def test_list_lifts_filters_by_compliance_status(factory, technician_client):
    factory.create_lift(name="Overdue lift", next_due_at=date(2027, 1, 1))
    factory.create_lift(name="Compliant lift", next_due_at=date(2027, 6, 1))

    response = technician_client.get("/lifts?complianceStatus=overdue")

    assert get_item_values(response, "name") == ["Overdue lift"]


def test_compliance_status_uses_firm_time_zone(client, clock):
    clock.time = datetime(2027, 1, 8, 11, 30, tzinfo=UTC)
    factory = FirmFactory(client, time_zone="Pacific/Auckland")
    factory.create_lift(next_due_at=date(2027, 1, 8))

    response = factory.create_client().get("/lifts")

    assert get_item_values(response, "complianceStatus") == ["overdue"]


def test_get_lift_by_code_accepts_qr_token(technician_client, lift):
    response = technician_client.get(f"/lifts/by-qr/{lift.qr_token}")

    assert response.json()["id"] == str(lift.id)


def test_get_lift_by_code_accepts_typed_short_code(factory, technician_client):
    lift = factory.create_lift(short_code="7K3M01XD")

    assert technician_client.get("/lifts/by-qr/7k3m-olxd").json()["id"] == str(lift.id)


def test_get_lift_by_code_returns_404_for_other_firm(
    other_firm_factory, technician_client
):
    lift = other_firm_factory.create_lift()

    response = technician_client.get(f"/lifts/by-qr/{lift.qr_token}")

    assert response.status_code == 404
    assert response.json()["message"] == "Lift not in your firm's registry."


def test_get_lift_by_code_rejects_null_character(technician_client):
    response = technician_client.get("/lifts/by-qr/a%00b")

    assert get_error(response) == (422, "invalid_input")
