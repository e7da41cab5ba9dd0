import pytest

from tests.support.server_process import run_server


@pytest.fixture(scope="module")
def other_server(settings, tmp_path_factory):
    with run_server(settings, tmp_path_factory.mktemp("other_server")) as process:
        yield process
