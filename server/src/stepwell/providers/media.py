import contextlib
from pathlib import Path
from urllib.parse import urlsplit
from urllib.request import url2pathname

from obstore.store import from_url


class MediaStore:
    """Uploaded images, in a directory (`file://…`) or an S3-compatible bucket (`s3://…`)."""

    def __init__(self, media_url: str) -> None:
        url = urlsplit(media_url)
        if url.scheme == "file":
            Path(url2pathname(url.path)).mkdir(parents=True, exist_ok=True)
        self._store = from_url(media_url)

    async def write_object(self, key: str, content: bytes) -> None:
        await self._store.put_async(key, content)

    async def read_object(self, key: str) -> bytes:
        result = await self._store.get_async(key)
        return bytes(await result.bytes_async())

    async def delete_object(self, key: str) -> None:
        """Delete `key`. A missing object is not an error, so purges can be repeated."""
        with contextlib.suppress(FileNotFoundError):
            await self._store.delete_async(key)

    async def delete_prefix(self, prefix: str) -> None:
        async for batch in self._store.list(prefix):
            for metadata in batch:
                await self.delete_object(metadata["path"])
