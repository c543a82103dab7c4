from tests.extraction.parsing.layouts import build_page, read_pages


def read_page_texts(*texts):
    return read_pages(*map(build_page, texts))


def test_keeps_detailed_row_of_result_that_a_summary_repeats():
    assert read_page_texts("Ferritin   9   ng/mL", "Ferritin   9   ng/mL   15-150") == [
        "Ferritin | 9 | ng/mL | 15..150"
    ]


def test_keeps_different_values_of_one_test():
    assert len(read_page_texts("Glucose   92   mg/dL   70-99", "Glucose   131   mg/dL   70-140")) == 2


def test_keeps_equal_values_of_different_specimens():
    assert len(read_page_texts("Glucose   100   mg/dL   70-99", "Urinalysis\nGlucose   100   mg/dL   0-15")) == 2
