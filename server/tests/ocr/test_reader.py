from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import pytest
from PIL import Image, ImageOps

from stepwell.locales import Locale
from stepwell.ocr.images import decode_image
from stepwell.ocr.reader import QuestionReader
from stepwell.ocr.tesseract import is_traditional_chinese_available
from tests.ocr.drawing import SCRIPT_SIZE, Canvas, draw_lines

# Synthetic photos, typeset and degraded by the modules of benchmarks.ocr.
FIXTURE_DIRECTORY = Path(__file__).with_name("fixtures")


@pytest.fixture(scope="module")
def reader():
    return QuestionReader()


def load_fixture(name):
    return decode_image((FIXTURE_DIRECTORY / f"{name}.jpg").read_bytes())


@pytest.mark.parametrize(
    ("canvas", "expected"),
    [
        (Canvas().write_text("2x + 3 = 7"), "2x+3=7"),
        (Canvas().write_text("x").write_exponent("3").write_text(" = 8"), "x^3=8"),
        (Canvas().write_text("2").write_exponent("n+4").write_text(" = 32"), "2^(n+4)=32"),
        (Canvas().write_fraction("x + 2", "3").write_text("= 4"), "(x+2)/3=4"),
        (Canvas().write_fraction("5", "2x").write_text("= 4"), "5/(2x)=4"),
        (Canvas().write_text("y =").write_fraction("3", "4").write_text("x"), "y=(3/4)x"),
        (Canvas().write_text("2").write_fraction("3", "4").write_text("+ 5"), "2 3/4+5"),
        (Canvas().write_text("3").write_radical("72").write_text("+ 5"), "3sqrt(72)+5"),
        (Canvas().write_text("a").write_text("2", SCRIPT_SIZE, -9).write_text(" = 57"), "a_2=57"),
        (draw_lines("3x + 5 = 20", "3x = 15", "x = 5"), "3x+5=20\n3x=15\nx=5"),
    ],
)
def test_formula_is_read_as_linear_notation(reader, canvas, expected):
    assert reader.read_image(canvas.image, Locale.EN).text == expected


def test_clear_photo_is_read_with_confidence(reader):
    assert reader.read_image(Canvas().write_text("2x + 3 = 7").image, Locale.EN).confidence > 0.9


def test_glyph_cut_by_the_side_of_the_crop_is_doubtful(reader):
    canvas = Canvas().write_text("2x + 3 = 78")
    image = canvas.image.crop((0, 0, canvas.x - 6, 220))

    assert reader.read_image(image, Locale.EN).low_confidence_spans == ((6, 7),)


def test_ruled_lines_are_not_fraction_bars(reader):
    canvas = draw_lines("3x = 15", "x = 5").draw_ruling(30, 100, 150)

    assert reader.read_image(canvas.image, Locale.EN).text == "3x=15\nx=5"


def test_dark_mode_screenshot_is_read(reader):
    image = ImageOps.invert(Canvas().write_text("2x + 3 = 7").image)

    assert reader.read_image(image, Locale.EN).text == "2x+3=7"


def test_computer_modern_italic_x_is_read(reader):
    assert (
        reader.read_image(load_fixture("computer_modern"), Locale.EN).text == "x/3+1=2\nx/9=7\nx=71"
    )


def test_worksheet_on_a_desk_gives_its_questions(reader):
    reading = reader.read_image(load_fixture("worksheet_on_desk"), Locale.EN)

    assert [item.text for item in reading.questions] == [
        "6. Solve x^2-4x=5",
        "7. Simplify sqrt(50)",
    ]


@pytest.mark.parametrize("size", [(600, 400), (1, 1), (2048, 2)])
def test_blank_photo_has_no_text(reader, size):
    reading = reader.read_image(Image.new("RGB", size, "white"), Locale.EN)

    assert (reading.text, reading.questions) == ("", ())


@pytest.mark.parametrize("locale", Locale)
def test_traditional_chinese_is_read_in_every_locale(reader, locale):
    reading = reader.read_image(load_fixture("traditional"), locale)

    assert reading.text == "11. 哥哥的年齡是妹妹的8倍，再過5年兩人共20歲。妹妹現在幾歲？"


def test_missing_tesseract_is_reported(monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    assert not is_traditional_chinese_available()


def test_traditional_chinese_is_doubtful_without_tesseract(monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    assert QuestionReader().read_image(load_fixture("traditional"), Locale.ZH_HANT).confidence < 0.7


def test_traditional_chinese_is_doubtful_after_a_tesseract_timeout(reader, monkeypatch):
    monkeypatch.setattr("stepwell.ocr.tesseract.TIMEOUT_SECONDS", 0)

    assert reader.read_image(load_fixture("traditional"), Locale.ZH_HANT).confidence < 0.7


def test_traditional_chinese_is_doubtful_after_a_tesseract_failure(reader, monkeypatch):
    monkeypatch.setattr("stepwell.ocr.tesseract.TRADITIONAL_CHINESE_MODEL", "missing")

    assert reader.read_image(load_fixture("traditional"), Locale.ZH_HANT).confidence < 0.7


def test_concurrent_readings_do_not_interfere(reader):
    images = [Canvas().write_text(f"{number}x = 24").image for number in (2, 3, 4)]

    with ThreadPoolExecutor() as executor:
        readings = executor.map(lambda image: reader.read_image(image, Locale.EN), images)

    assert [reading.text for reading in readings] == ["2x=24", "3x=24", "4x=24"]
