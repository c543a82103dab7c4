"""Selects the reference range of a row from the ranges printed for it: by tier, by age group or by sex."""

import re
from typing import NamedTuple

from labkin.extraction.parsing.markers.range_labels import RangeOption, list_range_options
from labkin.extraction.parsing.rows.fields import Row
from labkin.extraction.parsing.rows.units import are_different_concentrations
from labkin.extraction.parsing.syntax.numbers import Notation, parse_number
from labkin.extraction.parsing.syntax.ranges import PrintedRange, parse_range
from labkin.extraction.parsing.tokens import RANGE_KINDS, Kind, Token, filter_kinds, join_folded
from labkin.extraction.parsing.vocabulary.columns import ColumnRole
from labkin.extraction.parsing.vocabulary.labels import (
    ADULT,
    ANY_TIER,
    FEMALE,
    MALE,
    NORMAL_TIER,
    SEX_INITIALS,
    SUBGROUP,
)


class Reference(NamedTuple):
    tokens: list[Token]
    """The tokens that the range was read from."""
    limits: PrintedRange = PrintedRange()
    female_and_male: tuple[PrintedRange, PrintedRange] | None = None
    is_ambiguous: bool = False
    tier_labels: tuple[Token, ...] = ()
    """Words such as "High" that label one of several ranges, and so are not flags."""

    @property
    def ranges(self) -> tuple[PrintedRange, ...]:
        return self.female_and_male or (self.limits,)


def read_reference(row: Row, notation: Notation) -> Reference:
    lines = sorted(
        filter(None, [_remove_comment_ranges(row.details), *row.range_lines]), key=lambda line: line[-1].box.center_y
    )
    all_options = list_range_options(lines)
    if not all_options:
        return _read_separate_limits(row, notation)
    reference = _choose_range(all_options, row, notation)
    if len(all_options) == 1:
        return reference
    return reference._replace(tier_labels=tuple(token for option in all_options for token in option.label))


def _remove_comment_ranges(details: list[Token]) -> list[Token]:
    """A range in a comment column counts only if the range column has none."""
    if not any(token.column is ColumnRole.RANGE for token in filter_kinds(details, *RANGE_KINDS)):
        return details
    return [token for token in details if token.column is not ColumnRole.OTHER or token.kind not in RANGE_KINDS]


def _choose_range(all_options: list[RangeOption], row: Row, notation: Notation) -> Reference:
    in_value_unit = [option for option in all_options if not are_different_concentrations(option.unit, row.unit)]
    if len(in_value_unit) == 1 and not in_value_unit[0].label:
        token = in_value_unit[0].token
        return Reference([token], parse_range(token.folded, notation))
    options = _select_normal_options(in_value_unit)
    tokens = [token for option in options or all_options for token in option.tokens]
    female, male = _partition_by_sex(options)
    if len(female) == len(male) == 1 and female != male:
        ranges = parse_range(female[0].token.folded, notation), parse_range(male[0].token.folded, notation)
        return Reference(tokens, female_and_male=ranges)
    if len({option.token.folded for option in options}) == 1:
        return Reference(tokens, parse_range(options[0].token.folded, notation))
    own_options = [option for option in options if option.token in row.details]
    if len(own_options) == 1 and not filter_kinds(own_options[0].label, Kind.WORD):
        return Reference(own_options[0].tokens, parse_range(own_options[0].token.folded, notation), is_ambiguous=True)
    return Reference(tokens, is_ambiguous=True)


def _partition_by_sex(options: list[RangeOption]) -> tuple[list[RangeOption], list[RangeOption]]:
    options_by_label = {option.label_text.strip(" :.-(),;"): option for option in options}
    for female_initial, male_initial in SEX_INITIALS if len(options) == 2 else ():
        if options_by_label.keys() == {female_initial, male_initial}:
            return [options_by_label[female_initial]], [options_by_label[male_initial]]
    female = [option for option in options if FEMALE.search(option.label_text)]
    return female, [option for option in options if MALE.search(option.label_text)]


def _select_normal_options(options: list[RangeOption]) -> list[RangeOption]:
    """Keep the ranges that apply to a healthy adult."""
    if len(options) == 1 and not re.search(r"(?:high|low) ?:$", options[0].label_text):
        # Beside a single range, "High" is the flag of the value.
        options = [RangeOption(options[0].token, filter_kinds(options[0].label, Kind.WORD))]
    # In "Critical: <6 or >13", the second limit is part of the tier before it.
    options = [option for option in options if option.label_text != "or"]
    tiers = [ANY_TIER.findall(option.label_text) for option in options]
    normal = [option for option, names in zip(options, tiers, strict=True) if names and NORMAL_TIER.fullmatch(names[0])]
    options = normal or [option for option, names in zip(options, tiers, strict=True) if not names]
    general = [option for option in options if not SUBGROUP.search(option.label_text)]
    is_for_one_sex = all(MALE.search(option.label_text) for option in general)
    options = options if is_for_one_sex else general
    adult = [option for option in options if ADULT.search(option.label_text)]
    has_sex = any(MALE.search(option.label_text) or FEMALE.search(option.label_text) for option in adult)
    return adult if adult and (len(adult) > 1 or not has_sex) else options


def _read_separate_limits(row: Row, notation: Notation) -> Reference:
    """Read limits that have no dash between them: low and high columns, or the ends of a range bar."""
    numbers = [token for token in filter_kinds(row.details, Kind.NUMBER) if token.column is not ColumnRole.OTHER]
    lows = [token for token in numbers if token.column is ColumnRole.LOW]
    highs = [token for token in numbers if token.column is ColumnRole.HIGH]
    if (lows or highs) and len(lows) <= 1 and len(highs) <= 1:
        low, high = (parse_number(tokens[0].folded, notation) if tokens else None for tokens in (lows, highs))
        return Reference(lows + highs, PrintedRange(low, high))
    in_column = [token for token in numbers if token.column is ColumnRole.RANGE]
    pair = in_column if len(in_column) == 2 else numbers
    if len(pair) == 2:
        follows_unit = row.unit is not None and row.unit.box.left < pair[0].box.left
        limits = PrintedRange(*(parse_number(token.folded, notation) for token in pair))
        # Without a title or a unit in between, the pair could be two earlier results.
        return Reference(pair, limits, is_ambiguous=not in_column and not follows_unit)
    column_text = join_folded(token for token in row.details if token.column is ColumnRole.RANGE)
    column_text = column_text.strip("()[] ").replace("~", "-")
    if len(in_column) == 1 and column_text.startswith("-") != column_text.endswith("-"):
        # "- 50" is an upper limit, unless OCR missed the number before it.
        limit = parse_number(in_column[0].folded.lstrip("-"), notation)
        limits = PrintedRange(high=limit) if column_text.startswith("-") else PrintedRange(low=limit)
        return Reference(in_column, limits, is_ambiguous=in_column[0].confidence < 1)
    misprints = [token for token in filter_kinds(row.details, Kind.CODE, Kind.DATE) if token.column is ColumnRole.RANGE]
    unread = in_column + misprints + lows + highs
    return Reference(unread, is_ambiguous=any(token.text != "0" for token in unread))
