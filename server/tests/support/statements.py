from sqlalchemy import event

from tests.support.records import build_log, build_marker, build_member, build_report, build_tombstone


def count_sync_statements(phone, record_count):
    """Returns the number of SQL statements for one upload of mixed records. `phone` must use a `TestClient`."""
    changes = []
    while len(changes) < record_count:
        member = build_member()
        report = build_report(member)
        changes += [member, build_log(member), report, build_marker(report), build_tombstone(build_report(member))]
    statement_counts = []

    def count_statements(_connection, _cursor, _statement, parameters, _context, is_executemany):
        statement_counts.append(len(parameters) if is_executemany else 1)

    event.listen(phone.client.app.state.engine.sync_engine, "before_cursor_execute", count_statements)
    phone.sync(*changes)
    return sum(statement_counts)
