"""Builds small import files, sends them, and reads exports."""

import csv
import json
from io import BytesIO, StringIO

from openpyxl import Workbook

REQUIRED_CELLS = {
    "Lift": "Passenger Lift 2",
    "Building": "Calder House",
    "Address": "14 Canal Street, Leeds",
    "Type": "Traction",
}


def build_csv(*rows):
    """Each row adds to, or overrides, the cells of the factory's default lift."""
    records = [REQUIRED_CELLS | row for row in rows]
    headers = dict.fromkeys(header for record in records for header in record)
    buffer = StringIO()
    writer = csv.DictWriter(buffer, list(headers))
    writer.writeheader()
    writer.writerows(records)
    return buffer.getvalue().encode()


def build_workbook(**rows_by_sheet):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(sheet_name)
        for row in rows:
            sheet.append(row)
    return workbook


def serialize_workbook(workbook):
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def post_file(client, url, content, **options):
    data = {"importOptions": json.dumps(options)} if options else {}
    return client.post(url, files={"file": ("lifts", content)}, data=data)


def preview_file(client, content, **options):
    response = post_file(client, "/lift-imports/preview", content, **options)
    return response.raise_for_status().json()


def post_import(client, content, **options):
    return post_file(client, "/lift-imports", content, **options)


def import_file(client, content, **options):
    return post_import(client, content, **options).raise_for_status().json()


def get_counts(summary, record_kind):
    """Return the new, updated and unchanged counts."""
    counts = summary[record_kind]
    return counts["newCount"], counts["updatedCount"], counts["unchangedCount"]


def get_export(client, name, **params):
    return client.get(f"/exports/{name}", params=params).raise_for_status().json()


def list_export_rows(client, name, **params):
    content = get_export(client, name, **params)["content"].removeprefix("\ufeff")
    return list(csv.DictReader(StringIO(content, newline="")))
