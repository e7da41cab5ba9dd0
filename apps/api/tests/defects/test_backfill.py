"""The upgrade of a database whose sheets predate the defect tables."""

import pytest
from alembic import command

from sheave.migration import create_alembic_config
from tests.support.visit_steps import pull_changes


@pytest.fixture
def repeat_upgrade(client, database_url):
    def downgrade_and_upgrade():
        config = create_alembic_config(database_url)
        command.downgrade(config, "0002")
        command.upgrade(config, "head")
        # Pooled connections hold prepared statements for the dropped tables.
        client.portal.call(client.app.state.services.database.engine.dispose)

    return downgrade_and_upgrade


def test_upgrade_rebuilds_continued_defect(visits, defect, repeat_upgrade):
    expected_defect = visits.open_defect(note="Still silent")

    repeat_upgrade()

    assert visits.get_defect() | {"id": defect["id"]} == expected_defect


def test_upgrade_skips_failure_that_passed_later(visits, defect, repeat_upgrade):
    visits.submit_visit()

    repeat_upgrade()

    assert visits.list_defects() == []


def test_resubmission_reuses_backfilled_finding(
    visits, technician_client, defect, repeat_upgrade
):
    repeat_upgrade()
    expected_defect = visits.get_defect()

    technician_client.post(f"/jobs/{defect['firstJobId']}/withdraw")
    technician_client.post(f"/jobs/{defect['firstJobId']}/submit").raise_for_status()

    assert visits.get_defect() == expected_defect


def test_backfilled_defect_reaches_synced_phone(
    technician_client, defect, repeat_upgrade
):
    cursor = pull_changes(technician_client)["cursor"]

    repeat_upgrade()

    response = technician_client.get("/sync", params={"cursor": cursor})
    assert len(response.json()["defects"]) == 1
