"""The AI stand-in's fixed answers."""

from pydantic import BaseModel

from labkin.ai.model_client import Model
from labkin.ai.schemas import CoachAnswer, Explanation
from labkin.extraction.schemas import ExtractedMarker, ExtractedPage, ExtractionForm, ExtractionResponse, ImageRegion

CANNED_MODEL_OUTPUTS: dict[type[BaseModel], BaseModel] = {
    Explanation: Explanation(
        meaning="Stand-in text: this test shows how one part of the body was working on the day of the sample.",
        causes="Recent meals, exercise, a short illness and some medicines can all move the result.",
        lifestyle="Regular meals, a daily walk and steady sleep help most results.",
        see_doctor="Take the report to the next appointment, and go sooner with new symptoms.",
    ),
    CoachAnswer: CoachAnswer(
        answer="This is the **stand-in’s answer**, and it is the same for every question.\n\n"
        "• Walk for ten minutes after meals.\n"
        "• Keep bedtime steady, at weekends too.\n"
        "• Take the latest report to the next appointment."
    ),
}

# Name, value, unit, lower bound, upper bound.
CANNED_ROWS = [
    ("Fasting glucose", 7.0, "mmol/L", 3.9, 6.1),
    ("LDL cholesterol", 3.9, "mmol/L", None, 3.4),
    ("HDL cholesterol", 1.3, "mmol/L", 1.0, None),
    ("Potassium", 4.2, "mmol/L", 3.5, 5.1),
]


async def extract_canned_report(form: ExtractionForm, _model: Model | None) -> ExtractionResponse:
    markers = [
        ExtractedMarker(
            name=name,
            value=value,
            fraction_digit_count=1,
            comparator=None,
            text_value=None,
            unit=unit,
            ref_low=ref_low,
            ref_high=ref_high,
            warnings=[],
            suggested_value=None,
            range_text=None,
            ranges_by_sex=None,
            section=None,
            specimen=None,
            page_index=0,
            bounding_box=ImageRegion(x=0.08, y=0.3 + 0.04 * row_index, width=0.84, height=0.03),
        )
        for row_index, (name, value, unit, ref_low, ref_high) in enumerate(CANNED_ROWS)
    ]
    pages = [
        ExtractedPage(file_index=index, marker_count=0 if index else len(markers), error_code=None, preview_image=None)
        for index in range(len(form.files))
    ]
    return ExtractionResponse(markers=markers, report_date_candidates=[], pages=pages)
