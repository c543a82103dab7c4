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
        (r" ?([/^]) ?|(?<=μ) |\.$", r"\1"),
        (r"r[nm]|^rr ?", "m"),
        (r"(?<=m)[o0][1Iil]?(?=/|$)", "ol"),
        (r"(?<=[Mm]i)[1Il]{2}", "ll"),
        (r"(?<=[/dmuμnfp])[1Ii!\]](?=$|/\D)|(?<=/)/$", "l"),
        (r"(?<![A-Z])[1lt](?=U)", "I"),
        (r"(?<=10) ?[~'\"°-]? ?(?=(?:3|6|9|12)(?:/|$))|(?<=m)[~'\"°](?=[23])", "^"),
        (r"(?<=/)[pj](?=[lL]$)|^p(?=IU)", "μ"),
        (r"^[89qB](?=/)|(?<=^[mnpPu])[9q](?=/|$)", "g"),
        (r"^f[t!]?$", "fL"),
        # The slash and a final "l" are thin strokes, so they are dropped or merged into one letter.
        (r"(?<=[gU])[/'lIi]?(?=[dm][lLt]$)|^(?=[uμ][lL]$)", "/"),
        (r"(?<=g/)a(?=[lL]$)", "d"),
        (r"(?:(?<=[gGU]/[dm])|(?<=/[uμ]))t?$", "l"),
        (r"(?:(?<=U)|(?<=mol)|(?<=kat)|(?<=Eq))(?:[ANn]|[Ii1l]?[Ll]|(?<!U)[i1/])$", "/L"),
        (r"(?:(?<=\^9/)|(?<=\^12/))$", "L"),
    )
]
_BLURRED_UNITS = [
    (re.compile(pattern), template)
    for pattern, template in (
        (r"([mnpu])[mn][oe](?:[^/]{0,3}|[^/]{0,2}/l)", r"\1mol/l"),
        (r"(x?10)[\^*]3(?:/[li]?|[lt])", r"\1^3/µL"),
        (r"(x?10)[\^*]6/", r"\1^6/µL"),
        (r"(u?g|ukat)[ar]", r"\1/l"),
        (r"k[/i]m?[ce][lt]", "K/mcL"),
        (r"n|儿", "fL"),
    )
]
"""Blur merges a slash with the strokes beside it. Each pattern matches a whole folded unit."""
_GRAMMAR = re.compile(f"{POWER_UNIT}|{UNIT}")
_USUAL_POWER = r"[x×*]? ?10\D{0,2}(?:[36]\)?/(?!l$).+|(?:9|12)\)?/l)"
_USUAL_FORM = re.compile(
    rf"{_USUAL_POWER}|(?:[a-z]{{3,}}(?<!mol)\.?|[km个])/\w.+"
    r"|mm ?(?:/h|/[1il] ?st|/1|in|at).*|ml/min(?:/1.73.*)?|/100.+|(?!.?10)[^/]+"
)
_COMMON_UNITS_BY_FOLDED_TEXT = {fold_text(unit): unit for unit in COMMON_UNITS.split()}


class RepairedUnit(NamedTuple):
    text: str
    is_certain: bool


def repair_unit(text: str) -> RepairedUnit:
    """Replacing lookalike characters is certain. Completing a blurred unit or choosing a similar one is not."""
    for pattern, replacement in _LOOKALIKES:
        text = pattern.sub(replacement, text)
    folded = fold_text(text)
    if folded.removesuffix("(%)").replace(" ", "") in _COMMON_UNITS_BY_FOLDED_TEXT:
        return RepairedUnit(text, is_certain=True)
    for pattern, template in _BLURRED_UNITS:
        if match := pattern.fullmatch(folded):
            unit = match.expand(template)
            return RepairedUnit(_COMMON_UNITS_BY_FOLDED_TEXT.get(unit, unit), is_certain=False)
    if _GRAMMAR.fullmatch(folded):
        # A rare unit such as "mol/L" or "/L" is more often a common one that lost a character.
        return RepairedUnit(text, is_certain=bool(_USUAL_FORM.fullmatch(folded)))
    return RepairedUnit(_COMMON_UNITS_BY_FOLDED_TEXT.get(_find_closest_unit(folded), text), is_certain=False)


def _find_closest_unit(folded_text: str) -> str:
    if folded_text.endswith("/"):
        return f"{folded_text}l"
    matches = get_close_matches(folded_text, _COMMON_UNITS_BY_FOLDED_TEXT, cutoff=MIN_UNIT_SIMILARITY)
    matches = [match for match in matches if (match[0], match[-1]) == (folded_text[0], folded_text[-1])]
    best_matches = [match for match in matches if len(match) == len(folded_text)] or matches
    return best_matches[0] if len(best_matches) == 1 else folded_text
