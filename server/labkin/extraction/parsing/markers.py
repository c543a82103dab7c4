"""Reads the numbers of a row, and builds its markers with their warnings."""

from dataclasses import replace

from labkin.extraction.parsing import checks
from labkin.extraction.parsing.names import format_name
from labkin.extraction.parsing.numbers import Notation, detect_decimal_separator, parse_number
from labkin.extraction.parsing.pressure import split_blood_pressure
from labkin.extraction.parsing.ranges import PrintedRange, find_numbers, parse_bound
from labkin.extraction.parsing.references import Reference, read_reference
from labkin.extraction.parsing.results import BoundingBox, Bounds, MarkerWarning, ParsedMarker, RangesBySex
from labkin.extraction.parsing.rows import Row
from labkin.extraction.parsing.tokens import (
    NUMERIC_KINDS,
    TEXT_KINDS,
    Kind,
    Token,
    compute_box,
    filter_kinds,
    join_text,
    split_cells,
)
from labkin.extraction.parsing.unit_repair import RepairedUnit, repair_unit
from labkin.extraction.parsing.units import is_cell_count_unit
from labkin.extraction.parsing.vocabulary.columns import ColumnRole
from labkin.extraction.words import PageWords

MIN_CONFIDENCE = 0.6
MAX_TEXT_LENGTH = 120


def list_numbers(row: Row) -> list[str]:
    tokens = filter_kinds([row.value, *row.details] if row.value else row.details, *NUMERIC_KINDS)
    return [number for token in tokens for number in find_numbers(token.folded)]


def build_markers(row: Row, page: PageWords, page_index: int, decimal_separator: str | None) -> list[ParsedMarker]:
    """Return one marker, or two for a blood pressure. `decimal_separator` is that of the whole report."""
    marker = ParsedMarker(
        name=format_name(row.name, row.unit),
        section=row.section,
        specimen=row.specimen,
        page_index=page_index,
        bounding_box=_compute_bounding_box(row, page),
    )
    marker = _apply_unit(marker, row, page.is_ocr)
    value = row.value
    is_uncertain = value is not None and value.confidence < MIN_CONFIDENCE
    marker = _add_warnings(marker, dict.fromkeys(row.warnings, True) | {MarkerWarning.LOW_CONFIDENCE: is_uncertain})
    if value and value.kind is Kind.PRESSURE:
        return split_blood_pressure(marker, value, row.details)
    row_separator = detect_decimal_separator(list_numbers(row))
    notation = Notation(row_separator or decimal_separator, is_cell_count_unit(row.unit), row.unit is not None)
    reference = read_reference(row, notation)
    if value and value.kind in TEXT_KINDS:
        return [replace(marker, text_value=_format_text([value]), range_text=_find_expected_text(row, reference))]
    marker = _apply_reference(marker, reference, page.is_ocr)
    return [_apply_value(marker, row, value, reference, notation, page.is_ocr) if value else marker]


def _apply_unit(marker: ParsedMarker, row: Row, is_ocr: bool) -> ParsedMarker:
    if row.unit is None:
        return marker
    unit = RepairedUnit(row.unit.text, is_certain=True)
    if is_ocr:
        # A unit is often printed again after the range, where OCR can have read it better.
        readings = [repair_unit(token.text) for token in (row.unit, *filter_kinds(row.details, Kind.UNIT)[1:2])]
        unit = max(readings, key=lambda reading: reading.is_certain)
    # Unicode normalisation turned the micro sign into the Greek letter.
    marker = replace(marker, unit=unit.text.replace("μ", "µ"))
    return _add_warnings(marker, {MarkerWarning.UNCERTAIN_UNIT: not unit.is_certain})


