"""Groups the glyphs of a PDF page into words."""

import statistics
import unicodedata
from collections import defaultdict

from labkin.extraction.pdf.glyphs import REPLACEMENT_CHARACTER, Glyph, PageGlyphs
from labkin.extraction.words import PageWords, Word

# Distances are fractions of the font size. The narrowest common space is 0.22.
MAX_LETTER_GAP = 0.17
MAX_LETTER_OVERLAP = 0.5
MAX_BASELINE_SHIFT = 0.6
MIN_SUPERSCRIPT_RISE = 0.2
MAX_SUPERSCRIPT_SIZE = 0.9
MAX_SUPERSCRIPT_GAP = 0.6
MAX_OVERPRINT_OFFSET = 0.12
ASCENT = 0.8
DESCENT = 0.2

# Text that exceeds the body text's size by these ratios is a watermark.
MAX_SIZE_RATIO = 4.5
MAX_PALE_SIZE_RATIO = 2

MAX_UNMAPPED_CHARACTER_SHARE = 0.1

SUPERSCRIPTS = str.maketrans("0123456789+-", "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻")


def group_words(page: PageGlyphs) -> PageWords:
    """Return the page's words. Raised digits become Unicode superscripts, so that 10⁹ never reads as 109."""
    runs: list[list[Glyph]] = []
    glyphs = [glyph for glyph in page.glyphs if not _is_unmapped(glyph)]
    for glyph in _mark_superscripts(_remove_overprints(_remove_watermarks(glyphs))):
        if runs and _continues_run(runs[-1], glyph):
            runs[-1].append(glyph)
        else:
            runs.append([glyph])
    return PageWords([_build_word(run) for run in runs], page.width, page.height, is_ocr=False)


def is_garbled(glyphs: list[Glyph]) -> bool:
    """Return whether the fonts lack a Unicode mapping. A few unmapped glyphs are only icons or bullets."""
    return sum(map(_is_unmapped, glyphs)) > MAX_UNMAPPED_CHARACTER_SHARE * len(glyphs)


def _is_unmapped(glyph: Glyph) -> bool:
    return glyph.text == REPLACEMENT_CHARACTER or not glyph.text.isprintable()


def _remove_watermarks(glyphs: list[Glyph]) -> list[Glyph]:
    if not glyphs:
        return []
    body_size = statistics.median(glyph.font_size for glyph in glyphs)
    return [
        glyph
        for glyph in glyphs
        if 0 < glyph.font_size < body_size * (MAX_PALE_SIZE_RATIO if glyph.is_pale else MAX_SIZE_RATIO)
    ]


def _remove_overprints(glyphs: list[Glyph]) -> list[Glyph]:
    """Drop the copies that simulate bold type by printing a glyph again at a tiny offset."""
    kept: list[Glyph] = []
    kept_by_position: defaultdict[tuple[str, int], list[Glyph]] = defaultdict(list)
    for glyph in glyphs:
        tolerance = MAX_OVERPRINT_OFFSET * glyph.font_size
        # The letters of a ligature such as "ff" share one box, and are not copies.
        is_ligature = glyph.text in "ft" and bool(kept) and kept[-1].left == glyph.left
        if not is_ligature and any(
            abs(other.left - glyph.left) < tolerance and abs(other.baseline - glyph.baseline) < tolerance
            for other in kept_by_position[glyph.text, round(glyph.baseline)]
        ):
            continue
        kept.append(glyph)
        for offset in (-1, 0, 1):
            kept_by_position[glyph.text, round(glyph.baseline) + offset].append(glyph)
    return kept


def _continues_run(run: list[Glyph], glyph: Glyph) -> bool:
    first, last = run[0], run[-1]
    font_size = max(first.font_size, glyph.font_size)
    return (
        not glyph.follows_space
        and last.left - MAX_LETTER_OVERLAP * font_size <= glyph.left <= last.right + MAX_LETTER_GAP * font_size
        and abs(glyph.baseline - first.baseline) <= MAX_BASELINE_SHIFT * font_size
    )


def _mark_superscripts(glyphs: list[Glyph]) -> list[Glyph]:
    """Give each superscript its Unicode form, and the baseline and size of the text that it follows."""
    marked = glyphs[:1]
    for glyph in glyphs[1:]:
        base = marked[-1]
        if _is_superscript(glyph, base):
            text = glyph.text.translate(SUPERSCRIPTS)
            marked.append(glyph._replace(text=text, baseline=base.baseline, font_size=base.font_size))
        else:
            marked.append(glyph)
    return marked


def _is_superscript(glyph: Glyph, base: Glyph) -> bool:
    return (
        glyph.font_size < MAX_SUPERSCRIPT_SIZE * base.font_size
        and abs(glyph.left - base.right) < MAX_SUPERSCRIPT_GAP * base.font_size
        and MIN_SUPERSCRIPT_RISE < (base.baseline - glyph.baseline) / base.font_size < MAX_BASELINE_SHIFT
    )


def _build_word(run: list[Glyph]) -> Word:
    base = max(run, key=lambda glyph: glyph.font_size)
    return Word(
        text=unicodedata.normalize("NFC", "".join(glyph.text for glyph in run)),
        left=run[0].left,
        top=base.baseline - ASCENT * base.font_size,
        right=max(glyph.right for glyph in run),
        bottom=base.baseline + DESCENT * base.font_size,
    )
