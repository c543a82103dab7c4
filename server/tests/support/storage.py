"""Dumps everything that the server has stored, for tests that search it."""

from redis import Redis


def dump_tables(database):
    """Returns every row of every table as text, by table name. Empty tables are omitted."""
    query = "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'alembic_version'"
    rows_by_table = {
        name: [row for (row,) in database.execute(f'SELECT source::text FROM "{name}" AS source ORDER BY 1')]
        for (name,) in database.execute(query).fetchall()
    }
    return {name: rows for name, rows in rows_by_table.items() if rows}


def dump_redis(settings):
    """Returns the serialized value of each key in the instance's keyspace."""
    with Redis.from_url(settings.redis_url) as redis:
        return {key.decode(): redis.dump(key) for key in redis.scan_iter(match=f"*{settings.redis_key_prefix}:*")}
