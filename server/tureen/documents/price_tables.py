"""The lines and totals that `documents/pdf/priced_document.html` prints, formatted in the active language."""

import math
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from typing import Literal, NamedTuple, Protocol

from django.utils.safestring import mark_safe
from django.utils.translation import gettext as _

from tureen.core.formats import Region, format_money, format_number, format_percent
from tureen.core.tax import RateTotal
from tureen.pdf.templatetags.pdf import isolate_mixed_text

# In points, as in `pdf/stylesheets/`.
HEADING_FONT_SIZE = 9
BODY_FONT_SIZE = 10
MIN_COLUMN_WIDTH = 26

MAX_UNWRAPPED_HEADING_LENGTH = 12


class PricedLine(Protocol):
    @property
    def quantity(self) -> Decimal: ...
    @property
    def unit_price(self) -> Decimal: ...
    @property
    def tax_rate(self) -> Decimal: ...
    @property
    def net(self) -> Decimal: ...


class PriceRow(NamedTuple):
    label: str
    description: str
    figures: list[str]


class TotalRow(NamedTuple):
    label: str
    amount: str
    style: Literal["", "subtotal", "grand-total"] = ""


@dataclass(frozen=True)
class PriceTable:
    """Its columns get estimated widths, because WeasyPrint's automatic layout shapes every cell three times."""

    description_heading: str
    figure_headings: list[str]
    rows: list[PriceRow]
    total_rows: list[TotalRow]

    @property
    def figure_columns(self) -> list[tuple[str, int]]:
        """Each heading, with a width in points that fits it and every figure below it."""
        columns = []
        for index, heading in enumerate(self.figure_headings):
            heading_lines = heading.split(" ") if len(heading) > MAX_UNWRAPPED_HEADING_LENGTH else [heading]
            heading_width = estimate_width(heading_lines, HEADING_FONT_SIZE)
            figure_width = estimate_width((row.figures[index] for row in self.rows), BODY_FONT_SIZE)
            columns.append((heading, max(heading_width, figure_width, MIN_COLUMN_WIDTH)))
        return columns


def estimate_width(texts: Iterable[str], font_size: int) -> int:
    """Return a width in points that fits each of `texts` on one line."""
    em_widths = (sum(map(estimate_em_width, text)) for text in texts)
    return math.ceil(max(em_widths, default=0) * font_size)


def estimate_em_width(character: str) -> float:
    if unicodedata.east_asian_width(character) in ("W", "F"):
        return 1
    return {"Cf": 0, "Mn": 0, "Po": 0.4, "Zs": 0.3, "Lu": 0.8}.get(unicodedata.category(character), 0.66)


def format_line_figures(line: PricedLine, region: Region) -> list[str]:
    return [
        format_number(line.quantity, region),
        format_money(line.unit_price, region),
        format_percent(line.tax_rate, region),
        format_money(line.net, region),
    ]


def format_tax_row(tax_name: str, total: RateTotal, region: Region) -> TotalRow:
    values = {"tax": tax_name, "rate": format_percent(total.tax_rate, region), "net": format_money(total.net, region)}
    label = _("%(tax)s %(rate)s on %(net)s") % {name: isolate_mixed_text(value) for name, value in values.items()}
    return TotalRow(mark_safe(label), format_money(total.tax, region))
