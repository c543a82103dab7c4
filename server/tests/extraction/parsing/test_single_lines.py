import re

import pytest

from tests.extraction.parsing.layouts import parse_markers, read_text


@pytest.fixture(params=["cells", "inline"])
def read_line(request):
    """Reads a line as table cells, and again with single spaces."""
    return lambda line: read_text(line if request.param == "cells" else re.sub(" +", " ", line))


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("Glucose  5,4  mmol/L  3,9-6,1", "Glucose | 5.4 | mmol/L | 3.9..6.1"),
        ("Platelets  245,000  /uL  150,000-400,000", "Platelets | 245000 | /uL | 150000..400000"),
        ("Platelets  2,45,000  /cumm  1,50,000-4,00,000", "Platelets | 245000 | /cumm | 150000..400000"),
        ("Plaquetas  245.000  /mm³  150.000 a 450.000", "Plaquetas | 245000 | /mm3 | 150000..450000"),
        ("Plaquettes  245 000  /mm3  150 000 à 400 000", "Plaquettes | 245000 | /mm3 | 150000..400000"),
        ("Leucocytes  6 540  /mm3  4 500 à 10 500", "Leucocytes | 6540 | /mm3 | 4500..10500"),
        ("Hématies  4 520 000  /mm3  4 000 000 - 5 200 000", "Hématies | 4520000 | /mm3 | 4000000..5200000"),
        ("Trombosit  250.000  sel/µL  150.000-400.000", "Trombosit | 250000 | sel/µL | 150000..400000"),
        ("Ferritin  1,204.5  ng/mL  24-336", "Ferritin | 1204.5 | ng/mL | 24..336"),
        ("TSH  .45  mIU/L  .40-4.50", "TSH | 0.45 | mIU/L | 0.4..4.5"),
        ("Base excess  -3.1  mmol/L  -2.0 - 2.0", "Base excess | -3.1 | mmol/L | -2..2"),
        ("Base excess  −3.1  -2.0 to +2.0  mmol/L", "Base excess | -3.1 | mmol/L | -2..2"),
    ],
)
def test_reads_number_notation(read_line, line, expected):
    assert read_line(line) == [expected]


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("WBC  11.4  HIGH  K/uL  4 - 10", "WBC | 11.4 | K/uL | 4..10"),
        ("Total protein  58.9↓  g/L  64-83", "Total protein | 58.9 | g/L | 64..83"),
        ("Glucose  7.2H  mmol/L  3.9-6.1", "Glucose | 7.2 | mmol/L | 3.9..6.1"),
        ("Glucose  H 7.2  mmol/L  3.9-6.1", "Glucose | 7.2 | mmol/L | 3.9..6.1"),
        ("Glucose  *7.2mmol/L  [3.9-6.1]", "Glucose | 7.2 | mmol/L | 3.9..6.1"),
        ("Vitamin D:  18 ng/mL [Low] (30-100)", "Vitamin D | 18 | ng/mL | 30..100"),
        ("Sodium  131 (L)  mEq/L  135-145", "Sodium | 131 | mEq/L | 135..145"),
        ("Hematocrit  0.33  L  L/L  0.36-0.46", "Hematocrit | 0.33 | L/L | 0.36..0.46"),
        ("Hämoglobin  11,0  -  12,0-16,0  g/dl", "Hämoglobin | 11 | g/dl | 12..16"),
        ("Hämoglobin  - 11,0  g/dl  12,0-16,0", "Hämoglobin | 11 | g/dl | 12..16"),
        ("Kalium  5,6+  mmol/l  3,5-5,1", "Kalium | 5.6 | mmol/l | 3.5..5.1"),
    ],
)
def test_separates_flag_from_value_and_unit(read_line, line, expected):
    assert read_line(line) == [expected]


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("CRP  <0.4  mg/L  <5", "CRP | <0.4 | mg/L | ..5"),
        ("CRP  < 0.4  < 5  mg/L", "CRP | <0.4 | mg/L | ..5"),
        ("eGFR  >90  >60", "eGFR | >90 | 60.."),
        ("eGFR  ≥90  mL/min/1.73m²", "eGFR | >90 | mL/min/1.73m2"),
    ],
)
def test_keeps_comparator(read_line, line, expected):
    assert read_line(line) == [expected]


