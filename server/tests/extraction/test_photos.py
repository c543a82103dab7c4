"""Runs the real OCR networks and the parser on distorted renderings of an invented report."""

import numpy as np
import pytest
from PIL import Image, ImageOps

from dev.sample_photo import encode_image, photograph_page, render_first_page
from dev.sample_report import CHECKUP, build_report_pdf
from labkin.extraction.parsing.pipeline import parse_report
from labkin.extraction.tasks import read_text_layers, scan_page
from tests.extraction.files import draw_pdf

PDF = build_report_pdf([{"Metabolic Panel": CHECKUP["Metabolic Panel"]}])

DISTORTIONS = {
    "sideways": lambda page: photograph_page(page).rotate(90, expand=True),
    "upside down": lambda page: page.rotate(180),
    "skewed by 25 degrees": lambda page: page.rotate(25, Image.Resampling.BICUBIC, expand=True),
    "folded by two rows": lambda page: photograph_page(page, fold_depth=0.04),
    "low resolution": lambda page: page.resize((600, 848)),
    "faint": lambda page: page.point(lambda level: 150 + level // 5),
    "dark mode screenshot": ImageOps.invert,
}


def list_rows(page_words):
    return [
        (marker.comparator, marker.value, marker.ref_low, marker.ref_high, marker.name[:2])
        for marker in parse_report([page_words]).markers
    ]


@pytest.mark.parametrize("distort_page", DISTORTIONS.values(), ids=DISTORTIONS.keys())
def test_a_photo_yields_the_same_rows_as_the_text_layer(distort_page):
    scan = scan_page(encode_image(distort_page(render_first_page(PDF))), 0)

    assert list_rows(scan.recognized_page.page_words) == list_rows(read_text_layers(PDF)[0].page_words)


def test_a_row_of_a_sideways_photo_is_located_in_the_upright_image():
    expected = parse_report([read_text_layers(PDF)[0].page_words]).markers[0].bounding_box
    page = scan_page(encode_image(render_first_page(PDF).rotate(-90, expand=True)), 0).recognized_page

    box = page.locate_in_photo(parse_report([page.page_words]).markers[0].bounding_box)

    assert (box.x, box.y, box.width, box.height) == pytest.approx(
        (expected.x, expected.y, expected.width, expected.height), abs=0.01
    )


@pytest.mark.parametrize("font_name", ["Helvetica", "Times-Roman"])
def test_short_cells_keep_every_character(font_name):
    cells = [">90", "<5", ">1", "≤5", "-1", "00", "88", "0", "6", "9", "1.1", "%"]

    def draw_page(canvas):
        canvas.setFont(font_name, 10)
        for index, cell in enumerate(cells):
            canvas.drawString(40, 800 - 20 * index, "Sodium")
            canvas.drawString(140, 800 - 20 * index, cell)

    words = scan_page(draw_pdf(draw_page), 0).recognized_page.page_words.words

    assert [word.text for word in sorted(words, key=lambda word: word.top) if word.text != "Sodium"] == cells


def test_noise_yields_no_text():
    noise = Image.fromarray(np.random.default_rng(1).integers(0, 256, (200, 300), dtype=np.uint8))

    assert scan_page(encode_image(noise), 0).recognized_page is None
