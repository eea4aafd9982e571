from authlib.integrations.starlette_client import OAuth

from stepwell.config import Settings


class IdentityProviders:
    def __init__(self, settings: Settings) -> None:
        self._registry = OAuth()
