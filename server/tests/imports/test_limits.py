import unicodedata
from io import BytesIO
from unittest.mock import patch
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from app.imports.limits import MAX_FILE_BYTES, MAX_ROW_COUNT
from tests.support.client import get_error
from tests.support.imports import import_file, request_import, summarize_problems


def build_archive(sheet_xml):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", sheet_xml)
    return output.getvalue()


def build_long_workbook():
    numbers = range(MAX_ROW_COUNT + 100)
    return build_archive("".join(f"<row><c><v>{number}</v></c></row>" for number in numbers))


@pytest.mark.parametrize(
    ("build_content", "expected_error", "expected_text"),
    [
        (lambda: b"x" * (MAX_FILE_BYTES + 1), (413, "body_too_large"), "10 MB"),
        (lambda: "Name\n" + "A\n" * (MAX_ROW_COUNT + 1), (422, "too_many_rows"), "50,000 rows"),
        (build_long_workbook, (422, "too_many_rows"), "50,000 rows"),
        (lambda: "Name" + ",x" * 500, (422, "too_many_columns"), "500 columns"),
        (lambda: build_archive(" " * 5_000_000), (413, "workbook_too_large"), "100 times"),
        (lambda: build_archive("<row/>"), (422, "unreadable_file"), "XLSX"),
        (lambda: b"\xd0\xcf\x11\xe0 an .xls file", (422, "unreadable_file"), "XLSX"),
        (lambda: 'Name,Phone\n"Ali,1\nHina,2', (422, "invalid_csv"), "row=2"),
        (lambda: "", (422, "empty_file"), "no rows"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(
    owner_client, build_content, expected_error, expected_text
):
    response = request_import(owner_client, "customers", build_content())

    assert get_error(response) == expected_error
    assert expected_text in response.json()["message"]
    assert owner_client.list_items("/customers") == []


def test_name_above_length_limit_is_not_normalized(owner_client):
    name = "a" + "\u0301" * 200

    with patch("app.imports.cells.unicodedata", wraps=unicodedata) as spy:
        report = import_file(owner_client, "customers", f"Name,Phone\n{name},042")

    assert summarize_problems(report["errors"]) == [(2, "Name", "text_too_long")]
    assert name not in [call.args[1] for call in spy.normalize.call_args_list]
