"""Text folding, and compilation of vocabulary lists into patterns that match folded text."""

import re
import unicodedata
from collections import defaultdict
from functools import lru_cache

IDEOGRAPHS = "\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af"
"""Chinese, Japanese and Korean characters, as the body of a character class. They have no word boundaries."""

LETTER = "[a-z\u00df-\u00f6\u00f8-\u024f\u03b1-\u052f\u05d0-\u05ea\u0621-\u064a\u0900-\u0963\u0e01-\u0e4e]"
"""One folded Latin, Greek, Cyrillic, Hebrew, Arabic, Devanagari or Thai letter."""

_STEM_ENDING = "[a-z\u00df-\u052f]*+"
_UNDECOMPOSABLE_LETTERS = {"μ": "u", "ı": "i", "ł": "l", "ø": "o", "đ": "d", "ς": "σ"}


@lru_cache(maxsize=8192)
def _fold_character(character: str) -> str:
    base, *marks = list(unicodedata.normalize("NFKD", character))
    lowercase = (base if all(map(unicodedata.combining, marks)) else character).lower()[0]
    return _UNDECOMPOSABLE_LETTERS.get(lowercase, lowercase)


def fold_text(text: str) -> str:
    """Remove case and accents. The result has the length of `text`, so an offset is valid in both."""
    return text.lower() if text.isascii() else "".join(map(_fold_character, text))


def build_alternation(phrase_list: str) -> str:
    """Return a pattern for any phrase of the comma-separated `phrase_list`, longest first.

    A trailing `*` matches the rest of a word. A space also matches a dot, a hyphen or nothing, as OCR drops spaces.
    """
    phrases = {fold_text(phrase.strip()) for phrase in phrase_list.split(",")} - {""}
    # `re` tries alternatives one by one, so grouping them by their first character skips most of them.
    suffixes_by_initial: dict[str, list[str]] = defaultdict(list)
    for phrase in sorted(phrases, key=lambda phrase: (-len(phrase), phrase)):
        suffix = re.escape(phrase[1:]).replace(r"\ ", "[ .-]{0,2}").replace(r"\*", _STEM_ENDING)
        suffixes_by_initial[re.escape(phrase[0])].append(suffix)
    groups = [f"{initial}(?:{'|'.join(suffixes)})" for initial, suffixes in suffixes_by_initial.items()]
    return f"(?:{'|'.join(groups)})"


def compile_phrases(phrase_list: str) -> re.Pattern[str]:
    """Compile `phrase_list` into a pattern that neither starts nor ends between two letters."""
    boundary = f"(?!(?<={LETTER}){LETTER})"
    return re.compile(boundary + build_alternation(phrase_list) + boundary)


def count_letters(text: str) -> int:
    return sum(map(str.isalpha, text))


def consists_of(pattern: re.Pattern[str], folded_text: str) -> bool:
    """Return whether `pattern` occurs in `folded_text` and its matches cover every letter."""
    remainder, match_count = pattern.subn("", folded_text)
    return match_count > 0 and count_letters(remainder) == 0
