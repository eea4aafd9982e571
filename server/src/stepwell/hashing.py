import hmac

from pydantic import SecretStr


def compute_keyed_hash(content: bytes, secret: SecretStr) -> str:
    """Return HMAC-SHA256 in hexadecimal."""
    return hmac.new(secret.get_secret_value().encode(), content, "sha256").hexdigest()
