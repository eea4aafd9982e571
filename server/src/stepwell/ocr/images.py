"""Decoding of uploaded images and encoding of stored ones."""

from io import BytesIO

from PIL import Image, ImageOps

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_EDGE_PIXELS = 2048
# Admits a 24-megapixel photo and bounds one decoded RGBA copy to 100 MB.
MAX_PIXEL_COUNT = 25_000_000
JPEG_QUALITY = 88


class InvalidImageError(ValueError):
    """The data is damaged or is not in one of ACCEPTED_FORMATS."""


class OversizedImageError(ValueError):
    """The image header declares more than MAX_PIXEL_COUNT pixels."""

    def __init__(self) -> None:
        super().__init__(f"Image exceeds the pixel limit: limit={MAX_PIXEL_COUNT}")


def decode_image(data: bytes) -> Image.Image:
    """Return `data` as an upright RGB image without metadata, at most MAX_EDGE_PIXELS long."""
    try:
        with Image.open(BytesIO(data), formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            image = _convert_to_rgb(ImageOps.exif_transpose(source))
    except Image.DecompressionBombError as error:
        raise OversizedImageError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError("Data is not an intact JPEG, PNG or WebP image") from error
    image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS), Image.Resampling.LANCZOS)
    image.info.clear()
    return image


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, format="JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Image.convert clips 16-bit samples at 255 instead of scaling them.
        image = image.point(lambda sample: sample / 257).convert("L")
    if not image.has_transparency_data:
        return image.convert("RGB")
    foreground = image.convert("RGBA")
    background = Image.new("RGBA", image.size, _choose_background_colour(foreground))
    return Image.alpha_composite(background, foreground).convert("RGB")


def _choose_background_colour(foreground: Image.Image) -> str:
    """Return black if every opaque pixel is light, since white would hide such text."""
    opaque_mask = foreground.getchannel("A").point(lambda alpha: 255 * (alpha >= 128))
    histogram = foreground.convert("L").histogram(opaque_mask)
    is_light_only = any(histogram[160:]) and not any(histogram[:160])
    return "black" if is_light_only else "white"
