import hmac

from pydantic import SecretStr


def compute_keyed_digest(secret: SecretStr, message: str) -> bytes:
    """Return 256 bits that nobody can compute from `message` without `secret`."""
    return hmac.digest(secret.get_secret_value().encode(), message.encode(), "sha256")
