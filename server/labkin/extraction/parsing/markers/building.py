"""Builds the markers of a page from its rows."""

from labkin.extraction.parsing.markers.pressure import split_blood_pressure
from labkin.extraction.parsing.markers.readings import Reading, build_reading
from labkin.extraction.parsing.markers.references import Reference
from labkin.extraction.parsing.markers.warnings import list_page_warnings, suggest_value
from labkin.extraction.parsing.results import BoundingBox, Bounds, MarkerWarning, ParsedMarker, RangesBySex
from labkin.extraction.parsing.rows.fields import Row
from labkin.extraction.parsing.rows.names import format_name
from labkin.extraction.parsing.syntax.ranges import PrintedRange
from labkin.extraction.parsing.tokens import (
    TEXT_KINDS,
    Kind,
    Token,
    compute_box,
    filter_kinds,
    join_text,
)
from labkin.extraction.parsing.vocabulary.columns import ColumnRole
from labkin.extraction.words import PageWords

MAX_TEXT_LENGTH = 120
MAX_UNIT_LENGTH = 40


def build_markers(
    rows: list[Row], page: PageWords, page_index: int, report_separator: str | None
) -> list[ParsedMarker]:
    """Return one marker a row, or two for a blood pressure."""
    readings = [build_reading(row, page.is_ocr, report_separator) for row in rows]
    markers = []
    for reading, warnings in zip(readings, list_page_warnings(readings), strict=True):
        marker = _build_marker(reading, page, page_index, warnings)
        value = reading.row.value
        if value and value.kind is Kind.PRESSURE:
            markers += split_blood_pressure(marker, value, reading.row.details)
        else:
            markers.append(marker)
    return markers


def _build_marker(
    reading: Reading, page: PageWords, page_index: int, warnings: tuple[MarkerWarning, ...]
) -> ParsedMarker:
    row, number, reference = reading.row, reading.number, reading.reference
    text_value = _format_text([row.value]) if row.value and row.value.kind in TEXT_KINDS else None
    has_bounds = not text_value and not any(limits.is_reversed for limits in reference.ranges)
    bounds = _convert_range(reference.limits if has_bounds else PrintedRange())
    ranges_by_sex = reference.female_and_male if has_bounds else None
    return ParsedMarker(
        name=format_name(row.name, row.unit),
        value=number.value if number else None,
        fraction_digit_count=number.fraction_digit_count if number else 0,
        comparator=reading.comparator,
        text_value=text_value,
        # Unicode normalisation turned the micro sign into the Greek letter.
        unit=reading.unit.text.replace("μ", "µ")[:MAX_UNIT_LENGTH],
        ref_low=bounds.low,
        ref_high=bounds.high,
        range_text=_find_expected_text(row, reference) if text_value else _format_text(reference.tokens),
        ranges_by_sex=RangesBySex(*map(_convert_range, ranges_by_sex)) if ranges_by_sex else None,
        warnings=warnings,
        suggested_value=suggest_value(reading),
        section=row.section,
        specimen=row.specimen,
        page_index=page_index,
        bounding_box=_compute_bounding_box(row, page),
    )


def _find_expected_text(row: Row, reference: Reference) -> str | None:
    in_column = [token for token in row.details if token.column is ColumnRole.RANGE and token.kind is not Kind.UNIT]
    return _format_text(in_column or reference.tokens or filter_kinds(row.details, Kind.TEXT_RESULT)[:1])


def _format_text(tokens: list[Token]) -> str | None:
    text = join_text(tokens)
    is_balanced = text.count("(") + text.count("[") == text.count(")") + text.count("]")
    return (text if is_balanced else text.strip("([]) "))[:MAX_TEXT_LENGTH] or None


def _convert_range(limits: PrintedRange) -> Bounds:
    return Bounds(*(limit.value if limit else None for limit in limits))


def _compute_bounding_box(row: Row, page: PageWords) -> BoundingBox:
    range_tokens = [token for line in row.range_lines for token in line]
    box = compute_box([token for token in (*row.name, row.value, *row.details, *range_tokens) if token])
    left, right = (min(max(x / page.width, 0), 1) for x in (box.left, box.right))
    top, bottom = (min(max(y / page.height, 0), 1) for y in (box.top, box.bottom))
    return BoundingBox(left, top, right - left, bottom - top)
