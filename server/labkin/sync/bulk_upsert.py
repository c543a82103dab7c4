from collections.abc import Collection
from enum import Enum

from pydantic_core import to_json
from sqlalchemy import Table, Text, bindparam, cast, column, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.types import JSON
from sqlmodel.ext.asyncio.session import AsyncSession


def _encode_value(value: object) -> object:
    if isinstance(value, Enum):
        # SQLAlchemy stores an enum member by name.
        return value.name
    # A document is nested as a string, because PostgreSQL cannot decode a NUL character inside it.
    return to_json(value).decode() if isinstance(value, dict) else value


class BulkUpsert:
    """Inserts or replaces any number of rows with one statement, whose only parameter is a JSON array of the rows."""

    def __init__(self, table: Table) -> None:
        self.column_names = table.columns.keys()
        rows = (
            func.json_to_recordset(cast(bindparam("rows_json", type_=Text), JSON))
            .table_valued(*(column(name, Text) for name in self.column_names))
            .render_derived(with_types=True)
        )
        values = [cast(rows.columns[target.name], target.type) for target in table.columns]
        statement = insert(table).from_select(self.column_names, select(*values))
        self.statement = statement.on_conflict_do_update(
            constraint=table.primary_key,
            set_={target.name: statement.excluded[target.name] for target in table.columns if not target.primary_key},
        )

    async def execute(self, session: AsyncSession, rows: Collection[object]) -> None:
        """Each of `rows` has an attribute for every column."""
        encoded_rows = [{name: _encode_value(getattr(row, name)) for name in self.column_names} for row in rows]
        await session.exec(self.statement, params={"rows_json": to_json(encoded_rows).decode()})
