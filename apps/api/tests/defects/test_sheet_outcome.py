import pytest

from sheave.models import JobSheet
from tests.support.mail import get_text
from tests.support.visit_steps import post_signature


def get_document(client, job_id):
    return client.get(f"/jobs/{job_id}/sheet").raise_for_status().json()["html"]


@pytest.mark.parametrize(
    ("severity", "left_in_service", "expected_title"),
    [
        ("repair_soon", True, "The lift is in service"),
        ("unsafe", True, "The lift is in service with 1 unsafe defect"),
        ("unsafe", False, "The lift is out of service"),
    ],
)
def test_document_states_service_state(
    visits, admin_client, severity, left_in_service, expected_title
):
    job_id = visits.submit_visit(severity, leftInService=left_in_service)

    assert f">{expected_title}<" in get_document(admin_client, job_id)


@pytest.mark.parametrize(
    ("severity", "is_fixed", "expected_summary"),
    [
        ("monitor", False, "1 check passed. 1 defect found."),
        (None, True, "2 checks passed. 1 defect fixed."),
        (None, False, "2 checks passed. 1 defect still open."),
    ],
)
def test_document_counts_defect_once(
    visits, admin_client, defect, severity, is_fixed, expected_summary
):
    fixed_ids = [defect["id"]] if is_fixed else []

    job_id = visits.submit_visit(severity, fixedDefectIds=fixed_ids)

    assert expected_summary in get_document(admin_client, job_id)


def test_document_escapes_displayed_defect(visits, admin_client, defect):
    job_id = visits.submit_visit(
        displayedDefects=[defect | {"itemText": "<b>Alarm</b>", "note": ""}]
    )

    assert "Failed: &lt;b&gt;Alarm&lt;/b&gt;" in get_document(admin_client, job_id)


def test_signed_copy_lists_open_defect(
    visits, technician_client, contact, mailer, defect
):
    post_signature(technician_client, visits.submit_visit(), contactId=str(contact.id))

    assert "Still open\n- Repair soon: Alarm works\n" in get_text(mailer.messages[0])


def test_sheet_keeps_displayed_defect_that_admin_resolved(visits, admin_client, defect):
    visits.post_resolution(defect["id"])

    job_id = visits.submit_visit(displayedDefects=[defect])

    assert "Still open" in get_document(admin_client, job_id)


def test_sheet_omits_defect_that_phone_did_not_display(visits, admin_client, defect):
    job_id = visits.submit_visit(displayedDefects=[])

    assert "Still open" not in get_document(admin_client, job_id)


def test_sheet_keeps_displayed_note_of_fixed_defect(visits, defect):
    visits.open_defect(note="Changed meanwhile")

    job = visits.submit_sheet(
        visits.start_job(), displayedDefects=[defect], fixedDefectIds=[defect["id"]]
    )

    [fixed_defect] = job["sheetOutcome"]["fixedDefects"]
    assert fixed_defect["note"] == "Silent"


def test_sheet_stored_without_outcome_claims_no_service_state(
    factory, admin_client, defect
):
    [sheet] = factory.list_records(JobSheet)
    del sheet.content["outcome"], sheet.content["registration_number"]
    for item in sheet.content["items"]:
        del item["severity"]
    factory.update_record(sheet, content=sheet.content)

    assert ">1 defect found<" in get_document(admin_client, sheet.job_id)
