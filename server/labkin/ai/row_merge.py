"""Merges the model's rows for one page into the built-in extractor's. No number is replaced silently."""

import re
from collections.abc import Callable
from dataclasses import replace
from difflib import SequenceMatcher

from labkin.ai.page_text import TextLine
from labkin.ai.schemas import TranscribedRow
from labkin.extraction.parsing.results import BoundingBox, Comparator, MarkerWarning, ParsedMarker
from labkin.extraction.parsing.text import fold_text

# Between rows with equal values. It tolerates misrecognised characters and an omitted method name.
MIN_NAME_SIMILARITY = 0.5

_VALUE_PATTERN = re.compile(r"(?P<comparator>[<>≤≥]?)=?\s*(?P<integer>-?\d{1,12})(?:\.(?P<fraction>\d{1,6}))?")
_COMPARATORS: dict[str, Comparator] = {"<": "<", "≤": "<", ">": ">", "≥": ">"}
_FULL_PAGE = BoundingBox(0, 0, 1, 1)


def merge_rows(
    built_in_markers: list[ParsedMarker], rows: list[TranscribedRow], lines: list[TextLine], page_index: int
) -> list[ParsedMarker]:
    """Returns every built-in marker in order, followed by the rows that only the model found."""
    unmatched_markers = [_convert_row(row, lines, page_index) for row in rows if row.value.strip()]
    merged_markers: dict[int, ParsedMarker] = {}
    # Equal values pair first, so that two rows with one name (a percentage and a count) are not crossed.
    predicates: list[Callable[[ParsedMarker, ParsedMarker], bool]] = [_is_same_result, _is_same_test]
    for is_match in predicates:
        for index, marker in enumerate(built_in_markers):
            match = next((candidate for candidate in unmatched_markers if is_match(marker, candidate)), None)
            if match is not None and index not in merged_markers:
                unmatched_markers.remove(match)
                merged_markers[index] = _merge_pair(marker, match)
    return [merged_markers.get(index, marker) for index, marker in enumerate(built_in_markers)] + unmatched_markers


def _normalize_text(text: str) -> str:
    return re.sub(r"[^\w%]", "", fold_text(text))


def _convert_row(row: TranscribedRow, lines: list[TextLine], page_index: int) -> ParsedMarker:
    """Returns `row` as a marker, with a warning for each number that is not on the line that has its name."""
    marker = ParsedMarker(
        name=row.name,
        text_value=row.value.strip(),
        unit=row.unit,
        ref_low=row.ref_low,
        ref_high=row.ref_high,
        section=row.section or None,
        page_index=page_index,
        bounding_box=_FULL_PAGE,
    )
    if match := _VALUE_PATTERN.fullmatch(row.value.strip()):
        fraction = match["fraction"] or ""
        marker = replace(
            marker,
            value=float(f"{match['integer']}.{fraction}"),
            fraction_digit_count=len(fraction),
            comparator=_COMPARATORS.get(match["comparator"]),
            text_value=None,
        )
    named_lines = [line for line in lines if _normalize_text(row.name) in _normalize_text(line.text)]
    line = min(named_lines, key=lambda line: len(_verify_marker(marker, line)), default=TextLine("", _FULL_PAGE))
    return replace(marker, bounding_box=line.bounding_box, warnings=_verify_marker(marker, line))


def _verify_marker(marker: ParsedMarker, line: TextLine) -> tuple[MarkerWarning, ...]:
    warnings = []
    if not _is_result_on_line(marker, line):
        warnings.append(MarkerWarning.UNVERIFIED_VALUE)
    if not all(bound is None or line.count_occurrences(bound) > 0 for bound in _get_range(marker)):
        warnings.append(MarkerWarning.AMBIGUOUS_RANGE)
    return tuple(warnings)


def _is_result_on_line(marker: ParsedMarker, line: TextLine) -> bool:
    if marker.value is None:
        return fold_text(marker.text_value or "") in fold_text(line.text)
    # An occurrence that is a bound of the range does not verify the value.
    equal_bound_count = sum(bound is not None and abs(bound) == abs(marker.value) for bound in _get_range(marker))
    return line.count_occurrences(marker.value) > equal_bound_count


def _get_result(marker: ParsedMarker) -> tuple[Comparator | None, float | None, str]:
    return marker.comparator, marker.value, fold_text(marker.text_value or "").replace(" ", "")


def _get_range(marker: ParsedMarker) -> tuple[float | None, float | None]:
    return marker.ref_low, marker.ref_high


def _is_same_result(built_in_marker: ParsedMarker, model_marker: ParsedMarker) -> bool:
    if _get_result(built_in_marker) != _get_result(model_marker):
        return False
    short_name, long_name = sorted(map(_normalize_text, (built_in_marker.name, model_marker.name)), key=len)
    return short_name in long_name or SequenceMatcher(None, short_name, long_name).ratio() >= MIN_NAME_SIMILARITY


def _is_same_test(built_in_marker: ParsedMarker, model_marker: ParsedMarker) -> bool:
    built_in_name, model_name = _normalize_text(built_in_marker.name), _normalize_text(model_marker.name)
    if MarkerWarning.UNPARSED_LINE in built_in_marker.warnings:
        return model_name in built_in_name
    return built_in_name == model_name and ("%" in built_in_marker.unit) == ("%" in model_marker.unit)


def _merge_pair(built_in_marker: ParsedMarker, model_marker: ParsedMarker) -> ParsedMarker:
    if MarkerWarning.UNPARSED_LINE in built_in_marker.warnings:
        return replace(model_marker, specimen=built_in_marker.specimen, bounding_box=built_in_marker.bounding_box)

    marker = built_in_marker
    warnings = list(marker.warnings)
    if _get_result(marker) != _get_result(model_marker):
        marker = replace(marker, suggested_value=None if model_marker.value == marker.value else model_marker.value)
        warnings.append(MarkerWarning.UNVERIFIED_VALUE)
    if not marker.unit and model_marker.unit:
        marker = replace(marker, unit=model_marker.unit)
        warnings.append(MarkerWarning.UNCERTAIN_UNIT)
    if marker.ranges_by_sex is None and _get_range(model_marker) not in ((None, None), _get_range(marker)):
        has_built_in_range = _get_range(marker) != (None, None)
        if not has_built_in_range:
            marker = replace(marker, ref_low=model_marker.ref_low, ref_high=model_marker.ref_high)
        if has_built_in_range or MarkerWarning.AMBIGUOUS_RANGE in model_marker.warnings:
            warnings.append(MarkerWarning.AMBIGUOUS_RANGE)
    return replace(marker, warnings=tuple(dict.fromkeys(warnings)))
