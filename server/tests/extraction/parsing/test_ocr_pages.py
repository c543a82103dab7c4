from dataclasses import replace

import pytest

from tests.extraction.parsing.layouts import LINE_PITCH, build_page, map_words, read_pages, read_text

TABLE = """
    Test            Result      Unit        Range
    Sodium          139         mmol/L      135-145
    Hemoglobin      14.1        g/dL        13.0-17.0
    MCV             88          fL          80-100
    Platelets       222         K/uL        150-400
    Glucose         92          mg/dL       70-99
    Albumin         44          g/L         35-50
"""


def shift_word(word, offset):
    return replace(word, top=word.top + offset, bottom=word.bottom + offset)


@pytest.mark.parametrize("slope", [-0.06, 0.06])
def test_follows_rows_of_skewed_page(slope):
    page = map_words(build_page(TABLE, is_ocr=True), lambda word: shift_word(word, 20 + slope * word.left))

    assert read_pages(page) == read_text(TABLE)


@pytest.mark.parametrize("row_fraction", [-0.6, 0.6])
def test_follows_rows_across_a_fold(row_fraction):
    offset = row_fraction * LINE_PITCH
    page = map_words(build_page(TABLE, is_ocr=True), lambda word: shift_word(word, 20 + offset * (word.left > 60)))

    assert read_pages(page) == read_text(TABLE)


@pytest.mark.parametrize(
    ("recognised_unit", "expected_unit"),
    [
        ("mmo1/L", "mmol/L"),
        ("rng/dI", "mg/dl"),
        ("μ mol / L", "µmol/L"),
        ("10~9/L", "10^9/L"),
        ("1012/L", "10^12/L"),
        ("103/mm3", "10^3/mm3"),
        ("mgldL", "mg/dL"),
        ("mmol/", "mmol/L"),
        ("UA", "U/L"),
        ("10^9/", "10^9/L"),
        ("x10E3/u", "x10E3/ul"),
        ("uL", "/uL"),
        ("f1", "fl"),
        ("f", "fL"),
        ("8/L", "g/L"),
        ("mlU/L", "mIU/L"),
        ("Mi11ion/uL", "Million/uL"),
        ("9%", "%"),
        ("o", "%"),
    ],
)
def test_restores_lookalike_characters_in_unit(recognised_unit, expected_unit):
    text = f"{TABLE}    Assay X         6.1         {recognised_unit:12}4.0-9.0"

    assert read_text(text, is_ocr=True)[-1] == f"Assay X | 6.1 | {expected_unit} | 4..9"


@pytest.mark.parametrize("recognised_unit", ["mol/L", "/L", "10°/L", "xq/dL", "mg/", "x10^3/L"])
def test_warns_on_unusual_unit(recognised_unit):
    assert read_text(f"Sodium  139  {recognised_unit}  135-145", is_ocr=True)[0].endswith("uncertain_unit")


@pytest.mark.parametrize(
    ("recognised_unit", "expected_unit"),
    [("mmoVL", "mmol/L"), ("umol", "µmol/L"), ("x10^3/", "x10^3/µL"), ("gA", "g/L"), ("Kimcl", "K/mcL"), ("n", "fL")],
)
def test_completes_blurred_unit_with_a_warning(recognised_unit, expected_unit):
    text = f"{TABLE}    Assay X         6.1         {recognised_unit:12}4.0-9.0"

    assert read_text(text, is_ocr=True)[-1] == f"Assay X | 6.1 | {expected_unit} | 4..9 | uncertain_unit"


@pytest.mark.parametrize("recognised_code", ["8", "s"])
def test_does_not_read_a_specimen_code_as_a_unit(recognised_code):
    text = f"""
        Test          Result    Unit    Range        Specimen
        Hematocrit    0.43              0.37-0.49    {recognised_code}
    """

    assert read_text(text, is_ocr=True) == ["Hematocrit | 0.43 | 0.37..0.49"]


@pytest.mark.parametrize(
    "line",
    [
        "Hemoglobin14.1g/dL  13.0-17.0",
        "Hemoglobin  14. 1  g/dL  13. 0 -17 .0",
        "Hemoglobin  :14.1  13.0-17.0g/dL",
        "Hemoglobin  14·1  g/dL13.0-17.0",
        "Hemoglobin  14.1.  g/dL.  13.0-17.0.",
    ],
)
def test_reads_row_with_misplaced_spaces_and_specks(line):
    assert read_text(line, is_ocr=True) == ["Hemoglobin | 14.1 | g/dL | 13..17"]


def test_separates_flag_joined_to_the_front_of_a_value():
    assert read_text("Glucose  H142  mg/dL  70-99", is_ocr=True) == ["Glucose | 142 | mg/dL | 70..99"]


def test_keeps_cells_on_their_lines_despite_vertical_noise():
    page = build_page(
        """
        Sodium      140    135-145    mmol/L
        Chloride    101    98-107     mEq/L
        Urea        31     15-45      mg/dL
        """,
        is_ocr=True,
    )
    offsets = {"mmol/L": 2.5, "mEq/L": -2.5, "mg/dL": 2.5}

    def shift_word(word):
        offset = offsets.get(word.text, 0)
        return replace(word, top=word.top + offset, bottom=word.bottom + offset)

    assert read_pages(map_words(page, shift_word)) == read_pages(page)
