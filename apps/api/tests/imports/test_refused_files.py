from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from sheave.limits import MEGABYTE
from tests.support.import_steps import build_csv, post_import
from tests.support.responses import get_error

OLE_HEADER = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"


def build_archive(*part_names, part_bytes=1):
    buffer = BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        for part_name in part_names[:-1]:
            archive.writestr(part_name, b" ")
        archive.writestr(part_names[-1], b" " * part_bytes)
    return buffer.getvalue()


UNSUPPORTED_FILES = {
    "a PDF": b"%PDF-1.7\n",
    "a picture": b"\x89PNG\r\n\x1a\n",
    "such as .xls.": OLE_HEADER,
    "such as .ods": build_archive("mimetype", "content.xml"),
    "another kind of document": build_archive("word/document.xml"),
    "a web page": b"<html><table><tr><td>Lift</td></tr></table></html>",
    "not text": bytes(range(255)),
}
UNUSABLE_FILES = {
    "encrypted": (OLE_HEADER + "EncryptedPackage".encode("utf-16-le"), "encrypted"),
    "no bytes": (b"", "empty"),
    "header only": (b"Lift,Building,Address,Type\n", "empty"),
    "truncated workbook": (build_archive("xl/workbook.xml")[:40], "unreadable"),
    "unclosed quote": (b'Lift,Building\n1,"Calder\n2,Tanner\n', "unreadable"),
}


def assert_limit_exceeded(response, expected_limit):
    assert get_error(response) == (422, "import_limit_exceeded")
    assert expected_limit in response.json()["message"]


@pytest.mark.parametrize("description", UNSUPPORTED_FILES)
def test_other_kind_of_file_is_refused_by_name(admin_client, description):
    response = post_import(admin_client, UNSUPPORTED_FILES[description])

    assert get_error(response) == (422, "import_file_unsupported")
    assert description in response.json()["message"]


@pytest.mark.parametrize(
    ("content", "cause"), UNUSABLE_FILES.values(), ids=UNUSABLE_FILES
)
def test_unusable_file_is_refused_with_cause(admin_client, content, cause):
    response = post_import(admin_client, content)

    assert get_error(response) == (422, f"import_file_{cause}")


@pytest.mark.parametrize("byte_count", [10 * MEGABYTE + 1, 20 * MEGABYTE])
def test_file_over_byte_limit_is_refused_naming_limit(admin_client, byte_count):
    response = post_import(admin_client, b"a" * byte_count)

    assert response.status_code == 413
    assert "10 MB" in response.json()["message"]


def test_file_over_row_limit_is_refused(admin_client):
    response = post_import(admin_client, b"Lift,Building\n" + b"1,A\n" * 20_001)

    assert_limit_exceeded(response, "20,000 rows")


def test_file_over_column_limit_is_refused(admin_client):
    content = build_csv({f"Note {index}": "x" for index in range(97)})

    assert_limit_exceeded(post_import(admin_client, content), "100 columns")


def test_file_over_cell_limit_is_refused(admin_client):
    content = build_csv({}) + (b"," * 1000 + b"\n") * 3000

    assert_limit_exceeded(post_import(admin_client, content), "3,000,000 cells")


@pytest.mark.parametrize(
    ("part_name", "megabytes"),
    [
        ("xl/worksheets/sheet1.xml", 50),
        ("xl/sharedStrings.xml", 15),
        ("xl/styles.xml", 3),
    ],
)
def test_workbook_that_expands_over_limit_is_refused(
    admin_client, part_name, megabytes
):
    content = build_archive(
        "xl/workbook.xml", part_name, part_bytes=megabytes * MEGABYTE + 1
    )

    assert_limit_exceeded(post_import(admin_client, content), f"{megabytes} MB")


@pytest.mark.parametrize(
    ("options", "expected_code"),
    [
        ({"columns": {"floors": 4}}, "import_options_invalid"),
        ({"columns": {"floors": -1}}, "invalid_input"),
        ({"liftTypes": {"Screw": "screw"}}, "invalid_input"),
        ({"dayFirst": True}, "invalid_input"),
    ],
)
def test_invalid_options_are_refused(admin_client, options, expected_code):
    response = post_import(admin_client, build_csv({}), **options)

    assert get_error(response) == (422, expected_code)
