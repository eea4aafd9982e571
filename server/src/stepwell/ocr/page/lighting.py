"""Separates ink from paper under uneven light."""

import cv2
import numpy as np
from cv2.typing import MatLike

from stepwell.ocr.geometry import Ink

POLARITY_SAMPLE_EDGE = 500
MIN_CONTRAST = 0.08
MIN_SIGNAL_TO_NOISE = 5


def correct_polarity(grey: MatLike) -> MatLike:
    """Return `grey` with dark text on a light ground, inverting a dark-mode screenshot."""
    sample = resize_pixels(grey, min(1, POLARITY_SAMPLE_EDGE / max(grey.shape)))
    padded = cv2.copyMakeBorder(sample, *(40,) * 4, cv2.BORDER_REFLECT)
    residual = padded.astype(np.float32) - cv2.medianBlur(padded, 61)
    # Text is the minority of pixels, so it decides the sign of the skewness.
    return cv2.bitwise_not(grey) if np.mean(residual * residual * residual) > 0 else grey


def resize_pixels(pixels: MatLike, scale: float) -> MatLike:
    height, width = (max(1, round(edge * scale)) for edge in pixels.shape)
    interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
    return cv2.resize(pixels, (width, height), interpolation=interpolation)


def extract_ink(grey: MatLike, max_stroke_width: int) -> Ink:
    """Return the darkness of each pixel relative to the paper near it; all zero if blank."""
    kernel = np.ones((max_stroke_width | 1,) * 2, np.uint8)
    paper = cv2.morphologyEx(cv2.GaussianBlur(grey, (0, 0), 2), cv2.MORPH_CLOSE, kernel)
    smoothed = cv2.GaussianBlur(grey.astype(np.float32), (0, 0), 0.7)
    darkness = 1 - (smoothed + 1) / (cv2.blur(paper.astype(np.float32), (5, 5)) + 1)

    low_level, paper_level = np.percentile(darkness[::2, ::2], [10, 40]).tolist()
    darkness -= paper_level
    noise_floor = max(MIN_CONTRAST, MIN_SIGNAL_TO_NOISE * (paper_level - low_level))
    stroke_values = darkness[darkness > noise_floor]
    if stroke_values.size < max_stroke_width:
        return np.zeros_like(darkness)
    return np.asarray(darkness / np.percentile(stroke_values, 92), np.float32).clip(0, 1)
