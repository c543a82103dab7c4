"""Decodes uploaded photos and encodes page images."""

import io
import math

from PIL import Image, ImageOps

from labkin.extraction.errors import FileError, PageErrorCode
from labkin.extraction.limits import MAX_IMAGE_SIDE_PIXELS, MAX_PIXEL_COUNT, check_limit

IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")
# More pixels than this add nothing to the recognition of a page.
MAX_PHOTO_PIXEL_COUNT = 13_000_000
PREVIEW_SIDE = 1800
PREVIEW_JPEG_QUALITY = 75
# Pillow's parsers report a malformed file with any of these.
DECODING_ERRORS = (OSError, SyntaxError, ValueError)


def open_image(content: bytes) -> Image.Image:
    """Reads the header only, and raises `FileError` for an image that is too large to decode."""
    try:
        image = Image.open(io.BytesIO(content), formats=IMAGE_FORMATS)
    except Image.DecompressionBombError as error:
        message = f"pixel_count exceeds max_pixel_count={MAX_PIXEL_COUNT}"
        raise FileError(PageErrorCode.PAGE_TOO_LARGE, message) from error
    except DECODING_ERRORS as error:
        raise FileError(PageErrorCode.CORRUPT_FILE, "image header is truncated or malformed") from error
    check_limit("pixel_count", image.width * image.height, MAX_PIXEL_COUNT, PageErrorCode.PAGE_TOO_LARGE)
    check_limit("side_pixels", max(image.size), MAX_IMAGE_SIDE_PIXELS, PageErrorCode.PAGE_TOO_LARGE)
    return image


def decode_photo(content: bytes) -> Image.Image:
    """Returns the RGB image as a viewer shows it: with its EXIF orientation applied, on a white background."""
    image = open_image(content)
    try:
        if image.mode == "I;16":
            image = image.point(lambda level: level / 256).convert("L")
        scale = math.sqrt(MAX_PHOTO_PIXEL_COUNT / (image.width * image.height))
        image.thumbnail((math.ceil(image.width * scale), math.ceil(image.height * scale)), reducing_gap=1)
        ImageOps.exif_transpose(image, in_place=True)
        if image.has_transparency_data:
            image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
        return image.convert("RGB")
    except DECODING_ERRORS as error:
        raise FileError(PageErrorCode.CORRUPT_FILE, "image data is truncated or malformed") from error


def encode_preview(image: Image.Image) -> bytes:
    scale = PREVIEW_SIDE / max(image.size)
    if scale < 1:
        width, height = (max(round(side * scale), 1) for side in image.size)
        image = image.resize((width, height), Image.Resampling.BILINEAR)
    buffer = io.BytesIO()
    image.save(buffer, "JPEG", quality=PREVIEW_JPEG_QUALITY)
    return buffer.getvalue()
