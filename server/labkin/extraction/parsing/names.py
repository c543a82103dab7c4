"""Finds the test name among the tokens that precede a value."""

from labkin.extraction.parsing.text import consists_of, count_letters
from labkin.extraction.parsing.tokens import (
    RANGE_KINDS,
    Kind,
    Token,
    filter_kinds,
    join_folded,
    join_text,
    split_cells,
)
from labkin.extraction.parsing.vocabulary.analytes import ANALYTE
from labkin.extraction.parsing.vocabulary.columns import ColumnRole
from labkin.extraction.parsing.vocabulary.labels import METHOD, RANGE_LABEL, VALUE_CAPTION
from labkin.extraction.parsing.vocabulary.sections import SPECIMEN_CAPTION

MAX_NAME_LENGTH = 120
_NAME_ROLES = (None, ColumnRole.NAME, ColumnRole.RESULT)


def find_name(tokens: list[Token], value: Token | None) -> list[Token]:
    """Return the name without row numbers, bullets, flags, and the cells of other columns."""
    cells = [cell for cell in split_cells(tokens) if _is_name_cell(cell)]
    in_name_column = [cell for cell in cells if cell[0].column in _NAME_ROLES or cell[-1].column is ColumnRole.NAME]
    name = [
        token
        for index, cell in enumerate(in_name_column or cells[:1])
        if index == 0 or not is_annotation(cell)
        for token in cell
    ]
    while name and _is_bullet(name[0], name[1:3]):
        name = name[1:]
    while name and _is_trailing_mark(name[-1], value):
        name = name[:-1]
    return name


def format_name(name: list[Token], unit: Token | None) -> str:
    """Return the printed name, without a trailing unit other than "%", which distinguishes a share from a count."""
    if unit and unit in name[1:] and unit.text != "%" and not filter_kinds(name[name.index(unit) :], Kind.WORD):
        name = name[: name.index(unit)]
    return join_text(name).rstrip("([,; ")[:MAX_NAME_LENGTH]


def is_annotation(tokens: list[Token]) -> bool:
    """Return whether `tokens` state the method or the specimen of a test."""
    text = join_folded(tokens).lstrip("([ ")
    is_captioned = SPECIMEN_CAPTION.match(text) or (METHOD.match(text) and ":" in text)
    return bool(is_captioned or (METHOD.search(text) and not ANALYTE.search(text)))


def is_range_label(tokens: list[Token]) -> bool:
    """Return whether the words of `tokens` only label a range, as "Borderline high" and "Adult male" do."""
    return consists_of(RANGE_LABEL, join_folded(filter_kinds(tokens, Kind.WORD, Kind.FLAG, Kind.TEXT_RESULT)))


def _is_name_cell(cell: list[Token]) -> bool:
    if not filter_kinds(cell, Kind.WORD):
        return cell[0].column is ColumnRole.NAME and count_letters(cell[0].text) > 1
    is_labeled_range = filter_kinds(cell, *RANGE_KINDS) and is_range_label(cell)
    return not is_labeled_range and not consists_of(VALUE_CAPTION, join_folded(cell))


def _is_bullet(token: Token, following: list[Token]) -> bool:
    if token.kind is Kind.NUMBER:
        return bool(following) and following[0].text in ".)"
    is_attached = bool(following) and not following[0].separator and following[0].kind is not Kind.SYMBOL
    return not any(map(str.isalnum, token.text)) and token.text != "%" and not (token.text in "([#" and is_attached)


def _is_trailing_mark(token: Token, value: Token | None) -> bool:
    if token.kind is Kind.FLAG:
        # A letter in the cell of the name belongs to it ("Factor H"), unless the value is in that cell too.
        return not token.text.isalpha() or (value is not None and not value.is_cell_start)
    is_suffix = token.text in ")]#" or (token.text in "+-." and not token.separator)
    return token.kind is Kind.SYMBOL and not is_suffix
