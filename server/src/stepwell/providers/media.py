import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from urllib.parse import urlsplit
from urllib.request import url2pathname

from obstore.exceptions import BaseError
from obstore.store import from_url

from stepwell.errors import DomainError

# obstore retries for 3 minutes, which would outlast the app's request timeout.
OPERATION_TIMEOUT_SECONDS = 15


class MediaUnavailableError(DomainError):
    status_code = 503
    code = "media_unavailable"


@asynccontextmanager
async def guard_operation() -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(OPERATION_TIMEOUT_SECONDS):
            yield
    except (BaseError, OSError) as error:
        raise MediaUnavailableError(f"Media store failed: cause={type(error).__name__}") from error


class MediaStore:
    """Uploaded images, in a directory (`file://…`) or an S3-compatible bucket (`s3://…`).

    A bucket's endpoint, region and credentials come from the standard `AWS_*` variables.
    """

    def __init__(self, media_url: str) -> None:
        url = urlsplit(media_url)
        if url.scheme == "file":
            Path(url2pathname(url.path)).mkdir(parents=True, exist_ok=True)
        self._store = from_url(media_url)

    async def write_object(self, key: str, content: bytes) -> None:
        async with guard_operation():
            await self._store.put_async(key, content)

    async def read_object(self, key: str) -> bytes:
        async with guard_operation():
            result = await self._store.get_async(key)
            return bytes(await result.bytes_async())

    async def delete_object(self, key: str) -> None:
        """Delete `key`. A missing object is not an error, so purges can be repeated."""
        async with guard_operation():
            with suppress(FileNotFoundError):
                await self._store.delete_async(key)

    async def list_keys(self, prefix: str) -> list[str]:
        async with guard_operation():
            return [item["path"] for item in await self._store.list(prefix).collect_async()]

    async def delete_prefix(self, prefix: str) -> None:
        for key in await self.list_keys(prefix):
            await self.delete_object(key)
