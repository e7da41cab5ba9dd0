import time

POLL_INTERVAL_SECONDS = 0.02
# Detects a hang. It is not a speed limit, so it allows for an overloaded machine.
TIMEOUT_SECONDS = 60


def wait_until(predicate, timeout_seconds=TIMEOUT_SECONDS):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate was still false after {timeout_seconds} s")
        time.sleep(POLL_INTERVAL_SECONDS)
