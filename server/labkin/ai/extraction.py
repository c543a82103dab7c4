"""Model-assisted reading of report pages."""

import asyncio
import json
import logging
from dataclasses import dataclass

from labkin.ai.errors import ModelError
from labkin.ai.model_client import Model, Prompt
from labkin.ai.page_text import group_text_lines
from labkin.ai.prompts import EXTRACT_INSTRUCTIONS
from labkin.ai.row_merge import merge_rows
from labkin.ai.schemas import PageTranscript
from labkin.extraction.parsing.results import ParsedMarker
from labkin.extraction.words import PageWords

logger = logging.getLogger(__name__)

MAX_CONCURRENT_PAGE_COUNT = 3


@dataclass(frozen=True, slots=True)
class ModelPage:
    page_index: int
    jpeg_image: bytes
    words: PageWords


async def refine_markers(
    model: Model, pages: list[ModelPage], markers: list[ParsedMarker], timeout_seconds: float
) -> list[ParsedMarker]:
    """Merges the model's reading of `pages` into `markers`. A page whose model call fails keeps its markers."""
    deadline = asyncio.get_running_loop().time() + timeout_seconds
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_PAGE_COUNT)
    markers_by_page: dict[int, list[ParsedMarker]] = {page.page_index: [] for page in pages}
    for marker in markers:
        markers_by_page.setdefault(marker.page_index, []).append(marker)

    async def refine_page(page: ModelPage) -> None:
        lines = group_text_lines(page.words)
        input_json = json.dumps({"recognizedText": "\n".join(line.text for line in lines)}, ensure_ascii=False)
        prompt = Prompt(EXTRACT_INSTRUCTIONS, input_json, page.jpeg_image)
        try:
            async with asyncio.timeout_at(deadline), semaphore:
                transcript = await model.generate_output(prompt, PageTranscript)
        except (ModelError, TimeoutError) as error:
            logger.warning("page_index=%d keeps the built-in result: %r", page.page_index, error)
            return
        built_in_markers = markers_by_page[page.page_index]
        markers_by_page[page.page_index] = merge_rows(built_in_markers, transcript.rows, lines, page.page_index)

    await asyncio.gather(*map(refine_page, pages))
    return [marker for page_index in sorted(markers_by_page) for marker in markers_by_page[page_index]]
