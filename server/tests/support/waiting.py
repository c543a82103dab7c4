import time

POLL_INTERVAL_SECONDS = 0.02
TIMEOUT_SECONDS = 90


def wait_until(get_result):
    """Polls `get_result` and returns its first truthy value."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was not met within timeout_seconds={TIMEOUT_SECONDS}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result
