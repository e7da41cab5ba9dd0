from uuid import uuid4

import pytest

from tests.support.firm_factory import ALARM_ITEM_ID, BRAKE_ITEM_ID
from tests.support.responses import get_error
from tests.support.visit_steps import (
    pass_all_items,
    post_photo,
    post_submission,
    put_result,
    start_job,
)


@pytest.mark.parametrize(
    ("values", "expected_severity"),
    [
        ({"grade": "fail"}, "repair_soon"),
        ({"grade": "fail", "severity": "monitor"}, "monitor"),
        ({"grade": "pass", "severity": "unsafe"}, None),
    ],
)
def test_only_failed_result_has_severity(
    technician_client, started_job, values, expected_severity
):
    response = put_result(technician_client, started_job.id, **values)

    assert response.json()["severity"] == expected_severity


def test_different_displayed_severity_is_outdated(visits, technician_client):
    job_id = visits.start_job()
    visits.grade_alarm(job_id, "monitor")
    results = [
        {"itemId": ALARM_ITEM_ID, "grade": "fail", "note": "Silent"},
        {"itemId": BRAKE_ITEM_ID, "grade": "pass"},
    ]

    response = post_submission(technician_client, job_id, results=results)

    assert response.json()["details"] == {"itemIds": [ALARM_ITEM_ID]}


def test_submission_opens_defect_before_signature(defect):
    assert (defect["itemText"], defect["note"]) == ("Alarm works", "Silent")


def test_later_failure_continues_defect(visits, defect):
    continued = visits.open_defect(note="Still silent")

    assert (continued["id"], continued["note"], continued["findingCount"]) == (
        defect["id"],
        "Still silent",
        2,
    )


def test_later_failure_does_not_lower_severity(visits, unsafe_defect):
    assert visits.open_defect("repair_soon")["severity"] == "unsafe"


def test_pass_alone_leaves_defect_open(visits, defect):
    visits.submit_visit()

    assert visits.get_defect() == defect


def test_fix_records_who_when_and_which_job(visits, defect):
    visits.submit_visit(fixedDefectIds=[defect["id"]])

    resolved = visits.get_defect("resolved")
    assert (
        resolved["resolvedByName"],
        resolved["resolvedAt"],
        resolved["resolvedJobNumber"],
    ) == ("Tom Okafor", "2027-01-08T10:02:00Z", 1002)


def test_failure_overrides_fix_on_same_sheet(visits, defect):
    assert visits.open_defect(fixedDefectIds=[defect["id"]])["id"] == defect["id"]


def test_failure_after_fix_opens_new_defect(visits, defect):
    visits.submit_visit(fixedDefectIds=[defect["id"]])

    assert visits.open_defect()["id"] != defect["id"]


def test_late_fix_does_not_hide_newer_failure(visits, defect):
    offline_time = visits.advance_clock()
    visits.submit_visit("repair_soon")

    visits.submit_visit(fixedDefectIds=[defect["id"]], submittedAt=offline_time)

    assert visits.get_defect()["id"] == defect["id"]


@pytest.mark.parametrize(
    ("severity", "expected_open_count"), [("repair_soon", 0), ("unsafe", 1)]
)
def test_late_failure_is_covered_by_newer_resolution_unless_worse(
    visits, defect, severity, expected_open_count
):
    offline_time = visits.advance_clock()
    visits.post_resolution(defect["id"])

    visits.submit_visit(severity, submittedAt=offline_time, leftInService=True)

    assert len(visits.list_defects()) == expected_open_count


def test_fix_of_resolved_defect_keeps_first_resolution(visits, defect):
    visits.post_resolution(defect["id"])

    visits.submit_visit(fixedDefectIds=[defect["id"]])

    assert visits.get_defect("resolved")["resolvedByName"] == "Ruth Adeyemi"


def test_unknown_fixed_id_does_not_refuse_sheet(technician_client, graded_job):
    response = post_submission(
        technician_client, graded_job.id, fixedDefectIds=[str(uuid4())]
    )

    assert response.status_code == 200


@pytest.mark.parametrize("factory_name", ["factory", "other_firm_factory"])
def test_job_on_other_lift_cannot_fix_defect(request, defect, factory_name):
    factory = request.getfixturevalue(factory_name)
    client = factory.create_client()
    job = factory.create_job(client.user)
    start_job(client, job.id)
    pass_all_items(client, job.id)

    response = post_submission(client, job.id, fixedDefectIds=[defect["id"]])

    assert get_error(response) == (404, "not_found")


def test_unsafe_defect_flags_lift(visits, unsafe_defect):
    assert visits.get_lift()["hasUnsafeDefect"]


def test_fix_clears_unsafe_flag(visits, unsafe_defect):
    visits.submit_visit(fixedDefectIds=[unsafe_defect["id"]])

    assert not visits.get_lift()["hasUnsafeDefect"]


def test_defect_survives_deletion_of_its_job(visits, admin_client, unsafe_defect):
    admin_client.delete(f"/jobs/{unsafe_defect['firstJobId']}").raise_for_status()

    assert visits.get_defect() == unsafe_defect


def test_submission_statement_count_is_constant(
    factory, technician_client, count_statements
):
    def count_submission_statements(*failed_item_ids):
        job = factory.create_job(technician_client.user)
        start_job(technician_client, job.id)
        pass_all_items(technician_client, job.id)
        post_photo(technician_client, job.id).raise_for_status()
        for item_id in failed_item_ids:
            put_result(
                technician_client,
                job.id,
                item_id,
                grade="fail",
                note="Worn",
                updatedAt="2027-01-08T11:00:00Z",
            ).raise_for_status()
        return count_statements(
            lambda: post_submission(technician_client, job.id).raise_for_status()
        )

    expected_count = count_submission_statements(ALARM_ITEM_ID)

    assert count_submission_statements(ALARM_ITEM_ID, BRAKE_ITEM_ID) == expected_count
