import time
from collections.abc import Callable
from typing import TypeVar

POLL_INTERVAL_SECONDS = 0.02
TIMEOUT_SECONDS = 90

Result = TypeVar("Result")


def wait_until(get_result: Callable[[], Result]) -> Result:
    """Polls `get_result` and returns its first truthy value."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was not met within timeout_seconds={TIMEOUT_SECONDS}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result
