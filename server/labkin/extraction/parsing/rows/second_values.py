"""Handles a line with two results: a percentage and a count, or one result in two units."""

from labkin.extraction.parsing.rows.names import is_analyte
from labkin.extraction.parsing.tokens import NUMERIC_KINDS, RANGE_KINDS, Kind, Token, filter_kinds, split_cells
from labkin.extraction.parsing.vocabulary.columns import ColumnRole
from labkin.extraction.parsing.vocabulary.labels import FEMALE, RANGE_LABEL


def find_second_value(value: Token, details: list[Token]) -> Token | None:
    if not filter_kinds(details, Kind.NUMBER, Kind.BOUND):
        return None
    fields = [token for token in filter_kinds(details, Kind.UNIT, *NUMERIC_KINDS) if token.box.left > value.box.left]
    numbers = list(filter(_is_numeric_result, fields))
    if not _is_numeric_result(value) or not numbers or numbers[0].column in (ColumnRole.LOW, ColumnRole.HIGH):
        return None
    if _has_own_subject(details[: details.index(numbers[0]) + 1]):
        return None
    index = fields.index(numbers[0])
    first_units, second_units = _list_units(fields[:index]), _list_units(fields[index + 1 : index + 3])
    is_pair_of_limits = bool(filter_kinds(fields[index + 1 : index + 2], Kind.NUMBER))
    has_own_unit = first_units and second_units and first_units[0] != second_units[0]
    is_percentage = "%" in first_units + second_units or not filter_kinds(details, Kind.UNIT, Kind.WORD)
    is_by_sex = any(FEMALE.fullmatch(word.folded) for word in filter_kinds(details, Kind.WORD))
    has_own_range = is_percentage and not is_by_sex and len(filter_kinds(fields, *RANGE_KINDS)) == 2
    return numbers[0] if (has_own_unit or has_own_range) and not is_pair_of_limits else None


def split_details(details: list[Token], second_value: Token) -> tuple[list[Token], list[Token]]:
    """A range after both values is that of the first if another follows it, or if it has the first one's unit."""
    index = details.index(second_value)
    first_details, second_details = details[:index], details[index + 1 :]
    ranges = filter_kinds(second_details, *RANGE_KINDS)
    if ranges and not filter_kinds(first_details, *RANGE_KINDS):
        start = second_details.index(ranges[0])
        range_units = _list_units(second_details[start + 1 : start + 2])
        if len(ranges) == 2 or (range_units and range_units == _list_units(first_details)[:1]):
            end = start + 1 + len(range_units)
            first_details += second_details[start:end]
            del second_details[start:end]
    return first_details, second_details


def _is_numeric_result(token: Token) -> bool:
    is_result_cell = token.is_cell_start and token.column is ColumnRole.RESULT
    return token.kind is Kind.NUMBER or (token.kind is Kind.BOUND and is_result_cell)


def _has_own_subject(tokens: list[Token]) -> bool:
    """Recognise a last token that follows another test's name, or that is part of a phrase such as "at 37 °C"."""
    words = filter_kinds(split_cells(tokens)[-1][-2:], Kind.WORD)
    return any(RANGE_LABEL.fullmatch(word.folded) for word in words) or is_analyte(filter_kinds(tokens, Kind.WORD))


def _list_units(tokens: list[Token]) -> list[str]:
    return [unit.folded for unit in filter_kinds(tokens, Kind.UNIT)]
