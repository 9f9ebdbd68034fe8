"""A letter-size PDF with Unicode fonts and one-line table rows. Units are points."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

import pymupdf_fonts  # type: ignore[import-untyped]
from fpdf import FPDF

MARGIN = 48
ROW_HEIGHT = 17
TEXT_COLOR = "#111827"
SECONDARY_COLOR = "#4B5563"
ACCENT_COLOR = "#2563EB"
BORDER_COLOR = "#E5E7EB"
MUTED_COLOR = "#F3F4F6"

# FiraGO covers Latin, Greek, Cyrillic, Arabic, Hebrew, Devanagari, Georgian and Thai.
FONT_FAMILY = "FiraGO"
FONT_CODES = {"": "figo", "B": "figbo"}
MISSING_GLYPH_MARK = "?"

type Alignment = Literal["L", "C", "R"]


@dataclass(frozen=True)
class Column:
    title: str
    width: float
    align: Alignment = "L"


class Document(FPDF):
    def __init__(self, title: str, font_directory: Path) -> None:
        """`font_directory` receives the font files, and must exist until `output` returns."""
        super().__init__(unit="pt", format="letter")
        self.footer_text = title
        self.has_missing_glyph = False
        for style, font_code in FONT_CODES.items():
            font_path = font_directory / f"{font_code}.ttf"
            font_path.write_bytes(pymupdf_fonts.myfont(font_code))
            self.add_font(FONT_FAMILY, style, font_path)
        self.alias_nb_pages("")  # By default, "{nb}" in any text becomes the page count.
        self.set_title(title)
        self.set_author("Netgallon")
        self.set_lang("en-US")
        self.set_margin(MARGIN)
        self.set_draw_color(BORDER_COLOR)
        self.set_fill_color(MUTED_COLOR)
        self.add_page()

    def footer(self) -> None:
        self.set_y(-MARGIN + 12)
        self.set_style(8, color=SECONDARY_COLOR)
        self.write_cell(self.footer_text, self.epw / 2, 12)
        self.write_cell(f"Page {self.page_no()}", self.epw / 2, 12, "R")

    def set_style(self, size: float, *, is_bold: bool = False, color: str = TEXT_COLOR) -> None:
        self.set_font(FONT_FAMILY, "B" if is_bold else "", size)
        self.set_text_color(color)

    def write_cell(self, text: str, width: float, height: float, align: Alignment = "L") -> None:
        """Write `text` literally on one line, with an ellipsis if it exceeds `width`."""
        text = self._prepare_text(text)
        while len(text) > 1 and self.get_string_width(text) > width - 2 * self.c_margin:
            text = text[:-2] + "…"
        self.cell(width, height, text, align=align)

    def write_paragraph(self, text: str, height: float) -> None:
        text = self._prepare_text(text)
        self.multi_cell(self.epw, height, text, align="L", new_x="LMARGIN")

    def write_table(
        self, title: str, columns: Sequence[Column], rows: Iterable[Sequence[str]]
    ) -> None:
        """Write a table that repeats its headings on each page."""
        self.ln(20)
        if self.will_page_break(4 * ROW_HEIGHT):
            self.add_page()
        self.set_style(12, is_bold=True)
        self.write_paragraph(title, 24)
        self._write_headings(columns)
        for row in rows:
            if self.will_page_break(ROW_HEIGHT):
                self.add_page()
                self._write_headings(columns)
            self._write_row(columns, row)

    def _write_headings(self, columns: Sequence[Column]) -> None:
        self.rect(self.l_margin, self.y, self.epw, ROW_HEIGHT, style="F")
        self.set_style(8, is_bold=True, color=SECONDARY_COLOR)
        self._write_row(columns, [column.title for column in columns])
        self.set_style(8)

    def _write_row(self, columns: Sequence[Column], row: Sequence[str]) -> None:
        for column, text in zip(columns, row, strict=True):
            self.write_cell(text, column.width, ROW_HEIGHT, column.align)
        self.ln(ROW_HEIGHT)
        self.line(self.l_margin, self.y, self.l_margin + self.epw, self.y)

    def _prepare_text(self, text: str) -> str:
        """Mark each character that the font lacks. Shaping is slow, so ASCII text skips it."""
        self.set_text_shaping(not text.isascii())
        if text.isascii():
            return text
        glyphs = self.fonts[FONT_FAMILY.lower()].cmap  # type: ignore[union-attr]
        marked_text = "".join(
            character if ord(character) in glyphs else MISSING_GLYPH_MARK for character in text
        )
        self.has_missing_glyph |= marked_text != text
        return marked_text
