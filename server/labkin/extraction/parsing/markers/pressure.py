"""Splits a blood pressure such as `148/92` into its two markers."""

import re
from dataclasses import replace

from labkin.extraction.parsing.results import ParsedMarker
from labkin.extraction.parsing.tokens import Token, join_folded

_PAIR = r"(\d{2,3}) ?/ ?(\d{2,3})"
_DASH = r" ?(?:-|~|to) ?"
_RANGE_FORMATS = (
    (re.compile(rf"(\d{{2,3}}){_DASH}{_PAIR}{_DASH}(\d{{2,3}})"), ((1, 2), (3, 4))),
    (re.compile(_PAIR + _DASH + _PAIR), ((1, 3), (2, 4))),
    (re.compile(rf"(?:<=?|≤|below|up to|less than) ?{_PAIR}"), ((None, 1), (None, 2))),
)
"""`90-120/60-80`, `90/60-120/80` and `<120/80`, with the groups of the systolic and the diastolic limits."""


def split_blood_pressure(marker: ParsedMarker, value: Token, details: list[Token]) -> list[ParsedMarker]:
    names = ("Systolic blood pressure", "Diastolic blood pressure")
    markers = [
        replace(marker, name=name, value=float(number))
        for name, number in zip(names, value.text.split("/"), strict=True)
    ]
    for pattern, groups in _RANGE_FORMATS:
        if match := pattern.search(join_folded(details)):
            return [
                replace(
                    part, ref_low=float(match[low]) if low else None, ref_high=float(match[high]), range_text=match[0]
                )
                for part, (low, high) in zip(markers, groups, strict=True)
            ]
    return markers
