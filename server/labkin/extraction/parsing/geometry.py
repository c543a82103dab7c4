"""Rectangles in page units."""

from typing import NamedTuple


class Box(NamedTuple):
    left: float
    top: float
    right: float
    bottom: float

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2


def merge_boxes(boxes: list[Box]) -> Box:
    if len(boxes) == 1:
        return boxes[0]
    lefts, tops, rights, bottoms = zip(*boxes, strict=True)
    return Box(min(lefts), min(tops), max(rights), max(bottoms))


def slice_box(box: Box, start_fraction: float, end_fraction: float) -> Box:
    """Return the part of `box` between two fractions of its width."""
    if start_fraction <= 0 and end_fraction >= 1:
        return box
    width = box.right - box.left
    return Box(box.left + width * start_fraction, box.top, box.left + width * end_fraction, box.bottom)


def measure_overlap(first: Box, second: Box) -> float:
    """Return the horizontal overlap. A negative result is the width of the gap between the boxes."""
    right = first.right if first.right < second.right else second.right
    left = first.left if first.left > second.left else second.left
    return right - left
