import hmac

from pydantic import SecretStr


def compute_hmac(secret: SecretStr, purpose: str, text: str) -> bytes:
    """Returns the HMAC-SHA256 of `text`. `purpose` separates the uses of one `secret`."""
    return hmac.digest(secret.get_secret_value().encode(), f"{purpose}:{text}".encode(), "sha256")
