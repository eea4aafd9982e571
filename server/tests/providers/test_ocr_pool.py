import asyncio
from collections import Counter
from contextlib import closing

from stepwell.locales import Locale
from stepwell.ocr.images import InvalidImageError
from stepwell.providers.ocr_pool import OcrBusyError, OcrPool


async def test_uploads_beyond_the_queue_limit_are_refused():
    with closing(OcrPool(worker_count=1)) as pool:
        errors = await asyncio.gather(
            *(pool.read_upload(b"", Locale.EN) for _ in range(30)), return_exceptions=True
        )

    assert Counter(map(type, errors)) == {InvalidImageError: 24, OcrBusyError: 6}
