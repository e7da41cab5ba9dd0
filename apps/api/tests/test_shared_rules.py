"""The app's tests read the same cases: the phone applies these rules offline."""

import json
from datetime import date, datetime
from pathlib import Path

import pytest

from sheave.job_sheets.submission_rule import find_submission_problem

CASES = json.loads((Path(__file__).parent / "shared_rule_cases.json").read_text())


@pytest.mark.parametrize("case", CASES["compliance"], ids=lambda case: case["name"])
def test_compliance_status(factory, clock, case):
    clock.time = datetime.fromisoformat(f"{case['today']}T12:00:00Z")
    lift = factory.create_lift(
        next_due_at=case["nextDueAt"] and date.fromisoformat(case["nextDueAt"]),
        suspended_at=clock.time if case["isSuspended"] else None,
    )

    response = factory.create_client().get(f"/lifts/{lift.id}")

    assert response.json()["complianceStatus"] == case["expected"]


@pytest.mark.parametrize("case", CASES["submission"], ids=lambda case: case["name"])
def test_submission_problem(case):
    problem = find_submission_problem(
        grade=case["grade"],
        note=case["note"],
        photo_count=case["photoCount"],
        requires_photo_on_fail=case["requiresPhotoOnFail"],
    )

    assert problem == case["expected"]
