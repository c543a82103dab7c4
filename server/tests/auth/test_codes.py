from functools import partial
from unittest.mock import patch

import pytest

from labkin.auth.codes import code_hasher
from tests.support.concurrency import run_concurrently
from tests.support.mail import EMAIL, request_code, sign_in, verify_code
from tests.support.phone import Phone
from tests.support.responses import get_error


@pytest.fixture
def code(client, mailbox):
    return request_code(client, mailbox, EMAIL)


@pytest.fixture
def wrong_code(code):
    return "000001" if code == "000000" else "000000"


def test_emailed_code_yields_a_working_access_token(client, mailbox):
    account = sign_in(client, mailbox, EMAIL)

    assert Phone(client, account).sync()["records"] == []


def test_letter_case_and_surrounding_spaces_select_the_same_account(client, mailbox):
    first_account = sign_in(client, mailbox, EMAIL)

    second_account = sign_in(client, mailbox, "  Alex@EXAMPLE.com ")

    assert (second_account.id, second_account.email) == (first_account.id, EMAIL)


def test_code_request_has_the_same_response_for_known_and_unknown_addresses(client, account):
    known, unknown = (client.post("/auth/code", json={"email": email}) for email in (account.email, EMAIL))

    assert (known.status_code, known.headers, known.content) == (unknown.status_code, unknown.headers, unknown.content)


@pytest.mark.parametrize(
    "email",
    [
        "",
        "alex",
        "alex@example",
        "a@example.com\r\nBcc: b@example.com",
        "a\x00@example.com",
        "=?utf-8?q?b?=@example.com",
    ],
)
def test_malformed_address_is_refused(client, email):
    assert get_error(client.post("/auth/code", json={"email": email})) == (422, "invalid_request")


def test_code_is_stored_as_an_argon2_hash(database, code):
    [(code_hash,)] = database.execute("SELECT code_hash FROM sign_in_code")

    assert code_hash.startswith("$argon2id$")


def test_wrong_code_is_refused(client, wrong_code):
    assert get_error(verify_code(client, EMAIL, wrong_code)) == (401, "wrong_code")


def test_code_does_not_work_for_another_address(client, account, code):
    assert verify_code(client, account.email, code).status_code == 401


def test_no_code_works_before_the_worker_has_generated_one(client):
    client.post("/auth/code", json={"email": EMAIL})

    assert get_error(verify_code(client, EMAIL, "000000")) == (401, "wrong_code")


def test_code_works_after_9_minutes(client, code, advance_clock):
    advance_clock(minutes=9)

    assert verify_code(client, EMAIL, code).status_code == 200


def test_code_expires_after_10_minutes(client, code, advance_clock):
    advance_clock(minutes=10)

    assert get_error(verify_code(client, EMAIL, code)) == (401, "code_expired")


def test_code_works_once_under_concurrent_requests(client, code):
    responses = run_concurrently([partial(verify_code, client, EMAIL, code)] * 5)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401, 401]


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status_code"), [(4, 200), (5, 401)])
def test_code_allows_5_attempts(client, code, wrong_code, wrong_attempt_count, expected_status_code):
    for _ in range(wrong_attempt_count):
        verify_code(client, EMAIL, wrong_code)

    assert verify_code(client, EMAIL, code).status_code == expected_status_code


def test_only_5_of_30_concurrent_attempts_are_compared(client, wrong_code):
    with patch.object(code_hasher, "verify", wraps=code_hasher.verify) as verify_hash:
        run_concurrently([partial(verify_code, client, EMAIL, wrong_code)] * 30)

    assert verify_hash.call_count == 5


def test_new_code_restores_the_attempts(client, mailbox, wrong_code):
    for _ in range(5):
        verify_code(client, EMAIL, wrong_code)

    new_code = request_code(client, mailbox, EMAIL)

    assert verify_code(client, EMAIL, new_code).status_code == 200


@pytest.mark.parametrize(
    ("limit_name", "second_email"),
    [
        ("code_requests_per_email_per_hour", "ALEX@example.com"),
        ("code_requests_per_email_per_day", "ALEX@example.com"),
        ("code_requests_per_ip_per_hour", "sam@example.com"),
    ],
)
def test_code_requests_are_rate_limited(client, settings, limit_name, second_email):
    setattr(settings, limit_name, 1)
    client.post("/auth/code", json={"email": EMAIL})

    assert get_error(client.post("/auth/code", json={"email": second_email})) == (429, "rate_limited")


def test_code_attempts_are_rate_limited_per_ip_address(client, settings):
    settings.code_attempts_per_ip_per_hour = 1
    verify_code(client, EMAIL, "000000")

    assert get_error(verify_code(client, "sam@example.com", "000000")) == (429, "rate_limited")
