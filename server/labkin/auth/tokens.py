"""Encodes and decodes access and refresh tokens."""

from typing import Literal
from uuid import UUID

import jwt
from pydantic import BaseModel, SecretStr, ValidationError

from labkin.auth.errors import InvalidTokenError

ALGORITHM = "HS256"

TokenKind = Literal["access", "refresh"]


class TokenClaims(BaseModel):
    aud: TokenKind
    sub: UUID
    """The account id."""
    sid: UUID
    """The device session id."""
    exp: int
    generation: int


def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def encode_token(claims: TokenClaims, secret: SecretStr) -> str:
    return jwt.encode(claims.model_dump(mode="json"), _load_key(secret), ALGORITHM)


def decode_token(token: str, kind: TokenKind, secret: SecretStr) -> TokenClaims:
    """Verifies the signature and `kind`. The caller checks expiry, because account deletion takes precedence."""
    try:
        claims = jwt.decode(token, _load_key(secret), [ALGORITHM], {"verify_exp": False}, audience=kind)
        return TokenClaims.model_validate(claims)
    except (jwt.InvalidTokenError, ValidationError) as error:
        raise InvalidTokenError(f"{kind} token is malformed or has an invalid signature") from error
