"""Builds the files that the extraction tests upload."""

import io
import struct
import zlib
from collections.abc import Callable

import pypdfium2 as pdfium
from httpx2 import Client, Response
from PIL import Image
from reportlab.lib.pagesizes import A4
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas

from dev.sample_photo import encode_image, render_first_page
from dev.sample_report import CHECKUP, build_report_pdf

LIPIDS = {"Lipid Panel": CHECKUP["Lipid Panel"]}
LIPID_VALUES = [6.1, 4.1, 1.42, 1.3]
LIPID_PDF = build_report_pdf([LIPIDS])


def render_lipid_page() -> Image.Image:
    return render_first_page(LIPID_PDF)


def draw_pdf(draw_page: Callable[[Canvas], object], page_size: tuple[float, float] = A4) -> bytes:
    buffer = io.BytesIO()
    canvas = Canvas(buffer, pagesize=page_size)
    canvas.setFont("Helvetica", 10)
    draw_page(canvas)
    canvas.showPage()
    canvas.save()
    return buffer.getvalue()


def build_scanned_pdf(image: Image.Image, stamp: str = "") -> bytes:
    def draw_page(canvas: Canvas) -> None:
        canvas.drawImage(ImageReader(image), 0, 0, *A4)
        canvas.drawString(20, 12, stamp)

    return draw_pdf(draw_page)


def build_pdf_with_pasted_scan(image: Image.Image) -> bytes:
    """The page has one typed result, sodium 139, above `image`, which lies within the lower half."""

    def draw_page(canvas: Canvas) -> None:
        canvas.drawString(50, 700, "Sodium    139    mmol/L    135-145")
        canvas.drawImage(ImageReader(image), 50, 20, 500, 400, preserveAspectRatio=True)

    return draw_pdf(draw_page)


def build_pdf_with_wrong_unicode_map() -> bytes:
    """The page shows the lipid rows, but its font maps every character to an unrelated letter."""
    lines = " ".join(f"({'   '.join(row)}) '" for row in LIPIDS["Lipid Panel"])
    streams = [f"BT /F1 11 Tf 20 TL 50 780 Td {lines} ET", "1 beginbfrange <21> <7E> <0121> endbfrange"]
    objects = [
        "<</Type/Catalog/Pages 2 0 R>>",
        "<</Type/Pages/Kids[3 0 R]/Count 1>>",
        "<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Resources<</Font<</F1 4 0 R>>>>/Contents 5 0 R>>",
        "<</Type/Font/Subtype/Type1/BaseFont/Helvetica/ToUnicode 6 0 R>>",
        *(f"<</Length {len(stream)}>>stream\n{stream}\nendstream" for stream in streams),
    ]
    body = "".join(f"{number} 0 obj\n{content}\nendobj\n" for number, content in enumerate(objects, start=1))
    return f"%PDF-1.4\n{body}trailer<</Root 1 0 R>>\n%%EOF".encode()


def join_pdfs(*contents: bytes, rotation: int = 0) -> bytes:
    joined = pdfium.PdfDocument.new()
    for content in contents:
        joined.import_pages(pdfium.PdfDocument(content))
    for page in joined:
        page.set_rotation(rotation)
    buffer = io.BytesIO()
    joined.save(buffer)
    return buffer.getvalue()


def build_png_with_declared_size(width: int, height: int) -> bytes:
    png = encode_image(Image.new("L", (1, 1)), "PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]


def post_files(
    client: Client, *contents: bytes, headers: dict[str, str] | None = None, form: dict[str, str] | None = None
) -> Response:
    files = [("files", (f"upload-{index}", content)) for index, content in enumerate(contents)]
    return client.post("/ai/extract", files=files, data=form, headers=headers)
