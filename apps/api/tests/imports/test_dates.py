from datetime import date

import pytest

from sheave.lift_imports.parsing import parse_file
from sheave.lift_imports.schemas import ImportOptions
from tests.support.import_steps import build_csv


def parse_due_dates(*texts, **options):
    content = build_csv(*({"Next due": text} for text in texts))
    return parse_file(content, ImportOptions(**options))


@pytest.mark.parametrize("date_order", [None, "day_first", "month_first"])
@pytest.mark.parametrize(
    "text",
    [
        "2027-03-04",
        "2027/3/4",
        "20270304",
        "2027-03-04T00:00:00Z",
        "4 March 2027",
        "04-Mar-27",
        "Thursday, March 4th, 2027",
    ],
)
def test_unambiguous_date_ignores_date_order(text, date_order):
    file = parse_due_dates(text, date_order=date_order)

    assert file.rows[0].values["next_due"] == date(2027, 3, 4)


@pytest.mark.parametrize(
    ("date_order", "expected_date"),
    [("day_first", date(2027, 4, 3)), ("month_first", date(2027, 3, 4))],
)
@pytest.mark.parametrize("text", ["03/04/2027", "3.4.27", "03-04-2027 09:30"])
def test_date_order_decides_ambiguous_date(text, date_order, expected_date):
    file = parse_due_dates(text, date_order=date_order)

    assert file.rows[0].values["next_due"] == expected_date


@pytest.mark.parametrize(
    ("other_text", "expected_date"),
    [("25/03/2027", date(2027, 4, 3)), ("03/25/2027", date(2027, 3, 4))],
)
def test_other_date_in_file_proves_order(other_text, expected_date):
    file = parse_due_dates("03/04/2027", other_text)

    assert file.rows[0].values["next_due"] == expected_date


@pytest.mark.parametrize(
    "other_texts", [[], ["2027-03-25"], ["25 Mar 2027"], ["25/03/2027", "03/25/2027"]]
)
def test_unproven_date_order_is_open_question(other_texts):
    assert parse_due_dates("03/04/2027", *other_texts).open_questions == ["date_order"]


def test_date_that_contradicts_chosen_order_is_problem():
    [problem] = parse_due_dates("03/25/2027", date_order="day_first").problems

    assert problem.message == "Write this date with the day first, like the others."


@pytest.mark.parametrize(
    "text",
    [
        "12",
        "46450",
        "120327",
        "March 2027",
        "4 March",
        "31/02/2027",
        "1/1/1066",
        "soon",
    ],
)
def test_incomplete_or_impossible_date_is_problem(text):
    [problem] = parse_due_dates(text).problems

    assert problem.field == "next_due"
