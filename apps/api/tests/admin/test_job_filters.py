from datetime import timedelta

import pytest

from sheave.jobs import search as job_search
from sheave.models import Role
from tests.support.admin_steps import close_job
from tests.support.firm_factory import FirmFactory
from tests.support.responses import get_item_values
from tests.support.visit_steps import complete_visit


@pytest.mark.parametrize(
    "search", ["goods", "WHARF", "1002", "#1002", "tanner goods", "goods 10", "# goods"]
)
def test_search_matches_lift_building_or_job_number(
    factory, admin_client, scheduled_job, search
):
    building = factory.create_building(name="Tanner Wharf")
    factory.create_job(lift_id=factory.create_lift(building.id, name="Goods Lift").id)

    response = admin_client.get("/jobs", params={"search": search})

    assert get_item_values(response, "jobNumber") == [1002]


@pytest.mark.parametrize(("search", "expected_numbers"), [("10", [1001]), ("001", [])])
def test_search_matches_start_of_job_number(
    admin_client, scheduled_job, search, expected_numbers
):
    response = admin_client.get("/jobs", params={"search": search})

    assert get_item_values(response, "jobNumber") == expected_numbers


def test_search_returns_jobs_of_more_than_max_listed_lifts(
    factory, admin_client, scheduled_job, monkeypatch
):
    monkeypatch.setattr(job_search, "MAX_LISTED_LIFTS", 1)
    for _ in range(3):
        factory.create_job(lift_id=factory.create_lift(name="Goods Lift").id)

    response = admin_client.get("/jobs?search=goods")

    assert get_item_values(response, "jobNumber") == [1002, 1003, 1004]


def test_date_range_is_inclusive_in_firm_time_zone(client):
    factory = FirmFactory(client, time_zone="Pacific/Auckland")
    # 4 April 2027 lasts 25 hours in Auckland.
    for scheduled_at in (
        "2027-04-03T23:59+13:00",
        "2027-04-04T00:00+13:00",
        "2027-04-04T23:59+12:00",
        "2027-04-05T00:00+12:00",
    ):
        factory.create_job(scheduled_at=scheduled_at)
    admin_client = factory.create_client(role=Role.ADMIN)

    response = admin_client.get("/jobs?dateFrom=2027-04-04&dateTo=2027-04-04")

    assert get_item_values(response, "jobNumber") == [1002, 1003]


def test_closed_jobs_are_ordered_by_latest_closing(factory, admin_client, clock):
    jobs = [factory.create_job(admin_client.user) for _ in range(3)]
    for job in (jobs[2], jobs[0], jobs[1]):
        clock.time += timedelta(hours=1)
        complete_visit(admin_client, job.id)
        close_job(admin_client, job.id)

    response = admin_client.get("/jobs?status=closed")

    assert get_item_values(response, "jobNumber") == [1002, 1001, 1003]


def test_list_includes_link_state(admin_client, job_with_link):
    assert get_item_values(admin_client.get("/jobs"), "signRequestState") == ["pending"]


def test_list_includes_link_expiry_time(admin_client, job_with_link):
    response = admin_client.get("/jobs")

    assert get_item_values(response, "signRequestExpiresAt") == ["2027-01-11T10:00:00Z"]
