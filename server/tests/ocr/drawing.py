"""Draws test images with the font that Pillow bundles."""

import numpy as np
from PIL import Image, ImageDraw, ImageFont

from stepwell.ocr.characters import Cell, Character
from stepwell.ocr.glyphs import find_glyphs, merge_glyphs

# Digits of this size are GLYPH_HEIGHT tall.
FONT_SIZE = 50
SCRIPT_SIZE = 35


class Canvas:
    """Each method draws at the cursor and moves it to the right."""

    def __init__(self, width=700, height=220, baseline=120):
        self.image = Image.new("L", (width, height), 255)
        self.draw = ImageDraw.Draw(self.image)
        self.x, self.y = 40, baseline

    @property
    def ink(self):
        return convert_to_ink(self.image)

    def move_cursor(self, x, y):
        self.x, self.y = x, y
        return self

    def write_text(self, text, size=FONT_SIZE, rise=0):
        font = ImageFont.load_default(size)
        self.draw.text((self.x, self.y - rise), text, font=font, anchor="ls", fill=0)
        self.x += font.getlength(text)
        return self

    def write_exponent(self, text):
        return self.write_text(text, SCRIPT_SIZE, rise=20)

    def write_fraction(self, numerator, denominator):
        font = ImageFont.load_default(FONT_SIZE)
        left = self.x + 10
        right = left + max(font.getlength(numerator), font.getlength(denominator)) + 4
        for text, baseline in ((numerator, self.y - 30), (denominator, self.y + 36)):
            self.draw.text(((left + right) / 2, baseline), text, font=font, anchor="ms", fill=0)
        self.draw.line((left, self.y - 15, right, self.y - 15), fill=0, width=3)
        return self.move_cursor(right + 10, self.y)

    def write_radical(self, radicand):
        x, y = self.x + 6, self.y
        self.move_cursor(x + 38, y).write_text(radicand)
        points = [(x, y - 14), (x + 6, y - 18), (x + 15, y + 6), (x + 35, y - 46), (self.x, y - 46)]
        self.draw.line(points, fill=0, width=3)
        return self.move_cursor(self.x + 10, y)

    def draw_ruling(self, *rows):
        for row in rows:
            pixels = np.array(self.image)
            pixels[row : row + 2] = np.minimum(pixels[row : row + 2], 150)
            self.image.paste(Image.fromarray(pixels))
        return self


def draw_lines(*lines, width=900):
    canvas = Canvas(width, height=80 * len(lines) + 60)
    for index, line in enumerate(lines):
        canvas.move_cursor(40, 80 * (index + 1)).write_text(line)
    return canvas


def convert_to_ink(image):
    return 1 - np.asarray(image, np.float32) / 255


def extract_glyph(canvas):
    return merge_glyphs(find_glyphs(canvas.ink > 0.5, min_area=1))


def build_cell(left=0.0, width=0.65, bottom=0.0, top=1.0, gap_before=0.1, shape="8"):
    glyph = extract_glyph(Canvas(width=140).write_text(shape))
    return Cell(glyph, left, left + width, bottom, top, gap_before)


def build_line(text):
    """Return one certain character per symbol. A space becomes a word gap."""
    return [
        Character({symbol: 1.0}, build_cell(), gap_before=0.5 if previous == " " else 0.1)
        for previous, symbol in zip(f" {text}", text, strict=False)
        if symbol != " "
    ]
