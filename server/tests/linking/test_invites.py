from functools import partial

import pytest
from pydantic import SecretStr

from labkin.linking.codes import hash_invite_code
from tests.support.concurrency import run_concurrently
from tests.support.records import build_log, build_member, build_report, build_tombstone
from tests.support.responses import get_error
from tests.support.storage import dump_tables

INVITE_NOT_FOUND = (404, "invite_not_found")


@pytest.fixture
def code(organizer, member):
    return organizer.create_invite(member)


def test_preview_names_the_inviter_and_counts_what_will_be_shared(organizer, relative, code):
    organizer.sync(build_member(name="Alex", relation="self"))
    own = build_member(relation="self")
    relative.sync(own, build_report(own), build_log(own, 0), build_log(own, 1), build_tombstone(build_log(own, 2)))

    assert relative.preview_invite(code, own).json() == {
        "inviterName": "Alex",
        "inviterEmail": organizer.account.email,
        "memberName": "Dad",
        "reportCount": 1,
        "logCount": 2,
    }


def test_preview_grants_no_access(relative, code):
    relative.preview_invite(code)

    assert relative.download_records() == {}


def test_code_is_not_stored_in_plain_text(database, code):
    assert code.replace("-", "") not in str(dump_tables(database)).replace("-", "")


@pytest.mark.parametrize("typed_code", ["10abc-defgh", " 10ABC DEFGH\n", "10ABCDEFGH", "lOABC–DEFGH", "I0ABC-DEFGH"])
def test_code_matches_however_it_is_typed(typed_code):
    secret = SecretStr("key")

    assert hash_invite_code(typed_code, secret) == hash_invite_code("10ABC-DEFGH", secret)


def test_own_profile_cannot_be_invited(organizer):
    own = build_member(relation="self")
    organizer.sync(own)

    assert get_error(organizer.send_request("POST", "/invites", {"memberId": own["id"]})) == (409, "cannot_invite_self")


@pytest.mark.parametrize("phone_name", ["organizer", "relative"])
def test_linked_member_cannot_be_invited_again(request, linked_member, phone_name):
    response = request.getfixturevalue(phone_name).send_request("POST", "/invites", {"memberId": linked_member["id"]})

    assert get_error(response) == (409, "member_already_linked")


def test_organizer_cannot_accept_their_own_invite(organizer, code):
    assert get_error(organizer.accept_invite(code)) == (409, "cannot_invite_self")


@pytest.mark.parametrize("method_name", ["preview_invite", "accept_invite"])
def test_different_birth_date_is_refused(relative, code, method_name):
    response = getattr(relative, method_name)(code, birth_date="1958-03-15")

    assert get_error(response) == (403, "birth_date_mismatch")


def test_unknown_code_is_refused(relative, code):
    assert get_error(relative.accept_invite("00000-00000")) == INVITE_NOT_FOUND


@pytest.mark.parametrize(("age_hours", "expected_status_code"), [(47, 200), (48, 404)])
def test_code_lasts_48_hours(database, relative, code, age_hours, expected_status_code):
    database.execute("UPDATE invite SET expires_at = expires_at - make_interval(hours => %s)", [age_hours])

    assert relative.accept_invite(code).status_code == expected_status_code


def test_new_invite_replaces_the_earlier_code(organizer, relative, member, code):
    organizer.create_invite(member)

    assert get_error(relative.accept_invite(code)) == INVITE_NOT_FOUND


def test_code_of_a_deleted_member_is_refused(organizer, relative, member, code):
    organizer.sync(build_tombstone(member))

    assert get_error(relative.accept_invite(code)) == INVITE_NOT_FOUND


def test_code_links_one_of_two_concurrent_accounts(relative, unrelated_phone, code):
    responses = run_concurrently([partial(phone.accept_invite, code) for phone in (relative, unrelated_phone)])

    assert sorted(response.status_code for response in responses) == [200, 404]


def test_account_links_to_one_member_at_most(organizer, relative, linked_member):
    other_member = build_member()
    organizer.sync(other_member)

    assert get_error(relative.accept_invite(organizer.create_invite(other_member))) == (409, "account_already_linked")


@pytest.mark.parametrize("limit_name", ["invite_attempts_per_account_per_hour", "invite_attempts_per_ip_per_hour"])
def test_code_guesses_are_rate_limited(settings, relative, code, limit_name):
    setattr(settings, limit_name, 1)
    relative.preview_invite("00000-00000")

    assert get_error(relative.accept_invite(code)) == (429, "rate_limited")


def test_birth_date_guesses_are_rate_limited_across_accounts(settings, relative, unrelated_phone, code):
    settings.invite_attempts_per_code_per_day = 1
    unrelated_phone.preview_invite(code, birth_date="1960-01-01")

    assert get_error(relative.accept_invite(code)) == (429, "rate_limited")
