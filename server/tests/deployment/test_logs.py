"""The output of the production processes, on success and on failure."""

from uuid import uuid4

import pytest

from dev.paths import SAMPLES_DIRECTORY
from tests.support.mail import parse_code, sign_in
from tests.support.phone import Phone
from tests.support.records import BIRTH_DATE, build_chat_message, build_log, build_marker, build_member, build_report
from tests.support.waiting import wait_until

EMAIL = "wilhelmina@example.com"
NAME = "Wilhelmina"
MARKER_NAME = "Ferritin"
MARKER_VALUE = 987.654
QUESTION = "Could this be anaemia?"
HEALTH_VALUES = [NAME, BIRTH_DATE, MARKER_NAME, str(MARKER_VALUE), QUESTION]


def build_family():
    member = build_member(name=NAME)
    report = build_report(member)
    return [
        member,
        report,
        build_marker(report, name=MARKER_NAME, value=MARKER_VALUE),
        build_chat_message(member, text=QUESTION),
        build_log(member, weightKg=MARKER_VALUE),
    ]


@pytest.fixture
def find_logged_values(client, api, worker):
    """Returns a function that lists which of its values the API or the worker has logged during this test."""
    earlier_length = len(api.read_log())

    def find_values(values):
        sentinel_path = f"/{uuid4()}"
        client.get(sentinel_path)
        wait_until(lambda: sentinel_path in api.read_log())
        log_text = api.read_log()[earlier_length:] + worker.read_log()
        return [value for value in values if value in log_text]

    return find_values


@pytest.fixture
def fail_writes(database):
    """Returns a function that makes a table's writes fail with an error that quotes the whole row."""
    database.execute("CREATE FUNCTION fail_write() RETURNS trigger AS $$ BEGIN RAISE '%', NEW; END $$ LANGUAGE plpgsql")
    yield lambda event: database.execute(
        f"CREATE TRIGGER fail_write BEFORE {event} FOR EACH ROW EXECUTE FUNCTION fail_write()"
    )
    database.execute("DROP FUNCTION fail_write CASCADE")


def test_sign_in_logs_no_address_code_or_token(client, mailbox, find_logged_values):
    account = sign_in(client, mailbox, EMAIL)
    client.post("/auth/refresh", json={"refreshToken": account.refresh_token})
    Phone(client, account).delete_account()

    code = parse_code(mailbox.list_emails(EMAIL)[-1].text)
    assert find_logged_values([EMAIL, code, account.access_token, account.refresh_token]) == []


def test_sync_and_linking_log_no_health_value_name_or_invite_code(organizer, relative, find_logged_values):
    changes = build_family()
    organizer.sync(*changes)
    invite_code = organizer.create_invite(changes[0])
    relative.accept_invite(invite_code)
    relative.sync()

    assert find_logged_values([*HEALTH_VALUES, invite_code]) == []


def test_ai_endpoints_log_no_file_name_marker_or_question(client, find_logged_values):
    report = (SAMPLES_DIRECTORY / "report.pdf").read_bytes()
    response = client.post("/ai/extract", files={"files": (f"{NAME}.pdf", report)})
    client.post("/ai/coach", json={"question": QUESTION})

    assert "Cholesterol" in response.text
    assert find_logged_values([NAME, "Cholesterol", QUESTION]) == []


def test_database_error_is_logged_without_its_row_or_parameters(api, organizer, fail_writes, find_logged_values):
    fail_writes("INSERT ON record")

    organizer.send_request("POST", "/sync", {"changes": build_family(), "cursors": {}})

    wait_until(lambda: "psycopg.errors.RaiseException" in api.read_log())
    assert find_logged_values(HEALTH_VALUES) == []


def test_failed_job_is_logged_without_its_row(client, worker, fail_writes, find_logged_values):
    fail_writes("UPDATE ON sign_in_code")

    client.post("/auth/code", json={"email": "failing@example.com"})

    wait_until(lambda: "psycopg.errors.RaiseException" in worker.read_log())
    assert find_logged_values(["failing@example.com", "$argon2"]) == []


def test_event_is_logged_without_its_ip_address_or_install_id(client, find_logged_values):
    install_id = str(uuid4())

    client.post("/events", json={"name": "app_opened", "installId": install_id})

    assert find_logged_values(["POST /events 204", "127.0.0.1", install_id]) == ["POST /events 204"]


def test_query_string_is_not_logged(client, find_logged_values):
    client.get("/health", params={"name": NAME})

    assert find_logged_values([NAME]) == []
