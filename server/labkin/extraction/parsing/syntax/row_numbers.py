"""Removes the serial numbers that precede the names in a table."""

import re
from itertools import pairwise

from labkin.extraction.parsing.tokens import (
    Kind,
    Line,
    filter_kinds,
    start_cell,
)

MIN_ROW_NUMBER_COUNT = 3


def remove_row_numbers(lines: list[Line]) -> list[Line]:
    """Remove the leading integers that count upwards. A lone one can start a name, as in "25 OH Vitamin D"."""
    numbers = [
        line[0] for line in lines if re.fullmatch(r"\d{1,3}", line[0].text) and filter_kinds(line[1:4], Kind.WORD)
    ]
    row_numbers = {
        token for pair in pairwise(numbers) if 0 < int(pair[1].text) - int(pair[0].text) <= 3 for token in pair
    }
    if len(row_numbers) < MIN_ROW_NUMBER_COUNT:
        return lines
    return [start_cell(line[1:]) if line[0] in row_numbers else line for line in lines]
