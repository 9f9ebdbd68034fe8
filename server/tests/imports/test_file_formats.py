import gzip
from datetime import date

import openpyxl
import pytest

from tests.imports.support import get_prices
from tests.support.factories import create_station

CLEAN_SHEET = "id,regular,diesel,date\n7,3.099,3.459,2026-03-20\n"
EXPECTED_PRICES = {("7", "regular"): ("3.099", "0.000"), ("7", "diesel"): ("3.459", "0.000")}
WORKSHEET_ROWS = [
    ["Daily fuel prices"],
    [],
    ["Store #", "Regular", "Midgrade", "Diesel", "Effective Date"],
    [7, 3.099, 0, 3.4590000000000005, date(2026, 3, 20)],
]


@pytest.fixture(autouse=True)
def station():
    return create_station(external_id="7")


def write_workbook(path, *worksheets):
    workbook = openpyxl.Workbook(write_only=True)
    for rows in worksheets:
        worksheet = workbook.create_sheet()
        for row in rows:
            worksheet.append(row)
    workbook.save(path)
    return path


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(CLEAN_SHEET.replace(",", ";").replace(".", ","), id="semicolons"),
        pytest.param(CLEAN_SHEET.replace(",", "\t"), id="tabs"),
        pytest.param(CLEAN_SHEET.replace(",", " | "), id="padded pipes"),
        pytest.param(CLEAN_SHEET.upper(), id="uppercase"),
        pytest.param("\ufeff" + CLEAN_SHEET.replace("\n", "\r\n"), id="byte order mark"),
        pytest.param("Prices, March\n,,,\n\n" + CLEAN_SHEET, id="title rows"),
        pytest.param(CLEAN_SHEET.replace("\n", "\n\n,,,\n"), id="empty rows"),
        pytest.param(CLEAN_SHEET.replace("\n", ",,\n"), id="empty columns"),
        pytest.param(CLEAN_SHEET + CLEAN_SHEET, id="repeated header"),
        pytest.param(CLEAN_SHEET.replace("3.", "$3."), id="dollar signs"),
        pytest.param(CLEAN_SHEET.replace("\n7", "\n007"), id="zero-padded id"),
    ],
)
def test_saved_variant_imports_like_the_clean_sheet(import_text, content):
    result = import_text("prices", content)

    assert result.stderr == ""
    assert get_prices() == EXPECTED_PRICES


def test_gzipped_sheet_is_imported(import_file, tmp_path):
    path = tmp_path / "prices.csv.gz"
    path.write_bytes(gzip.compress(CLEAN_SHEET.encode()))

    import_file("prices", path)

    assert get_prices() == EXPECTED_PRICES


def test_table_is_found_behind_a_cover_sheet_and_title_rows(import_file, tmp_path):
    import_file("prices", write_workbook(tmp_path / "prices.xlsx", [["Notes"]], WORKSHEET_ROWS))

    assert get_prices() == EXPECTED_PRICES


def test_workbook_with_two_tables_is_refused(import_file, tmp_path):
    path = write_workbook(tmp_path / "prices.xlsx", WORKSHEET_ROWS, WORKSHEET_ROWS)

    assert "contains 2 tables" in import_file("prices", path).stderr


@pytest.mark.parametrize(
    ("file_name", "content", "message"),
    [
        ("a.csv", b"", "missing columns: id, price or regular"),
        ("a.csv", b"diesel,date\n3.459,2026-03-20\n", "missing columns: id."),
        ("a.csv", b"id,diesel,date\n", "none of the file's 0 rows"),
        ("a.csv", b"id,diesel,Diesel,date\n", "2 columns for diesel"),
        ("a.csv", CLEAN_SHEET.encode("utf-16"), "is not UTF-8 text"),
        ("a.csv", CLEAN_SHEET.encode() + b'"' + CLEAN_SHEET.encode(), "unclosed quote in row 3"),
        ("a.csv.gz", gzip.compress(CLEAN_SHEET.encode() * 99, mtime=0)[:-9], "cannot be read"),
        ("a.xlsx", CLEAN_SHEET.encode(), "is not an XLSX workbook"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(
    import_file, tmp_path, file_name, content, message
):
    path = tmp_path / file_name
    path.write_bytes(content)

    result = import_file("prices", path)

    assert result.exit_code == 1
    assert message in result.stderr
    assert get_prices() == {}
