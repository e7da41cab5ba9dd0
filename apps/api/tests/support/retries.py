import httpx2

from tests.support.polling import wait_until
from tests.support.server_process import START_TIMEOUT_SECONDS


def send_with_retries(send_request):
    """Repeat a request after a connection error or a 503, as a phone does."""
    responses = []

    def attempt_request():
        try:
            responses.append(send_request())
        except httpx2.TransportError:
            return False
        return responses[-1].status_code != 503

    wait_until(attempt_request, START_TIMEOUT_SECONDS)
    return responses[-1]
