import pytest
from PIL import Image
from reportlab.lib.pagesizes import A4
from reportlab.lib.utils import ImageReader

from labkin.extraction.pdf.grouping import group_words, is_garbled
from labkin.extraction.pdf.spans import PageSpans, Span
from labkin.extraction.tasks import read_text_layers
from tests.extraction.files import LIPID_PDF, draw_pdf, join_pdfs

ROW = "Hemoglobin 13.4 g/dL"


def read_texts(draw_page):
    [text_layer] = read_text_layers(draw_pdf(draw_page))
    return [word.text for word in text_layer.page_words.words]


def test_word_positions_start_at_the_top_left():
    [text_layer] = read_text_layers(draw_pdf(lambda canvas: canvas.drawString(50, A4[1] - 100, "140")))

    [word] = text_layer.page_words.words
    assert (word.left, word.top, word.right, word.bottom) == pytest.approx((50, 92, 66.7, 102), abs=0.1)


def test_a_gap_separates_words_without_a_space_character():
    def draw_page(canvas):
        canvas.drawString(50, 700, "140")
        canvas.drawString(70, 700, "135")

    assert read_texts(draw_page) == ["140", "135"]


@pytest.mark.parametrize("jump", [-5000, 5000])
def test_a_jump_inside_one_text_object_separates_words(jump):
    def draw_page(canvas):
        canvas.addLiteral(f"BT /F1 10 Tf 200 700 Td [(140) {jump} (135)] TJ ET")

    assert read_texts(draw_page) == ["140", "135"]


def test_separately_drawn_letters_form_one_word():
    def draw_page(canvas):
        for index, digit in enumerate("1100"):
            canvas.drawString(50 + 5.56 * index, 700, digit)

    assert read_texts(draw_page) == ["1100"]


def test_letter_spacing_does_not_split_words():
    assert read_texts(lambda canvas: canvas.drawString(50, 700, ROW, charSpace=2)) == ROW.split()


def test_a_hyphen_that_ends_a_line_is_kept():
    def draw_page(canvas):
        canvas.drawString(50, 700, "Anti-")
        canvas.drawString(50, 688, "thrombin 98")

    assert read_texts(draw_page) == ["Anti-", "thrombin", "98"]


def test_a_raised_digit_becomes_a_superscript():
    def draw_page(canvas):
        canvas.drawString(50, 700, "10")
        canvas.setFontSize(6)
        canvas.drawString(61.2, 704, "9")
        canvas.setFontSize(10)
        canvas.drawString(64.6, 700, "/L")

    assert read_texts(draw_page) == ["10⁹/L"]


def test_overprinted_bold_text_is_read_once():
    def draw_page(canvas):
        for offset in (0, 0.4):
            for index in range(8):
                canvas.drawString(50 + offset, 700 - 20 * index + offset, f"11.{index}")

    assert read_texts(draw_page) == [f"11.{index}" for index in range(8)]


def test_a_tilted_watermark_is_ignored():
    def draw_page(canvas):
        canvas.drawString(50, 700, ROW)
        canvas.rotate(30)
        canvas.drawString(400, 300, "COPY 2")

    assert read_texts(draw_page) == ROW.split()


def test_a_large_pale_watermark_is_ignored():
    def draw_page(canvas):
        canvas.drawString(50, 700, ROW)
        canvas.setFontSize(30)
        canvas.setFillGray(0.85)
        canvas.drawString(60, 695, "COPY 2")

    assert read_texts(draw_page) == ROW.split()


@pytest.mark.parametrize("rotation", [90, 180, 270])
def test_a_rotated_page_yields_the_upright_words(rotation):
    [text_layer] = read_text_layers(join_pdfs(LIPID_PDF, rotation=rotation))

    assert (text_layer.page_words, text_layer.rotation) == (read_text_layers(LIPID_PDF)[0].page_words, 360 - rotation)


def test_sideways_text_is_turned_upright():
    def draw_page(canvas):
        canvas.rotate(90)
        canvas.drawString(50, -100, ROW)

    [text_layer] = read_text_layers(draw_pdf(draw_page))

    word = text_layer.page_words.words[0]
    assert (word.text, round(word.left), round(word.top), text_layer.rotation) == ("Hemoglobin", 50, 92, 90)


def test_the_invisible_text_of_a_scanner_is_not_trusted():
    assert read_text_layers(draw_pdf(lambda canvas: canvas.drawString(50, 700, ROW, mode=3))) == [None]


@pytest.mark.parametrize(("text", "expected"), [("+HPRJORELQ\x03\x14\x16\x11\x17", True), (f"\uf0b7{ROW}", False)])
def test_is_garbled_tolerates_only_a_few_unmapped_characters(text, expected):
    spans = [Span(text, 0, 80, 0, 10, is_low_contrast=False, follows_space=False)]

    assert is_garbled(spans) is expected


@pytest.mark.parametrize(("text", "expected"), [("\uf0b7Urea", "Urea"), ("4\x112", "4\ufffd2"), ("4.2\u200b", "4.2")])
def test_an_unmapped_character_is_replaced_only_in_a_number(text, expected):
    page = PageSpans([Span(text, 0, 80, 20, 10, is_low_contrast=False, follows_space=False)], 100, 100, rotation=0)

    assert group_words(page).words[0].text == expected


@pytest.mark.parametrize(("image_size", "expected"), [(A4, False), ((500, 400), True)], ids=["background", "pasted"])
def test_only_an_image_beside_the_text_may_hold_results(image_size, expected):
    def draw_page(canvas):
        canvas.drawImage(ImageReader(Image.new("L", (8, 8), "white")), 0, 0, *image_size)
        for index in range(25):
            canvas.drawString(50, 800 - 12 * index, "Notes on sampling")

    assert read_text_layers(draw_pdf(draw_page))[0].may_be_incomplete is expected


@pytest.mark.parametrize(
    ("rectangle", "expected"),
    [
        pytest.param((50, 200, 500, 120), True, id="scan"),
        pytest.param((0, 720, 595, 122), False, id="letterhead"),
        pytest.param((20, 450, 400, 250), False, id="watermark"),
        pytest.param((400, 200, 120, 60), False, id="signature"),
    ],
)
def test_only_a_large_image_in_the_body_counts_as_pasted(rectangle, expected):
    def draw_page(canvas):
        canvas.drawImage(ImageReader(Image.new("L", (8, 8), "white")), *rectangle)
        for index in range(5):
            canvas.drawString(50, 650 - 12 * index, ROW)

    assert read_text_layers(draw_pdf(draw_page))[0].has_pasted_image is expected
