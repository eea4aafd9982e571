"""Runs image decoding and OCR in threads, with bounded concurrency and memory."""

import asyncio
import threading
from concurrent.futures import ThreadPoolExecutor

from stepwell.errors import DomainError
from stepwell.locales import Locale
from stepwell.ocr.images import decode_image, encode_jpeg
from stepwell.ocr.reader import QuestionReader
from stepwell.ocr.reading import Reading

# Two workers admit a class of 40 at once. A queued upload occupies at most 5 MB.
MAX_UPLOADS_PER_WORKER = 24


class OcrBusyError(DomainError):
    status_code = 503
    code = "ocr_busy"


class OcrPool:
    def __init__(self, worker_count: int) -> None:
        self._executor = ThreadPoolExecutor(worker_count, thread_name_prefix="ocr")
        self._upload_slots = asyncio.Semaphore(worker_count * MAX_UPLOADS_PER_WORKER)
        self._reader: QuestionReader | None = None
        self._reader_lock = threading.Lock()

    async def read_upload(self, upload: bytes, locale: Locale) -> tuple[Reading, bytes]:
        """Return the reading of `upload`, and `upload` as an upright JPEG without metadata."""
        if self._upload_slots.locked():
            raise OcrBusyError("The OCR queue is full")
        async with self._upload_slots:
            return await asyncio.wrap_future(self._executor.submit(self._run_ocr, upload, locale))

    def close(self) -> None:
        self._executor.shutdown(cancel_futures=True)

    def _run_ocr(self, upload: bytes, locale: Locale) -> tuple[Reading, bytes]:
        image = decode_image(upload)
        return self._load_reader().read_image(image, locale), encode_jpeg(image)

    def _load_reader(self) -> QuestionReader:
        with self._reader_lock:
            if self._reader is None:
                self._reader = QuestionReader()
            return self._reader
