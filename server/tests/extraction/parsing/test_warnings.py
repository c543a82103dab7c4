from dataclasses import replace

import pytest

from tests.extraction.parsing.layouts import build_page, map_words, parse_markers, read_pages, read_text


def test_offers_but_does_not_apply_missing_decimal():
    (marker,) = parse_markers("Potassium 42 mmol/L 3.5-5.1")

    assert (marker.value, marker.suggested_value, marker.warnings) == (42, 4.2, ("possible_missing_decimal",))


@pytest.mark.parametrize(
    ("line", "expected_warning"),
    [
        ("Specific gravity  1,025", "ambiguous_separator"),
        ("Ferritin  1,025  ng/mL  24-336", "ambiguous_separator"),
        ("Sodium  13900  mmol/L  135-145", "implausible_magnitude"),
        ("Lymphocytes  310  %  0-45", "implausible_magnitude"),
        ("Sodium  139  H  mmol/L  135-145", "flag_mismatch"),
        ("Sodium  149  ↓  mmol/L  135-145", "flag_mismatch"),
        ("Sodium  139  mmol/L  145-135", "ambiguous_range"),
        ("Hemoglobin  12.9  13.8  g/dL  12.0-15.5", "ambiguous_value"),
        ("Hemoglobin  -11.0  g/dL  12.0-15.5", "implausible_magnitude"),
        ("Ferritin  4?.#  ug/L  15-150", "ambiguous_value"),
        ("CRP  -3.0  mg/L  <5", "implausible_magnitude"),
        ("Hemoglobin  1.2.9  g/dL  12.0-15.5", "unparsed_line"),
    ],
)
def test_warns_on_evidence_in_text_layer(line, expected_warning):
    assert parse_markers(line)[0].warnings == (expected_warning,)


@pytest.mark.parametrize(
    "line",
    ["ALT  755  H  U/L  7-56", "CRP  142  mg/L  0.0-5.0", "TSH  48  mIU/L  0.4-4.0", "Sodium  145  H  mmol/L  135-145"],
)
def test_does_not_warn_on_abnormal_result(line):
    assert parse_markers(line)[0].warnings == ()


@pytest.mark.parametrize(
    ("other_line", "expected_value"),
    [("Urea      5,1    mmol/L  2,5-7,8", 1.025), ("Urea      5.1    mmol/L  2.5-7.8", 1025)],
)
def test_settles_separator_from_other_rows(other_line, expected_value):
    marker = parse_markers(f"Ferritin  1,025  ng/mL   24-336\n{other_line}")[0]

    assert (marker.value, marker.warnings) == (expected_value, ())


@pytest.mark.parametrize("faint_text", ["139", "135-145"])
def test_warns_on_low_confidence_in_a_number(faint_text):
    page = build_page("Sodium  139  mmol/L  135-145", is_ocr=True)
    page = map_words(page, lambda word: replace(word, confidence=0.4) if word.text == faint_text else word)

    assert read_pages(page) == ["Sodium | 139 | mmol/L | 135..145 | low_confidence"]


@pytest.mark.parametrize(
    "line",
    [
        "Creatinine  1O.2  mg/L  6.0-12.0",
        "Creatinine  09  mg/dL  0.6-12",
        "Bilirubin  0 8  mg/dL  0.2-1.2",
        "Platelets  2S0  K/uL  150-400",
        "Platelets  25B  K/uL  150-400",
        "Platelets  250  K/uL  150-4B0",
        "Potassium  4.2  mmol/L  3.5-51",
        "MCHC  33.4  g/dL  32:0-36.0",
        "MCV  92.  fL  80-100",
        "Triglycerides  00  mg/dL  <150.00",
        "MPV  9.5  fL  78-110",
        "Bilirubin  0.6  mg/dL  02-1.2",
        "Creatinine  0.9  mg/dL  0.6-12",
        "Hemoglobin  1281  g/L  130-175",
        "WBC  3.861  10^9/L  4.00-10.00",
        "Hemoglobin  135  g/dL  12-16",
    ],
)
def test_warns_on_typical_ocr_damage(line):
    assert parse_markers(line, is_ocr=True)[0].warnings


