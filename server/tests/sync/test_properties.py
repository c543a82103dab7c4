"""Random batches over a small set of ids, so that edits, ties and deletions collide."""

from uuid import UUID

from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from tests.support.records import build_edit, build_log, build_marker, build_member, build_report, build_tombstone
from tests.support.storage import dump_tables


def create_id(index):
    return str(UUID(int=index, version=4))


MEMBERS = [build_member(id=create_id(index)) for index in range(2)]
REPORTS = [build_report(MEMBERS[index % 2], id=create_id(10 + index)) for index in range(3)]
MARKERS = [build_marker(REPORTS[index % 3], id=create_id(20 + index)) for index in range(5)]
LOGS = [build_log(MEMBERS[index % 2], index) for index in range(4)]

change_strategy = st.builds(
    lambda build_change, record, updated_at: build_change(record, updated_at),
    st.sampled_from([build_edit, build_edit, build_tombstone]),
    st.sampled_from(MARKERS + LOGS + REPORTS + MEMBERS),
    st.integers(999, 1004),
)
batches_strategy = st.lists(st.lists(change_strategy, min_size=1, max_size=8), min_size=1, max_size=4)
# Each example resets the tables itself.
property_settings = hypothesis_settings(max_examples=40, suppress_health_check=list(HealthCheck))


def reset_family(database, phone):
    database.execute("DELETE FROM member")
    phone.cursors.clear()
    phone.sync(*MEMBERS, *REPORTS)


def compute_expected_timestamps(all_changes):
    """Returns `updatedAt` by id for the records that survive, by the protocol's rules."""
    deleted_parent_ids = {
        change["id"] for change in all_changes if change["payload"] is None and change["type"] in ("member", "report")
    }
    latest = {}
    for change in all_changes:
        if change["id"] not in latest or change["updatedAt"] > latest[change["id"]]["updatedAt"]:
            latest[change["id"]] = change
    return {
        record_id: change["updatedAt"]
        for record_id, change in latest.items()
        if change["payload"]
        and deleted_parent_ids.isdisjoint([record_id, change["memberId"], change["payload"].get("reportId")])
    }


@property_settings
@given(batches_strategy)
def test_surviving_records_are_the_latest_writes_under_undeleted_parents(database, organizer, batches):
    reset_family(database, organizer)

    results = [result for batch in batches for result in organizer.sync(*batch)["results"]]

    assert [result["error"] for result in results if result["error"]] == []
    timestamps = {
        record["id"]: record["updatedAt"] for record in organizer.download_records().values() if record["payload"]
    }
    all_changes = MEMBERS + REPORTS + [change for batch in batches for change in batch]
    assert timestamps == compute_expected_timestamps(all_changes)


@property_settings
@given(batches_strategy)
def test_any_batch_can_be_repeated_without_effect(database, organizer, batches):
    reset_family(database, organizer)
    for batch in batches:
        organizer.sync(*batch)
    expected_tables = dump_tables(database)

    organizer.sync(*batches[-1])

    assert dump_tables(database) == expected_tables
