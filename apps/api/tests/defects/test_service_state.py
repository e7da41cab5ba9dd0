import pytest

from tests.support.responses import get_error
from tests.support.visit_steps import post_submission

EXPLICIT_RETURN = {"leftInService": True, "wasInService": False}


@pytest.fixture
def outage_job_id(visits):
    return visits.submit_visit(leftInService=False)


def test_unsafe_item_requires_answer(visits, technician_client):
    job_id = visits.start_job()
    visits.grade_alarm(job_id, "unsafe")

    response = post_submission(technician_client, job_id)

    assert get_error(response) == (422, "service_state_required")


def test_outage_dates_from_first_report(visits, outage_job_id):
    visits.submit_visit(leftInService=False)

    assert visits.get_lift()["outOfServiceAt"] == "2027-01-08T10:01:00Z"


def test_outage_leaves_compliance_status(visits, outage_job_id):
    assert visits.get_lift()["complianceStatus"] == "compliant"


def test_sheet_defaults_to_state_of_lift(visits, outage_job_id):
    job = visits.submit_sheet(visits.start_job())

    assert job["sheetOutcome"]["leftInService"] is False


@pytest.mark.parametrize("answer", [EXPLICIT_RETURN, {"leftInService": True}])
def test_later_visit_returns_lift_to_service(visits, outage_job_id, answer):
    visits.submit_visit(**answer)

    assert visits.is_in_service()


def test_admin_returns_lift_to_service(visits, outage_job_id):
    visits.return_to_service()

    assert visits.is_in_service()


def test_late_sheet_does_not_end_newer_outage(visits):
    offline_time = visits.advance_clock()
    visits.submit_visit(leftInService=False)

    visits.submit_visit(submittedAt=offline_time, **EXPLICIT_RETURN)

    assert not visits.is_in_service()


def test_phone_unaware_of_outage_does_not_end_it(visits, outage_job_id):
    visits.submit_visit(leftInService=True, wasInService=True)

    assert not visits.is_in_service()


def test_late_outage_does_not_undo_newer_return(visits, outage_job_id):
    offline_time = visits.advance_clock()
    visits.return_to_service()

    visits.submit_visit(leftInService=False, submittedAt=offline_time)

    assert visits.is_in_service()


def test_late_outage_overrides_newer_default_answer(visits):
    offline_time = visits.advance_clock()
    visits.submit_visit(leftInService=True, wasInService=True)

    visits.submit_visit(leftInService=False, submittedAt=offline_time)

    assert not visits.is_in_service()


@pytest.mark.parametrize("was_in_service", [True, False, None])
def test_correction_retracts_outage(visits, outage_job_id, was_in_service):
    visits.submit_sheet(outage_job_id, leftInService=True, wasInService=was_in_service)

    assert visits.is_in_service()


def test_correction_restores_outage_that_it_had_ended(visits, outage_job_id):
    job_id = visits.submit_visit(**EXPLICIT_RETURN)

    visits.submit_sheet(job_id, leftInService=False)

    assert visits.get_lift()["outOfServiceAt"] == "2027-01-08T10:01:00Z"


def test_correction_keeps_outage_of_later_job(visits, outage_job_id):
    visits.submit_visit(leftInService=False)

    visits.submit_sheet(outage_job_id, **EXPLICIT_RETURN)

    assert not visits.is_in_service()


def test_resubmitted_outage_keeps_return_by_admin(visits, outage_job_id):
    visits.return_to_service()

    visits.submit_sheet(outage_job_id, leftInService=False)

    assert visits.is_in_service()


def test_new_assignee_can_start_another_outage(visits, outage_job_id):
    visits.return_to_service()
    client = visits.reassign_job(outage_job_id)

    visits.submit_sheet(outage_job_id, client=client, leftInService=False)

    assert not visits.is_in_service()


def test_default_answer_of_new_assignee_keeps_return(visits, outage_job_id):
    job_id = visits.submit_visit(**EXPLICIT_RETURN)
    client = visits.reassign_job(job_id)

    visits.submit_sheet(job_id, client=client, leftInService=True, wasInService=True)

    assert visits.is_in_service()
