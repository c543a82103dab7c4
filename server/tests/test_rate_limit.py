import pytest

from tests.support.clients import create_test_client
from tests.support.mail import EMAIL
from tests.support.storage import dump_redis


def request_code_from_address(app, ip_address):
    with create_test_client(app, ip_address) as client:
        return client.post("/auth/code", json={"email": EMAIL})


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status_code"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 204),
    ],
)
def test_limit_applies_per_ipv4_address_or_ipv6_network(
    app, settings, first_address, second_address, expected_status_code
):
    settings.code_requests_per_ip_per_hour = 1
    request_code_from_address(app, first_address)

    assert request_code_from_address(app, second_address).status_code == expected_status_code


def test_retry_after_is_the_rest_of_the_window(app, settings):
    settings.code_requests_per_ip_per_hour = 1
    request_code_from_address(app, "192.0.2.1")

    response = request_code_from_address(app, "192.0.2.1")

    assert 3000 < int(response.headers["Retry-After"]) <= 3600


def test_redis_holds_no_email_address_or_ip_address(app, settings):
    request_code_from_address(app, "192.0.2.1")

    stored_text = str(dump_redis(settings))

    assert [value for value in (":rate:", EMAIL, "192.0.2.1") if value in stored_text] == [":rate:"]
