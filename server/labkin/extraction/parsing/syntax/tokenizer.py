"""Splits a line into typed tokens, wherever its spaces are: `7.2H` is two tokens, and `3.5 - 5.1` is one."""

import re
from bisect import bisect_right

from labkin.extraction.parsing.geometry import Box, merge_boxes, slice_box
from labkin.extraction.parsing.layout.cells import Cell
from labkin.extraction.parsing.layout.cleaning import Fragment
from labkin.extraction.parsing.syntax.dates import DATE
from labkin.extraction.parsing.syntax.numbers import UNSIGNED_NUMBER
from labkin.extraction.parsing.syntax.ranges import BOUND, INTERVAL
from labkin.extraction.parsing.text import IDEOGRAPHS, LETTER, build_alternation, fold_text
from labkin.extraction.parsing.tokens import CELL_SEPARATOR, Kind, Line, Token
from labkin.extraction.parsing.vocabulary.units import POWER_UNIT, UNIT
from labkin.extraction.parsing.vocabulary.values import HIGH_FLAGS, LOW_FLAGS, NEUTRAL_FLAGS, TEXT_RESULT

MAX_LINE_TOKEN_COUNT = 100
"""Bounds the later stages, whose cost is quadratic in the length of a line."""

_GRADE = r"(?<![^\s(:])(?:[1-4]\+|\+{2,4}|\+/?-|±|\((?:\+{1,4}|-|±)\))(?![\w.])"
_TITER = r"[<>]? ?1 ?: ?\d{1,4}(?![\d:.]| ?[ap]m)"
_RHESUS_FACTOR = r"(?:rh ?(?:\(?d\)?)? ?)?(?:(?:posi|nega)ti[vf]\w?|pos\b|neg\b|[+-]ve|\+)"
_BLOOD_GROUP = rf"(?:(?<=\t)|(?<=: ))'?(?:ab|[abo]|0(?= ?rh))'? ?{_RHESUS_FACTOR}"
# The "120 min" or "37 °C" between a name and a concentration.
_TEST_CONDITION = r"\d{1,3} ?(?:min(?:ute)?s?|°c|')\.?(?=[\s:]+[\d.,]+\D{1,12}/)"
_MINUTES_AND_SECONDS = r"\d{1,2} ?min[a-z]*\.? ?\d{1,2} ?se[cgk][a-z]*|\d{1,2}' ?\d\d(?:\"|'')"
_FLAG_WORD = build_alternation(f"{HIGH_FLAGS}, {LOW_FLAGS}, {NEUTRAL_FLAGS}")
# Digits continue a word, as in "B-12" and "HbA1c", unless they are a decimal number or follow a long word.
_WORD = (
    rf"{LETTER}{{7,}}+|{LETTER}++(?:-?\d{{1,3}}(?![.,]?\d){LETTER}*+)*+"
    rf"|[{IDEOGRAPHS}](?:(?![阴阳陰陽]性)[{IDEOGRAPHS}])*+"
)

_RULES = (
    (Kind.DATE, DATE),
    (Kind.TEXT_RESULT, f"{_GRADE}|{_TITER}|{_BLOOD_GROUP}|{_MINUTES_AND_SECONDS}"),
    (Kind.WORD, _TEST_CONDITION),
    (Kind.TIME, r"\d{1,2}:\d\d(?::\d\d)?(?![\d.,])(?: ?[ap]m\b)?"),
    (Kind.UNIT, rf"{POWER_UNIT}|(?<=\t)[89]/d?l\b"),
    (Kind.INTERVAL, INTERVAL),
    (Kind.BOUND, BOUND),
    (Kind.PRESSURE, r"\d{2,3} ?/ ?\d{2,3}(?![\d/.,]| ?(?:wbc|ml|h\b))"),
    (Kind.NUMBER, rf"(?:(?<![^\s:=(])[-+])?{UNSIGNED_NUMBER}(?![.,/-]\d)"),
    (Kind.CODE, r"\d++(?:(?:[.,/]| ?- ?)\d++)*+"),
    (Kind.UNIT, UNIT),
    (Kind.TEXT_RESULT, rf"{TEXT_RESULT}(?![^\W\d_])"),
    (Kind.FLAG, rf"{_FLAG_WORD}(?!{LETTER}|[-./]{LETTER})|[↑↓▲▼⬆⬇⇧⇩*!]++"),
    (Kind.WORD, _WORD),
    (Kind.SYMBOL, r"-++|\S"),
)
"""In order of precedence. The patterns have no capturing groups."""

_TOKEN = re.compile(r"(?=\S)(?:" + "|".join(f"({pattern})" for _, pattern in _RULES) + ")")


def tokenize_line(cells: list[Cell]) -> list[Line]:
    """Return one line, or several if it exceeds `MAX_LINE_TOKEN_COUNT`."""
    fragments = [fragment for cell in cells for fragment in cell.fragments]
    text = "".join(CELL_SEPARATOR + cell.text for cell in cells)
    offsets = [1]
    for fragment in fragments:
        offsets.append(offsets[-1] + len(fragment.text) + 1)

    tokens = []
    for match in _TOKEN.finditer(fold_text(text)):
        start, end = match.span()
        first, last = bisect_right(offsets, start) - 1, bisect_right(offsets, end - 1) - 1
        box, confidence = _measure_span(fragments[first : last + 1], start - offsets[first], end - offsets[last])
        kind, _ = _RULES[(match.lastindex or 0) - 1]
        printed, folded = text[start:end].replace(CELL_SEPARATOR, " "), match[0].replace(CELL_SEPARATOR, " ")
        separator = text[start - 1] if text[start - 1].isspace() else ""
        tokens.append(Token(kind, printed, folded, separator, box, confidence))
    return [tokens[start : start + MAX_LINE_TOKEN_COUNT] for start in range(0, len(tokens), MAX_LINE_TOKEN_COUNT)]


def _measure_span(fragments: list[Fragment], start: int, end: int) -> tuple[Box, float]:
    """Return the box and the confidence from character `start` of the first fragment to `end` of the last."""
    first, last = fragments[0], fragments[-1]
    start_fraction, end_fraction = start / len(first.text), end / len(last.text)
    if first is last:
        return slice_box(first.box, start_fraction, end_fraction), first.confidence
    box = merge_boxes([slice_box(first.box, start_fraction, 1), slice_box(last.box, 0, end_fraction)])
    return box, min(fragment.confidence for fragment in fragments)
