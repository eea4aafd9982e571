import os

from pydantic import SecretStr


def build_environment(settings):
    """Return the environment variables from which another process loads `settings`."""
    return os.environ | {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings.model_dump(exclude_unset=True, exclude_none=True).items()
    }
