"""Simulates a phone photo of a printed page."""

import io

import cv2
import numpy as np
from PIL import Image

from labkin.extraction.pdf.document import open_document, render_page

PHOTO_SIZE = (1500, 2000)
# Where the page's corners lie in the photo, clockwise from the top left, as fractions of its size.
PAGE_CORNERS = ((0.09, 0.05), (0.93, 0.035), (0.97, 0.955), (0.05, 0.975))
DESK_COLOR = (126, 98, 72)
PAPER_TINT = (0.96, 0.94, 0.9)


def render_first_page(pdf: bytes) -> Image.Image:
    with open_document(pdf) as document:
        return render_page(document[0], max(PHOTO_SIZE)).convert("RGB")


def photograph_page(page: Image.Image, fold_depth: float = 0.004) -> Image.Image:
    """Returns `page` on a desk, in perspective and partly shaded. `fold_depth` is a fraction of the page height."""
    x, y = np.meshgrid(np.arange(page.width, dtype=np.float32), np.arange(page.height, dtype=np.float32))
    fold_offsets = fold_depth * page.height * (1 - np.abs(2 * x / page.width - 1))
    folded = cv2.remap(np.asarray(page), x, y - fold_offsets, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)

    source_corners = np.array([(0, 0), (1, 0), (1, 1), (0, 1)]) * page.size
    target_corners = np.array(PAGE_CORNERS) * PHOTO_SIZE
    perspective = cv2.getPerspectiveTransform(source_corners.astype(np.float32), target_corners.astype(np.float32))
    scene = cv2.warpPerspective(folded, perspective, PHOTO_SIZE, borderValue=DESK_COLOR)

    diagonal = np.add.outer(np.linspace(0, 1, PHOTO_SIZE[1]), np.linspace(0, 1, PHOTO_SIZE[0]))
    light = 0.84 - 0.16 * np.tanh(6 * (diagonal - 1.25))
    return Image.fromarray((cv2.GaussianBlur(scene, (0, 0), 0.8) * light[..., None] * PAPER_TINT).astype(np.uint8))


def encode_image(image: Image.Image, image_format: str = "JPEG", **options: object) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()
