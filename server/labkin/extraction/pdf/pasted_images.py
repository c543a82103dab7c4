"""Finds the images of a PDF page that may show text which its text layer lacks."""

from typing import NamedTuple

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

# Logos, signatures and histograms are smaller than this.
MIN_PASTED_AREA_FRACTION = 0.06
# An image whose centre is this close to an edge of the page is a letterhead or a footer.
MARGIN_FRACTION = 0.13
MAX_CAPTION_WORD_COUNT = 5
IMAGE_CONTAINER_TYPES = frozenset([pdfium_c.FPDF_PAGEOBJ_IMAGE, pdfium_c.FPDF_PAGEOBJ_FORM])


class PageImage(NamedTuple):
    bounds: tuple[float, float, float, float]
    """Left, bottom, right and top in PDF points."""
    area_fraction: float


def list_images(page: pdfium.PdfPage) -> list[PageImage]:
    # `get_objects` wraps every text object, which is slow on a page that has nothing else.
    handles = (pdfium_c.FPDFPage_GetObject(page.raw, index) for index in range(pdfium_c.FPDFPage_CountObjects(page)))
    if IMAGE_CONTAINER_TYPES.isdisjoint(map(pdfium_c.FPDFPageObj_GetType, handles)):
        return []
    page_area = page.get_width() * page.get_height()
    matrices = map(_compute_page_matrix, page.get_objects(filter=[pdfium_c.FPDF_PAGEOBJ_IMAGE]))
    return [
        PageImage(matrix.on_rect(0, 0, 1, 1), abs(matrix.a * matrix.d - matrix.b * matrix.c) / page_area)
        for matrix in matrices
    ]


def is_pasted_image(page: pdfium.PdfPage, image: PageImage) -> bool:
    """Returns whether `image` is part of the page's body. An image under typed text is a watermark or a background."""
    left, bottom, right, top = image.bounds
    page_left, page_bottom, page_right, page_top = page.get_bbox()
    center_x = ((left + right) / 2 - page_left) / (page_right - page_left)
    center_y = ((bottom + top) / 2 - page_bottom) / (page_top - page_bottom)
    return (
        image.area_fraction >= MIN_PASTED_AREA_FRACTION
        and all(MARGIN_FRACTION < center < 1 - MARGIN_FRACTION for center in (center_x, center_y))
        and len(page.get_textpage().get_text_bounded(*image.bounds).split()) <= MAX_CAPTION_WORD_COUNT
    )


def hide_typed_text(page: pdfium.PdfPage) -> None:
    for text_object in page.get_objects(filter=[pdfium_c.FPDF_PAGEOBJ_TEXT]):
        pdfium_c.FPDFTextObj_SetTextRenderMode(text_object, pdfium_c.FPDF_TEXTRENDERMODE_INVISIBLE)


def _compute_page_matrix(page_object: pdfium.PdfObject | None) -> pdfium.PdfMatrix:
    """An image is a unit square, transformed by its own matrix and by that of each enclosing form."""
    matrix = pdfium.PdfMatrix()
    while page_object is not None:
        matrix = matrix.multiply(page_object.get_matrix())
        page_object = page_object.container
    return matrix
