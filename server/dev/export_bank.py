"""`python -m dev.export_bank`: prints each starter item in each language as a JSON line."""

from dev.starter_bank import load_starter_bank
from stepwell.bank.service import build_practice_item
from stepwell.locales import Locale

if __name__ == "__main__":
    for item in load_starter_bank().items:
        for locale in Locale:
            print(build_practice_item(item, locale).model_dump_json())
