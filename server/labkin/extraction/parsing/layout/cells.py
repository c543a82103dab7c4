"""Joins words that are separated by no more than a space into cells."""

from collections import defaultdict
from dataclasses import dataclass
from operator import attrgetter

from labkin.extraction.parsing.geometry import Box, merge_boxes
from labkin.extraction.parsing.layout.cleaning import Fragment

# In text heights. A monospace space is about 0.6 wide.
MAX_WORD_GAP = 0.8
MAX_WORD_OVERLAP = 0.7
MAX_BASELINE_SHIFT = 0.35


@dataclass(slots=True, eq=False)
class Cell:
    fragments: list[Fragment]
    box: Box

    @property
    def text(self) -> str:
        return " ".join([fragment.text for fragment in self.fragments])


def build_cells(fragments: list[Fragment], text_height: float) -> list[Cell]:
    runs: list[list[Fragment]] = []
    runs_by_band: dict[int, list[list[Fragment]]] = defaultdict(list)
    for fragment in sorted(fragments, key=attrgetter("box.left", "box.top")):
        band = int(fragment.box.center_y // text_height)
        # Fragments arrive from left to right, so only the latest runs of the adjacent bands can be extended.
        band_runs = runs_by_band[band][-3:]
        for run in runs_by_band[band - 1][-3:] + band_runs + runs_by_band[band + 1][-3:]:
            if _is_adjacent(run[-1].box, fragment.box):
                break
        else:
            run = []
            runs.append(run)
        run.append(fragment)
        runs_by_band[band] = [other for other in band_runs if other is not run] + [run]
    return [Cell(run, merge_boxes([fragment.box for fragment in run])) for run in runs]


def _is_adjacent(previous: Box, following: Box) -> bool:
    if previous.bottom < following.top or following.bottom < previous.top:
        return False
    height = max(previous.height, following.height)
    return (
        -MAX_WORD_OVERLAP * height <= following.left - previous.right <= MAX_WORD_GAP * height
        and abs(previous.center_y - following.center_y) <= MAX_BASELINE_SHIFT * height
    )
