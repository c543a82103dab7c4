import pytest
from reportlab.pdfgen.canvas import Canvas

from tests.ai.bodies import COACH_BODY
from tests.ai.fake_model_server import build_output

PRINTED_ROWS = [
    ("Test", "Result", "Unit", "Reference range"),
    ("Potassium", "4.2", "mmol/L", "3.5 - 5.1"),
    ("Sodium", "140", "mmol/L", "135 - 145"),
    ("Chloride", "101", "mmol/L", "98 - 107"),
]
INVENTED_ROW = {"name": "Ferritin", "section": "", "value": "80", "unit": "", "refLow": None, "refHigh": None}


@pytest.fixture
def extract_report(client, model_server):
    model_server.replies = [build_output(rows=[INVENTED_ROW])]
    canvas = Canvas(None)
    for row_index, row in enumerate(PRINTED_ROWS):
        for column_index, text in enumerate(row):
            canvas.drawString(50 + 120 * column_index, 750 - 20 * row_index, text)
    files = {"files": canvas.getpdfdata()}
    return lambda **form: client.post("/ai/extract", files=files, data=form).json()["markers"]


def test_no_page_reaches_model_without_consent(extract_report, model_server):
    assert len(extract_report()) == 3
    assert model_server.requests == []


def test_model_rows_are_verified_against_page_text(extract_report):
    markers = extract_report(useModel="true")

    assert [marker["warnings"] for marker in markers] == [[], [], [], ["unverified_value"]]


def test_daily_cap_falls_back_to_built_in_result(settings, client, extract_report):
    settings.model_calls_per_day = 1
    client.post("/ai/coach", json=COACH_BODY)

    assert [marker["name"] for marker in extract_report(useModel="true")] == ["Potassium", "Sodium", "Chloride"]


def test_request_deadline_falls_back_to_built_in_result(extract_report, monkeypatch):
    monkeypatch.setattr("labkin.extraction.service.REQUEST_TIMEOUT_SECONDS", 0)

    assert [marker["name"] for marker in extract_report(useModel="true")] == ["Potassium", "Sodium", "Chloride"]
