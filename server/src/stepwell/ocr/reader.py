"""Entry point of the OCR package."""

import threading
from pathlib import Path

import numpy as np
import rapidocr
from PIL import Image

from stepwell.locales import Locale
from stepwell.ocr.reading import QuestionReading, Reading

MODEL_DIRECTORY = Path(rapidocr.__file__).parent / "models"


class QuestionReader:
    """Loads the bundled models once. `read_image` may be called from several threads."""

    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._engine = rapidocr.RapidOCR(
            params={
                "Det.model_path": str(MODEL_DIRECTORY / "ch_PP-OCRv4_det_mobile.onnx"),
                "Cls.model_path": str(MODEL_DIRECTORY / "ch_ppocr_mobile_v2.0_cls_mobile.onnx"),
                "Rec.model_path": str(MODEL_DIRECTORY / "ch_PP-OCRv4_rec_mobile.onnx"),
                "Det.limit_type": "max",
                "Global.use_cls": False,
                "Global.text_score": 0,
                "Global.log_level": "error",
                "EngineConfig.onnxruntime.intra_op_num_threads": 1,
            }
        )

    def read_image(self, image: Image.Image, locale: Locale) -> Reading:
        with self._lock:
            result = self._engine(np.asarray(image.convert("RGB"))[:, :, ::-1])
        if not result.txts:
            return Reading("", 0.0, (), ())
        text, confidence = "\n".join(result.txts), float(min(result.scores))
        return Reading(text, confidence, (), (QuestionReading(text, confidence, ()),))
