from tests.extraction.parsing.layouts import read_text


def test_reads_tables_side_by_side_in_column_order():
    assert read_text("""
        Sodium      139   mmol/L   135-145     Hemoglobin   141   g/L      130-170
        Potassium   4.2   mmol/L   3.5-5.1     Platelets    222   10^9/L   150-400
                                               MCV          88    fL       80-100
    """) == [
        "Sodium | 139 | mmol/L | 135..145",
        "Potassium | 4.2 | mmol/L | 3.5..5.1",
        "Hemoglobin | 141 | g/L | 130..170",
        "Platelets | 222 | 10^9/L | 150..400",
        "MCV | 88 | fL | 80..100",
    ]


def test_reads_numbered_text_tables_side_by_side():
    assert read_text("""
        序号 项目      结果    参考值         序号 项目      结果    参考值
        1 颜色         淡黄色                 4 酮体         -       阴性
        2 比重         1.015   1.003-1.030    5 亚硝酸盐     +       阴性
        3 葡萄糖       阴性    阴性           6 酸碱度       6.5     4.5-8.0
    """) == [
        "颜色 | 淡黄色",
        "比重 | 1.015 | 1.003..1.03",
        "葡萄糖 | 阴性",
        "酮体 | -",
        "亚硝酸盐 | +",
        "酸碱度 | 6.5 | 4.5..8",
    ]


def test_reads_several_results_in_one_sentence():
    assert read_text("Sodium 139 mmol/L, Potassium 4.2 mmol/L, Urea 5.1 mmol/L (2.5-7.8)") == [
        "Sodium | 139 | mmol/L",
        "Potassium | 4.2 | mmol/L",
        "Urea | 5.1 | mmol/L | 2.5..7.8",
    ]


def test_reads_tables_side_by_side_with_the_range_before_the_value():
    assert read_text("""
        Hematocrit   0.36-0.46   0.41     Lymphocytes   0.20-0.40   0.28
    """) == ["Hematocrit | 0.41 | 0.36..0.46", "Lymphocytes | 0.28 | 0.2..0.4"]


def test_splits_tables_side_by_side_where_the_header_repeats():
    assert read_text("""
        Test         Result   Range       Test        Result   Range
        Hematocrit   0.41     0.36-0.46   Juveniles   0.01     0.00-0.02
    """) == ["Hematocrit | 0.41 | 0.36..0.46", "Juveniles | 0.01 | 0..0.02"]


def test_gives_each_of_five_results_on_a_line_its_own_name():
    line = "Sodium 140 mmol/L; Urea 5.1 mmol/L; Glucose 92 mg/dL; CRP 12 mg/L; LDH 190 U/L"

    assert read_text(line)[-2:] == ["CRP | 12 | mg/L", "LDH | 190 | U/L"]


def test_keeps_trailing_unit_in_the_left_table():
    assert read_text("WBC   6.2   4-10 10^9/L    MCV   91   80-100 fL") == [
        "WBC | 6.2 | 10^9/L | 4..10",
        "MCV | 91 | fL | 80..100",
    ]


def test_keeps_method_column_in_the_left_table():
    assert read_text("Urea   31   mg/dL   15-45   Photometry   Lipase   38   U/L   13-60   Photometry") == [
        "Urea | 31 | mg/dL | 15..45",
        "Lipase | 38 | U/L | 13..60",
    ]


def test_keeps_leading_flag_words_in_the_name_of_the_right_table():
    assert (
        read_text("""
        Urea      31    mg/dL   15-45     Cholesterol            180   mg/dL   <200
        Sodium    140   mEq/L   135-145   Triglycerides          110   mg/dL   <150
        Calcium   9.4   mg/dL   8.5-10    Very Low Density LDL   22    mg/dL   5-40
    """)[-1]
        == "Very Low Density LDL | 22 | mg/dL | 5..40"
    )


def test_keeps_full_width_header_below_results_side_by_side():
    assert read_text("""
        Sodium     140 mEq/L         Chloride   101 mEq/L
        Test       Result            Previous   Unit    Range
        Urea       31                28         mg/dL   15-45
    """) == ["Sodium | 140 | mEq/L", "Urea | 31 | mg/dL | 15..45", "Chloride | 101 | mEq/L"]
