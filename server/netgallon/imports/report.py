"""Progress and rejected rows of an import."""

from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass, field

from sqlalchemy import text

from netgallon.core.database import db
from netgallon.imports.errors import ImportFileError, RowError
from netgallon.imports.tables import Table

type Summary = dict[str, int]
"""Counts, by the label that the operator sees."""


@dataclass
class ImportReport:
    """Passes events on as they happen, so that memory does not grow with the file."""

    on_rejection: Callable[[int, str], object] = lambda _row_number, _cause: None
    on_record: Callable[[], object] = lambda: None
    on_stage: Callable[[str], object] = lambda _description: None
    unread_headers: list[str] = field(default_factory=list)
    row_count: int = 0
    rejected_count: int = 0

    def reject_row(self, row_number: int, cause: str) -> None:
        self.rejected_count += 1
        self.on_rejection(row_number, cause)

    def reject_selected_rows(self, statement: str, **parameters: object) -> None:
        """Report each (row number, cause) that the SQL `statement` selects."""
        rows = db.session.execute(
            text(statement), parameters, execution_options={"yield_per": 1000}
        )
        for row_number, cause in rows:
            self.reject_row(row_number, cause)

    def track_records[Record](self, records: Iterable[Record]) -> Iterator[Record]:
        self.on_stage("Reading")
        for record in records:
            self.on_record()
            yield record
        self.on_stage("Saving")

    def parse_rows[Record](
        self, table: Table, parse_row: Callable[[int, dict[str, str]], Record]
    ) -> Iterator[Record]:
        """Yield `parse_row(row number, values)` of each valid row, and report the others."""
        self.unread_headers = table.list_unread_headers()
        for row_number, cells in self.track_records(table.read_rows()):
            self.row_count += 1
            try:
                record = parse_row(row_number, table.extract_values(cells))
            except RowError as error:
                self.reject_row(row_number, str(error))
            except ImportFileError as error:
                raise ImportFileError(f"row {row_number}: {error}") from error
            else:
                yield record

    def require_valid_rows(self) -> None:
        if self.row_count <= self.rejected_count:
            raise ImportFileError(f"none of the file's {self.row_count} rows can be imported")

    def summarize_rows(self) -> Summary:
        return {"Rows read": self.row_count, "Rows rejected": self.rejected_count}
