from stepwell.ocr.reading import Reading, Span
from stepwell.scans.vision import merge_readings
from tests.factories.scans import draw_text_image, encode_image, post_scan
from tests.factories.users import insert_user

OCR_READING = Reading("2c + 3 = 7", 0.4, (Span(1, 2),), ())
BLANK_UPLOAD = encode_image(draw_text_image(""))


def test_agreeing_readings_are_confident():
    reading = merge_readings(OCR_READING, ["2c+3=7"])

    assert (reading.confidence, reading.low_confidence_spans) == (0.7, ())


def test_differing_characters_are_marked_in_the_model_text():
    reading = merge_readings(OCR_READING, ["2x + 3 = 1"])

    assert (reading.text, reading.confidence) == ("2x + 3 = 1", 0.4)
    assert reading.low_confidence_spans == ((1, 2), (9, 10))


def test_empty_transcription_keeps_the_ocr_reading():
    assert merge_readings(OCR_READING, []) == OCR_READING


async def test_low_confidence_crop_is_read_by_the_vision_model(client, db_session, model_server):
    model_server.enable_vision()
    model_server.enqueue_reply({"questions": ["2x+3=7"]})

    response = await post_scan(client, await insert_user(db_session), BLANK_UPLOAD)

    assert response.json()["ocrText"] == "2x+3=7"


async def test_confident_crop_is_not_sent_to_the_model(client, db_session, model_server):
    model_server.enable_vision()

    await post_scan(client, await insert_user(db_session))

    assert model_server.requests == []


async def test_crop_is_not_sent_without_a_vision_model(client, db_session, model_server):
    await post_scan(client, await insert_user(db_session), BLANK_UPLOAD)

    assert model_server.requests == []


async def test_model_failure_keeps_the_ocr_reading(client, db_session, model_server):
    model_server.enable_vision()
    model_server.enqueue_error()

    response = await post_scan(client, await insert_user(db_session), BLANK_UPLOAD)

    assert (response.status_code, response.json()["ocrText"]) == (200, "")
