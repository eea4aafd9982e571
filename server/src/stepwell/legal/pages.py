from enum import StrEnum
from functools import cache
from importlib.resources import files

import yaml
from jinja2 import StrictUndefined, Template

from stepwell.locales import Locale

PACKAGE_FILES = files("stepwell.legal")


class LegalDocument(StrEnum):
    PRIVACY = "privacy"
    TERMS = "terms"


@cache
def render_page(document: LegalDocument, locale: Locale, contact_email: str) -> str:
    texts = yaml.safe_load((PACKAGE_FILES / "documents" / f"{locale}.yaml").read_bytes())
    source = (PACKAGE_FILES / "page.html").read_text(encoding="utf-8")
    template: Template = Template(source, autoescape=True, undefined=StrictUndefined)
    return template.render(
        locale=locale,
        document=texts[document],
        contact_heading=texts["contact"],
        contact_email=contact_email,
    )
