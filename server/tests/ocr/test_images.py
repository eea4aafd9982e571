from io import BytesIO

import numpy as np
import pytest
from PIL import ExifTags, Image

from stepwell.ocr.images import InvalidImageError, OversizedImageError, decode_image, encode_jpeg


def encode_image(image, image_format="PNG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [
        ("RGB", "JPEG"),
        ("L", "JPEG"),
        ("CMYK", "JPEG"),
        ("P", "PNG"),
        ("LA", "PNG"),
        ("RGB", "WEBP"),
    ],
)
def test_image_is_decoded_as_rgb(mode, image_format):
    data = encode_image(Image.new("L", (8, 8), 102).convert(mode), image_format)

    assert decode_image(data).getpixel((0, 0)) == pytest.approx((102, 102, 102), abs=2)


def test_16_bit_samples_are_scaled():
    data = encode_image(Image.fromarray(np.full((8, 8), 100 * 257, np.uint16)))

    assert decode_image(data).getpixel((0, 0)) == pytest.approx((100, 100, 100), abs=1)


@pytest.mark.parametrize(("text_level", "expected"), [(0, (255, 255, 255)), (255, (0, 0, 0))])
def test_transparent_background_contrasts_with_text(text_level, expected):
    image = Image.new("LA", (8, 8), (0, 0))
    image.putpixel((4, 4), (text_level, 255))

    assert decode_image(encode_image(image)).getpixel((0, 0)) == expected


@pytest.mark.parametrize(
    ("orientation", "expected_position"),
    list(enumerate([(0, 0), (3, 0), (3, 1), (0, 1), (0, 0), (1, 0), (1, 3), (0, 3)], start=1)),
)
def test_exif_orientation_is_applied(orientation, expected_position):
    image = Image.new("L", (4, 2), 255)
    image.putpixel((0, 0), 0)
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    assert decode_image(encode_image(image, exif=exif)).getpixel(expected_position) == (0, 0, 0)


def test_metadata_is_stripped():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    data = encode_image(Image.new("RGB", (8, 8)), "JPEG", exif=exif, comment="private")

    assert b"private" not in encode_jpeg(decode_image(data))


def test_long_edge_is_reduced_to_2048_pixels():
    assert decode_image(encode_image(Image.new("L", (4096, 100)))).size == (2048, 50)


def test_oversized_image_is_refused_from_its_header():
    header = encode_image(Image.new("1", (6000, 6000)))[:100]

    with pytest.raises(OversizedImageError):
        decode_image(header)


@pytest.mark.parametrize(
    "data",
    [
        b"",
        b"%PDF-1.7",
        encode_image(Image.new("L", (8, 8)), "GIF"),
        encode_image(Image.linear_gradient("L"), "JPEG")[:600],
    ],
    ids=["empty", "pdf", "gif", "truncated"],
)
def test_invalid_data_is_refused(data):
    with pytest.raises(InvalidImageError):
        decode_image(data)
