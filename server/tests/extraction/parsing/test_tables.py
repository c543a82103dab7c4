import pytest

from tests.extraction.parsing.layouts import build_page, read_pages, read_text


def test_reads_range_and_unit_before_value():
    assert read_text("""
        Test          Reference     Unit      Result
        Sodium        135 - 145     mmol/L    139
        CRP           <5            mg/L      <0.6
    """) == ["Sodium | 139 | mmol/L | 135..145", "CRP | <0.6 | mg/L | ..5"]


def test_reads_name_after_value():
    assert read_text("""
        Result    Unit      Test          Reference
        139       mmol/L    Sodium        135 - 145
        4.2       mmol/L    Potassium     3.5 - 5.1
    """) == ["Sodium | 139 | mmol/L | 135..145", "Potassium | 4.2 | mmol/L | 3.5..5.1"]


def test_ignores_previous_column_after_current():
    assert read_text("""
        Test          Current   Previous   Date         Unit    Range
        Hemoglobin    12.9      13.8       2025-02-10   g/dL    12.0-15.5
    """) == ["Hemoglobin | 12.9 | g/dL | 12..15.5"]


def test_ignores_previous_column_before_current():
    assert read_text("""
        Test          Previous   Date         Current   Unit    Range
        Hemoglobin    13.8       2025-02-10   12.9      g/dL    12.0-15.5
    """) == ["Hemoglobin | 12.9 | g/dL | 12..15.5"]


def test_ignores_previous_column_under_unaligned_header():
    assert read_text("""
        Test Previous Current Date Unit Range
        Hemoglobin 13.8 12.9 2025-02-10 g/dL 12.0-15.5
        Mean corpuscular volume 91 88 2025-02-10 fL 80-100
    """) == ["Hemoglobin | 12.9 | g/dL | 12..15.5", "Mean corpuscular volume | 88 | fL | 80..100"]


def test_never_takes_previous_result_for_missing_current_one():
    assert (
        read_text("""
        Test          Result    Previous   Unit    Range
        Hemoglobin    12.9      13.8       g/dL    12.0-15.5
        Ferritin                48         ng/mL   15-150
    """)[1]
        == "Ferritin | ng/mL | 15..150 | unparsed_line"
    )


def test_reads_titles_on_two_lines():
    assert read_text("""
                      Previous   Current             Reference
        Test          Result     Result     Unit     Interval
        Hemoglobin    13.8       12.9       g/dL     12.0-15.5
    """) == ["Hemoglobin | 12.9 | g/dL | 12..15.5"]


def test_takes_latest_column_of_cumulative_report():
    assert read_text("""
        Test          14/01/2025   20/06/2026   02/11/2025   Units    Range
        Creatinine    71           84           77           umol/L   60-110
        Urea          4.1          5.2                       mmol/L   2.5-7.8
    """) == ["Creatinine | 84 | umol/L | 60..110", "Urea | 5.2 | mmol/L | 2.5..7.8"]


def test_takes_latest_column_when_dates_are_above_the_titles():
    assert read_text("""
        Date          14/01/25   02/11/25   20/06/26
        Time          08:10      09:25      07:55
        Lab ID        5518204    5690317    5822946    Units    Reference
        Creatinine    71         77         84         umol/L   (60-110)
        Urea          4.1        4.9        8.2 H      mmol/L   (2.5-7.8)
    """) == ["Creatinine | 84 | umol/L | 60..110", "Urea | 8.2 | mmol/L | 2.5..7.8"]


def test_reads_in_range_and_out_of_range_columns():
    assert read_text("""
        Test Name            In Range    Out Of Range    Reference Range           Lab
        GLUCOSE                          104 H           65-99 mg/dL               KX
        CREATININE           0.91                        0.60-1.29 mg/dL           KX
        EGFR                 98                          > OR = 60 mL/min/1.73m2   KX
        GLOBULIN             2.4                         1.9-3.7 g/dL (calc)       KX
    """) == [
        "GLUCOSE | 104 | mg/dL | 65..99",
        "CREATININE | 0.91 | mg/dL | 0.6..1.29",
        "EGFR | 98 | mL/min/1.73m2 | 60..",
        "GLOBULIN | 2.4 | g/dL | 1.9..3.7",
    ]


