"""Typesets lab reports with invented people and results, for samples, tests and benchmarks."""

import io
from collections.abc import Mapping, Sequence
from typing import NamedTuple

from reportlab.lib.pagesizes import A4
from reportlab.lib.pdfencrypt import StandardEncryption
from reportlab.pdfgen.canvas import Canvas


class Row(NamedTuple):
    name: str
    result: str
    flag: str
    unit: str
    reference: str


Sections = Mapping[str, Sequence[Row]]

CHECKUP: Sections = {
    "Complete Blood Count": [
        Row("Hemoglobin", "13.4", "", "g/dL", "12.0 - 15.5"),
        Row("Hematocrit", "40.2", "", "%", "36.0 - 46.0"),
        Row("Red Blood Cells", "4.52", "", "10^12/L", "3.90 - 5.20"),
        Row("MCV", "88.9", "", "fL", "80.0 - 100.0"),
        Row("White Blood Cells", "6.3", "", "10^9/L", "4.0 - 10.0"),
        Row("Platelets", "264", "", "10^9/L", "150 - 400"),
    ],
    "Metabolic Panel": [
        Row("Fasting Glucose", "6.3", "H", "mmol/L", "3.9 - 6.1"),
        Row("HbA1c", "5.5", "", "%", "4.0 - 5.6"),
        Row("Sodium", "140", "", "mmol/L", "135 - 145"),
        Row("Potassium", "4.2", "", "mmol/L", "3.5 - 5.1"),
        Row("Calcium", "2.34", "", "mmol/L", "2.15 - 2.55"),
        Row("Creatinine", "71", "", "umol/L", "45 - 90"),
        Row("eGFR", ">90", "", "mL/min/1.73m2", "> 60"),
        Row("ALT", "24", "", "U/L", "7 - 35"),
        Row("AST", "21", "", "U/L", "10 - 35"),
    ],
    "Lipid Panel": [
        Row("Total Cholesterol", "6.1", "H", "mmol/L", "< 5.2"),
        Row("LDL Cholesterol", "4.1", "H", "mmol/L", "< 3.0"),
        Row("HDL Cholesterol", "1.42", "", "mmol/L", "> 1.20"),
        Row("Triglycerides", "1.3", "", "mmol/L", "< 1.7"),
    ],
    "Other Blood Tests": [
        Row("TSH", "2.15", "", "mIU/L", "0.40 - 4.00"),
        Row("Vitamin D", "38", "L", "nmol/L", "50 - 125"),
        Row("Ferritin", "56", "", "ug/L", "15 - 150"),
        Row("CRP", "<0.4", "", "mg/L", "< 5.0"),
    ],
    "Urinalysis": [Row("Urine Protein", "Negative", "", "", "Negative")],
}

MISPRINT: Sections = {
    "Electrolytes": [
        Row("Sodium", "139", "", "mmol/L", "135 - 145"),
        Row("Potassium", "42", "", "mmol/L", "3.5 - 5.1"),
        Row("Chloride", "102", "", "mmol/L", "98 - 107"),
        Row("Calcium", "2.31", "", "mmol/L", "2.15 - 2.55"),
    ]
}

COLUMN_TITLES = Row("Test", "Result", "Flag", "Unit", "Reference range")
COLUMN_LEFTS = (56, 232, 300, 348, 448)
PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 48
ROW_PITCH = 18
ACCENT_COLOR = "#17505c"
TEXT_COLOR = "#1c1c1c"


def build_report_pdf(
    pages: Sequence[Sections], collection_date: str = "14 Dec 2026", encryption: StandardEncryption | None = None
) -> bytes:
    buffer = io.BytesIO()
    canvas = Canvas(buffer, pagesize=A4, invariant=True, encrypt=encryption)
    canvas.setTitle("Sample laboratory report")
    for page_number, sections in enumerate(pages, start=1):
        _draw_letterhead(canvas, collection_date)
        _draw_table(canvas, sections)
        canvas.setFont("Helvetica", 8)
        canvas.drawString(MARGIN, 40, "Sample report. The laboratory, the patient and the results are invented.")
        canvas.drawRightString(PAGE_WIDTH - MARGIN, 40, f"Page {page_number} of {len(pages)}")
        canvas.showPage()
    canvas.save()
    return buffer.getvalue()


def _draw_letterhead(canvas: Canvas, collection_date: str) -> None:
    canvas.setFillColor(ACCENT_COLOR)
    canvas.setFont("Helvetica-Bold", 20)
    canvas.drawString(MARGIN, PAGE_HEIGHT - 62, "Alder Quay Laboratory")
    canvas.rect(MARGIN, PAGE_HEIGHT - 90, PAGE_WIDTH - 2 * MARGIN, 1.5, stroke=0, fill=1)
    canvas.setFillColor(TEXT_COLOR)
    canvas.setFont("Helvetica", 10)
    canvas.drawString(MARGIN, PAGE_HEIGHT - 78, "12 Example Street, Sampletown")
    details = [
        ("Patient: Robin Sample", f"Collected: {collection_date}"),
        ("Date of birth: 23 May 1984", "Order number: AQ-260417"),
        ("Sex: Female", "Requested by: Dr. A. Example"),
    ]
    for line_index, (left_text, right_text) in enumerate(details):
        baseline = PAGE_HEIGHT - 112 - 15 * line_index
        canvas.drawString(MARGIN, baseline, left_text)
        canvas.drawString(COLUMN_LEFTS[3], baseline, right_text)


def _draw_table(canvas: Canvas, sections: Sections) -> None:
    baseline = PAGE_HEIGHT - 180
    canvas.setFillColor("#e4eef0")
    canvas.rect(MARGIN, baseline - 7, PAGE_WIDTH - 2 * MARGIN, 21, stroke=0, fill=1)
    _draw_row(canvas, COLUMN_TITLES, baseline)
    for title, rows in sections.items():
        baseline -= ROW_PITCH + 8
        canvas.setFillColor(ACCENT_COLOR)
        canvas.setFont("Helvetica-Bold", 11)
        canvas.drawString(COLUMN_LEFTS[0], baseline, title)
        for row in rows:
            baseline -= ROW_PITCH
            _draw_row(canvas, row, baseline)


def _draw_row(canvas: Canvas, row: Row, baseline: float) -> None:
    canvas.setFillColor(TEXT_COLOR)
    canvas.setFont("Helvetica-Bold" if row.flag else "Helvetica", 10)
    for left, text in zip(COLUMN_LEFTS, row, strict=True):
        canvas.drawString(left, baseline, text)
