from collections.abc import Sized

from fastapi import FastAPI
from sqlalchemy import event

from tests.support.phone import Phone
from tests.support.records import JsonObject, build_log, build_marker, build_member, build_report, build_tombstone


def count_sync_statements(app: FastAPI, phone: Phone, record_count: int) -> int:
    """Returns the number of SQL statements for one upload of mixed records. `phone` must call `app` in process."""
    changes: list[JsonObject] = []
    while len(changes) < record_count:
        member = build_member()
        report = build_report(member)
        changes += [member, build_log(member), report, build_marker(report), build_tombstone(build_report(member))]
    statement_counts = []

    def count_statements(*, parameters: Sized, executemany: bool, **_arguments: object) -> None:
        statement_counts.append(len(parameters) if executemany else 1)

    event.listen(app.state.engine.sync_engine, "before_cursor_execute", count_statements, named=True)
    phone.sync(*changes)
    return sum(statement_counts)
