"""Streams the cells of a CSV, gzipped CSV or XLSX file."""

import csv
import gzip
import zipfile
import zlib
from collections.abc import Callable, Generator
from contextlib import closing
from functools import partial
from pathlib import Path
from xml.etree.ElementTree import ParseError

import openpyxl

from netgallon.imports.errors import ImportFileError

DELIMITERS = ",;\t|"
# A line of a multi-line address has fewer separators than this.
MIN_DELIMITERS_PER_ROW = 3

_UNREADABLE_FILE_ERRORS = (OSError, EOFError, zlib.error, zipfile.BadZipFile, ParseError)

type CellRows = Generator[list[str]]
type CellReader = Callable[[], CellRows]


def list_cell_readers(path: Path) -> list[CellReader]:
    """Return a reader for each visible worksheet of `path`, or for each possible separator."""
    if path.suffix.lower() == ".xlsx":
        return [partial(_read_worksheet_rows, path, name) for name in _list_sheet_names(path)]
    return [partial(_read_csv_rows, path, delimiter) for delimiter in DELIMITERS]


def _read_csv_rows(path: Path, delimiter: str) -> CellRows:
    open_file = gzip.open if path.suffix.lower() == ".gz" else open
    try:
        with open_file(path, "rt", encoding="utf-8-sig", newline="") as file:
            reader = csv.reader(file, delimiter=delimiter, skipinitialspace=True)
            for row_number, cells in enumerate(reader, start=1):
                if any(_contains_rows(cell, delimiter) for cell in cells):
                    raise ImportFileError(f"{path.name} has an unclosed quote in row {row_number}")
                yield cells
    except UnicodeDecodeError as error:
        raise ImportFileError(
            f'{path.name} is not UTF-8 text; save it as "CSV UTF-8" or as .xlsx'
        ) from error
    except (csv.Error, *_UNREADABLE_FILE_ERRORS) as error:
        raise ImportFileError(f"{path.name} cannot be read: {error}") from error


def _contains_rows(cell: str, delimiter: str) -> bool:
    """Detect the rows that an unclosed quote pulls into one cell, where they would be lost."""
    if "\n" not in cell:
        return False
    return any(line.count(delimiter) >= MIN_DELIMITERS_PER_ROW for line in cell.splitlines()[1:])


def _read_worksheet_rows(path: Path, sheet_name: str) -> CellRows:
    try:
        with closing(openpyxl.load_workbook(path, read_only=True, data_only=True)) as workbook:
            worksheet = workbook[sheet_name]
            # Some programs store wrong dimensions, which would truncate the sheet.
            worksheet.reset_dimensions()
            for values in worksheet.iter_rows(values_only=True):
                yield ["" if value is None else str(value) for value in values]
    except _UNREADABLE_FILE_ERRORS as error:
        raise ImportFileError(f"{path.name} cannot be read: {error}") from error


def _list_sheet_names(path: Path) -> list[str]:
    try:
        with closing(openpyxl.load_workbook(path, read_only=True)) as workbook:
            return [sheet.title for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    except (KeyError, *_UNREADABLE_FILE_ERRORS) as error:
        raise ImportFileError(f"{path.name} is not an XLSX workbook: {error}") from error
