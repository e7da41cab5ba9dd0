import time

POLL_INTERVAL_SECONDS = 0.02


def wait_until(predicate, timeout_seconds=10):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate was still false after {timeout_seconds} s")
        time.sleep(POLL_INTERVAL_SECONDS)
