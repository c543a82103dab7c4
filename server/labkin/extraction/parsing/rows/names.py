"""Finds the test name among the tokens that precede a value."""

import re

from labkin.extraction.parsing.results import Specimen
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
from labkin.extraction.parsing.vocabulary.analytes import ANALYTE, NAME_ENDING, QUALIFIER
from labkin.extraction.parsing.vocabulary.columns import OTHER_NUMBER_ROLES, ColumnRole
from labkin.extraction.parsing.vocabulary.labels import METHOD, METHOD_CAPTION, NAME_CAPTION, RANGE_LABEL, VALUE_CAPTION
from labkin.extraction.parsing.vocabulary.sections import SPECIMEN_CAPTION, SPECIMEN_NAMES

MAX_NAME_LENGTH = 120
_TRAILING_ABBREVIATION = re.compile(r"\((?:\w[.-]{0,2}){1,5}\)$")
_NAME_ROLES = (None, ColumnRole.NAME, ColumnRole.RESULT)


def find_name(tokens: list[Token], value: Token | None) -> list[Token]:
    """Return the name without row numbers, bullets, flags, and the cells of other columns."""
    tokens = [token for token in tokens if token.kind is Kind.WORD or token.column not in OTHER_NUMBER_ROLES]
    cells = [cell for cell in split_cells(tokens) if _is_name_cell(cell)]
    in_name_column = [cell for cell in cells if cell[0].column in _NAME_ROLES or cell[-1].column is ColumnRole.NAME]
    name: list[Token] = []
    for cell in in_name_column or cells[:1]:
        if not name or not _is_untitled_column(cell, name, value):
            name += cell
    if len(name) > 2 and name[1].text == ":" and NAME_CAPTION.fullmatch(name[0].folded):
        name = name[2:]
    while name and _is_bullet(name[0], name[1:3]):
        name = name[1:]
    while name and _is_trailing_mark(name[-1], value):
        name = name[:-1]
    return name


def format_name(name: list[Token], unit: Token | None) -> str:
    """Return the name without a trailing unit other than "%", which distinguishes a percentage from a count."""
    if unit and unit in name[1:] and unit.text != "%" and not filter_kinds(name[name.index(unit) :], Kind.WORD):
        before_unit = name[: name.index(unit)]
        name = before_unit if count_letters(join_text(before_unit)) else name
    return join_text(name).removesuffix(":-").rstrip("([,; ")[:MAX_NAME_LENGTH]


def is_analyte(tokens: list[Token]) -> bool:
    return bool(ANALYTE.search(join_folded(tokens)))


def is_annotation(tokens: list[Token]) -> bool:
    """Return whether `tokens` state the method or the specimen of a test."""
    text = join_folded(tokens)
    body = text.lstrip("([ ")
    if SPECIMEN_CAPTION.match(body) or METHOD_CAPTION.match(body):
        return True
    if not METHOD.search(body) or ANALYTE.search(body):
        return False
    if SPECIMEN_NAMES[Specimen.BLOOD].fullmatch(re.split(" ?[/,;]", body)[0]):
        return True
    return (
        text != body
        or bool(METHOD.fullmatch(body.partition(" (")[0]))
        or 2 * count_letters(METHOD.sub("", body)) < count_letters(body)
    )


def is_qualifier(tokens: list[Token]) -> bool:
    return consists_of(QUALIFIER, join_folded(tokens))


def is_name_ending(tokens: list[Token]) -> bool:
    """Recognise the second line of a name, such as "(TSH)", "capacity" or "CONCENTRATION (MCHC)"."""
    text = _TRAILING_ABBREVIATION.sub("", join_folded(tokens))
    is_lowercase = len(tokens[0].text) > 3 and tokens[0].text.islower() and not ANALYTE.match(text)
    return (
        not text
        or is_lowercase
        or consists_of(NAME_ENDING, text)
        or is_qualifier(tokens)
        or text.count(")") > text.count("(")
    )


def is_range_label(tokens: list[Token]) -> bool:
    """Return whether the words of `tokens` only label a range, as "Borderline high" and "Adult male" do."""
    return consists_of(RANGE_LABEL, join_folded(filter_kinds(tokens, Kind.WORD, Kind.FLAG, Kind.TEXT_RESULT)))


def is_unfinished(name: list[Token]) -> bool:
    text = join_folded(name)
    return text.count("(") > text.count(")") or text.endswith((",", "/", "&", " of", " de", " di"))


def _is_name_cell(cell: list[Token]) -> bool:
    if not filter_kinds(cell, Kind.WORD):
        return cell[0].column is ColumnRole.NAME and count_letters(cell[0].text) > 1
    is_labeled_range = filter_kinds(cell, *RANGE_KINDS) and is_range_label(cell)
    return not is_labeled_range and not consists_of(VALUE_CAPTION, join_folded(cell))


def _is_untitled_column(cell: list[Token], name: list[Token], value: Token | None) -> bool:
    """Recognise a method, or a flag or specimen code of one letter, between the name and the value."""
    is_far = cell[0].box.left - name[-1].box.right > 2 * name[-1].box.height
    if count_letters(join_text(cell)) == 1 and cell[0].text.isascii():
        return is_far or bool(value and not value.is_cell_start)
    is_specimen = SPECIMEN_NAMES[Specimen.URINE].search(join_folded(cell))
    continues_name = cell[0].column is ColumnRole.NAME or is_specimen or is_analyte(cell) or is_name_ending(cell)
    return is_annotation(cell) or (is_far and is_analyte(name) and cell[0].text.isascii() and not continues_name)


def _is_bullet(token: Token, following: list[Token]) -> bool:
    if token.kind in (Kind.DATE, Kind.TIME):
        return True
    if token.kind is Kind.NUMBER:
        return bool(following) and following[0].text in ".)、"
    is_attached = bool(following) and not following[0].separator and following[0].kind is not Kind.SYMBOL
    return not any(map(str.isalnum, token.text)) and token.text != "%" and not (token.text in "([#" and is_attached)


def _is_trailing_mark(token: Token, value: Token | None) -> bool:
    if token.kind is Kind.FLAG:
        # A letter in the cell of the name belongs to it ("Factor H"), unless the value is in that cell too.
        return not token.text.isalpha() or (value is not None and _is_in_same_cell(token, value))
    is_suffix = token.text in ")]#\"'" or (token.text in "+-." and not token.separator)
    return token.kind is Kind.SYMBOL and not is_suffix


def _is_in_same_cell(token: Token, value: Token) -> bool:
    return not value.is_cell_start and value.box.left - token.box.right < value.box.height
