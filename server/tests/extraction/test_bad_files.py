import contextlib

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import Image
from reportlab.lib.pdfencrypt import StandardEncryption

from dev.sample_photo import encode_image
from dev.sample_report import build_report_pdf
from labkin.extraction.errors import FileError
from labkin.extraction.images import decode_photo
from labkin.extraction.tasks import read_text_layers, scan_page
from tests.extraction.files import LIPID_PDF, LIPIDS, build_png_with_declared_size, draw_pdf

GRADIENT = Image.linear_gradient("L")


def draw_60_000_characters(canvas):
    for line_index in range(600):
        canvas.drawString(0, line_index, f"{line_index:05}" * 20)


BAD_FILES = {
    "empty": (b"", "empty_file"),
    "plain text": (b"Glucose 5.4 mmol/L", "unsupported_file_type"),
    "GIF": (encode_image(GRADIENT, "GIF"), "unsupported_file_type"),
    "truncated PDF": (LIPID_PDF[:900], "corrupt_file"),
    "truncated JPEG header": (encode_image(GRADIENT)[:30], "corrupt_file"),
    "password": (build_report_pdf([LIPIDS], encryption=StandardEncryption("hunter2")), "password_protected"),
    "11 pages": (build_report_pdf([LIPIDS] * 11), "too_many_pages"),
    "huge PDF page": (draw_pdf(lambda canvas: None, page_size=(14_400, 14_400)), "page_too_large"),
    "huge text layer": (draw_pdf(draw_60_000_characters), "page_too_large"),
    "over 64 megapixels": (build_png_with_declared_size(8001, 8000), "page_too_large"),
    "decompression bomb": (build_png_with_declared_size(60_000, 60_000), "page_too_large"),
}


@pytest.mark.parametrize(("content", "expected_code"), BAD_FILES.values(), ids=BAD_FILES.keys())
def test_read_text_layers_names_the_cause(content, expected_code):
    with pytest.raises(FileError) as raised:
        read_text_layers(content)

    assert raised.value.code == expected_code


def test_read_text_layers_accepts_10_pages():
    assert len(read_text_layers(build_report_pdf([LIPIDS] * 10))) == 10


def test_read_text_layers_reads_an_encrypted_pdf_that_needs_no_password():
    content = build_report_pdf([LIPIDS], encryption=StandardEncryption("", "owner", canCopy=0))

    assert read_text_layers(content) == read_text_layers(LIPID_PDF)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_decode_photo_rejects_truncated_pixel_data(image_format):
    content = encode_image(GRADIENT, image_format)

    with pytest.raises(FileError) as raised:
        decode_photo(content[: len(content) * 2 // 3])

    assert raised.value.code == "corrupt_file"


@pytest.mark.parametrize("size", [(1, 1), (20_000, 1), (2, 3000), (900, 1200)])
def test_scan_page_finds_no_text_in_a_blank_image(size):
    assert scan_page(encode_image(Image.new("L", size, "white"), "PNG"), 0).recognized_page is None


@pytest.mark.parametrize("file_format", ["PDF", "JPEG", "PNG", "WEBP"])
@given(edits=st.lists(st.tuples(st.integers(min_value=0), st.integers(0, 255)), max_size=8))
def test_a_damaged_file_raises_only_file_error(file_format, edits):
    content = bytearray(LIPID_PDF if file_format == "PDF" else encode_image(GRADIENT, file_format))
    for offset, byte in edits:
        content[offset % len(content)] = byte
    read_file = read_text_layers if file_format == "PDF" else decode_photo

    with contextlib.suppress(FileError):
        assert read_file(bytes(content))
