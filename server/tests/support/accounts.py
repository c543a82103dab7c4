"""Creates signed-in accounts directly in the database, for tests that are not about signing in."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID, uuid4

from psycopg import Connection

from labkin.auth.models import DeviceSession
from labkin.auth.sessions import SESSION_LIFETIME, issue_tokens
from labkin.settings import Settings


@dataclass(frozen=True)
class SignedInAccount:
    id: str
    email: str
    access_token: str
    refresh_token: str

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.access_token}"}


def insert_account(database: Connection, settings: Settings) -> SignedInAccount:
    account_id = str(uuid4())
    email = f"{uuid4().hex}@example.com"
    database.execute("INSERT INTO account (id, email) VALUES (%s, %s)", [account_id, email])
    return insert_device_session(database, settings, account_id, email)


def insert_device_session(database: Connection, settings: Settings, account_id: str, email: str) -> SignedInAccount:
    now = datetime.now(UTC)
    device_session = DeviceSession(account_id=UUID(account_id), expires_at=now + SESSION_LIFETIME)
    database.execute(
        "INSERT INTO device_session (id, account_id, generation, expires_at) VALUES (%s, %s, 0, %s)",
        [device_session.id, account_id, device_session.expires_at],
    )
    tokens = issue_tokens(device_session, settings.jwt_secret, now)
    return SignedInAccount(account_id, email, tokens.access_token, tokens.refresh_token)
