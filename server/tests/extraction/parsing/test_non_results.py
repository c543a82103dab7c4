from dataclasses import replace

import pytest

from labkin.extraction.words import Word
from tests.extraction.parsing.layouts import build_page, read_pages, read_text

TABLE = """
Test               Result    Unit      Reference range
Glucose            92        mg/dL     70 - 99
Cholesterol        212       mg/dL     <200
"""
EXPECTED_ROWS = ["Glucose | 92 | mg/dL | 70..99", "Cholesterol | 212 | mg/dL | ..200"]

OTHER_TEXTS = [
    "14-16 Harbour Road, Northfield 40021    Tel 555-0142",
    "Age                54 Years             Sex   M",
    "Patient ID         48213                Room  12-14",
    "Page               1 of 2",
    "Open Mon-Sat       8 - 20",
    "Collected          12/03/2026 08:15",
    "Sample volume      5 mL",
    "Fasting for 8 - 12 hours is advised before a glucose test.",
    "A fasting glucose of 126 mg/dL or more on two occasions suggests diabetes.",
    "LDL cholesterol should be kept below 100 mg/dL in people at risk.",
    "therapy when triglycerides exceed 400 mg/dL.",
    "Note: cholesterol 200 - 239 mg/dL is borderline.",
    "Clin Chem 2019; 65: 1102-1116",
    "Desirable          <200      mg/dL\nBorderline high    200-239   mg/dL\nHigh               >=240     mg/dL",
    "Analyte          Optimal    Borderline   High\nTriglycerides    <150       150-199      >=200",
    "Interpretation\nStage 1            >90       Normal kidney function\nStage 2            60-89     Mild loss",
    "First trimester    0.1 - 2.5  mIU/L\nSecond trimester   0.2 - 3.0  mIU/L",
    "HbA1c (%)          Mean glucose (mg/dL)\n6                  126\n7                  154",
    "Non-fasting:       <175      mg/dL",
    "Cardiac risk       <70       mg/dL",
    "Head office        48 Quarry Lane, Northfield, Wessex",
    "Hours after meal   11",
    "Mean glucose       126   154   183   212   240   mg/dL",
    "Calcium citrate    600       mg/d      twice daily",
    "Insulin            100       U/mL      0-0-12",
    "Treatment goals:\nLDL cholesterol    <70       mg/dL\nTriglycerides      <150      mg/dL",
    "Detection limit    0.02      mg/dL",
    "High risk: LDL     <70       mg/dL",
    "RBC                50    100    150    fL",
    "Dr. A. Example     Dr. B. Sample\nMD Pathology       Reg. 48213",
]


@pytest.mark.parametrize("text", OTHER_TEXTS)
def test_ignores_text_below_table(text):
    assert read_text(f"{TABLE}\n{text}") == EXPECTED_ROWS


@pytest.mark.parametrize("text", OTHER_TEXTS)
def test_ignores_text_above_table(text):
    assert read_text(f"{text}\n{TABLE}") == EXPECTED_ROWS


def test_ignores_watermark():
    page = build_page(TABLE)
    watermark = Word("COPY", left=60, top=0, right=260, bottom=45)

    assert read_pages(replace(page, words=[*page.words, watermark])) == EXPECTED_ROWS


def test_ignores_sidebar():
    assert (
        read_text("""
        Glucose        92     mg/dL   70 - 99      1. Results between 100 and 125 call for a second test
        Cholesterol    212    mg/dL   <200         within 3 - 6 weeks, as your doctor will explain.
    """)
        == EXPECTED_ROWS
    )


def test_finds_nothing_in_a_receipt():
    assert (
        read_text("""
        Corner Grocery
        Item             Qty     Price
        Oat milk 1 L     2       3.98
        Apples           1.2 kg  2.64
        Total                    6.62
    """)
        == []
    )