def test_surfaces_row_whose_name_was_not_recognised():
    text = """
        Sodium       139    mmol/L   135-145
                     4.2    mmol/L   3.5-5.1
        Chloride     101    mmol/L   98-107
    """

    assert read_text(text, is_ocr=True)[1].endswith("unparsed_line")


def test_warns_on_unflagged_abnormal_value_where_the_others_are_flagged():
    text = """
        ALT          88     H   U/L     0-41
        AST          72     H   U/L     0-40
        GGT          120    H   U/L     0-60
        Vitamin D    426        ng/mL   30-100
    """

    assert [marker.warnings for marker in parse_markers(text, is_ocr=True)] == [(), (), (), ("flag_mismatch",)]


def test_warns_on_recognised_letters_beside_a_numeric_range():
    text = """
        Test          Result   Unit   Range
        Eosinophils   Oz       %      1-6
    """

    assert parse_markers(text, is_ocr=True)[0].warnings == ("ambiguous_value",)


def test_warns_when_a_number_in_the_name_could_be_the_result():
    text = """
        Test Result Previous Unit Range
        CA 125 14 U/mL 0-35
    """

    assert parse_markers(text)[0].warnings


def test_surfaces_unnamed_line_with_two_results():
    text = """
        Test    Result
        WBC     5.6      10^9/L   4.0-10.0
                52.0 %   2.9  10^9/L   2.0-7.5
    """

    assert [marker.warnings for marker in parse_markers(text)] == [(), ("unparsed_line",)]


def test_warns_on_every_row_of_a_mostly_illegible_page():
    page = build_page("Sodium  139  mmol/L  135-145\n" + "Urea    5.1  mmol/L  2.5-7.8\n" * 4, is_ocr=True)
    page = map_words(page, lambda word: replace(word, confidence=0.4) if word.text == "5.1" else word)

    assert read_pages(page)[0].endswith("low_confidence")


def test_reads_lone_letter_o_as_zero_with_low_confidence():
    text = """
        Test        Result   Unit   Range
        Basophils   o        %      0-2
    """

    assert read_text(text, is_ocr=True) == ["Basophils | 0 | % | 0..2 | low_confidence"]


def test_withholds_range_printed_in_another_unit():
    assert read_text("Hemoglobin  13.5  g/dL  120-160 g/L") == ["Hemoglobin | 13.5 | g/dL | ambiguous_range"]


def test_warns_when_a_grouped_value_fits_its_range_only_as_a_decimal():
    assert read_text("TSH  1.250  mIU/L  0,4-4,0") == ["TSH | 1250 | mIU/L | 0.4..4 | ambiguous_separator"]


@pytest.mark.parametrize("line", ["Base excess  - 3.2  mmol/L  -2 - +2", "Hemoglobin:-11.2 g/dL"])
def test_warns_when_a_dash_may_or_may_not_be_a_minus_sign(line):
    assert read_text(line)[0].endswith("ambiguous_value")


def test_warns_on_two_values_joined_by_an_arrow():
    assert read_text("Cholesterol  4.8 → 5.2  mmol/L  <5.0")[0].endswith("ambiguous_value")


def test_surfaces_pair_of_values_that_is_not_a_blood_pressure():
    assert read_text("Glucose  92/138  mg/dL  70-140") == ["Glucose | mg/dL | 70..140 | unparsed_line"]


@pytest.mark.parametrize(
    "line", ["Apo A 1 145 mg/dL 110-180", "Potassium  4..2  mmol/L  3.5-5.1", "Creatinine  0, 9  mg/dL  <1,2"]
)
def test_warns_when_it_is_unclear_which_digits_are_the_value(line):
    assert read_text(line)[0].endswith("ambiguous_value")
