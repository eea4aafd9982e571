import time
from pathlib import Path

import typer

from stepwell.commands.json_lines import map_json_lines
from stepwell.locales import Locale
from stepwell.ocr.images import InvalidImageError, OversizedImageError, decode_image
from stepwell.ocr.reader import QuestionReader
from stepwell.schemas import ApiModel

app = typer.Typer()


class OcrInput(ApiModel):
    file: Path
    locale: Locale = Locale.EN


class OcrOutput(ApiModel):
    ocr_text: str
    ocr_confidence: float
    elapsed_ms: float


class OcrFailure(ApiModel):
    error: str


@app.command("ocr")
def read_images() -> None:
    """Read photos of questions. Each input line is JSON with `file` and `locale`."""
    reader = QuestionReader()

    def read_file(line: OcrInput) -> OcrOutput | OcrFailure:
        started_at = time.perf_counter()
        try:
            image = decode_image(line.file.read_bytes())
        except (OSError, InvalidImageError, OversizedImageError) as error:
            return OcrFailure(error=f"{line.file}: {error}")
        reading = reader.read_image(image, line.locale)
        return OcrOutput(
            ocr_text=reading.text,
            ocr_confidence=reading.confidence,
            elapsed_ms=round((time.perf_counter() - started_at) * 1000, 1),
        )

    map_json_lines(OcrInput, read_file)
