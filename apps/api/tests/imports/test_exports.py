from datetime import UTC, date, datetime
from uuid import uuid4

import pytest
from hypothesis import given, strategies

from sheave.exports import streaming
from sheave.lift_imports.escaping import escape_text, unescape_text
from sheave.models import Defect, LiftType, Role, Severity
from tests.support.import_steps import (
    get_counts,
    get_export,
    import_file,
    list_export_rows,
)

EXPORT_NAMES = ["lifts", "jobs", "defects"]
FOUND_AT = datetime(2026, 7, 1, 9, tzinfo=UTC)


def create_defect(factory, **values):
    job = factory.create_job()
    return factory.create_record(
        Defect,
        lift_id=job.lift_id,
        item_id=uuid4(),
        item_text="Brake holds",
        severity=Severity.REPAIR_SOON,
        note="Lining is worn",
        photo_ids=[],
        first_job_id=job.id,
        first_found_at=FOUND_AT,
        last_job_id=job.id,
        last_found_at=FOUND_AT,
        **values,
    )


@pytest.mark.parametrize("name", EXPORT_NAMES)
def test_file_name_has_date(admin_client, name):
    assert get_export(admin_client, name)["fileName"] == f"sheave-{name}-2027-01-08.csv"


def test_content_starts_with_byte_order_mark(admin_client):
    assert get_export(admin_client, "lifts")["content"].startswith('\ufeff"Lift",')


@pytest.mark.parametrize("name", EXPORT_NAMES)
def test_export_omits_other_firms(admin_client, other_firm_factory, name):
    create_defect(other_firm_factory)

    assert list_export_rows(admin_client, name) == []


@pytest.mark.parametrize(
    "text",
    [
        "=1+1",
        "+44 113",
        "-A1",
        "@SUM(A1)",
        "\uff1d1",
        " =1",
        "\t1",
        "007",
        "1E5",
        "3/4",
    ],
)
def test_text_that_excel_would_interpret_is_escaped(factory, admin_client, text):
    factory.create_job(instructions=text)

    [row] = list_export_rows(admin_client, "jobs")

    assert row["Instructions"] == f"'{text}"


@given(strategies.text("'=+-@ 01E/a\t"))
def test_unescape_reverses_escape(text):
    assert unescape_text(escape_text(text)) == text


@pytest.mark.parametrize(
    "name", ['=HYPERLINK("x";"y")', "'=1", "'t Hoekje", "-", "01", "Žižkov 電梯"]
)
def test_lift_export_recreates_registry(
    factory, admin_client, other_firm_factory, name
):
    building = factory.create_building(name=name)
    factory.create_contact(building.id, phone="+44 113 496 0000")
    factory.create_lift(
        building.id,
        name=name,
        type=LiftType.MRL,
        registration_number="00417",
        floors_served=8,
        next_due_at=date(2027, 3, 4),
    )
    other_client = other_firm_factory.create_client(role=Role.ADMIN)
    content = get_export(admin_client, "lifts")["content"]

    import_file(other_client, content.encode())

    assert get_export(other_client, "lifts")["content"] == content


def test_lift_export_of_duplicates_imports_back_unchanged(
    factory, admin_client, lift, contact
):
    factory.create_lift(lift.building_id, floors_served=3)
    factory.create_lift(lift.building_id, floors_served=3, manufacturer="Otis")
    factory.create_lift()
    factory.create_contact(lift.building_id, name="Front desk")
    content = get_export(admin_client, "lifts")["content"]

    summary = import_file(admin_client, content.encode())

    assert get_counts(summary, "lifts") == (0, 0, 4)
    assert get_counts(summary, "contacts") == (0, 0, 1)


def test_lift_export_has_contact_who_signed_last(factory, admin_client, contact, clock):
    factory.create_contact(
        contact.building_id, name="Zoe Hart", last_signed_at=clock.time
    )

    [row] = list_export_rows(admin_client, "lifts")

    assert row["Contact name"] == "Zoe Hart"


def test_export_continues_across_batches(factory, admin_client, monkeypatch):
    monkeypatch.setattr(streaming, "BATCH_SIZE", 2)
    building = factory.create_building()
    for name in "DBABC":
        factory.create_lift(building.id, name=name)

    rows = list_export_rows(admin_client, "lifts")

    assert [row["Lift"] for row in rows] == ["A", "B", "B", "C", "D"]


def test_job_export_names_technician_and_signer(admin_client, signed_job):
    [row] = list_export_rows(admin_client, "jobs")

    assert (row["Technician"], row["Signed by"]) == ("Tom Okafor", "Priya Nair")


def test_job_times_are_in_firm_time_zone(factory, admin_client):
    factory.create_job(scheduled_at=datetime(2027, 6, 30, 23, 30, tzinfo=UTC))

    [row] = list_export_rows(admin_client, "jobs")

    assert row["Scheduled"] == "2027-07-01 00:30"


def test_job_date_range_is_inclusive(factory, admin_client):
    for day in [1, 2, 3, 4]:
        factory.create_job(scheduled_at=datetime(2027, 2, day, 9, tzinfo=UTC))

    rows = list_export_rows(
        admin_client, "jobs", dateFrom="2027-02-02", dateTo="2027-02-03"
    )

    assert [row["Job number"] for row in rows] == ["1002", "1003"]


def test_reversed_date_range_is_refused(admin_client):
    params = {"dateFrom": "2027-02-03", "dateTo": "2027-02-02"}

    assert admin_client.get("/exports/jobs", params=params).status_code == 422


def test_defect_export_describes_finding_and_resolution(factory, admin_client):
    create_defect(
        factory,
        resolved_at=datetime(2026, 12, 1, 14, tzinfo=UTC),
        resolved_by_uid=admin_client.user.id,
        resolved_job_id=factory.create_job().id,
        resolution_note="Relined",
    )

    assert list_export_rows(admin_client, "defects") == [
        {
            "Lift": "Passenger Lift 2",
            "Registration number": "",
            "Building": "Calder House",
            "Address": "14 Canal Street, Leeds",
            "Check": "Brake holds",
            "Severity": "Repair soon",
            "Status": "Resolved",
            "Note": "Lining is worn",
            "Times found": "1",
            "First found": "2026-07-01 10:00",
            "First found on job": "1002",
            "Last found": "2026-07-01 10:00",
            "Resolved": "2026-12-01 14:00",
            "Resolved by": "Ruth Adeyemi",
            "Resolved on job": "1001",
            "Resolution note": "Relined",
        }
    ]


def test_defect_export_omits_retracted_defect(factory, admin_client, clock):
    create_defect(factory, archived_at=clock.time)

    assert list_export_rows(admin_client, "defects") == []


def test_defects_found_together_continue_across_batches(
    factory, admin_client, monkeypatch
):
    monkeypatch.setattr(streaming, "BATCH_SIZE", 2)
    for _ in range(3):
        create_defect(factory)

    assert len(list_export_rows(admin_client, "defects")) == 3
