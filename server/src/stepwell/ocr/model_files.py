"""The PP-OCRv4 models that the rapidocr wheel bundles. Nothing is downloaded.

They run through onnxruntime directly, because RapidOCR does not return their probabilities.
"""

from importlib.metadata import distribution
from pathlib import Path

from onnxruntime import InferenceSession, SessionOptions

MODEL_DIRECTORY = Path(str(distribution("rapidocr").locate_file("rapidocr/models")))
DETECTION_MODEL_PATH = MODEL_DIRECTORY / "ch_PP-OCRv4_det_mobile.onnx"
RECOGNITION_MODEL_PATH = MODEL_DIRECTORY / "ch_PP-OCRv4_rec_mobile.onnx"


def load_model(path: Path) -> InferenceSession:
    options = SessionOptions()
    options.intra_op_num_threads = 1
    # The arena would retain the peak memory of the largest input.
    options.enable_cpu_mem_arena = False
    return InferenceSession(path, options, providers=["CPUExecutionProvider"])
