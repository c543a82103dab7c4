"""Runs the real worker and the development SMTP server on a test client's event loop."""

import re
from contextlib import contextmanager

from dev.mailbox import start_smtp_server
from labkin.worker import run_worker
from tests.support.accounts import SignedInAccount
from tests.support.waiting import wait_until

EMAIL = "alex@example.com"


@contextmanager
def run_mail_delivery(client, settings, mailbox):
    smtp_server = client.portal.call(start_smtp_server, mailbox, 0)
    settings.smtp_port = smtp_server.sockets[0].getsockname()[1]
    try:
        with client.portal.wrap_async_context_manager(run_worker(settings)):
            yield mailbox
    finally:
        client.portal.call(smtp_server.close)


def parse_code(text):
    return re.search(r"\b\d{6}\b", text).group()


def request_code(client, mailbox, email):
    """Requests a sign-in code and returns it from the delivered email."""
    earlier_count = len(mailbox.list_emails(email))
    client.post("/auth/code", json={"email": email}).raise_for_status()
    [received] = wait_until(lambda: mailbox.list_emails(email)[earlier_count:])
    return parse_code(received.text)


def verify_code(client, email, code):
    return client.post("/auth/verify", json={"email": email, "code": code})


def sign_in(client, mailbox, email):
    reply = verify_code(client, email, request_code(client, mailbox, email)).raise_for_status().json()
    return SignedInAccount(reply["userId"], reply["email"], reply["accessToken"], reply["refreshToken"])