def _apply_reference(marker: ParsedMarker, reference: Reference, is_ocr: bool) -> ParsedMarker:
    ranges = reference.female_and_male or (reference.limits,)
    is_reversed = any(map(checks.is_reversed, ranges))
    marker = replace(marker, range_text=_format_text(reference.tokens))
    if not is_reversed:
        bounds = _convert_range(reference.limits)
        by_sex = RangesBySex(*map(_convert_range, ranges)) if reference.female_and_male else None
        marker = replace(marker, ref_low=bounds.low, ref_high=bounds.high, ranges_by_sex=by_sex)
    is_doubtful = reference.is_ambiguous or is_reversed or (is_ocr and any(map(checks.has_lost_decimal, ranges)))
    numbers = filter_kinds(reference.tokens, *NUMERIC_KINDS)
    evidence = {
        MarkerWarning.AMBIGUOUS_RANGE: is_doubtful,
        MarkerWarning.AMBIGUOUS_SEPARATOR: any(limit.is_ambiguous for limits in ranges for limit in limits if limit),
        MarkerWarning.LOW_CONFIDENCE: any(token.confidence < MIN_CONFIDENCE for token in numbers),
    }
    return _add_warnings(marker, evidence)


def _apply_value(
    marker: ParsedMarker, row: Row, value: Token, reference: Reference, notation: Notation, is_ocr: bool
) -> ParsedMarker:
    is_bound = value.kind is Kind.BOUND
    comparator, number = (
        parse_bound(value.folded, notation) if is_bound else (None, parse_number(value.folded, notation))
    )
    ranges = [limits for limits in reference.female_and_male or [reference.limits] if not checks.is_reversed(limits)]
    # A bound is not an exact value, so it is not compared with the range.
    ranges = [PrintedRange()] if is_bound or not ranges else ranges
    other_tokens = [token for token in row.details if token not in reference.tokens]
    flag = checks.read_flag([token for token in other_tokens if token not in reference.tier_labels])
    suggested_value = checks.suggest_decimal_value(value.text, number, ranges[0], is_ocr)
    has_arrow_digit = is_ocr and flag is None and checks.ends_with_misread_arrow(value.text, number, ranges[0])
    is_implausible = all(checks.is_implausible(number.value, limits, marker.unit) for limits in ranges)
    evidence = {
        MarkerWarning.AMBIGUOUS_SEPARATOR: number.is_ambiguous,
        MarkerWarning.AMBIGUOUS_VALUE: has_arrow_digit
        or any(_is_rival_value(cell, value) for cell in split_cells(other_tokens)),
        MarkerWarning.POSSIBLE_MISSING_DECIMAL: suggested_value is not None,
        MarkerWarning.IMPLAUSIBLE_MAGNITUDE: is_implausible and suggested_value is None,
        MarkerWarning.FLAG_MISMATCH: flag is not None
        and all(checks.contradicts_flag(number.value, limits, flag) for limits in ranges),
    }
    marker = replace(
        marker,
        value=number.value,
        fraction_digit_count=number.fraction_digit_count,
        comparator=comparator,
        suggested_value=suggested_value,
    )
    return _add_warnings(marker, evidence)


def _is_rival_value(cell: list[Token], value: Token) -> bool:
    """Recognise a second number that no column title explains, and characters that may be part of `value`."""
    first = cell[0]
    if abs(first.box.left - value.box.right) < value.box.height and not first.is_cell_start:
        return first.kind is Kind.NUMBER or (first.kind is Kind.WORD and not first.separator and len(cell) == 1)
    return first.kind is Kind.NUMBER and first.column in (None, ColumnRole.RESULT) and not filter_kinds(cell, Kind.WORD)


def _add_warnings(marker: ParsedMarker, evidence: dict[MarkerWarning, bool]) -> ParsedMarker:
    warnings = tuple(warning for warning in MarkerWarning if warning in marker.warnings or evidence.get(warning))
    return marker if warnings == marker.warnings else replace(marker, warnings=warnings)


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
    box = compute_box(filter(None, [*row.name, row.value, *row.details, *range_tokens]))
    left, right = (min(max(x / page.width, 0), 1) for x in (box.left, box.right))
    top, bottom = (min(max(y / page.height, 0), 1) for y in (box.top, box.bottom))
    return BoundingBox(left, top, right - left, bottom - top)
