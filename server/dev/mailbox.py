"""A development SMTP server that prints each sign-in code and delivers nothing."""

import asyncio
import email
import email.policy
from collections import deque

from aiosmtpd.smtp import SMTP, Envelope, Session

from labkin.schemas import Schema

MAX_STORED_EMAIL_COUNT = 10_000


class ReceivedEmail(Schema):
    to: str
    subject: str
    text: str


class Mailbox:
    def __init__(self) -> None:
        self.emails: deque[ReceivedEmail] = deque(maxlen=MAX_STORED_EMAIL_COUNT)

    def list_emails(self, address: str) -> list[ReceivedEmail]:
        """Returns the emails sent to `address`, oldest first."""
        return [received for received in list(self.emails) if received.to == address.strip().lower()]

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd hook)
        message = email.message_from_bytes(envelope.original_content or b"", policy=email.policy.default)
        for recipient in envelope.rcpt_tos:
            self.emails.append(ReceivedEmail(to=recipient, subject=message["Subject"], text=message.get_content()))
            print(f"Email to {recipient}: {message['Subject']}", flush=True)
        return "250 OK"


async def start_smtp_server(mailbox: Mailbox, port: int) -> asyncio.Server:
    """Listens on the loopback interface. Port 0 selects a free port."""
    return await asyncio.get_running_loop().create_server(
        lambda: SMTP(mailbox, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", port
    )
