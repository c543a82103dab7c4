"""The email that carries a sign-in code."""

from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib
from email_validator import validate_email

from labkin.auth.codes import CODE_LIFETIME
from labkin.settings import Settings

SMTP_TIMEOUT_SECONDS = 15


def _compose_code_email(sender: str, recipient: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    # Punycode lets a server without SMTPUTF8 deliver to an internationalized domain.
    message["To"] = validate_email(recipient, check_deliverability=False).ascii_email or recipient
    message["Subject"] = f"{code} is your Labkin sign-in code"
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(
        f"Your Labkin sign-in code is {code}.\n\n"
        f"It works once and expires in {CODE_LIFETIME // timedelta(minutes=1)} minutes. Don't share it with anyone.\n\n"
        "If you didn't ask for it, you can ignore this email.\n"
    )
    return message


async def send_code_email(settings: Settings, recipient: str, code: str) -> None:
    await aiosmtplib.send(
        _compose_code_email(settings.smtp_sender, recipient, code),
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=SMTP_TIMEOUT_SECONDS,
    )
