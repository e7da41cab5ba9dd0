from datetime import date

import pytest

from sheave.lift_imports.parsing import parse_file
from sheave.lift_imports.schemas import ImportOptions
from tests.support.import_steps import build_workbook, serialize_workbook

HEADERS = ["Lift", "Building", "Address", "Type", "Floors", "Next due"]
CELLS = ["Lift 1", "Café Müller", "2 St John’s Road, York", "MRL", 4, date(2027, 3, 4)]
HEADER = "Lift,Building,Address,Type,Floors,Next due\n"
ROW = 'Lift 1,Café Müller,"2 St John’s Road, York",MRL,4,2027-03-04\n'
EXPECTED_VALUES = {
    "lift_name": "Lift 1",
    "building_name": "Café Müller",
    "address": "2 St John’s Road, York",
    "lift_type": "MRL",
    "floors": 4,
    "next_due": date(2027, 3, 4),
}


def join_cells(delimiter):
    return "\n".join(delimiter.join(map(str, row)) for row in [HEADERS, CELLS])


LAYOUTS = {
    "semicolons": join_cells(";"),
    "tabs": join_cells("\t"),
    "separator line": "sep=;\n" + join_cells(";"),
    "crlf": (HEADER + ROW).replace("\n", "\r\n"),
    "cr": (HEADER + ROW).replace("\n", "\r"),
    "upper-case header": HEADER.upper() + ROW,
    "stray spaces": join_cells(" ;\u00a0 "),
    "empty rows": f"\n{HEADER},,,,,\n\n{ROW} , ,\n",
    "title": f"Lift register,Northgate Lifts,2027\n\n{HEADER}{ROW}",
    "repeated header": HEADER + ROW + HEADER,
    "decimal floor count": HEADER + ROW.replace(",4,", ",4.0,"),
}


def parse_values(content, **options):
    file = parse_file(content, ImportOptions(**options))
    assert file.problems == []
    return [row.values for row in file.rows]


@pytest.mark.parametrize("layout", LAYOUTS)
def test_csv_layout_does_not_change_values(layout):
    assert parse_values(LAYOUTS[layout].encode()) == [EXPECTED_VALUES]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_csv_encoding_does_not_change_values(encoding):
    assert parse_values((HEADER + ROW).encode(encoding)) == [EXPECTED_VALUES]


def test_default_sheet_is_the_one_with_known_headers():
    workbook = build_workbook(Notes=[["Kept by Ruth"]], Lifts=[HEADERS, CELLS])

    assert parse_values(serialize_workbook(workbook)) == [EXPECTED_VALUES]


def test_sheet_name_selects_sheet():
    workbook = build_workbook(Leeds=[HEADERS], York=[["Title"], [], HEADERS, CELLS])

    values = parse_values(serialize_workbook(workbook), sheet_name="York")

    assert values == [EXPECTED_VALUES]


def test_workbook_number_keeps_displayed_leading_zeros():
    workbook = build_workbook(Lifts=[HEADERS, [42, *CELLS[1:]]])
    workbook["Lifts"]["A2"].number_format = "00000"

    [values] = parse_values(serialize_workbook(workbook))

    assert values["lift_name"] == "00042"


@pytest.mark.parametrize(
    "address", ["2 St John’s Road,_x000D_\nYork", "2 St John’s Road, York_xD83D_"]
)
def test_workbook_escape_is_not_imported_as_text(address):
    workbook = build_workbook(Lifts=[HEADERS, CELLS])
    workbook["Lifts"]["C2"] = address

    assert parse_values(serialize_workbook(workbook)) == [EXPECTED_VALUES]


def test_workbook_text_shaped_like_an_escape_is_kept():
    workbook = build_workbook(Lifts=[HEADERS, CELLS])
    workbook["Lifts"]["A2"] = "LIFT_x1234_A"

    [values] = parse_values(serialize_workbook(workbook))

    assert values["lift_name"] == "LIFT_x1234_A"


def test_lift_type_answer_in_file_spelling_wins():
    content = (HEADER + ROW.replace("MRL", "Belt")).encode()

    values = parse_values(content, lift_types={"Belt": "MRL", "BELT": "skip"})

    assert values == [EXPECTED_VALUES]


def test_lift_type_with_en_dash_is_mapped():
    content = (HEADER + ROW.replace("MRL", "Belt – 630 kg")).encode()

    values = parse_values(content, lift_types={"Belt – 630 kg": "MRL"})

    assert values == [EXPECTED_VALUES]
