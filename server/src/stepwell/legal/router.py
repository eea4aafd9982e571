from email.utils import parseaddr

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from stepwell.dependencies import AppSettings
from stepwell.legal.pages import LegalDocument, render_page
from stepwell.locales import Locale

router = APIRouter(tags=["legal"])


@router.get("/legal/{document}", response_class=HTMLResponse)
async def get_legal_page(
    document: LegalDocument, settings: AppSettings, locale: Locale = Locale.EN
) -> str:
    contact_email = settings.contact_email or parseaddr(settings.mail_from)[1]
    return render_page(document, locale, contact_email)
