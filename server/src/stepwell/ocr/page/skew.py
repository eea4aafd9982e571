"""Measures and removes the rotation of the text."""

import cv2
import numpy as np

from stepwell.ocr.geometry import Ink

MAX_SKEW_DEGREES = 16
MAX_SAMPLE_COUNT = 30_000


def estimate_skew_degrees(ink: Ink) -> float:
    """Return the clockwise angle at which the horizontal stroke edges align best."""
    edges = cv2.Sobel(ink, cv2.CV_32F, 0, 1)
    rows, columns = np.nonzero(np.abs(edges) > 0.6)
    if rows.size == 0:
        return 0.0
    stride = 1 + rows.size // MAX_SAMPLE_COUNT
    rows, columns = rows[::stride], columns[::stride]
    weights = edges[rows, columns]
    # Quarter-pixel bins under a smooth window keep the pixel grid from favouring 0 degrees.
    window = np.hanning(13)

    def score_alignment(degrees: float) -> float:
        angle = np.radians(degrees)
        offsets = 4 * (rows * np.cos(angle) - columns * np.sin(angle))
        profile = np.bincount((offsets - offsets.min()).astype(int), weights)
        sharpness = np.sum(np.convolve(profile, window) ** 2)
        # One slanted stroke of a short handwritten line must not tilt the whole line.
        return float(sharpness / (1 + offsets.std()) / (1 + (degrees / MAX_SKEW_DEGREES) ** 2))

    coarse = max(np.arange(-MAX_SKEW_DEGREES, MAX_SKEW_DEGREES, 0.5), key=score_alignment)
    return float(max(coarse + np.linspace(-0.4, 0.4, 9), key=score_alignment))


def rotate_ink(ink: Ink, degrees: float, margin: int) -> Ink:
    """Rotate anticlockwise onto a canvas that holds all of `ink` plus `margin` pixels a side."""
    height, width = ink.shape
    matrix = cv2.getRotationMatrix2D((width / 2, height / 2), degrees, 1)
    size = (np.abs(matrix[:, :2]) @ (width, height)).astype(int) + 2 * margin
    matrix[:, 2] += (size - (width, height)) // 2
    return cv2.warpAffine(ink, matrix, size.tolist())
