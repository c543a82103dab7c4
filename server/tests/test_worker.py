from uuid import UUID

from dev.mailbox import Mailbox
from dev.settings import delete_redis_keys
from tests.support.mail import EMAIL, parse_code, request_code, run_mail_delivery, verify_code
from tests.support.storage import dump_tables
from tests.support.waiting import wait_until


class FailingOnceMailbox(Mailbox):
    """Answers the first recipient with `first_reply`."""

    def __init__(self, first_reply):
        super().__init__()
        self.failure_replies = [first_reply]

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802 (aiosmtpd hook)
        if self.failure_replies:
            return self.failure_replies.pop()
        envelope.rcpt_tos.append(address)
        return "250 OK"


def test_job_argument_is_only_the_request_id(client, app):
    client.post("/auth/code", json={"email": EMAIL})

    [job] = client.portal.call(app.state.redis.queued_jobs)

    assert ([type(argument) for argument in job.args], job.kwargs) == ([UUID], {})


def test_internationalized_domain_is_sent_as_punycode(client, mailbox):
    client.post("/auth/code", json={"email": "alex@müller.example.com"})

    [received] = wait_until(lambda: list(mailbox.emails))

    assert received.to == "alex@xn--mller-kva.example.com"


def test_temporary_smtp_failure_is_retried(client, settings):
    with run_mail_delivery(client, settings, FailingOnceMailbox("451 Try again later")) as mailbox:
        code = request_code(client, mailbox, EMAIL)

    assert verify_code(client, EMAIL, code).status_code == 200


def test_permanently_refused_recipient_is_not_retried(client, settings, database):
    with run_mail_delivery(client, settings, FailingOnceMailbox("550 No such user")) as mailbox:
        client.post("/auth/code", json={"email": EMAIL})
        wait_until(lambda: database.execute("SELECT 1 FROM sign_in_code WHERE NOT is_delivery_pending").fetchone())

    assert mailbox.list_emails(EMAIL) == []


def test_code_is_delivered_after_redis_has_lost_its_job(client, settings):
    client.post("/auth/code", json={"email": EMAIL})
    delete_redis_keys(settings)

    with run_mail_delivery(client, settings, Mailbox()) as mailbox:
        [received] = wait_until(lambda: mailbox.list_emails(EMAIL))

    assert verify_code(client, EMAIL, parse_code(received.text)).status_code == 200


def test_worker_purges_only_expired_rows(client, settings, database, organizer, linked_member):
    organizer.send_nudge(linked_member)
    client.post("/auth/code", json={"email": EMAIL})
    client.post("/events", json={"name": "app_opened", "installId": str(UUID(int=1))})
    expiring_tables = {"sign_in_code", "invite", "nudge_cooldown", "event_count"}
    expected_tables = {name: rows for name, rows in dump_tables(database).items() if name not in expiring_tables}
    for table_name in expiring_tables:
        database.execute(f"UPDATE {table_name} SET expires_at = now() - interval '1 second'")

    with run_mail_delivery(client, settings, Mailbox()):
        wait_until(lambda: expiring_tables.isdisjoint(dump_tables(database)))

    assert dump_tables(database) == expected_tables