@pytest.mark.parametrize(
    ("printed_range", "expected"),
    [
        ("4.1-9.7", "4.1..9.7"),
        ("4.1 to 9.7", "4.1..9.7"),
        ("4.1 - <9.7", "4.1..9.7"),
        ("4.1--9.7", "4.1..9.7"),
        ("4.1～9.7", "4.1..9.7"),
        ("4.1 ... 9.7", "4.1..9.7"),
        ("(Ref: 4.1 – 9.7)", "4.1..9.7"),
        ("4.1 /nl - 9.7 /nl", "4.1..9.7"),
        ("de 4.1 até 9.7", "4.1..9.7"),
        (">4", "4.."),
        ("> OR = 4", "4.."),
        ("4 or more", "4.."),
        ("Up to 9.7", "..9.7"),
        ("UPTO 9.7", "..9.7"),
        ("bis 9.7", "..9.7"),
        ("≤9.7", "..9.7"),
        ("M: 3.4-7.0 F: 2.4-5.7", "F 2.4..5.7 M 3.4..7"),
        ("Women 2.4-5.7, Men 3.4-7.0", "F 2.4..5.7 M 3.4..7"),
        ("3.4-7.0 (M) 2.4-5.7 (F)", "F 2.4..5.7 M 3.4..7"),
        ("男:3.4-7.0 女:2.4-5.7", "F 2.4..5.7 M 3.4..7"),
        ("Low: <4 Normal: 4-9 High: >9", "4..9"),
        ("Children 5-15 Adults 4-10", "4..10"),
    ],
)
def test_reads_range_notation(read_line, printed_range, expected):
    assert read_line(f"WBC  6.0  /nl  {printed_range}") == [f"WBC | 6 | /nl | {expected}"]


@pytest.mark.parametrize(
    "unit",
    [
        "x10E3/uL",
        "10^9/L",
        "10*9/L",
        "x 10^3/µL",
        "x10(9)/L",
        "E9/l",
        "Tsd/µl",
        "lakhs/cumm",
        "mill/cu.mm",
        "cells/cu mm",
        "gm%",
        "mm/1st hr",
        "mg/24h",
        "mg/g creat",
        "µg FEU/mL",
        "ммоль/л",
        "тыс/мкл",
        "10^12/л",
        "mL/min/1.73 m2",
        "mm/h",
        "s",
        "Seconds",
        "U/gHb",
        "nmol BCE/mmol",
        "EIU/mL",
    ],
)
def test_keeps_unit_as_printed(read_line, unit):
    assert read_line(f"Assay X  6.1  {unit}  4.0-9.0") == [f"Assay X | 6.1 | {unit} | 4..9"]


def test_converts_superscript_exponent(read_line):
    assert read_line("WBC  6.1  10⁹/L  4.0-9.0") == ["WBC | 6.1 | 10^9/L | 4..9"]


def test_removes_superscript_footnote_mark(read_line):
    assert read_line("Sodium⁰¹  139²  mmol/L  135-145") == ["Sodium | 139 | mmol/L | 135..145"]


def test_takes_unit_from_name(read_line):
    assert read_line("Glucose (mg/dL)  92  70-99") == ["Glucose | 92 | mg/dL | 70..99"]


@pytest.mark.parametrize(
    "name",
    [
        "CA 125",
        "CA 19-9",
        "Vitamin B 12",
        "Vitamin B-12",
        "25-OH Vitamin D",
        "25 Hydroxy Vitamin D",
        "Vitamin D (25-OH)",
        "Vitamin D3 25(OH)",
        "1,25-Dihydroxyvitamin D",
        "Glucose 2 hr",
        "Free T4",
        "IGF-1",
        "High Density Lipoprotein",
        "Large Unstained Cells",
        "Lp(a)",
        "L-Lactate",
        "Na+",
        "K",
        "Mg",
        "S-Ferritin",
        "U-Albumin",
        "Complement C3",
        "Alpha 1 Globulin",
        "% Saturation",
        "Fe",
        "Low Density Lipoprotein",
        "Small Dense LDL",
        "Sex Hormone Binding Globulin",
        "Prothrombin Time (Patient)",
        "Estimated Average Glucose",
        "H. pylori IgG",
        "17-OH Progesterone",
        "Anti-CCP",
        "Risk Ratio",
        "Beta-2 Microglobulin",
        "Calculated Osmolality",
        "Cortisol (8 AM)",
    ],
)
def test_keeps_numbers_and_keywords_in_name(read_line, name):
    assert read_line(f"{name}  21  U/mL  0-35") == [f"{name} | 21 | U/mL | 0..35"]


