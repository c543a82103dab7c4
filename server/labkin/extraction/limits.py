"""The limits of an upload. `labkin.body_limit` bounds the request as a whole."""

from labkin.extraction.errors import FileError, PageErrorCode

MAX_PAGE_COUNT = 10
MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_PIXEL_COUNT = 64_000_000
# OpenCV cannot warp an image with a side of 32,767 pixels or more.
MAX_IMAGE_SIDE_PIXELS = 32_000
# Scanner apps that write one point per pixel stay below this, even with a 64-megapixel photo.
MAX_PDF_PAGE_SIDE_POINTS = 10_000
# A dense page holds about 6,000 characters.
MAX_PDF_PAGE_CHARACTER_COUNT = 50_000


def check_limit(name: str, value: int, limit: int, error_code: PageErrorCode) -> None:
    if value > limit:
        raise FileError(error_code, f"{name}={value} exceeds max_{name}={limit}")
