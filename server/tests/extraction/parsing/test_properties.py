import math
import re
from decimal import Decimal

from hypothesis import given, settings
from hypothesis import strategies as st

from labkin.extraction.parsing.pipeline import parse_report
from labkin.extraction.parsing.syntax.numbers import UNSIGNED_NUMBER, Notation, parse_number
from labkin.extraction.parsing.syntax.ranges import BOUND, INTERVAL, parse_range
from labkin.extraction.words import PageWords, Word
from tests.extraction.parsing.layouts import build_page, parse_markers

NAMES = ["Sodium", "Free T4", "Vitamin B12", "CA 19-9", "CA 125", "25-OH Vitamin D", "Assay X", "Harnsäure", "Глюкоза"]
UNITS = ["mmol/L", "mg/dL", "%", "10^9/L", "x10E3/uL", "fL", "mL/min/1.73m2", "µIU/mL"]
SNIPPETS = [
    *NAMES,
    *UNITS,
    *["Test", "Result", "Previous", "Range", "Low", "High", "Normal", "Abnormal", "Male:", "Female:", "Negative"],
    *["Note:", "Method:", "Urine", "BP", "Collected", "03/04/2026", "2026-02-30", "120/80", "1:80", "2+", "H", "↓"],
    *["0", "7", "-2", "4.5", "1,025", "1.2.3", "3-5", "9 - 1", "<5", "up to", "-", "(", ")", ":", ",", "²", "结", "果"],
]

separators = st.sampled_from(".,")
amounts = st.builds(lambda digits, scale: Decimal(digits).scaleb(-scale), st.integers(0, 99999), st.integers(0, 2))
intervals = st.lists(amounts, min_size=2, max_size=2, unique=True).map(sorted)
numeric_noise = st.text("0123456789.,' -+<>=~%to", max_size=24)
report_noise = st.lists(
    st.tuples(st.sampled_from(SNIPPETS), st.sampled_from(["", " ", "   ", "   ", "\n"])).map("".join), max_size=60
).map("".join)


def print_amount(amount, separator):
    return f"{amount:f}".replace(".", separator)


def assert_valid_markers(report):
    for marker in report.markers:
        box = marker.bounding_box
        assert 0 < len(marker.name) <= 120
        assert [marker.value is not None, bool(marker.text_value), "unparsed_line" in marker.warnings].count(True) == 1
        assert marker.value is None or math.isfinite(marker.value)
        assert None in (marker.ref_low, marker.ref_high) or marker.ref_low <= marker.ref_high
        assert all(0 <= fraction <= 1 for fraction in (box.x, box.y, box.width, box.height))


@given(st.integers(-(10**9) + 1, 10**9 - 1), st.integers(0, 4), separators, st.booleans())
def test_parsing_a_printed_number_returns_it(digits, scale, separator, is_grouped):
    amount = Decimal(digits).scaleb(-scale)
    text = f"{amount:,f}" if is_grouped else f"{amount:f}"
    text = text.translate(str.maketrans(".,", ",.")) if separator == "," else text

    number = parse_number(text, Notation(separator))

    assert re.fullmatch(f"-?{UNSIGNED_NUMBER}", text)
    assert (number.value, number.fraction_digit_count) == (float(amount), scale)


@given(numeric_noise)
def test_every_matched_number_is_parsed(text):
    for number_text in re.findall(UNSIGNED_NUMBER, text):
        assert parse_number(number_text, Notation()).value >= 0


@given(intervals, st.sampled_from([0, 50, 100000]), st.sampled_from(["-", " - ", "~", " to ", " bis "]), separators)
def test_parsing_a_printed_interval_returns_it(interval, shift, joiner, separator):
    limits = [limit - shift for limit in interval]
    text = joiner.join(print_amount(limit, separator) for limit in limits)

    assert [limit.value for limit in parse_range(text, Notation(separator))] == [float(limit) for limit in limits]


@given(numeric_noise)
def test_every_matched_range_is_parsed(text):
    for range_text in re.findall(f"{INTERVAL}|{BOUND}", text):
        assert any(parse_range(range_text, Notation()))


@given(
    rows=st.lists(
        st.tuples(st.sampled_from(NAMES), amounts, st.sampled_from(UNITS), intervals), min_size=1, max_size=6
    ),
    column_order=st.permutations([1, 2, 3]),
    separator=separators,
    has_header=st.booleans(),
    alignment=st.sampled_from("<^>"),
    is_ocr=st.booleans(),
)
def test_parsing_a_printed_table_returns_its_rows(rows, column_order, separator, has_header, alignment, is_ocr):
    lines = [("Test", "Result", "Unit", "Reference range")] * has_header + [
        (name, print_amount(value, separator), unit, " - ".join(print_amount(limit, separator) for limit in interval))
        for name, value, unit, interval in rows
    ]
    text = "\n".join(
        f"{line[0]:20}" + "".join(f"{line[index]:{alignment}20}" for index in column_order) for line in lines
    )

    markers = parse_markers(text, is_ocr)

    assert [(marker.name, marker.value, marker.unit, marker.ref_low, marker.ref_high) for marker in markers] == [
        (name, float(value), unit, float(low), float(high)) for name, value, unit, (low, high) in rows
    ]


@settings(max_examples=300)
@given(report_noise, st.booleans())
def test_shuffled_report_text_gives_valid_markers(text, is_ocr):
    assert_valid_markers(parse_report([build_page(text, is_ocr)]))


@given(
    st.lists(
        st.builds(Word, st.text(max_size=8) | st.sampled_from(SNIPPETS), *[st.floats(-100, 1000)] * 4), max_size=30
    ),
    st.booleans(),
)
def test_arbitrary_words_give_valid_markers(words, is_ocr):
    assert_valid_markers(parse_report([PageWords(words, 600, 840, is_ocr)]))
