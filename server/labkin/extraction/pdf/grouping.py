"""Groups the spans of a PDF page into words."""

import statistics
import unicodedata
from collections import Counter, defaultdict

from labkin.extraction.pdf.spans import PageSpans, Span
from labkin.extraction.words import PageWords, Word

# Distances are fractions of the font size. The narrowest common space is 0.22.
MAX_LETTER_GAP = 0.17
MAX_LETTER_OVERLAP = 0.8
MAX_BASELINE_SHIFT = 0.6
MIN_SUPERSCRIPT_RISE = 0.2
MAX_SUPERSCRIPT_SIZE = 0.9
MAX_SUPERSCRIPT_GAP = 0.6
MAX_OVERPRINT_OFFSET = 0.12
ASCENT = 0.8
DESCENT = 0.2

# Text that exceeds the body text's size by these ratios is a watermark.
MAX_SIZE_RATIO = 4.5
MAX_LOW_CONTRAST_SIZE_RATIO = 2

MAX_UNMAPPED_CHARACTER_FRACTION = 0.1

REPLACEMENT_CHARACTER = "\ufffd"
FORMAT_CATEGORY = "Cf"
SUPERSCRIPTS = str.maketrans("0123456789+-", "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻")


def group_words(page: PageSpans) -> PageWords:
    """Returns the page's words. Raised digits become Unicode superscripts, so that 10⁹ never reads as 109."""
    runs: list[list[Span]] = []
    spans = [span for span in map(_clean_span, page.spans) if span.text]
    for span in _mark_superscripts(_remove_overprints(_remove_watermarks(spans))):
        if runs and not span.follows_space and _continues_run(runs[-1], span):
            runs[-1].append(span)
        else:
            runs.append([span])
    return PageWords([_build_word(run) for run in runs], page.width, page.height, is_ocr=False)


def is_garbled(spans: list[Span]) -> bool:
    """Returns whether the fonts lack a Unicode mapping. A few unmapped characters are only icons or bullets."""
    text = "".join(span.text for span in spans)
    mapped_count = sum(map(str.isprintable, text)) - text.count(REPLACEMENT_CHARACTER)
    return len(text) - mapped_count > MAX_UNMAPPED_CHARACTER_FRACTION * len(text)


def _clean_span(span: Span) -> Span:
    """Removes icons. An unmapped character in a number may be its decimal point, so it becomes U+FFFD."""
    if span.text.isprintable():
        return span
    replacement = REPLACEMENT_CHARACTER if any(map(str.isdigit, span.text)) else ""
    characters = (character for character in span.text if unicodedata.category(character) != FORMAT_CATEGORY)
    return span._replace(
        text="".join(character if character.isprintable() else replacement for character in characters)
    )


def _remove_watermarks(spans: list[Span]) -> list[Span]:
    if not spans:
        return []
    body_size = statistics.median(span.font_size for span in spans)
    return [
        span
        for span in spans
        if 0 < span.font_size < body_size * (MAX_LOW_CONTRAST_SIZE_RATIO if span.is_low_contrast else MAX_SIZE_RATIO)
    ]


def _remove_overprints(spans: list[Span]) -> list[Span]:
    """Drops the copies that simulate bold type by printing a span again at a tiny offset."""
    kept: list[Span] = []
    kept_by_line: defaultdict[tuple[str, int], list[Span]] = defaultdict(list)
    text_counts = Counter(span.text for span in spans)
    for span in spans:
        if text_counts[span.text] == 1:
            kept.append(span)
        elif not any(_is_overprint(span, other) for other in kept_by_line[span.text, round(span.baseline)]):
            kept.append(span)
            for offset in (-1, 0, 1):
                kept_by_line[span.text, round(span.baseline) + offset].append(span)
    return kept


def _is_overprint(span: Span, other: Span) -> bool:
    tolerance = MAX_OVERPRINT_OFFSET * span.font_size
    return abs(other.baseline - span.baseline) < tolerance and abs(other.left - span.left) < tolerance


def _continues_run(run: list[Span], span: Span) -> bool:
    first, last = run[0], run[-1]
    font_size = max(first.font_size, span.font_size)
    return (
        -MAX_LETTER_OVERLAP <= (span.left - last.right) / font_size <= MAX_LETTER_GAP
        and abs(span.baseline - first.baseline) <= MAX_BASELINE_SHIFT * font_size
    )


def _mark_superscripts(spans: list[Span]) -> list[Span]:
    """Gives each superscript its Unicode form, and the baseline and size of the text that it follows."""
    marked = spans[:1]
    for span in spans[1:]:
        base = marked[-1]
        if _is_superscript(span, base):
            text = span.text.translate(SUPERSCRIPTS)
            marked.append(span._replace(text=text, baseline=base.baseline, font_size=base.font_size))
        else:
            marked.append(span)
    return marked


def _is_superscript(span: Span, base: Span) -> bool:
    return (
        span.font_size < MAX_SUPERSCRIPT_SIZE * base.font_size
        and abs(span.left - base.right) < MAX_SUPERSCRIPT_GAP * base.font_size
        and MIN_SUPERSCRIPT_RISE < (base.baseline - span.baseline) / base.font_size < MAX_BASELINE_SHIFT
    )


def _build_word(run: list[Span]) -> Word:
    span = run[0] if len(run) == 1 else _merge_spans(run)
    return Word(
        text=unicodedata.normalize("NFC", span.text),
        left=span.left,
        top=span.baseline - ASCENT * span.font_size,
        right=span.right,
        bottom=span.baseline + DESCENT * span.font_size,
    )


def _merge_spans(run: list[Span]) -> Span:
    largest = max(run, key=lambda span: span.font_size)
    text = "".join(span.text for span in run)
    return largest._replace(text=text, left=run[0].left, right=max(span.right for span in run))
