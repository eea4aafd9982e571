from io import BytesIO

import pytest
from PIL import ExifTags, Image

from stepwell.body_limit import MAX_IMAGE_BYTES
from stepwell.rate_limits.service import enforce_rate_limit
from stepwell.scans.service import SCAN_RATE_LIMIT
from stepwell.usage.models import Quota
from tests.factories.scans import draw_text_image, encode_image, insert_scan, post_scan
from tests.factories.usage import fetch_used_count, insert_daily_usage
from tests.factories.users import NOW, build_auth_headers, insert_user


async def test_photo_is_read_without_using_a_scan(client, db_session):
    user = await insert_user(db_session)

    response = await post_scan(client, user, encode_image(draw_text_image("12 + 35 = 47")))

    assert response.json()["ocrText"].replace(" ", "") == "12+35=47"
    assert await fetch_used_count(client, user, Quota.SCANS) == 0


async def test_numbered_questions_are_returned_separately(client, db_session):
    image = draw_text_image("1. Work out 12 + 35\n2. Work out 48 + 27")

    response = await post_scan(client, await insert_user(db_session), encode_image(image))

    assert [question["ocrText"][-2:] for question in response.json()["questions"]] == ["35", "27"]


async def test_blank_photo_has_no_questions(client, db_session):
    upload = encode_image(draw_text_image(""))

    response = await post_scan(client, await insert_user(db_session), upload)

    assert response.json()["questions"] == []


async def test_stored_image_is_upright_and_has_no_metadata(client, db_session):
    user = await insert_user(db_session)
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "Mia"
    upload = encode_image(draw_text_image().rotate(90, expand=True), exif=exif)
    scan_id = (await post_scan(client, user, upload)).json()["id"]

    response = await client.get(f"/scans/{scan_id}/image", headers=build_auth_headers(user))

    image = Image.open(BytesIO(response.content))
    assert (image.size, dict(image.getexif())) == ((720, 280), {})


async def test_image_of_another_user_is_not_found(client, db_session, providers):
    scan = await insert_scan(db_session, providers.media_store, await insert_user(db_session))
    headers = build_auth_headers(await insert_user(db_session))

    response = await client.get(f"/scans/{scan.id}/image", headers=headers)

    assert response.status_code == 404


async def test_scan_is_refused_when_the_quota_is_spent(client, db_session):
    user = await insert_user(db_session)
    await insert_daily_usage(db_session, user, Quota.SCANS, 3)

    response = await post_scan(client, user)

    assert (response.status_code, response.json()["code"]) == (429, "quota_exceeded")


async def test_scans_are_rate_limited(client, db_session):
    user = await insert_user(db_session)
    for _ in range(SCAN_RATE_LIMIT.max_request_count):
        await enforce_rate_limit(db_session, SCAN_RATE_LIMIT, user.id, NOW)

    response = await post_scan(client, user)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("crop_rect", "expected_status_code"),
    [
        ({"x": 0.5, "y": 0.8, "w": 0.5, "h": 0.2}, 200),
        ({"x": 0, "y": 0, "w": 0.3, "h": 0.3}, 422),
        ({"x": 0.6, "y": 0, "w": 0.5, "h": 1}, 422),
        ({"x": 0, "y": 0, "w": 800, "h": 600}, 422),
        ("whole", 422),
    ],
)
async def test_crop_must_be_a_tenth_of_the_photo_and_inside_it(
    client, db_session, crop_rect, expected_status_code
):
    response = await post_scan(client, await insert_user(db_session), crop_rect=crop_rect)

    assert response.status_code == expected_status_code


@pytest.mark.parametrize(
    ("build_upload", "expected"),
    [
        (lambda: b"", (422, "invalid_image")),
        (lambda: b"%PDF-1.7", (422, "invalid_image")),
        (lambda: encode_image(draw_text_image())[:2000], (422, "invalid_image")),
        (lambda: encode_image(Image.new("1", (6000, 6000)), "PNG"), (413, "image_too_large")),
        (lambda: bytes(MAX_IMAGE_BYTES + 1), (413, "image_too_large")),
    ],
    ids=["empty", "pdf", "truncated", "too_many_pixels", "too_many_bytes"],
)
async def test_unusable_upload_is_a_client_error(client, db_session, build_upload, expected):
    response = await post_scan(client, await insert_user(db_session), build_upload())

    assert (response.status_code, response.json()["code"]) == expected
