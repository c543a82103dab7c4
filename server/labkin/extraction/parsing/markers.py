"""Reads the numbers of a row, and builds its markers with their warnings."""

import re
from dataclasses import replace

from labkin.extraction.parsing import checks
from labkin.extraction.parsing.names import format_name
from labkin.extraction.parsing.numbers import Notation, detect_decimal_separator, parse_number
from labkin.extraction.parsing.pressure import split_blood_pressure
from labkin.extraction.parsing.ranges import PrintedRange, find_numbers, parse_bound
from labkin.extraction.parsing.references import Reference, read_reference
from labkin.extraction.parsing.results import BoundingBox, Bounds, MarkerWarning, ParsedMarker, RangesBySex
from labkin.extraction.parsing.rows import Row
from labkin.extraction.parsing.tokens import NUMERIC_KINDS, Kind, Token, compute_box, filter_kinds, join_text
from labkin.extraction.parsing.units import format_unit, is_cell_count_unit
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
        unit=format_unit(row.unit, page.is_ocr) if row.unit else "",
        section=row.section,
        specimen=row.specimen,
        page_index=page_index,
        bounding_box=_compute_bounding_box(row, page),
    )
    value = row.value
    is_uncertain = value is not None and value.confidence < MIN_CONFIDENCE
    marker = _add_warnings(marker, dict.fromkeys(row.warnings, True) | {MarkerWarning.LOW_CONFIDENCE: is_uncertain})
    if value and value.kind is Kind.PRESSURE:
        return split_blood_pressure(marker, value, row.details)
    row_separator = detect_decimal_separator(list_numbers(row))
    notation = Notation(row_separator or decimal_separator, is_cell_count_unit(row.unit), row.unit is not None)
    reference = read_reference(row, notation)
    if value and value.kind in (Kind.TEXT_RESULT, Kind.INTERVAL):
        return [replace(marker, text_value=_format_text([value]), range_text=_find_expected_text(row, reference))]
    marker = _apply_reference(marker, reference, page.is_ocr)
    return [_apply_value(marker, row, value, reference, notation, page.is_ocr) if value else marker]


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
    flag = checks.read_flag(other_tokens)
    suggested_value = checks.suggest_decimal_value(number, ranges[0], is_ocr)
    is_implausible = all(checks.is_implausible(number.value, limits, marker.unit) for limits in ranges)
    evidence = {
        MarkerWarning.AMBIGUOUS_SEPARATOR: number.is_ambiguous,
        MarkerWarning.AMBIGUOUS_VALUE: any(_is_rival_value(token, value) for token in other_tokens),
        MarkerWarning.POSSIBLE_MISSING_DECIMAL: suggested_value is not None,
        MarkerWarning.IMPLAUSIBLE_MAGNITUDE: is_implausible and suggested_value is None,
        MarkerWarning.FLAG_MISMATCH: flag is not None
        and all(checks.contradicts_flag(number.value, limits, flag) for limits in ranges),
        MarkerWarning.UNCERTAIN_UNIT: is_ocr and row.unit is not None and _is_uncertain_unit(row.unit),
    }
    marker = replace(
        marker,
        value=number.value,
        fraction_digit_count=number.fraction_digit_count,
        comparator=comparator,
        suggested_value=suggested_value,
    )
    return _add_warnings(marker, evidence)


def _is_rival_value(token: Token, value: Token) -> bool:
    """Return whether `token` is a second number that no column title explains."""
    is_adjacent = abs(token.box.left - value.box.right) < value.box.height
    return token.kind is Kind.NUMBER and (
        is_adjacent or (token.is_cell_start and token.column in (None, ColumnRole.RESULT))
    )


def _is_uncertain_unit(unit: Token) -> bool:
    return unit.kind is not Kind.UNIT or bool(re.search(r"10\D?/|/$", unit.text))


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
