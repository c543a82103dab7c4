"""Invite codes: 50 random bits in Crockford's Base32, which people can read aloud and type."""

import secrets

from pydantic import SecretStr

from labkin.hashing import compute_hmac

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
GROUP_LENGTH = 5
GROUP_COUNT = 2
CONFUSABLE_CHARACTERS = str.maketrans("OIL", "011")


def generate_invite_code() -> str:
    return "-".join("".join(secrets.choice(ALPHABET) for _ in range(GROUP_LENGTH)) for _ in range(GROUP_COUNT))


def hash_invite_code(code: str, secret: SecretStr) -> str:
    normalized_code = "".join(filter(str.isalnum, code.upper())).translate(CONFUSABLE_CHARACTERS)
    return compute_hmac(secret, "invite", normalized_code).hex()
