from enum import StrEnum


class PageErrorCode(StrEnum):
    """Why a file or page yielded no results."""

    EMPTY_FILE = "empty_file"
    UNSUPPORTED_FILE_TYPE = "unsupported_file_type"
    CORRUPT_FILE = "corrupt_file"
    PASSWORD_PROTECTED = "password_protected"
    FILE_TOO_LARGE = "file_too_large"
    PAGE_TOO_LARGE = "page_too_large"
    TOO_MANY_PAGES = "too_many_pages"
    READER_CRASHED = "reader_crashed"
    READER_TIMEOUT = "reader_timeout"
    NO_TEXT = "no_text"
    NO_RESULTS = "no_results"


class FileError(Exception):
    """One file or page cannot be read. Worker processes raise it, so it does not depend on the web framework."""

    def __init__(self, code: PageErrorCode, message: str) -> None:
        super().__init__(code, message)
        self.code = code
        self.message = message
