import asyncio
import json
from contextlib import aclosing
from dataclasses import replace

import pytest

from labkin.ai.extraction import ModelPage, refine_markers
from labkin.ai.model_client import ModelClient
from labkin.extraction.parsing.results import BoundingBox, MarkerWarning, ParsedMarker
from labkin.extraction.words import PageWords, Word
from tests.ai.fake_model_server import Reply, build_completion, build_output

POTASSIUM_LINE = "Potassium 4.2 mmol/L 3.5-5.1"
POTASSIUM = ParsedMarker(
    name="Potassium",
    value=4.2,
    fraction_digit_count=1,
    unit="mmol/L",
    ref_low=3.5,
    ref_high=5.1,
    page_index=0,
    bounding_box=BoundingBox(0, 0, 0.4, 0.1),
)


def build_row(name="Potassium", value="4.2", unit="mmol/L", low=3.5, high=5.1, section=""):
    return {"name": name, "section": section, "value": value, "unit": unit, "refLow": low, "refHigh": high}


def build_page(lines, page_index=0):
    words = [
        Word(text, left=word_index * 10, top=line_index * 20, right=word_index * 10 + 9, bottom=line_index * 20 + 10)
        for line_index, line in enumerate(lines)
        for word_index, text in enumerate(line.split())
    ]
    return ModelPage(page_index, b"jpeg", PageWords(words, width=100, height=100, is_ocr=True))


def run_refinement(model_server, pages, markers, timeout_seconds=60):
    async def call_model():
        async with aclosing(ModelClient(model_server.base_url, "test-model", None)) as model:
            return await refine_markers(model, pages, markers, timeout_seconds)

    return asyncio.run(call_model())


@pytest.fixture
def refine_page(model_server):
    def refine_with_rows(lines, markers, rows):
        model_server.replies = [build_output(rows=rows)]
        return run_refinement(model_server, [build_page(lines)], markers)

    return refine_with_rows


def test_agreement_leaves_marker_unchanged(refine_page):
    assert refine_page([POTASSIUM_LINE], [POTASSIUM], [build_row(name="POTASSIUM, serum")]) == [POTASSIUM]


def test_keeps_marker_that_only_built_in_extractor_found(refine_page):
    assert refine_page([POTASSIUM_LINE], [POTASSIUM], []) == [POTASSIUM]


def test_value_disagreement_is_warning_with_suggestion(refine_page):
    [marker] = refine_page([POTASSIUM_LINE], [POTASSIUM], [build_row(value="4.7")])

    assert (marker.value, marker.suggested_value, marker.warnings) == (4.2, 4.7, (MarkerWarning.UNVERIFIED_VALUE,))


def test_range_disagreement_is_warning(refine_page):
    [marker] = refine_page([POTASSIUM_LINE], [POTASSIUM], [build_row(high=5.7)])

    assert (marker.ref_high, marker.warnings) == (5.1, (MarkerWarning.AMBIGUOUS_RANGE,))


def test_fills_missing_range_that_text_confirms(refine_page):
    built_in_marker = replace(POTASSIUM, ref_low=None, ref_high=None)

    assert refine_page([POTASSIUM_LINE], [built_in_marker], [build_row()]) == [POTASSIUM]


def test_replaces_unparsed_line(refine_page):
    unparsed_marker = replace(POTASSIUM, name=POTASSIUM_LINE, value=None, warnings=(MarkerWarning.UNPARSED_LINE,))

    [marker] = refine_page([POTASSIUM_LINE], [unparsed_marker], [build_row()])

    assert (marker.name, marker.value, marker.warnings) == ("Potassium", 4.2, ())


@pytest.mark.parametrize(
    ("line", "row", "expected_result"),
    [
        ("Glucose 5,40 mmol/L 3,9-6,1", build_row("Glucose", "5.40", low=3.9, high=6.1), (None, 5.4, 2)),
        ("Platelets 2,45,000 /uL", build_row("Platelets", "245000", "/uL", None, None), (None, 245000, 0)),
        ("CRP <0.4 mg/L <5", build_row("CRP", "<0.4", "mg/L", None, 5), ("<", 0.4, 1)),
    ],
)
def test_adds_row_that_text_confirms_without_warning(refine_page, line, row, expected_result):
    [marker] = refine_page([POTASSIUM_LINE, line], [], [row])

    assert (marker.comparator, marker.value, marker.fraction_digit_count) == expected_result
    assert marker.warnings == ()


def test_added_row_has_bounding_box_of_its_line(refine_page):
    [marker] = refine_page(["Sodium 140 mmol/L", POTASSIUM_LINE], [], [build_row()])

    assert marker.bounding_box.y == 0.2


def test_accepts_printed_value_that_equals_range_bound(refine_page):
    [marker] = refine_page(["Potassium 5.1 mmol/L 3.5-5.1"], [], [build_row(value="5.1")])

    assert marker.warnings == ()


@pytest.mark.parametrize(
    "row",
    [
        pytest.param(build_row(value="42"), id="lost decimal point"),
        pytest.param(build_row(value="140"), id="value of another line"),
        pytest.param(build_row(value="5.1"), id="range bound as the value"),
        pytest.param(build_row(name="Ferritin"), id="invented test"),
        pytest.param(build_row(value="Positive"), id="invented text result"),
    ],
)
def test_warns_about_row_that_text_does_not_confirm(refine_page, row):
    [marker] = refine_page([POTASSIUM_LINE, "Sodium 140 mmol/L"], [], [row])

    assert MarkerWarning.UNVERIFIED_VALUE in marker.warnings


def test_keeps_percentage_and_count_of_one_name_apart(refine_page):
    count_marker = replace(POTASSIUM, name="Lymphocytes", value=1.9, unit="10^9/L")
    rows = [build_row("Lymphocytes", "31", "%", None, None), build_row("Lymphocytes", "1.9", "10^9/L", None, None)]

    markers = refine_page(["Lymphocytes 31 %", "Lymphocytes 1.9 10^9/L"], [count_marker], rows)

    assert [(marker.value, marker.warnings) for marker in markers] == [(1.9, ()), (31, ())]


def test_sends_each_page_separately_with_its_text(model_server):
    model_server.replies = [build_output(rows=[])]

    run_refinement(model_server, [build_page(["First page"]), build_page(["Second page"], page_index=1)], [])

    inputs = [json.loads(request["messages"][1]["content"][1]["text"]) for request in model_server.requests]
    assert sorted(item["recognizedText"] for item in inputs) == ["First page", "Second page"]


@pytest.mark.parametrize(
    "reply",
    [
        pytest.param(Reply(400), id="images unsupported"),
        pytest.param(Reply(500), id="server error"),
        pytest.param(build_completion("Here is the table"), id="invalid output"),
        pytest.param(build_completion(None, refusal="No."), id="refusal"),
    ],
)
def test_falls_back_when_model_fails(model_server, reply):
    model_server.replies = [reply]

    assert run_refinement(model_server, [build_page([POTASSIUM_LINE])], [POTASSIUM]) == [POTASSIUM]


def test_falls_back_when_model_times_out(model_server):
    model_server.replies = [Reply(is_hanging=True)]

    assert run_refinement(model_server, [build_page([POTASSIUM_LINE])], [POTASSIUM], timeout_seconds=0.2) == [POTASSIUM]
