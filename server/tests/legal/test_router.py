import pytest

from stepwell.legal.pages import LegalDocument, render_page
from stepwell.locales import Locale


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        ("/legal/privacy", "Privacy Policy"),
        ("/legal/privacy?locale=zh-Hans", "隐私政策"),
        ("/legal/privacy?locale=zh-Hant", "隱私權政策"),
        ("/legal/terms", "Terms of Use"),
        ("/legal/terms?locale=zh-Hans", "使用条款"),
        ("/legal/terms?locale=zh-Hant", "使用條款"),
    ],
)
async def test_page_is_served_in_requested_locale(client, path, expected):
    response = await client.get(path)

    assert f"<h1>{expected}</h1>" in response.text


async def test_contact_address_defaults_to_mail_sender(client):
    response = await client.get("/legal/privacy")

    assert 'href="mailto:hello@example.com"' in response.text


@pytest.mark.parametrize("document", LegalDocument)
def test_translations_have_equal_paragraph_counts(document):
    pages = [render_page(document, locale, "hello@example.com") for locale in Locale]

    assert len({page.count("<p>") for page in pages}) == 1
