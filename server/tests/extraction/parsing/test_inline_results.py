"""Lines without a range or columns, whose evidence is too weak for a value."""

import pytest

from tests.extraction.parsing.layouts import read_text


@pytest.mark.parametrize(
    ("line", "expected_fields"),
    [
        ("Serum cholesterol/HDL ratio 3.4", "Serum cholesterol/HDL ratio"),
        ("Ferritin 45 H", "Ferritin"),
        ("Lithium 0.8 mmol/L", "Lithium | mmol/L"),
        ("Tacrolimus <2.0 ng/mL", "Tacrolimus | ng/mL"),
        ("Glucose 5.2.1 mmol/L", "Glucose | mmol/L"),
        ("Vitamin D-18 ng/mL", "Vitamin D-18 | ng/mL"),
        ("Ferritin 45 ug/L please repeat next month", "Ferritin | ug/L"),
    ],
)
def test_returns_inline_measurement_without_a_value(line, expected_fields):
    assert read_text(line) == [f"{expected_fields} | unparsed_line"]


def test_returns_each_measurement_of_a_list():
    assert read_text("Hb 13.5, WBC 6.2") == ["Hb | unparsed_line", "WBC | unparsed_line"]


@pytest.mark.parametrize(
    "line",
    [
        "Iron Bridge Road 12",
        "Northfield CA 900",
        "Ph 4412 3456",
        "Thyroid Profile 3",
        "Vitamin B 12",
        "Metformin 500 mg",
        "Glucose conversion factor 0.0555",
        "Toxicity may occur at 2.5 ng/mL",
        "samples with more than 20 mg/dL",
    ],
)
def test_ignores_inline_number_that_is_not_a_measurement(line):
    assert read_text(line) == []