@pytest.mark.parametrize(
    ("line", "expected_ranges"),
    [
        ("Blood pressure  148/92  mmHg", ["", ""]),
        ("BP:  148 / 92  mmHg  <120/80", [" | ..120", " | ..80"]),
        ("Blood pressure  148/92  mmHg  90-120/60-80", [" | 90..120", " | 60..80"]),
        ("Blood pressure  148/92  mmHg  90/60 - 120/80", [" | 90..120", " | 60..80"]),
    ],
)
def test_splits_blood_pressure(read_line, line, expected_ranges):
    assert read_line(line) == [
        f"Systolic blood pressure | 148 | mmHg{expected_ranges[0]}",
        f"Diastolic blood pressure | 92 | mmHg{expected_ranges[1]}",
    ]


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("Protein  Negative  Negative", ("Negative", "Negative")),
        ("Glucose  2+  Negative", ("2+", "Negative")),
        ("Ketones  ++  Nil", ("++", "Nil")),
        ("HBsAg  Non-Reactive  Non-Reactive", ("Non-Reactive", "Non-Reactive")),
        ("Pus cells  2-4  /HPF  0-5", ("2-4", "0-5")),
        ("Antinuclear antibody  1:160  <1:80", ("1:160", "<1:80")),
        ("Prothrombin time  1 min 10 sec", ("1 min 10 sec", None)),
        ('Blood group  "B" Positive', ("B Positive", None)),
        ("Blood group:  O Positive", ("O Positive", None)),
        ("尿蛋白  阴性(-)  阴性", ("阴性(-)", "阴性")),
    ],
)
def test_reads_text_result_and_expected_text(line, expected):
    (marker,) = parse_markers(line)

    assert (marker.text_value, marker.range_text, marker.value) == (*expected, None)


def test_placeholder_is_no_value(read_line):
    assert read_line("Ferritin  --") == ["Ferritin | unparsed_line"]


def test_counts_printed_fraction_digits():
    assert parse_markers("Urea  7.00  mmol/L  2.5-7.8")[0].fraction_digit_count == 2


def test_reads_tilde_range_from_ten_as_a_range():
    assert read_text("AST  27  10~40  U/L") == ["AST | 27 | U/L | 10..40"]


def test_reads_range_of_ratios():
    assert read_text("BUN/Creatinine Ratio  14.2  10:1-20:1") == ["BUN/Creatinine Ratio | 14.2 | 10..20"]


def test_reads_low_flag_before_a_unit_that_starts_with_a_slash():
    assert read_text("WBC  3100 L /cumm  4000-11000") == ["WBC | 3100 | /cumm | 4000..11000"]


def test_keeps_numbered_types_in_the_name():
    assert read_text("HIV 1 & 2   Non Reactive   Negative") == ["HIV 1 & 2 | Non Reactive"]


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("HBV DNA  4.15E+03  IU/mL  <2.00E+01", "HBV DNA | 4150 | IU/mL | ..20"),
        ("HBV DNA  4.1 x 10^3  IU/mL  <20", "HBV DNA | 4.1 | x 10^3 | ..20 | ambiguous_value"),
        ("WBC  5.4E9/L  4.0-10.0", "WBC | 5.4 | E9/L | 4..10"),
    ],
)
def test_never_drops_an_exponent_silently(line, expected):
    assert read_text(line) == [expected]


def test_separates_value_from_a_worded_upper_limit():
    assert read_text("GPT   31   bis 45   U/l") == ["GPT | 31 | U/l | ..45"]


def test_reads_number_in_brackets_after_a_status():
    assert read_text("CRP   Positive (24.6)   mg/L   0-6") == ["CRP | 24.6 | mg/L | 0..6"]


@pytest.mark.parametrize("name", ["Glucose 120 min", "Glucose 120'", "Glucose 37°C", "Vitamin D 25-(OH)"])
def test_keeps_numeric_qualifier_in_the_name(name):
    assert read_text(f"{name}  141  mg/dL  <140") == [f"{name} | 141 | mg/dL | ..140"]


def test_reads_space_grouped_count_before_its_unit_cell():
    assert read_text("Plaquettes  253 400  /mm3  150 000 - 400 000") == ["Plaquettes | 253400 | /mm3 | 150000..400000"]
