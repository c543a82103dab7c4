import pytest

from tests.support.responses import get_error
from tests.support.storage import dump_redis, dump_tables

EVENT = {"name": "log_saved", "installId": "44444444-4444-4444-8444-444444444444"}


def test_events_are_counted_by_name_and_install(client, database):
    for _ in range(2):
        client.post("/events", json=EVENT)

    counts = database.execute("SELECT name, install_id::text, sum(count) FROM event_count GROUP BY 1, 2").fetchall()
    assert counts == [(EVENT["name"], EVENT["installId"], 2)]


@pytest.mark.parametrize(
    "fields", [{"name": "glucose_7.0"}, {"installId": "alex@example.com"}, {"value": 7.0}], ids=str
)
def test_event_with_other_data_is_refused(client, fields):
    assert get_error(client.post("/events", json=EVENT | fields)) == (422, "invalid_request")


def test_event_stores_no_ip_address(client, database, settings):
    client.post("/events", json=EVENT)

    assert "127.0.0.1" not in str([dump_tables(database), dump_redis(settings)])


def test_event_sent_with_a_token_stores_no_account_id(client, database, account):
    client.post("/events", json=EVENT, headers=account.headers)

    assert account.id not in str(dump_tables(database)["event_count"])


def test_events_are_rate_limited(client, settings):
    settings.events_per_hour = 1
    client.post("/events", json=EVENT)

    assert get_error(client.post("/events", json=EVENT)) == (429, "rate_limited")
