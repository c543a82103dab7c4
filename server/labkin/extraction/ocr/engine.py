"""The two PP-OCRv4 networks that RapidOCR bundles: text detection and text recognition."""

import math
from functools import cache
from typing import TYPE_CHECKING

import cv2
import numpy as np
from numpy.typing import NDArray

from labkin.extraction.ocr.geometry import FloatArray, GrayImage

if TYPE_CHECKING:
    from rapidocr import RapidOCR

STRIP_HEIGHT = 48
FRAME_WIDTH = 8
"""The recognition network emits one character distribution for each frame of this many pixels."""
TRAINING_STRIP_WIDTH = 320
"""The network is slightly more accurate on a strip padded to this width, at a cost proportional to the width."""
MIN_STRIP_WIDTH = 64
DETECTION_STRIDE = 32


@cache
def load_engine() -> "RapidOCR":
    # The import takes a second, which the API process and requests for text PDFs need not spend.
    from rapidocr import RapidOCR

    # Reading several lines at once scales far better than threads inside one small operation.
    cv2.setNumThreads(1)
    return RapidOCR(
        params={
            "Global.log_level": "error",
            "EngineConfig.onnxruntime.intra_op_num_threads": 1,
            "EngineConfig.onnxruntime.enable_cpu_mem_arena": True,
            # Callers scale by text size, so the detector must not enlarge small images again.
            "Det.limit_side_len": DETECTION_STRIDE,
            # The "fast" mode scores a region's bounding rectangle, which discards every curved line.
            "Det.score_mode": "slow",
        }
    )


def get_alphabet() -> list[str]:
    """Returns the character of each recognition class. Class 0 is the CTC blank, and the last is the space."""
    return list(load_engine().text_rec.postprocess_op.character)


def detect_text(image: GrayImage) -> FloatArray:
    """Returns a quad for each run of text."""
    bottom_padding, right_padding = (-side % DETECTION_STRIDE for side in image.shape)
    padded = cv2.copyMakeBorder(image, 0, bottom_padding, 0, right_padding, cv2.BORDER_REPLICATE)
    boxes = load_engine().text_det(cv2.cvtColor(padded, cv2.COLOR_GRAY2BGR)).boxes
    return np.empty((0, 4, 2)) if boxes is None else np.asarray(boxes, dtype=np.float64)


def classify_frames(strip: GrayImage, min_width: int = MIN_STRIP_WIDTH) -> NDArray[np.float32]:
    """Returns the probability of each class in each frame of one line of text, with shape (frames, classes).

    RapidOCR's own decoder keeps only the best class, which hides a decimal point that the network nearly chose.
    """
    height, width = strip.shape
    frame_count = math.ceil(width / FRAME_WIDTH) + 1
    batch = np.zeros((1, 3, height, max(frame_count * FRAME_WIDTH, min_width)), dtype=np.float32)
    batch[..., :width] = strip / 127.5 - 1
    return np.asarray(load_engine().text_rec.session(batch)[0, :frame_count])
