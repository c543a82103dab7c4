"""Removes the results that a summary page repeats."""

from collections import defaultdict

from labkin.extraction.parsing.results import ParsedMarker, Specimen
from labkin.extraction.parsing.text import fold_text


def remove_duplicates(markers: list[ParsedMarker]) -> list[ParsedMarker]:
    """Of equal numeric results on several pages, keep those of the page that prints the most about them."""
    groups: dict[tuple[object, ...], list[ParsedMarker]] = defaultdict(list)
    for marker in markers:
        if marker.value is not None:
            groups[fold_text(marker.name), marker.comparator, marker.value, fold_text(marker.unit)].append(marker)
    duplicates = {marker for group in groups.values() if len(group) > 1 for marker in _list_duplicates(group)}
    return [marker for marker in markers if marker not in duplicates] if duplicates else markers


def _list_duplicates(group: list[ParsedMarker]) -> list[ParsedMarker]:
    if len({marker.specimen or Specimen.BLOOD for marker in group}) > 1:
        return []
    page_index = max(group, key=_rank_completeness).page_index
    return [marker for marker in group if marker.page_index != page_index]


def _rank_completeness(marker: ParsedMarker) -> tuple[bool, bool, bool]:
    return marker.range_text is not None, not marker.warnings, marker.specimen is not None
