from tests.extraction.parsing.layouts import read_text


def test_takes_normal_tier_labelled_before_the_range():
    assert read_text("""
        Test           Result   Unit    Reference range
        Vitamin D      24.1     ng/mL   Deficient: <20
        Method: CLIA                    Insufficient: 20 - 29
                                        Sufficient: 30 - 100
        LDL            131      mg/dL   Optimal : < 100
                                        Near optimal : 100-129
                                        Borderline high : 130-159
    """) == ["Vitamin D | 24.1 | ng/mL | 30..100", "LDL | 131 | mg/dL | ..100"]


def test_takes_normal_tier_labelled_after_the_range():
    assert read_text("""
        Test            Result   Unit    Reference range
        HDL             47       mg/dL   <40 Low
                                         40-60 Normal
                                         >60 High
        Triglycerides   171      mg/dL   <150 : Desirable
                                         150-199 : Borderline
    """) == ["HDL | 47 | mg/dL | 40..60", "Triglycerides | 171 | mg/dL | ..150"]


def test_takes_normal_tier_whose_label_is_a_cell_of_its_own():
    assert read_text("""
        HbA1c        6.1    %        Non-diabetic      4.0 - 5.6
                                     Prediabetes       5.7 - 6.4
                                     Diabetes          >= 6.5
        Sodium       139    mmol/L   135-145
    """) == ["HbA1c | 6.1 | % | 4..5.6", "Sodium | 139 | mmol/L | 135..145"]


def test_takes_no_range_when_no_tier_is_normal():
    assert read_text("""
        HDL       47     mg/dL    Low: <40
                                  High: >60
    """) == ["HDL | 47 | mg/dL | ambiguous_range"]


def test_takes_no_range_from_cycle_phases():
    assert read_text("""
        FSH       6.2    IU/L     Follicular phase 3.5-12.5
                                  Luteal phase 1.7-7.7
                                  Postmenopausal 25.8-134.8
    """) == ["FSH | 6.2 | IU/L | ambiguous_range"]


def test_takes_no_range_from_age_bands():
    assert read_text("""
        PSA       2.9    ng/mL    40-49 years: 0-2.5
                                  50-59 years: 0-3.5
    """) == ["PSA | 2.9 | ng/mL | ambiguous_range"]


def test_reads_ranges_by_sex_on_separate_lines():
    assert read_text("""
        Hemoglobin    12.6    g/dL    Male: 13.0 - 17.0
                                      Female: 12.0 - 15.0
                                      Children: 11.0 - 14.0
        MCV           88      fL      80 - 100
    """) == ["Hemoglobin | 12.6 | g/dL | F 12..15 M 13..17", "MCV | 88 | fL | 80..100"]


def test_reads_tiers_centred_on_their_row():
    assert read_text("""
        Test            Result   Unit    Reference range
        Glucose         91       mg/dL   70 - 99

                                         Desirable <200
        Cholesterol     212      mg/dL   Borderline 200-239
                                         High >=240
    """) == ["Glucose | 91 | mg/dL | 70..99", "Cholesterol | 212 | mg/dL | ..200"]


def test_joins_name_that_wraps_below_its_value():
    assert (
        read_text("""
        Mean corpuscular hemoglobin    33.1   g/dL   32-36
        concentration
        Platelets                      222    K/uL   150-400
    """)[0]
        == "Mean corpuscular hemoglobin concentration | 33.1 | g/dL | 32..36"
    )


def test_joins_capitalised_end_of_wrapped_name():
    assert (
        read_text("""
        MEAN CORPUSCULAR HEMOGLOBIN    33.1   g/dL   32-36
        CONCENTRATION (MCHC)
        PLATELETS                      222    K/uL   150-400
    """)[0]
        == "MEAN CORPUSCULAR HEMOGLOBIN CONCENTRATION (MCHC) | 33.1 | g/dL | 32..36"
    )


def test_joins_name_that_wraps_above_its_value():
    assert read_text("""
        Thyroid stimulating hormone
        (TSH)                          2.1    mIU/L   0.4-4.0
        Total iron binding
        capacity                       310    ug/dL   250-450
    """) == [
        "Thyroid stimulating hormone (TSH) | 2.1 | mIU/L | 0.4..4",
        "Total iron binding capacity | 310 | ug/dL | 250..450",
    ]


def test_keeps_method_lines_and_headings_out_of_names():
    assert read_text("""
        KIDNEY FUNCTION
        Creatinine              0.9    mg/dL    0.7-1.3
        (Jaffe, kinetic)
        Urea
        Method: Urease          24     mg/dL    15-40
        ELECTROLYTES
        Sodium                  139    mmol/L   135-145
    """) == ["Creatinine | 0.9 | mg/dL | 0.7..1.3", "Urea | 24 | mg/dL | 15..40", "Sodium | 139 | mmol/L | 135..145"]


