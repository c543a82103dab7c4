"""The typed pieces of a line, and queries on them."""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import Enum, auto

from labkin.extraction.parsing.geometry import Box, merge_boxes
from labkin.extraction.parsing.vocabulary.columns import ColumnRole

CELL_SEPARATOR = "\t"


class Kind(Enum):
    DATE = auto()
    TIME = auto()
    CODE = auto()
    """Digits that are not a quantity: an identifier, or a misprinted number or range."""
    NUMBER = auto()
    BOUND = auto()
    """A comparator and a number: either a value or a one-sided range."""
    INTERVAL = auto()
    PRESSURE = auto()
    TEXT_RESULT = auto()
    UNIT = auto()
    FLAG = auto()
    WORD = auto()
    SYMBOL = auto()


RANGE_KINDS = (Kind.INTERVAL, Kind.BOUND)
NUMERIC_KINDS = (Kind.NUMBER, *RANGE_KINDS)
TEXT_KINDS = (Kind.TEXT_RESULT, Kind.WORD, Kind.INTERVAL)
"""A value of one of these kinds is kept as text."""
VALUE_KINDS = (*NUMERIC_KINDS, Kind.PRESSURE, Kind.TEXT_RESULT)


@dataclass(slots=True, eq=False)
class Token:
    kind: Kind
    text: str
    folded: str
    separator: str
    """What precedes the token: nothing, a space or `CELL_SEPARATOR`."""
    box: Box
    confidence: float
    column: ColumnRole | None = None

    @property
    def is_cell_start(self) -> bool:
        return self.separator == CELL_SEPARATOR


Line = list[Token]


def join_text(tokens: Iterable[Token]) -> str:
    return "".join([f" {token.text}" if token.separator else token.text for token in tokens]).strip()


def join_folded(tokens: Iterable[Token]) -> str:
    return "".join([f" {token.folded}" if token.separator else token.folded for token in tokens]).strip()


def compute_box(tokens: list[Token]) -> Box:
    return tokens[0].box if len(tokens) == 1 else merge_boxes([token.box for token in tokens])


def filter_kinds(tokens: Iterable[Token], *kinds: Kind) -> list[Token]:
    return [token for token in tokens if token.kind in kinds]


def split_cells(tokens: Iterable[Token]) -> list[list[Token]]:
    cells: list[list[Token]] = []
    for token in tokens:
        if token.is_cell_start or not cells:
            cells.append([token])
        else:
            cells[-1].append(token)
    return cells


def start_cell(tokens: list[Token]) -> Line:
    """Return the end of a line as a line of its own."""
    tokens[0].separator = CELL_SEPARATOR
    return tokens


def merge_tokens(tokens: list[Token], kind: Kind) -> Token:
    first = tokens[0]
    confidence = min(token.confidence for token in tokens)
    text, folded = join_text(tokens), join_folded(tokens)
    return Token(kind, text, folded, first.separator, compute_box(tokens), confidence, first.column)


def measure_distance(upper: Token, lower: Token) -> float:
    """Return the vertical distance between the centres of two tokens, in text heights."""
    return (lower.box.center_y - upper.box.center_y) / max(upper.box.height, lower.box.height)