def test_reads_low_and_high_columns():
    assert read_text("""
        Test           Result    Low     High    Units
        Sodium         139       135     145     mmol/L
        HDL            1.4       1.0             mmol/L
        Triglycerides  1.2               1.7     mmol/L
    """) == ["Sodium | 139 | mmol/L | 135..145", "HDL | 1.4 | mmol/L | 1..", "Triglycerides | 1.2 | mmol/L | ..1.7"]


def test_reads_value_between_low_and_high_columns():
    assert read_text("""
        Test           Min     Result    Max     Units
        Sodium         135     139       145     mmol/L
    """) == ["Sodium | 139 | mmol/L | 135..145"]


def test_leaves_method_specimen_and_lab_columns_out():
    assert read_text("""
        S.No  Investigation    Specimen   Technology     Value   Units    Ref. Range   Lab
        1     Total T3         Serum      C.M.I.A        104     ng/dL    58-159       01
        2     Urea             Serum      Urease GLDH    24      mg/dL    15-40        02
    """) == ["Total T3 | 104 | ng/dL | 58..159", "Urea | 24 | mg/dL | 15..40"]


def test_applies_header_to_next_page():
    first_page = build_page("""
        Test          Previous   Result    Unit     Range
        Sodium        141        139       mmol/L   135-145
    """)
    second_page = build_page("Potassium     4.9        4.2       mmol/L   3.5-5.1")

    assert read_pages(first_page, second_page)[1] == "Potassium | 4.2 | mmol/L | 3.5..5.1"


def test_reads_upper_limit_after_a_bare_dash():
    assert (
        read_text("""
        Untersuchung    Ergebnis   Einheit   Referenzbereich
        Kreatinin       0,9        mg/dl     0,7 - 1,2
        GPT             31         U/l           - 50
    """)[1]
        == "GPT | 31 | U/l | ..50"
    )


def test_reads_table_drawn_with_characters():
    assert read_text("""
        +------------+--------+--------+---------+
        | Test       | Result | Unit   | Range   |
        +------------+--------+--------+---------+
        | Sodium     | 139    | mmol/L | 135-145 |
    """) == ["Sodium | 139 | mmol/L | 135..145"]


def test_keeps_unknown_test_that_lines_up_with_results():
    assert (
        read_text("""
        Sodium           139       mmol/L   135-145
        Potassium        4.2       mmol/L   3.5-5.1
        Fibrosis score   1.31
    """)[2]
        == "Fibrosis score | 1.31"
    )


def test_reads_free_text_in_result_column():
    assert read_text("""
        Test          Result         Reference
        Colour        Tea coloured   Yellow
        Odour         Aromatic
        pH            6.0            4.5-8.0
    """) == ["Colour | Tea coloured", "Odour | Aromatic", "pH | 6 | 4.5..8"]


def test_reads_practice_printout_with_comments():
    assert read_text("""
        Serum sodium level 139 mmol/L [133.0 - 146.0]
        Serum ferritin level 9 ug/L [13.0 - 150.0]; Below low reference limit
        Haemoglobin A1c level - IFCC standardised 44 mmol/mol [20.0 - 41.0]; Above high reference limit; repeat
        12-Mar-2026  Serum TSH level (XaELV) 2.1 mu/L [0.3 - 4.2]
    """) == [
        "Serum sodium level | 139 | mmol/L | 133..146",
        "Serum ferritin level | 9 | ug/L | 13..150",
        "Haemoglobin A1c level - IFCC standardised | 44 | mmol/mol | 20..41",
        "Serum TSH level (XaELV) | 2.1 | mu/L | 0.3..4.2",
    ]


