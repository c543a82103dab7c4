"""A page's recognised text as lines, against which the model's numbers are verified."""

import re
from dataclasses import dataclass

from labkin.extraction.parsing.results import BoundingBox
from labkin.extraction.words import PageWords, Word

_NUMBER_PATTERN = re.compile(r"\d+(?:[.,]\d+)*")


@dataclass(frozen=True, slots=True)
class TextLine:
    text: str
    bounding_box: BoundingBox

    def count_occurrences(self, number: float) -> int:
        """Ignores signs, because a range's dash looks like one, and accepts either decimal separator."""
        return sum(abs(number) in _list_readings(token) for token in _NUMBER_PATTERN.findall(self.text))


def _list_readings(token: str) -> list[float]:
    """Returns the values that `token` can denote. "4.2" is never 42: a digit group has three digits."""
    readings = []
    if re.fullmatch(r"\d+((,\d{2,3})*,\d{3})?(\.\d+)?", token):
        readings.append(float(token.replace(",", "")))
    if re.fullmatch(r"\d+(\.\d{3})*(,\d+)?", token):
        readings.append(float(token.replace(".", "").replace(",", ".")))
    return readings


def group_text_lines(page: PageWords) -> list[TextLine]:
    groups: list[list[Word]] = []
    for word in sorted(page.words, key=lambda word: word.top + word.bottom):
        if groups and (word.top + word.bottom) / 2 <= groups[-1][0].bottom:
            groups[-1].append(word)
        else:
            groups.append([word])
    return [_build_line(sorted(words, key=lambda word: word.left), page) for words in groups]


def _build_line(words: list[Word], page: PageWords) -> TextLine:
    left, right = words[0].left, words[-1].right
    top, bottom = min(word.top for word in words), max(word.bottom for word in words)
    bounding_box = BoundingBox(
        left / page.width, top / page.height, (right - left) / page.width, (bottom - top) / page.height
    )
    return TextLine(" ".join(word.text for word in words), bounding_box)
