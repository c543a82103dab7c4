"""Finds the unit of a row, and undoes the usual OCR confusions in it."""

import re

from labkin.extraction.parsing.text import count_letters
from labkin.extraction.parsing.tokens import (
    RANGE_KINDS,
    Kind,
    Token,
    filter_kinds,
    join_folded,
    merge_tokens,
)
from labkin.extraction.parsing.vocabulary.columns import ColumnRole
from labkin.extraction.parsing.vocabulary.labels import RANGE_LABEL
from labkin.extraction.parsing.vocabulary.values import NO_RANGE

MAX_UNKNOWN_UNIT_LENGTH = 16

_CELL_COUNT_UNIT = re.compile(r"(?:cells?|cel\w*|zellen)?\.? ?(?:/|per)? ?(?:[u]l|mcl|c(?:u|ub)?\.? ?mm|mm ?\^?3|mmc)")
_OCR_REPAIRS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        (r"(?<=mo)[1Ii]", "l"),
        (r"(?<=[/dmuμnf])[1Ii](?=$|/[^\d])", "l"),
        (r"(?<![A-Z])[1l](?=U)", "I"),
        (r"(?<=10) ?[~'\"°-]? ?(?=(?:3|6|9|12) ?/)", "^"),
        (r"(?<=/)p(?=[lL]$)", "μ"),
    )
]


def find_unit(name: list[Token], value: Token | None, details: list[Token]) -> Token | None:
    """Return a token of kind `UNIT`, or of kind `WORD` for text that is only positioned like a unit."""
    fields = [token for token in details if token.column is not ColumnRole.OTHER or token.kind is Kind.UNIT]
    for word in _split_words(fields):
        units = filter_kinds(word, Kind.UNIT)
        if units and not filter_kinds(word, Kind.WORD):
            return units[0]
        if _is_unknown_unit(word, value):
            return merge_tokens(word, Kind.WORD)
    return _find_unit_in_name(name)


def is_cell_count_unit(unit: Token | None) -> bool:
    """Counts in a microlitre are whole numbers, so a separator before three digits groups them."""
    return unit is not None and bool(_CELL_COUNT_UNIT.fullmatch(unit.folded))


def format_unit(unit: Token, is_ocr: bool) -> str:
    text = unit.text
    if is_ocr:
        text = re.sub(r" ?([/^]) ?|(?<=μ) ", r"\1", text)
        for pattern, replacement in _OCR_REPAIRS:
            text = pattern.sub(replacement, text)
    # Unicode normalisation turned the micro sign into the Greek letter.
    return text.replace("μ", "µ")


def _split_words(tokens: list[Token]) -> list[list[Token]]:
    """Group the tokens that no space separates, leaving out ranges."""
    words: list[list[Token]] = [[]]
    for token in tokens:
        if token.separator or token.kind in RANGE_KINDS:
            words.append([])
        if token.kind not in RANGE_KINDS:
            words[-1].append(token)
    return [word for word in words if word]


def _is_unknown_unit(word: list[Token], value: Token | None) -> bool:
    text = join_folded(word)
    if not count_letters(text) or len(text) > MAX_UNKNOWN_UNIT_LENGTH or NO_RANGE.fullmatch(text):
        return False
    if "/" in text:
        is_beside_value = value is not None and 0 <= word[0].box.left - value.box.right < 2 * value.box.height
        return is_beside_value or word[0].column in (None, ColumnRole.UNIT) or bool(filter_kinds(word, Kind.UNIT))
    is_word = word[0].kind is Kind.WORD and not RANGE_LABEL.match(text)
    return (
        text == "s"
        and word[0].text == "s"
        or (is_word and word[0].column is ColumnRole.UNIT and word[0].is_cell_start and len(text) > 1)
    )


def _find_unit_in_name(name: list[Token]) -> Token | None:
    """Find the unit in "Glucose (mg/dL)" and "Neutrophils %", but not in "A/G Ratio"."""
    for previous, token in zip(name[-2::-1], name[::-1], strict=False):
        if token.kind is Kind.UNIT and (previous.text in "([," or (token.separator and re.search("[/%]", token.text))):
            return token
    return None
