from datetime import date
from uuid import uuid4

import pytest

from tests.support.firm_factory import DEFAULT_ITEMS
from tests.support.lift_visits import LiftVisits
from tests.support.responses import get_error, get_item_values


@pytest.fixture
def defective_lifts(factory, clock, technician_client, admin_client):
    """Lifts by name, each with one defect, from the oldest defect to the newest."""
    severities = {
        "North": "monitor",
        "South": "repair_soon",
        "East": "unsafe",
        "West": "repair_soon",
    }
    lifts = {name: factory.create_lift(name=name) for name in severities}
    for name, lift in lifts.items():
        visits = LiftVisits(factory, clock, lift, technician_client, admin_client)
        visits.submit_visit(severities[name], leftInService=name != "West")
    return lifts


@pytest.fixture
def certified_lifts(factory):
    """Lifts named after their expiry dates. Today is 2027-01-08."""
    factory.create_lift(name="No certificate")
    for name in ("2027-01-07", "2027-01-08", "2027-02-07", "2027-02-08"):
        factory.create_lift(name=name, certificate_expires_at=date.fromisoformat(name))


def post_repair_job(client, defect, **body):
    return client.post(f"/defects/{defect['id']}/repair-job", json=body)


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("", ["East", "South", "West", "North"]),
        ("severity=repair_soon", ["South", "West"]),
        ("search=silent+calder+nor", ["North"]),
        ("liftId={South.id}", ["South"]),
        ("buildingId={West.building_id}", ["West"]),
    ],
)
def test_list_is_filtered_and_sorted_by_severity_then_age(
    admin_client, defective_lifts, query, expected_names
):
    response = admin_client.get("/defects?" + query.format(**defective_lifts))

    assert get_item_values(response, "liftName") == expected_names


@pytest.mark.parametrize(
    ("flag", "expected_name"), [("out_of_service", "West"), ("unsafe_defect", "East")]
)
def test_lifts_are_filtered_by_flag(admin_client, defective_lifts, flag, expected_name):
    response = admin_client.get("/lifts", params={"flag": flag})

    assert get_item_values(response, "name") == [expected_name]


@pytest.mark.parametrize(
    ("flag", "expected_names"),
    [
        ("certificate_expired", ["2027-01-07"]),
        ("certificate_expiring", ["2027-01-08", "2027-02-07"]),
    ],
)
def test_lifts_are_filtered_by_certificate(
    admin_client, certified_lifts, flag, expected_names
):
    response = admin_client.get("/lifts", params={"flag": flag})

    assert sorted(get_item_values(response, "name")) == expected_names


def test_dashboard_reports_safety_metrics(
    admin_client, defective_lifts, certified_lifts
):
    assert admin_client.get("/dashboard").json()["safety"] == {
        "outOfService": {"count": 1, "earliestAt": "2027-01-08T10:04:00Z"},
        "unsafeDefects": {"count": 1, "earliestAt": "2027-01-08T10:03:00Z"},
        "certificateExpired": {"count": 1, "earliestAt": "2027-01-07"},
        "certificateExpiring": {"count": 2, "earliestAt": "2027-01-08"},
    }


def test_dashboard_counts_open_defects_of_unarchived_lifts(
    factory, admin_client, clock, defective_lifts
):
    factory.update_record(defective_lifts["North"], archived_at=clock.time)

    assert admin_client.get("/dashboard").json()["counts"]["openDefects"] == 3


def test_any_technician_reads_findings_newest_first(visits, factory, defect):
    visits.submit_visit("monitor")

    findings = (
        factory.create_client().get(f"/defects/{defect['id']}").json()["findings"]
    )

    assert [(finding["jobNumber"], finding["severity"]) for finding in findings] == [
        (1002, "monitor"),
        (1001, "repair_soon"),
    ]


def test_resolution_records_admin_and_note(visits, defect):
    resolved = visits.post_resolution(defect["id"], "New siren.").json()

    assert (resolved["resolvedByName"], resolved["resolutionNote"]) == (
        "Ruth Adeyemi",
        "New siren.",
    )


def test_resolution_clears_unsafe_flag(visits, unsafe_defect):
    visits.post_resolution(unsafe_defect["id"])

    assert not visits.get_lift()["hasUnsafeDefect"]


def test_resolution_does_not_end_outage(visits, unsafe_defect):
    visits.post_resolution(unsafe_defect["id"]).raise_for_status()

    assert not visits.is_in_service()


def test_resolution_requires_note(visits, defect):
    response = visits.post_resolution(defect["id"], " ")

    assert get_error(response) == (422, "invalid_input")


def test_repeated_resolution_changes_nothing(visits, defect):
    expected_defect = visits.post_resolution(defect["id"]).raise_for_status().json()

    assert visits.post_resolution(defect["id"]).json() == expected_defect


def test_second_note_is_refused_instead_of_dropped(visits, defect):
    visits.post_resolution(defect["id"], "New siren.")

    response = visits.post_resolution(defect["id"], "New battery.")

    assert get_error(response) == (409, "defect_resolved")


def test_repair_job_carries_defect(admin_client, defect):
    job = post_repair_job(admin_client, defect).json()

    assert (job["type"], job["defectId"], job["instructions"]) == (
        "repair",
        defect["id"],
        'Fix the failed check "Alarm works". Silent',
    )


def test_repair_job_prefers_repair_template(factory, admin_client, defect):
    factory.create_template(name="Alarm test", items=DEFAULT_ITEMS[:1])
    template = factory.create_template(name="Repair or call-out")

    assert post_repair_job(admin_client, defect).json()["templateId"] == str(
        template.id
    )


def test_instructions_stay_within_note_limit(visits, admin_client):
    job = post_repair_job(admin_client, visits.open_defect(note="x" * 4000)).json()

    assert len(job["instructions"]) == 4000


def test_second_request_returns_unclosed_repair_job(admin_client, defect):
    job = post_repair_job(admin_client, defect).json()

    assert post_repair_job(admin_client, defect).json()["id"] == job["id"]


def test_repeated_request_succeeds_after_resolution(visits, admin_client, defect):
    job_id = str(uuid4())
    post_repair_job(admin_client, defect, id=job_id)
    visits.post_resolution(defect["id"])

    assert post_repair_job(admin_client, defect, id=job_id).json()["id"] == job_id


def test_defect_shows_repair_job(visits, admin_client, technician_client, defect):
    post_repair_job(admin_client, defect, assigneeUid=str(technician_client.user.id))

    job = visits.get_defect()["repairJob"]

    assert (job["jobNumber"], job["assigneeName"]) == (1002, "Tom Okafor")


def test_defect_omits_deleted_repair_job(visits, admin_client, defect):
    admin_client.delete(f"/jobs/{post_repair_job(admin_client, defect).json()['id']}")

    assert visits.get_defect()["repairJob"] is None


def test_resolved_defect_gets_no_repair_job(visits, admin_client, defect):
    visits.post_resolution(defect["id"])

    assert get_error(post_repair_job(admin_client, defect)) == (409, "defect_resolved")
