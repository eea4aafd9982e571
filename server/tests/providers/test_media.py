import os
from uuid import uuid4

import httpx
import pytest
from moto.server import ThreadedMotoServer

from stepwell.providers.media import MediaStore, MediaUnavailableError


@pytest.fixture(scope="module")
def s3_endpoint():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    host, port = server.get_host_and_port()
    yield f"http://{host}:{port}"
    server.stop()


@pytest.fixture
def s3_url(s3_endpoint, monkeypatch):
    bucket_name = uuid4().hex
    httpx.put(f"{s3_endpoint}/{bucket_name}").raise_for_status()
    for name in [name for name in os.environ if name.startswith("AWS_")]:
        monkeypatch.delenv(name)
    monkeypatch.setenv("AWS_ENDPOINT", s3_endpoint)
    monkeypatch.setenv("AWS_ALLOW_HTTP", "true")
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")
    return f"s3://{bucket_name}/media"


@pytest.fixture
def directory_url(tmp_path):
    return (tmp_path / "new media").as_uri()


@pytest.fixture(params=["directory_url", "s3_url"])
def media_store(request):
    return MediaStore(request.getfixturevalue(request.param))


async def test_written_object_is_readable(media_store):
    await media_store.write_object("user/scans/1.jpg", b"abc")

    assert await media_store.read_object("user/scans/1.jpg") == b"abc"


async def test_reading_a_missing_object_raises_a_domain_error(media_store):
    with pytest.raises(MediaUnavailableError):
        await media_store.read_object("user/scans/1.jpg")


async def test_deletion_is_idempotent(media_store):
    await media_store.write_object("user/scans/1.jpg", b"abc")

    await media_store.delete_object("user/scans/1.jpg")
    await media_store.delete_object("user/scans/1.jpg")

    assert await media_store.list_keys("") == []


async def test_deleting_a_prefix_keeps_other_objects(media_store):
    for key in ("user/scans/1.jpg", "user/scans/2.jpg", "user2/scans/3.jpg"):
        await media_store.write_object(key, b"abc")

    await media_store.delete_prefix("user/")

    assert await media_store.list_keys("") == ["user2/scans/3.jpg"]
