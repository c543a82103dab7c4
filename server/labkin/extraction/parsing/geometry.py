"""Rectangles in page units."""

from dataclasses import dataclass, field


@dataclass(slots=True)
class Box:
    """Never modified, but not frozen: a frozen dataclass takes several times longer to construct."""

    left: float
    top: float
    right: float
    bottom: float
    height: float = field(init=False)
    center_y: float = field(init=False)

    def __post_init__(self) -> None:
        self.height = self.bottom - self.top
        self.center_y = (self.top + self.bottom) / 2

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2


def merge_boxes(boxes: list[Box]) -> Box:
    if len(boxes) == 1:
        return boxes[0]
    lefts, tops, rights, bottoms = zip(*[(box.left, box.top, box.right, box.bottom) for box in boxes], strict=True)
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
