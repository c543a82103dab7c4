from tests.extraction.parsing.layouts import read_text


def test_takes_range_in_the_unit_of_the_value():
    assert read_text("Glucose  97  mg/dL  3.9-5.5 mmol/L (70-99 mg/dL)") == ["Glucose | 97 | mg/dL | 70..99"]


def test_ignores_critical_limits():
    assert read_text("Calcium  9.1  mg/dL  8.5-10.5  Critical: <6.0 or >13.0") == ["Calcium | 9.1 | mg/dL | 8.5..10.5"]


def test_reads_initials_of_the_sexes_as_a_pair():
    assert read_text("Hierro  82  ug/dL  H: 65-175 M: 50-170") == ["Hierro | 82 | ug/dL | F 50..170 M 65..175"]


def test_takes_range_from_the_column_of_the_normal_tier():
    assert read_text("""
        Test     Result   Unit     Optimal   Borderline   High
        LDL      121      mg/dL    <100      100-159      >=160
    """) == ["LDL | 121 | mg/dL | ..100"]


def test_prefers_range_column_to_numbers_in_a_comment():
    assert read_text("""
        Test       Result   Range      Unit     Comments
        Albumin    4.1      3.5-5.2    g/dL     Wards 12 - 14
    """) == ["Albumin | 4.1 | g/dL | 3.5..5.2"]


def test_takes_no_range_from_a_note_above_the_row():
    assert read_text("""
        Action suggested:          >8.0
        Urea/Creatinine   24.1     Ratio
    """) == ["Urea/Creatinine | 24.1 | Ratio"]
