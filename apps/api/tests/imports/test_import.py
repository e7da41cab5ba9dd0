import pytest
import sqlalchemy as sa

from sheave.errors import ServiceUnavailableError
from sheave.lift_imports import persistence
from sheave.models import Building, Lift, ManagerContact
from tests.support.admin_steps import get_lift
from tests.support.import_steps import (
    build_csv,
    get_counts,
    import_file,
    post_import,
    preview_file,
)
from tests.support.responses import get_error, get_item_values
from tests.support.visit_steps import pull_changes

CONTACT_CELLS = {
    "Contact name": "Priya Nair",
    "Contact e-mail": "Priya.Nair@example.com",
}
OPTIONAL_CELLS = CONTACT_CELLS | {
    "Manufacturer": "Otis",
    "Floors": 8,
    "Registration number": "00417",
    "Last inspection": "2026-11-02",
    "Next due": "2027-02-02",
    "Certificate expiry": "2027-05-02",
    "Contact phone": "+44 113 496 0000",
}


def list_lift_values(client, field_name):
    return get_item_values(client.get("/lifts"), field_name)


def list_problem_messages(client, content):
    return [problem["message"] for problem in preview_file(client, content)["problems"]]


def test_import_stores_every_lift_field(admin_client):
    expected_values = {
        "name": "Passenger Lift 2",
        "type": "traction",
        "manufacturer": "Otis",
        "floorsServed": 8,
        "registrationNumber": "00417",
        "lastInspectionAt": "2026-11-02",
        "nextDueAt": "2027-02-02",
        "certificateExpiresAt": "2027-05-02",
    }

    import_file(admin_client, build_csv(OPTIONAL_CELLS))

    [lift] = admin_client.get("/lifts").json()["items"]
    assert {name: lift[name] for name in expected_values} == expected_values


def test_rows_of_one_building_share_its_contact(factory, admin_client):
    import_file(admin_client, build_csv(CONTACT_CELLS, OPTIONAL_CELLS | {"Lift": "3"}))

    [contact] = factory.list_records(ManagerContact)
    assert (contact.name, contact.email, contact.phone) == (
        "Priya Nair",
        "priya.nair@example.com",
        "+44 113 496 0000",
    )


def test_incremental_pull_has_new_and_updated_lifts(
    admin_client, technician_client, lift
):
    cursor = pull_changes(technician_client)["cursor"]

    import_file(admin_client, build_csv({"Floors": 9}, {"Lift": "Lift 3"}))

    changes = pull_changes(technician_client, cursor)
    assert {lift["name"] for lift in changes["lifts"]} == {"Passenger Lift 2", "Lift 3"}


@pytest.mark.parametrize("record_kind", ["lifts", "buildings", "contacts"])
def test_second_import_changes_nothing(admin_client, record_kind):
    import_file(admin_client, build_csv(OPTIONAL_CELLS))

    summary = import_file(admin_client, build_csv(OPTIONAL_CELLS))

    assert get_counts(summary, record_kind) == (0, 0, 1)


@pytest.mark.parametrize("text", ["", "N/A", "-"])
def test_empty_cell_erases_nothing(admin_client, text):
    import_file(admin_client, build_csv(OPTIONAL_CELLS))
    [lift] = admin_client.get("/lifts").json()["items"]

    import_file(
        admin_client, build_csv(dict.fromkeys(OPTIONAL_CELLS, text) | {"Floors": 9})
    )

    assert get_lift(admin_client, lift["id"]) == lift | {"floorsServed": 9}


def test_matching_ignores_case_and_spacing(admin_client, lift):
    content = build_csv({"Lift": "passenger  lift 2", "Building": " CALDER HOUSE"})

    assert get_counts(import_file(admin_client, content), "lifts") == (0, 0, 1)


def test_matching_ignores_style_of_apostrophes_and_dashes(admin_client):
    import_file(admin_client, build_csv({"Building": "St Anne's", "Lift": "A - Goods"}))
    content = build_csv({"Building": "St Anne’s", "Lift": "A – Goods"})

    assert get_counts(import_file(admin_client, content), "lifts") == (0, 0, 1)


def test_same_name_at_other_address_is_new_building(admin_client, lift):
    summary = import_file(admin_client, build_csv({"Address": "3 Mill Lane, York"}))

    assert get_counts(summary, "buildings") == (1, 0, 0)


def test_registration_number_matches_renamed_lift(factory, admin_client):
    factory.create_lift(registration_number="LS1")

    import_file(
        admin_client, build_csv({"Lift": "Car A", "Registration number": "ls1"})
    )

    assert list_lift_values(admin_client, "name") == ["Car A"]


def test_name_matches_lift_without_registration_number(admin_client, lift):
    import_file(admin_client, build_csv({"Registration number": "LS1"}))

    assert list_lift_values(admin_client, "registrationNumber") == ["LS1"]


def test_registration_numbers_distinguish_namesakes(factory, admin_client):
    factory.create_lift(registration_number="LS1")
    content = build_csv({"Registration number": "LS2"}, {"Registration number": "LS1"})

    assert get_counts(import_file(admin_client, content), "lifts") == (1, 0, 1)


