import pytest

from tests.support.firm_factory import ALARM_ITEM_ID
from tests.support.visit_steps import post_photo, pull_changes


@pytest.fixture
def colleague_client(factory):
    """A technician with no job on the lift."""
    return factory.create_client()


@pytest.fixture
def pull_later_changes(colleague_client, defect):
    """Pull what changed since the phone received `defect`."""
    cursor = pull_changes(colleague_client)["cursor"]
    return lambda: pull_changes(colleague_client, cursor)


@pytest.fixture
def defect_photo(visits, technician_client):
    job_id = visits.start_job()
    photo = post_photo(technician_client, job_id, itemId=ALARM_ITEM_ID).json()
    visits.submit_sheet(job_id, "repair_soon")
    return photo


def test_snapshot_has_only_open_defects(visits, colleague_client, defect):
    visits.post_resolution(defect["id"])
    open_defect = visits.open_defect()

    [pulled] = pull_changes(colleague_client)["defects"]

    assert pulled["id"] == open_defect["id"]


def test_pull_resends_continued_defect(visits, pull_later_changes):
    visits.submit_visit("monitor")

    [pulled] = pull_later_changes()["defects"]

    assert pulled["lastFoundAt"] == "2027-01-08T10:02:00Z"


def test_pull_omits_unchanged_defect(visits, pull_later_changes):
    visits.submit_visit()

    assert pull_later_changes()["defects"] == []


def test_pull_removes_resolved_defect(visits, defect, pull_later_changes):
    visits.post_resolution(defect["id"])

    assert pull_later_changes()["removed"]["defects"] == [defect["id"]]


def test_pull_removes_retracted_defect(visits, defect, pull_later_changes):
    visits.submit_sheet(defect["firstJobId"])

    assert pull_later_changes()["removed"]["defects"] == [defect["id"]]


def test_pull_removes_defect_of_deleted_lift(
    factory, lift, clock, defect, pull_later_changes
):
    factory.update_record(lift, archived_at=clock.time)

    assert pull_later_changes()["removed"]["defects"] == [defect["id"]]


def test_pull_resends_lift_that_went_out_of_service(visits, pull_later_changes):
    visits.submit_visit(leftInService=False)

    [lift] = pull_later_changes()["lifts"]

    assert lift["outOfServiceAt"] == "2027-01-08T10:02:00Z"


def test_continued_defect_keeps_earlier_photo(visits, defect_photo):
    assert visits.open_defect()["photoIds"] == [defect_photo["id"]]


def test_colleague_reads_defect_photo_of_deleted_job(
    admin_client, colleague_client, defect_photo
):
    admin_client.delete(f"/jobs/{defect_photo['jobId']}").raise_for_status()

    assert colleague_client.get(f"/photos/{defect_photo['id']}").status_code == 200


def test_other_firm_cannot_read_defect_photo(other_firm_factory, defect_photo):
    response = other_firm_factory.create_client().get(f"/photos/{defect_photo['id']}")

    assert response.status_code == 404


def test_correction_removes_photo_from_defect(
    visits, technician_client, colleague_client, defect_photo
):
    photo_path = f"/photos/{defect_photo['id']}"
    technician_client.post(f"/jobs/{defect_photo['jobId']}/withdraw")
    technician_client.delete(photo_path)

    visits.submit_sheet(defect_photo["jobId"], "repair_soon")

    assert visits.get_defect()["photoIds"] == []
    assert colleague_client.get(photo_path).status_code == 404
