import secrets

from pydantic import SecretStr

from stepwell.errors import DomainError, UnauthorizedError
from stepwell.hashing import compute_keyed_hash

SIGNATURE_HEADER = "X-Billing-Signature"


class BillingDisabledError(DomainError):
    status_code = 403
    code = "billing_disabled"


def verify_signature(body: bytes, signature: str, secret: SecretStr | None) -> None:
    if secret is None:
        raise BillingDisabledError("BILLING_WEBHOOK_SECRET is not set")
    if not secrets.compare_digest(signature.encode(), compute_keyed_hash(body, secret).encode()):
        raise UnauthorizedError(f"{SIGNATURE_HEADER} does not match the request body")