def test_other_registration_number_under_same_name_is_problem(factory, admin_client):
    factory.create_lift(registration_number="LS1")

    [message] = list_problem_messages(
        admin_client, build_csv({"Registration number": "LS2"})
    )

    assert message.startswith("Your lift of this name is registered as LS1.")


def test_duplicate_row_is_problem(admin_client):
    messages = list_problem_messages(admin_client, build_csv({}, {"Floors": 4}))

    assert messages == ["This lift is also on row 2."]


def test_change_to_one_of_two_matching_lifts_is_problem(factory, admin_client, lift):
    factory.create_lift(lift.building_id)

    [message] = list_problem_messages(admin_client, build_csv({"Floors": 4}))

    assert message.startswith("2 of your lifts match this row.")


def test_contradictory_contact_is_problem(admin_client):
    content = build_csv(
        CONTACT_CELLS, CONTACT_CELLS | {"Lift": "3", "Contact name": "Sam"}
    )

    assert list_problem_messages(admin_client, content) == [
        "An earlier row has “Priya Nair” for this contact."
    ]


def test_contact_is_updated_by_email(factory, admin_client, contact):
    import_file(admin_client, build_csv(CONTACT_CELLS | {"Contact phone": "0113 496"}))

    [stored_contact] = factory.list_records(ManagerContact)
    assert (stored_contact.id, stored_contact.phone) == (contact.id, "0113 496")


def test_other_firms_lift_is_not_matched(admin_client, other_firm_factory):
    other_firm_factory.create_lift()

    assert get_counts(import_file(admin_client, build_csv({})), "lifts") == (1, 0, 0)


def test_deleted_lift_is_not_matched(admin_client, lift):
    admin_client.delete(f"/lifts/{lift.id}").raise_for_status()

    assert get_counts(import_file(admin_client, build_csv({})), "lifts") == (1, 0, 0)


def test_one_column_fills_two_fields(admin_client):
    import_file(
        admin_client, build_csv({"Lift": "LS1"}), columns={"registration_number": 0}
    )

    [lift] = admin_client.get("/lifts").json()["items"]
    assert (lift["name"], lift["registrationNumber"]) == ("LS1", "LS1")


def test_null_column_leaves_field_out(admin_client):
    import_file(admin_client, build_csv({"Floors": 4}), columns={"floors": None})

    assert list_lift_values(admin_client, "floorsServed") == [None]


def test_lift_types_are_mapped_or_skipped(admin_client):
    content = build_csv({"Type": "Screw"}, {"Lift": "E1", "Type": "Escalator"})

    import_file(
        admin_client, content, liftTypes={"Screw": "platform", "Escalator": "skip"}
    )

    assert list_lift_values(admin_client, "type") == ["platform"]


@pytest.mark.parametrize(
    "content",
    [
        b"Lift,Building\n1,Calder House",
        build_csv({"Type": "Roped hydraulic"}),
        build_csv({"Next due": "03/04/2027"}),
    ],
    ids=["columns", "lift types", "date order"],
)
def test_open_question_refuses_import(admin_client, content):
    response = post_import(admin_client, content, skipProblems=True)

    assert get_error(response) == (422, "import_incomplete")


def test_problem_refuses_whole_import(factory, admin_client):
    response = post_import(admin_client, build_csv({}, {"Lift": "3", "Floors": "x"}))

    assert get_error(response) == (422, "import_has_problems")
    assert factory.list_records(Lift) == []


def test_skip_problems_leaves_out_invalid_row(admin_client):
    import_file(
        admin_client, build_csv({"Floors": "x"}, {"Lift": "3"}), skipProblems=True
    )

    assert list_lift_values(admin_client, "name") == ["3"]


def test_skip_problems_keeps_lift_of_invalid_contact(admin_client):
    content = build_csv({"Contact e-mail": "priya@"})

    summary = import_file(admin_client, content, skipProblems=True)

    assert (summary["lifts"]["newCount"], summary["contacts"]["newCount"]) == (1, 0)


def test_failed_write_rolls_back_import(factory, admin_client, monkeypatch):
    save_records = persistence.save_records

    async def fail_on_contacts(context, model, changes, **values):
        if model is ManagerContact:
            raise ServiceUnavailableError
        await save_records(context, model, changes, **values)

    monkeypatch.setattr(persistence, "save_records", fail_on_contacts)

    response = post_import(admin_client, build_csv(CONTACT_CELLS))

    assert (response.status_code, factory.list_records(Building)) == (503, [])


def test_large_import_updates_planner_statistics(factory, admin_client):
    async def get_estimated_lift_count(context):
        statement = sa.text("SELECT reltuples FROM pg_class WHERE relname = 'lift'")
        return await context.session.scalar(statement)

    import_file(admin_client, build_csv(*({"Lift": index} for index in range(1000))))

    assert factory.run_write(get_estimated_lift_count) == 1000
