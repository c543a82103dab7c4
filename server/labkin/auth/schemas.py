from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from labkin.schemas import Schema

CODE_DIGIT_COUNT = 6


def _normalize_email(email: str) -> str:
    if "=?" in email:
        raise ValueError("address contains an encoded word, which a mail header would decode to other text")
    # Not str.casefold: it maps "ß" to "ss", which would turn one registered domain into another.
    return email.lower()


Email = Annotated[EmailStr, AfterValidator(_normalize_email)]
Token = Annotated[str, Field(max_length=1000)]


class CodeRequest(Schema):
    email: Email


class VerifyRequest(Schema):
    email: Email
    code: str = Field(pattern=rf"^[0-9]{{{CODE_DIGIT_COUNT}}}$")


class RefreshTokenRequest(Schema):
    refresh_token: Token


class TokenPair(Schema):
    access_token: str
    refresh_token: str


class SignInResponse(TokenPair):
    user_id: UUID
    email: str
