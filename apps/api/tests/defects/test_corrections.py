import pytest

from tests.support.signing_steps import create_signing_path, post_decline
from tests.support.visit_steps import get_job


@pytest.fixture
def fixing_job_id(visits, defect):
    return visits.submit_visit(fixedDefectIds=[defect["id"]])


def test_withdrawal_alone_keeps_defect(visits, technician_client, defect):
    technician_client.post(f"/jobs/{defect['firstJobId']}/withdraw").raise_for_status()

    assert visits.get_defect() == defect


def test_correction_after_decline_retracts_defect(
    visits, client, technician_client, contact, defect
):
    job_id = defect["firstJobId"]
    post_decline(client, create_signing_path(technician_client, job_id, contact.id))

    visits.submit_sheet(job_id)

    assert visits.list_defects() == visits.list_defects(status="resolved") == []


def test_correction_after_reassignment_clears_unsafe_flag(visits, unsafe_defect):
    job_id = unsafe_defect["firstJobId"]

    visits.submit_sheet(job_id, client=visits.reassign_job(job_id))

    assert not visits.get_lift()["hasUnsafeDefect"]


def test_correction_changes_only_severity_and_note(visits, defect):
    visits.submit_sheet(defect["firstJobId"], "monitor", note="Quiet")

    assert visits.get_defect() == defect | {"severity": "monitor", "note": "Quiet"}


def test_retracted_continuation_restores_defect(visits, defect):
    job_id = visits.submit_visit("unsafe", note="Dead", leftInService=True)

    visits.submit_sheet(job_id)

    assert visits.get_defect() == defect


def test_retraction_keeps_finding_of_other_job(visits, defect):
    other_job_id = visits.submit_visit("monitor")

    visits.submit_sheet(defect["firstJobId"])

    remaining = visits.get_defect()
    assert (remaining["firstJobId"], remaining["severity"]) == (other_job_id, "monitor")


@pytest.mark.parametrize(
    ("severity", "expected_open_count"), [("repair_soon", 0), ("unsafe", 1)]
)
def test_correction_keeps_admin_resolution_unless_worse(
    visits, defect, severity, expected_open_count
):
    visits.post_resolution(defect["id"])

    visits.submit_sheet(defect["firstJobId"], severity, leftInService=True)

    assert len(visits.list_defects()) == expected_open_count


def test_job_can_fix_defect_from_its_earlier_sheet(visits, defect):
    visits.submit_sheet(defect["firstJobId"], fixedDefectIds=[defect["id"]])

    assert visits.get_defect("resolved")["resolvedJobId"] == defect["firstJobId"]


def test_retracted_fix_reopens_defect(visits, defect, fixing_job_id):
    visits.submit_sheet(fixing_job_id, fixedDefectIds=[])

    assert visits.get_defect() == defect


def test_correction_without_fixed_ids_keeps_fix(visits, fixing_job_id):
    expected_defect = visits.get_defect("resolved")

    visits.submit_sheet(fixing_job_id)

    assert visits.get_defect("resolved") == expected_defect


def test_fix_corrected_to_failure_continues_defect(visits, defect, fixing_job_id):
    visits.submit_sheet(fixing_job_id, "repair_soon")

    assert visits.get_defect()["id"] == defect["id"]


def test_retracted_fix_keeps_fix_of_other_job(visits, defect, fixing_job_id):
    other_job_id = visits.submit_visit(fixedDefectIds=[defect["id"]])

    visits.submit_sheet(fixing_job_id, fixedDefectIds=[])

    assert visits.get_defect("resolved")["resolvedJobId"] == other_job_id


def test_retracted_fix_merges_into_newer_defect(visits, fixing_job_id):
    newer_defect = visits.open_defect()

    visits.submit_sheet(fixing_job_id, fixedDefectIds=[])

    merged = visits.get_defect()
    assert (merged["id"], merged["findingCount"]) == (newer_defect["id"], 2)


def test_merged_defect_keeps_repair_job(visits, admin_client, defect):
    repair_job = admin_client.post(f"/defects/{defect['id']}/repair-job").json()
    fixing_job_id = visits.submit_visit(fixedDefectIds=[defect["id"]])
    visits.open_defect()

    visits.submit_sheet(fixing_job_id, fixedDefectIds=[])

    assert visits.get_defect()["repairJob"]["id"] == repair_job["id"]


def test_withdrawn_job_still_names_its_fixes(technician_client, defect, fixing_job_id):
    technician_client.post(f"/jobs/{fixing_job_id}/withdraw").raise_for_status()

    outcome = get_job(technician_client, fixing_job_id)["sheetOutcome"]

    assert [fixed["id"] for fixed in outcome["fixedDefects"]] == [defect["id"]]
