from tests.extraction.parsing.layouts import read_text


def test_reads_percent_and_count_with_a_range_each():
    assert read_text("""
        Neutrophils    58.0  %   40-75     3.9  10^9/L   2.0-7.5
        Lymphocytes    31.0  %   20-45     2.1  10^9/L   1.0-4.0
    """)[:2] == ["Neutrophils | 58 | % | 40..75", "Neutrophils | 3.9 | 10^9/L | 2..7.5"]


def test_gives_single_range_to_the_count():
    assert read_text("""
                                                        Valeurs de référence    Antériorités
        Polynucléaires neutrophiles ... 58,0 %  soit  3,91 G/L   (1,80-7,50)    4,20
        Lymphocytes ................... 31,0 %  soit  2,09 G/L   (1,00-4,00)    1,88
    """)[2:] == ["Lymphocytes | 31 | %", "Lymphocytes | 2.09 | G/L | 1..4"]


def test_reads_percent_and_count_with_units_in_the_header():
    assert read_text("""
        LEUCOGRAMA        %       /mm³       %             /mm³
        Segmentados       58,0    3.944      45,0 a 70,0   1.800 a 7.000
        Linfócitos        31,0    2.108      20,0 a 45,0   1.000 a 4.000
    """)[:2] == ["Segmentados | 58 | % | 45..70", "Segmentados | 3944 | /mm3 | 1800..7000"]


def test_reads_second_unit_on_next_line():
    assert read_text("""
        Glycémie à jeun ........   0,92 g/L       (0,70-1,10)
                                   5,11 mmol/L    (3,89-6,11)
    """) == ["Glycémie à jeun | 0.92 | g/L | 0.7..1.1", "Glycémie à jeun | 5.11 | mmol/L | 3.89..6.11"]


def test_gives_range_to_the_value_in_the_same_unit():
    assert read_text("Glucose   90 mg/dL   5.0 mmol/L   70-99 mg/dL") == [
        "Glucose | 90 | mg/dL | 70..99",
        "Glucose | 5 | mmol/L",
    ]


def test_does_not_read_assay_temperature_as_a_second_result():
    assert read_text("AST   29 U/L   up to 37 U/L at 37 °C") == ["AST | 29 | U/L | ..37"]


def test_reads_comparator_values_in_two_units():
    assert read_text("""
        Test   Result   Unit   Range   Result   Unit    Range
        CRP    <1       mg/L   <5      <0.1     mg/dL   <0.5
    """) == ["CRP | <1 | mg/L | ..5", "CRP | <0.1 | mg/dL | ..0.5"]
