from functools import partial

import jwt
from pydantic import SecretStr

from labkin.auth.tokens import decode_token, encode_token
from tests.support.accounts import insert_device_session
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error

INVALID_TOKEN = (401, "invalid_token")


def sync_with_token(client, token):
    return client.post("/sync", json={"changes": [], "cursors": {}}, headers={"Authorization": f"Bearer {token}"})


def refresh_tokens(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def sign_out(client, account):
    return client.post("/auth/sign-out", json={"refreshToken": account.refresh_token})


def test_access_token_works_after_14_minutes(client, account, advance_clock):
    advance_clock(minutes=14)

    assert sync_with_token(client, account.access_token).status_code == 200


def test_access_token_expires_after_15_minutes(client, account, advance_clock):
    advance_clock(minutes=15)

    assert get_error(sync_with_token(client, account.access_token)) == INVALID_TOKEN


def test_token_signed_with_another_secret_is_refused(client, account, settings):
    claims = decode_token(account.access_token, "access", settings.jwt_secret)

    assert get_error(sync_with_token(client, encode_token(claims, SecretStr("x" * 32)))) == INVALID_TOKEN


def test_unsigned_token_is_refused(client, account, settings):
    claims = decode_token(account.access_token, "access", settings.jwt_secret)

    assert get_error(sync_with_token(client, jwt.encode(claims.model_dump(mode="json"), None, "none"))) == INVALID_TOKEN


def test_refresh_token_is_not_an_access_token(client, account):
    assert get_error(sync_with_token(client, account.refresh_token)) == INVALID_TOKEN


def test_access_token_is_not_a_refresh_token(client, account):
    assert get_error(refresh_tokens(client, account.access_token)) == INVALID_TOKEN


def test_refresh_yields_a_working_access_token_after_a_year(client, account, advance_clock):
    advance_clock(days=365)

    tokens = refresh_tokens(client, account.refresh_token).json()

    assert sync_with_token(client, tokens["accessToken"]).status_code == 200


def test_refresh_token_expires_after_400_days(client, account, advance_clock):
    advance_clock(days=400)

    assert get_error(refresh_tokens(client, account.refresh_token)) == INVALID_TOKEN


def test_refresh_whose_response_was_lost_can_be_repeated(client, account):
    refresh_tokens(client, account.refresh_token)

    tokens = refresh_tokens(client, account.refresh_token).json()

    assert refresh_tokens(client, tokens["refreshToken"]).status_code == 200


def test_concurrent_refreshes_with_one_token_all_succeed(client, account):
    responses = run_concurrently([partial(refresh_tokens, client, account.refresh_token)] * 5)

    assert {response.status_code for response in responses} == {200}


def test_reusing_a_refresh_token_after_its_successor_revokes_the_session(client, account):
    second_token = refresh_tokens(client, account.refresh_token).json()["refreshToken"]
    third_token = refresh_tokens(client, second_token).json()["refreshToken"]

    assert get_error(refresh_tokens(client, account.refresh_token)) == INVALID_TOKEN
    assert get_error(refresh_tokens(client, third_token)) == INVALID_TOKEN


def test_sign_out_revokes_both_tokens(client, account):
    sign_out(client, account)

    assert get_error(sync_with_token(client, account.access_token)) == INVALID_TOKEN
    assert get_error(refresh_tokens(client, account.refresh_token)) == INVALID_TOKEN


def test_sign_out_leaves_the_accounts_other_phone_signed_in(client, account, database, settings):
    other_sign_in = insert_device_session(database, settings, account.id, account.email)

    sign_out(client, account)

    assert sync_with_token(client, other_sign_in.access_token).status_code == 200


def test_sign_out_can_be_repeated(client, account):
    sign_out(client, account)

    assert sign_out(client, account).status_code == 204
