from collections.abc import Collection

from sqlalchemy import ARRAY, Table, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession


class BulkUpsert:
    """Inserts or replaces any number of rows with one statement, which takes an array for each column."""

    def __init__(self, table: Table) -> None:
        self.column_names = table.columns.keys()
        arrays = [bindparam(f"{column.name}_array", type_=ARRAY(column.type, dimensions=1)) for column in table.columns]
        rows = func.unnest(*arrays).table_valued(*self.column_names).render_derived()
        statement = insert(table).from_select(self.column_names, select(rows))
        self.statement = statement.on_conflict_do_update(
            constraint=table.primary_key,
            set_={column.name: statement.excluded[column.name] for column in table.columns if not column.primary_key},
        )

    async def execute(self, session: AsyncSession, rows: Collection[object]) -> None:
        """Each of `rows` has an attribute for every column."""
        arrays = {f"{name}_array": [getattr(row, name) for row in rows] for name in self.column_names}
        await session.exec(self.statement, params=arrays)
