"""Restores a unit that OCR misread, such as `mmo1/L`, `10~9/L` or `rng/dI`."""

import re
from difflib import get_close_matches
from typing import NamedTuple

from labkin.extraction.parsing.text import fold_text
from labkin.extraction.parsing.vocabulary.units import COMMON_UNITS, POWER_UNIT, UNIT

MIN_UNIT_SIMILARITY = 0.74

_LOOKALIKES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        (r" ?([/^]) ?|(?<=μ) ", r"\1"),
        (r"r[nm]|^rr ?", "m"),
        (r"(?<=m)[o0][1Iil]?(?=/|$)", "ol"),
        (r"(?<=[Mm]i)[1Il]{2}", "ll"),
        (r"(?<=[/dmuμnfp])[1Ii!\]](?=$|/\D)", "l"),
        (r"(?<![A-Z])[1l](?=U)", "I"),
        (r"(?<=10) ?[~'\"°-]? ?(?=(?:3|6|9|12)(?:/|$))|(?<=m)[~'\"°](?=[23])", "^"),
        (r"(?<=/)[pj](?=[lL]$)|^p(?=IU)", "μ"),
        (r"^[89qB](?=/)|(?<=^[mnpu])[9q](?=/|$)", "g"),
        (r"(?<=[gG]/d)$", "l"),
        (r"^f[t!]?$", "fL"),
    )
]
_GRAMMAR = re.compile(f"{POWER_UNIT}|{UNIT}")
_COUNT_OR_RATE = re.compile(
    r"(?:[x×*]? ?10\D{0,2}\d+\)?|[a-z]{3,}(?<!mol)\.?|[km个])/\w.*|mm ?(?:/|in|at).+|ml/min.*|/100.+|[^/]+"
)
_COMMON_UNITS_BY_FOLDED_TEXT = {fold_text(unit): unit for unit in COMMON_UNITS.split()}


class RepairedUnit(NamedTuple):
    text: str
    is_certain: bool


def repair_unit(text: str) -> RepairedUnit:
    """Replacing lookalike characters is certain. Choosing the most similar common unit is not."""
    for pattern, replacement in _LOOKALIKES:
        text = pattern.sub(replacement, text)
    folded = fold_text(text)
    if folded.removesuffix("(%)").replace(" ", "") in _COMMON_UNITS_BY_FOLDED_TEXT:
        return RepairedUnit(text, True)
    if _GRAMMAR.fullmatch(folded):
        # A rare unit such as "mol/L" or "/L" is more often a common one that lost a character.
        return RepairedUnit(text, bool(_COUNT_OR_RATE.fullmatch(folded)))
    matches = get_close_matches(folded, _COMMON_UNITS_BY_FOLDED_TEXT, cutoff=MIN_UNIT_SIMILARITY)
    same_length_matches = [match for match in matches if len(match) == len(folded) and match[-1] == folded[-1]]
    best_matches = same_length_matches or matches
    return RepairedUnit(_COMMON_UNITS_BY_FOLDED_TEXT[best_matches[0]] if len(best_matches) == 1 else text, False)
