import pytest

from sheave.models import Building
from tests.support.import_steps import (
    build_csv,
    build_workbook,
    get_counts,
    preview_file,
    serialize_workbook,
)

REGISTER = (
    b"Site,Location Type,Site Address,Reg. No.,Equipment Type,Last Inpection Date\n"
    b"Calder House,Private,14 Canal Street,LS1001,Traction,2026-11-02\n"
)


def get_field_match(preview, field):
    [match] = [match for match in preview["fields"] if match["field"] == field]
    return match["columnIndex"], match["suggestedColumnIndex"]


def test_preview_writes_nothing(factory, admin_client):
    preview_file(admin_client, build_csv({}))

    assert factory.list_records(Building) == []


def test_preview_counts_new_updated_and_unchanged_lifts(factory, admin_client, lift):
    factory.create_lift(lift.building_id, name="Lift 3")
    content = build_csv(
        {}, {"Lift": "Lift 3", "Floors": 9}, {"Lift": "4"}, {"Lift": "5"}
    )

    assert get_counts(preview_file(admin_client, content), "lifts") == (2, 1, 1)


def test_column_has_distinct_sample_values(admin_client):
    content = build_csv(*({"Make": make} for make in ["", "Otis", "Otis", "Kone"]))

    assert preview_file(admin_client, content)["columns"][4] == {
        "index": 4,
        "letter": "E",
        "header": "Make",
        "sampleValues": ["Otis", "Kone"],
    }


def test_empty_sheet_still_lists_sheets(admin_client):
    content = serialize_workbook(build_workbook(Leeds=[["Lift"], ["1"]], York=[]))

    preview = preview_file(admin_client, content, sheetName="York")

    assert (preview["sheetNames"], preview["rowCount"]) == (["Leeds", "York"], 0)


@pytest.mark.parametrize(
    ("field", "expected_index"),
    [
        ("building_name", 0),
        ("address", 2),
        ("registration_number", 3),
        ("lift_type", 4),
    ],
)
def test_header_synonym_is_matched(admin_client, field, expected_index):
    preview = preview_file(admin_client, REGISTER)

    assert get_field_match(preview, field) == (expected_index, None)


@pytest.mark.parametrize(
    ("field", "expected_index"), [("lift_name", 3), ("last_inspection", 5)]
)
def test_uncertain_header_is_only_suggested(admin_client, field, expected_index):
    preview = preview_file(admin_client, REGISTER)

    assert get_field_match(preview, field) == (None, expected_index)


def test_field_with_two_synonyms_is_not_matched(admin_client):
    preview = preview_file(admin_client, build_csv({"Stops": 4, "Landings": 5}))

    assert get_field_match(preview, "floors") == (None, 4)


@pytest.mark.parametrize(
    ("text", "expected_mapping", "expected_suggestion"),
    [
        ("machine room-less", "MRL", "MRL"),
        ("Hydraulic Basement (HB)", None, "hydraulic"),
        ("Hydraulic goods", None, None),
        ("Escalator", None, None),
    ],
)
def test_only_certain_lift_type_is_mapped(
    admin_client, text, expected_mapping, expected_suggestion
):
    content = build_csv({"Type": text}, {"Type": text.upper()})

    assert preview_file(admin_client, content)["liftTypes"] == [
        {
            "text": text,
            "rowCount": 2,
            "mapping": expected_mapping,
            "suggestion": expected_suggestion,
        }
    ]


def test_ambiguous_date_shows_both_readings(admin_client):
    preview = preview_file(admin_client, build_csv({"Next due": "03/04/2027"}))

    assert preview["ambiguousDate"] == {
        "rowNumber": 2,
        "columnIndex": 4,
        "text": "03/04/2027",
        "dayFirstDate": "2027-04-03",
        "monthFirstDate": "2027-03-04",
    }


def test_problem_names_spreadsheet_row_column_and_cause(admin_client):
    content = b"Lift register\n\n" + build_csv({"Floors": "G+4"})

    assert preview_file(admin_client, content)["problems"] == [
        {
            "rowNumber": 4,
            "columnIndex": 4,
            "field": "floors",
            "text": "G+4",
            "message": "Enter a whole number from 1 to 300.",
            "scope": "row",
        }
    ]


@pytest.mark.parametrize(
    ("cells", "expected_field"),
    [
        ({"Address": ""}, "address"),
        ({"Type": ""}, "lift_type"),
        ({"Lift": "x" * 201}, "lift_name"),
        ({"Building": "#REF!"}, "building_name"),
        ({"Registration number": "1.23457E+11"}, "registration_number"),
        ({"Registration number": "2E+11"}, "registration_number"),
        ({"Contact e-mail": "priya@"}, "contact_email"),
        ({"Contact name": "Priya Nair"}, "contact_email"),
    ],
)
def test_invalid_cell_is_problem(admin_client, cells, expected_field):
    [problem] = preview_file(admin_client, build_csv(cells))["problems"]

    assert problem["field"] == expected_field


def test_unquoted_delimiter_is_problem(admin_client):
    content = b"Lift,Type,Building,Address\n1,MRL,Calder House,14 Canal Street, Leeds"

    [problem] = preview_file(admin_client, content)["problems"]

    assert problem["message"] == "This row has more cells than there are headings."


def test_problem_list_is_capped(admin_client):
    preview = preview_file(admin_client, build_csv(*[{"Floors": 0}] * 130))

    assert (len(preview["problems"]), preview["problemCount"]) == (100, 130)
