"""Pairs each range that is printed for a row with its label, such as "Desirable" or "Women"."""

from itertools import takewhile
from typing import NamedTuple

from labkin.extraction.parsing.tokens import (
    RANGE_KINDS,
    Kind,
    Line,
    Token,
    filter_kinds,
    join_folded,
    measure_distance,
)
from labkin.extraction.parsing.vocabulary.columns import ColumnRole
from labkin.extraction.parsing.vocabulary.labels import ANY_TIER, DURATION

_LABEL_KINDS = (Kind.WORD, Kind.FLAG, Kind.TEXT_RESULT, Kind.SYMBOL)


class RangeOption(NamedTuple):
    token: Token
    label: list[Token]
    unit: Token | None = None

    @property
    def label_text(self) -> str:
        return join_folded(self.label)

    @property
    def tokens(self) -> list[Token]:
        return sorted(
            [*self.label, self.token], key=lambda token: (round(measure_distance(self.token, token)), token.box.left)
        )


def list_range_options(lines: list[Line]) -> list[RangeOption]:
    """Pair each range with its label, which precedes it or, if the first range has none, follows it."""
    options: list[RangeOption] = []
    has_labels_below = not filter_kinds(lines[-1], *RANGE_KINDS) if lines else False
    label_above: list[Token] = []
    for line in lines:
        indexes = [index for index, token in enumerate(line) if _is_range(token, line[index + 1 : index + 2])]
        if not indexes:
            label_above = [token for token in line if token.column is ColumnRole.RANGE]
            if has_labels_below and options:
                options[-1].label.extend(label_above)
                label_above = []
            continue
        starts, ends = [0, *(index + 1 for index in indexes)], [*indexes, len(line)]
        segments = [line[start:end] for start, end in zip(starts, ends, strict=True)]
        labels = [_trim_leading_label(segment, line[index]) for segment, index in zip(segments, indexes, strict=False)]
        has_captions = any(len(label) > 1 and label[-1].text == ":" for label in labels[1:])
        if not has_captions and all(token.kind is Kind.SYMBOL for token in labels[0]):
            labels = [_trim_trailing_label(segment) for segment in segments[1:]]
        if label_above and ANY_TIER.search(join_folded(labels[0])) and ANY_TIER.search(join_folded(label_above)):
            label_above = []
        options += [
            RangeOption(line[index], label_above + label, *filter_kinds(line[index + 1 : index + 2], Kind.UNIT))
            for index, label in zip(indexes, labels, strict=True)
        ]
        label_above = []
    return options


def _is_range(token: Token, following: list[Token]) -> bool:
    """An age such as "18-60 years" is part of a label."""
    if token.kind not in RANGE_KINDS:
        return False
    return not any(DURATION.fullmatch(other.folded) and not other.is_cell_start for other in following)


def _trim_leading_label(segment: list[Token], range_token: Token) -> list[Token]:
    """Keep the cell before the range. A lone "High" in a cell of its own is a flag, not a tier."""
    start = max((index for index, token in enumerate(segment) if token.is_cell_start and token.text != ":"), default=0)
    label = filter_kinds(segment[start:], *_LABEL_KINDS, *RANGE_KINDS)
    is_flag = all(token.kind is Kind.FLAG for token in label)
    is_other_column = range_token.is_cell_start and any(
        token.column in (ColumnRole.OTHER, ColumnRole.FLAG) for token in label
    )
    return [] if is_flag or is_other_column else label


def _trim_trailing_label(segment: list[Token]) -> list[Token]:
    """Stop at another column, and at the end of a bracketed range, after which a comment can follow."""
    label = takewhile(
        lambda token: token.text not in ";])" and (token.column is ColumnRole.RANGE or not token.is_cell_start), segment
    )
    return filter_kinds(label, *_LABEL_KINDS)
