"""Reports that print one block of lines for each test."""

from tests.extraction.parsing.layouts import read_text


def test_reads_value_under_titles_under_the_name():
    assert read_text("""
        CORTISOL, soro
        Método: Imunoensaio
        RESULTADO            VALORES DE REFERÊNCIA
        12,4 ug/dL           6,2 a 19,4 ug/dL
    """) == ["CORTISOL, soro | 12.4 | ug/dL | 6.2..19.4"]


def test_reads_captioned_range_after_method_lines():
    assert read_text("""
        CREATININA: 0,92 mg/dl
          Método: cinético
          Material: suero
          Valor de referencia: 0,60 - 1,20 mg/dl
    """) == ["CREATININA | 0.92 | mg/dl | 0.6..1.2"]


def test_reads_captioned_range_beside_the_method():
    assert read_text("""
        UREA: 33 mg/dl
          Método: ureasa     V.R.: 15 a 45 mg/dl
    """) == ["UREA | 33 | mg/dl | 15..45"]


def test_reads_value_and_range_stated_as_sentences():
    assert read_text("""
        Serum calcium level
        Your result is 2.31 mmol/L
        The normal range is between 2.2 and 2.6 mmol/L
    """) == ["Serum calcium level | 2.31 | mmol/L | 2.2..2.6"]


def test_names_value_beside_specimen_and_method_after_the_line_above():
    assert read_text("""
        Amilaza
          Ser / metoda colorimetrica     64     U/L     28 - 100
    """) == ["Amilaza | 64 | U/L | 28..100"]


def test_skips_analyzer_model_between_name_and_value():
    assert read_text("""
        Lipase
        Method: Colorimetry, Model 400
        Result     38 U/L     13 - 60
    """) == ["Lipase | 38 | U/L | 13..60"]


def test_reads_cards_side_by_side_with_the_range_under_its_caption():
    assert read_text("""
        Copper                              Zinc
        131 ug/dL    Reference range        54 ug/dL    Reference range
                     80-155                 Low         60-120
    """) == ["Copper | 131 | ug/dL | 80..155", "Zinc | 54 | ug/dL | 60..120"]


def test_reads_a_grid_of_cards_without_captions():
    assert read_text("""
        Copper           Zinc
        131 ug/dL        74 ug/dL
        Ferritin         Folate
        48 ng/mL         9.1 ng/mL
    """) == ["Copper | 131 | ug/dL", "Zinc | 74 | ug/dL", "Ferritin | 48 | ng/mL", "Folate | 9.1 | ng/mL"]


def test_does_not_read_a_previous_result_as_a_second_card():
    assert read_text("""
        Glucose          Previous
        92 mg/dL         88 mg/dL       70-99
    """) == ["Glucose | 92 | mg/dL | 70..99 | ambiguous_value"]
