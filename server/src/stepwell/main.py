"""Release entry: `uvicorn stepwell.main:app`."""

from stepwell.app import create_app
from stepwell.logs import configure_logging
from stepwell.providers.container import create_providers
from stepwell.startup import load_settings, require_tesseract

settings = load_settings()
require_tesseract()
configure_logging()
app = create_app(settings, create_providers(settings))
