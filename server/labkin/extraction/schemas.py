from datetime import date

from fastapi import UploadFile
from pydantic import Field

from labkin.extraction.errors import PageErrorCode
from labkin.extraction.parsing.results import Comparator, MarkerWarning, RangesBySex, Specimen
from labkin.schemas import Schema


class ExtractionForm(Schema):
    files: list[UploadFile] = Field(min_length=1)
    """JPEG, PNG, WebP or PDF files in page order, with up to 10 pages in total."""
    use_model: bool = False
    """Whether the user consents to the configured model reading the pages."""
    include_previews: bool = True


class ImageRegion(Schema):
    """A rectangle in fractions of the page's `previewImage` or, without one, of the uploaded image."""

    x: float
    y: float
    width: float
    height: float


class ExtractedMarker(Schema):
    """One row as printed. It has `value`, or `textValue`, or neither and the warning `unparsed_line`."""

    name: str
    value: float | None
    fraction_digit_count: int
    """The number of printed digits after the decimal separator of `value`."""
    comparator: Comparator | None
    text_value: str | None
    unit: str
    ref_low: float | None
    ref_high: float | None
    warnings: list[MarkerWarning]
    suggested_value: float | None
    """A likelier reading of `value`, to be offered to the user and never applied automatically."""
    range_text: str | None
    ranges_by_sex: RangesBySex | None
    """When set, `refLow` and `refHigh` are null."""
    section: str | None
    specimen: Specimen | None
    page_index: int
    """An index into `pages`."""
    bounding_box: ImageRegion


class ExtractedPage(Schema):
    """One image, one page of a PDF, or one file that could not be opened."""

    file_index: int
    """The index in `files` of the upload that holds this page."""
    marker_count: int
    error_code: PageErrorCode | None
    preview_image: str | None
    """An upright JPEG in base64, for a PDF page or a photo that was taken sideways or upside down."""


class ExtractionResponse(Schema):
    markers: list[ExtractedMarker]
    report_date_candidates: list[date]
    """Empty without a report date; two dates when the order of day and month is ambiguous."""
    pages: list[ExtractedPage]
