"""Tells Traditional from Simplified Chinese. A photo need not be in its user's script."""

from stepwell.locales import Locale
from stepwell.ocr.characters import Character, is_han

# PP-OCRv4 reads many a Traditional character as its Simplified form, but with less certainty.
MIN_SIMPLIFIED_CONFIDENCE = 0.98


def is_traditional_text(characters: list[Character], locale: Locale) -> bool:
    han_characters = [character for character in characters if is_han(character.text)]
    certain = [item.text for item in han_characters if item.confidence > MIN_SIMPLIFIED_CONFIDENCE]
    if not certain and len(han_characters) < 2:
        return False
    simplified_count = sum(map(is_simplified_only, certain))
    traditional_count = sum(is_traditional_only(item.text) for item in han_characters)
    if simplified_count or traditional_count:
        return traditional_count >= simplified_count
    return locale != Locale.ZH_HANS


def is_simplified_only(character: str) -> bool:
    return is_han(character) and not _is_encodable(character, "big5")


def is_traditional_only(character: str) -> bool:
    return is_han(character) and not _is_encodable(character, "gb2312")


def _is_encodable(character: str, encoding: str) -> bool:
    return bool(character.encode(encoding, errors="ignore"))