def test_reads_value_after_status_column():
    assert read_text("""
        Sodium       Normal    139    mmol/L   135-145
        Potassium    High      5.6    mmol/L   3.5-5.1
    """) == ["Sodium | 139 | mmol/L | 135..145", "Potassium | 5.6 | mmol/L | 3.5..5.1"]


def test_reads_a_range_column_for_each_sex():
    assert read_text("""
        Test          Result   Unit    Male         Female
        Hemoglobin    13.1     g/dL    13.5-17.5    12.0-15.5
        Hematocrit    40       %       41-53        36-46
    """) == ["Hemoglobin | 13.1 | g/dL | F 12..15.5 M 13.5..17.5", "Hematocrit | 40 | % | F 36..46 M 41..53"]


def test_leaves_untitled_method_column_out():
    assert read_text("WBC count      Laser scatter      7.1   K/uL   4-11") == ["WBC count | 7.1 | K/uL | 4..11"]


def test_reads_result_before_a_dash_in_an_empty_previous_column():
    assert (
        read_text("""
        Test        2026-05-14   2026-02-02   2025-10-20   Unit      Range
        Sodium      139          141          137          mmol/L    135-145
        Lactate     1.2          -            3.9          mmol/L    0.5-2.0
    """)[1]
        == "Lactate | 1.2 | mmol/L | 0.5..2"
    )


def test_reads_timed_samples_of_a_tolerance_test():
    assert read_text("""
        Test       Result   Unit     Range
        1 Hour     164      mg/dL    <180
        2 Hours    139      mg/dL    <153
    """) == ["1 Hour | 164 | mg/dL | ..180", "2 Hours | 139 | mg/dL | ..153"]


def test_reads_unknown_test_between_name_and_range_columns():
    assert read_text("""
        Test                Under    Inside    Beyond    Range
        Castelli quotient                      5.3       <4.5
    """) == ["Castelli quotient | 5.3 | ..4.5"]


@pytest.mark.parametrize("title", ["Prior value", "Valore precedente"])
def test_ignores_previous_column_whose_title_contains_a_result_title(title):
    assert read_text(f"""
        Test       Result   Unit     Range      {title}
        Ferritin   61       ng/mL    15-150     48
    """) == ["Ferritin | 61 | ng/mL | 15..150"]


def test_reads_result_column_with_an_unknown_title():
    assert read_text("""
        Test           Unit     Range      Amount
        Vitamin B 12   pg/mL    200-900    512
    """) == ["Vitamin B 12 | 512 | pg/mL | 200..900"]


def test_reads_value_between_status_and_range():
    assert read_text("INR   Normal   1.1   0.8-1.2") == ["INR | 1.1 | 0.8..1.2"]


def test_keeps_leading_decimal_number_in_the_name():
    assert read_text("3   1,25-Dihydroxyvitamin D   48   pg/mL   20-79")[0].endswith("D | 48 | pg/mL | 20..79")


def test_separates_value_from_a_range_that_starts_with_a_dash():
    assert read_text("""
        Test    Result    Range    Unit
        GGT     26        - 40     U/L
    """) == ["GGT | 26 | U/L | ..40"]


def test_separates_value_from_a_range_that_ends_with_a_tilde():
    assert read_text("""
        Test    Range       Result    Unit
        HDL     40~         63        mg/dL
    """) == ["HDL | 63 | mg/dL | 40.."]


def test_reads_columns_ordered_from_right_to_left():
    assert read_text("""
        Range      Unit     Result   Test
        3.5-5.1    mEq/L    4.4      Potassium
    """) == ["Potassium | 4.4 | mEq/L | 3.5..5.1"]


def test_keeps_factor_of_a_thousand_in_the_unit():
    assert read_text("""
        Test        Result   Unit      Range
        Platelets   262      1000/uL   150-400
    """) == ["Platelets | 262 | 1000/uL | 150..400"]


def test_keeps_text_result_before_a_cutoff_column():
    assert read_text("""
        Test       Result      Cutoff     Unit     Range
        Opiates    Negative    300        ng/mL    <300
    """) == ["Opiates | Negative | ng/mL"]
