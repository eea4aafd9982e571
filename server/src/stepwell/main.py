"""Release entry: `uvicorn stepwell.main:app`."""

from stepwell.app import create_app
from stepwell.config import Settings
from stepwell.logs import configure_logging
from stepwell.providers.container import create_providers

configure_logging()
settings = Settings()
app = create_app(settings, create_providers(settings))
