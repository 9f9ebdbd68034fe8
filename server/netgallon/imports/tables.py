"""Finds the header row of a table file, and reads the rows below it by column."""

import re
import unicodedata
from collections.abc import Iterable, Iterator, Mapping, Sequence
from contextlib import closing
from dataclasses import dataclass
from itertools import islice
from pathlib import Path

from netgallon.imports.cell_readers import CellReader, list_cell_readers
from netgallon.imports.errors import ImportFileError, RowError

MAX_HEADER_ROW_NUMBER = 50
MAX_CELL_LENGTH = 500

_UNIT_IN_HEADER = re.compile(r"\(.*?\)|\[.*?\]")


def normalize_label(text: str) -> str:
    """Reduce a header or a keyword to lowercase letters and digits: "Store #" gives "store"."""
    return re.sub(r"[^a-z0-9]", "", text.lower())


@dataclass(frozen=True)
class TableLayout:
    headers_by_column: Mapping[str, Sequence[str]]
    """For each column, its normalized headers. When a file has several, the first one is used."""

    required_columns: Sequence[Sequence[str]]
    """Groups of columns. A file must have at least one column of each group."""

    def match_columns(self, cells: Sequence[str]) -> dict[str, list[int]]:
        """Return the indexes of each column's header. A header belongs to its first column."""
        labels = [normalize_label(_UNIT_IN_HEADER.sub("", cell)) for cell in cells]
        unused_labels = set(labels)
        indexes_by_column = {}
        for column, headers in self.headers_by_column.items():
            header = next((header for header in headers if header in unused_labels), None)
            if header:
                unused_labels.remove(header)
                indexes_by_column[column] = [
                    index for index, label in enumerate(labels) if label == header
                ]
        return indexes_by_column

    def list_missing_columns(self, columns: Iterable[str]) -> list[str]:
        present_columns = set(columns)
        return [
            " or ".join(group)
            for group in self.required_columns
            if present_columns.isdisjoint(group)
        ]


@dataclass(frozen=True)
class Table:
    read_cell_rows: CellReader
    header_row_number: int
    header_cells: list[str]
    index_by_column: dict[str, int]

    def list_unread_headers(self) -> list[str]:
        read_indexes = self.index_by_column.values()
        return [
            header.strip()
            for index, header in enumerate(self.header_cells)
            if header.strip() and index not in read_indexes
        ]

    def read_rows(self) -> Iterator[tuple[int, list[str]]]:
        """Yield the number and cells of each row, except empty rows and repeated headers."""
        with closing(self.read_cell_rows()) as cell_rows:
            for row_number, cells in enumerate(cell_rows, start=1):
                is_data = row_number > self.header_row_number and cells != self.header_cells
                if is_data and "".join(cells).strip():
                    yield row_number, cells

    def extract_values(self, cells: list[str]) -> dict[str, str]:
        """Return the trimmed text of each known column."""
        column_count = len(self.header_cells)
        if "".join(cells[column_count:]).strip():
            raise RowError(
                f"{len(cells)} cells for {column_count} columns; "
                "quote each value that contains the separator"
            )
        values = {}
        for column, index in self.index_by_column.items():
            value = " ".join(cells[index].split()) if index < len(cells) else ""
            if len(value) > MAX_CELL_LENGTH or "\0" in value:
                raise RowError(f"{column} has a NUL or more than {MAX_CELL_LENGTH} characters")
            values[column] = unicodedata.normalize("NFC", value)
        return values


@dataclass(frozen=True)
class _HeaderCandidate:
    read_cell_rows: CellReader
    row_number: int
    cells: list[str]
    indexes_by_column: dict[str, list[int]]
    missing_columns: list[str]


def _find_header(read_cell_rows: CellReader, layout: TableLayout) -> _HeaderCandidate:
    """Return the first row that has the required columns, or else the row closest to that."""
    best = _HeaderCandidate(read_cell_rows, 0, [], {}, layout.list_missing_columns([]))
    with closing(read_cell_rows()) as cell_rows:
        for row_number, cells in enumerate(islice(cell_rows, MAX_HEADER_ROW_NUMBER), start=1):
            columns = layout.match_columns(cells)
            candidate = _HeaderCandidate(
                read_cell_rows, row_number, cells, columns, layout.list_missing_columns(columns)
            )
            if not candidate.missing_columns:
                return candidate
            if len(columns) > len(best.indexes_by_column):
                best = candidate
    return best


def open_table(path: Path, layout: TableLayout) -> Table:
    """Find the header of `path`, trying each worksheet or each separator."""
    candidates = [_find_header(reader, layout) for reader in list_cell_readers(path)]
    headers = [candidate for candidate in candidates if not candidate.missing_columns]
    if not headers:
        closest_columns = max(
            (candidate.indexes_by_column for candidate in candidates), key=len, default={}
        )
        raise ImportFileError(
            f"{path.name} has no header row in its first {MAX_HEADER_ROW_NUMBER} rows; "
            f"missing columns: {', '.join(layout.list_missing_columns(closest_columns))}"
        )
    if len(headers) > 1:
        raise ImportFileError(f"{path.name} contains {len(headers)} tables; save each as one file")
    header = headers[0]
    for column, indexes in header.indexes_by_column.items():
        if len(indexes) > 1:
            raise ImportFileError(
                f"row {header.row_number} of {path.name} has {len(indexes)} columns for {column} "
                f"({', '.join(repr(header.cells[index]) for index in indexes)}); keep one"
            )
    index_by_column = {column: indexes[0] for column, indexes in header.indexes_by_column.items()}
    return Table(header.read_cell_rows, header.row_number, header.cells, index_by_column)
