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