def test_reads_block_with_captioned_value_and_range():
    assert read_text("""
        GLICOSE
        Material: Soro      Método: Enzimático
        Resultado: 89 mg/dL
        Valor de referência: 70 a 99 mg/dL
        Resultados anteriores: 94 mg/dL

        CREATININA
        Resultado.........: 0,92 mg/dL
        Valores de referência:
        Homens: 0,70 a 1,30 mg/dL
        Mulheres: 0,60 a 1,10 mg/dL
    """) == ["GLICOSE | 89 | mg/dL | 70..99", "CREATININA | 0.92 | mg/dL | F 0.6..1.1 M 0.7..1.3"]


def test_reads_portal_cards():
    assert read_text("""
        Sodium
        Normal range: 135 - 145 mmol/L
                    139
            135               145

        Potassium
        Normal range: 3.5 - 5.1 mmol/L
                                   5.4
            3.5               5.1
    """) == ["Sodium | 139 | mmol/L | 135..145", "Potassium | 5.4 | mmol/L | 3.5..5.1"]


def test_reads_portal_cards_side_by_side():
    assert read_text("""
        Sodium                                  Potassium
        Normal range: 135 - 145 mmol/L          Normal range: 3.5 - 5.1 mmol/L
                    139                                             5.4
            135               145                   3.5        5.1
    """) == ["Sodium | 139 | mmol/L | 135..145", "Potassium | 5.4 | mmol/L | 3.5..5.1"]


def test_reads_range_captioned_under_the_name():
    assert read_text("""
        GLUCOSE                              104 H
        Reference Range: 65-99 mg/dL
        OSMOLALITY                           288
        Reference Range: 278-305 mOsm/kg
    """) == ["GLUCOSE | 104 | mg/dL | 65..99", "OSMOLALITY | 288 | mOsm/kg | 278..305"]


def test_reads_key_value_block():
    assert read_text("""
        Test: Ferritin
        Result: 48
        Units: ng/mL
        Reference range: 15 - 150
    """) == ["Ferritin | 48 | ng/mL | 15..150"]


def test_reads_value_over_a_bar_of_tiers():
    assert read_text("""
                                             5.9
        Glucose
        mmol/L      Low          Normal       High
                    0.0 - 3.9    3.9 - 5.5    5.5 - 20.0
    """) == ["Glucose | 5.9 | mmol/L | 3.9..5.5"]


def test_divides_evenly_spaced_tiers_between_centred_rows():
    assert read_text("""
        Test            Result   Unit    Reference range
                                         Desirable: <200
        Cholesterol     180      mg/dL   Borderline: 200-239
                                         High: >240
                                         Normal: <150
        Triglycerides   160      mg/dL   Borderline: 150-199
                                         High: 200-499
    """) == ["Cholesterol | 180 | mg/dL | ..200", "Triglycerides | 160 | mg/dL | ..150"]


def test_takes_normal_tier_labelled_under_the_range():
    assert read_text("""
        Test             Result   Reference range
        Chol/HDL ratio   5.0      3.3 - 4.4
                                  Low risk
                                  4.5 - 7.0
                                  Average risk
    """) == ["Chol/HDL ratio | 5 | 3.3..4.4"]


def test_joins_wrapped_unit():
    assert read_text("""
        Test    Result   Unit       Range
        eGFR    98       mL/min/    >90
                         1.73m2
    """) == ["eGFR | 98 | mL/min/1.73m2 | 90.."]


def test_joins_wrapped_range():
    assert read_text("""
        Test        Result   Unit    Range
        Platelets   210000   /uL     150000 -
                                     410000
    """) == ["Platelets | 210000 | /uL | 150000..410000"]


def test_completes_qualifiers_with_the_analyte_above():
    assert read_text("""
        Bilirubin
          Total       0.8    mg/dL   0.2-1.2
          Direct      0.2    mg/dL   0.0-0.3
          Indirect    0.6    mg/dL   0.2-0.9
    """) == [
        "Bilirubin Total | 0.8 | mg/dL | 0.2..1.2",
        "Bilirubin Direct | 0.2 | mg/dL | 0..0.3",
        "Bilirubin Indirect | 0.6 | mg/dL | 0.2..0.9",
    ]


def test_joins_unit_that_wraps_under_the_range():
    assert read_text("""
        Folate     8.2     4.0 - 20.0
                           ng/mL
    """) == ["Folate | 8.2 | ng/mL | 4..20"]


def test_keeps_second_range_line_above_a_text_result():
    assert (
        read_text("""
        Test         Result     Unit    Range
        Ferritin     44         ng/mL   M: 30-400
                                        F: 15-150
        HBsAg        Negative           Negative
    """)[0]
        == "Ferritin | 44 | ng/mL | F 15..150 M 30..400"
    )
