"""The signing page's scripts, run in Chromium against a server process."""

import shutil
import subprocess
from pathlib import Path

import pytest

from tests.support.signing_steps import create_signing_path
from tests.support.visit_steps import get_job

SCRIPT_PATH = Path(__file__).parent / "support" / "signing-browser.mjs"
CHROMIUM_PATH = shutil.which("chromium") or shutil.which("chromium-browser")


@pytest.mark.skipif(CHROMIUM_PATH is None, reason="chromium is not on PATH")
@pytest.mark.usefixtures("system_time")
@pytest.mark.parametrize(
    "interruption", ["scrollAndRotate", "submitBlankName", "submitOffline"]
)
def test_name_and_drawing_survive_interruption(
    server, technician_client, submitted_job, contact, interruption
):
    path = create_signing_path(technician_client, submitted_job.id, contact.id)
    signing_url = f"http://127.0.0.1:{server.port}{path}"
    arguments = [CHROMIUM_PATH, signing_url, "Sam Hirst", interruption]

    subprocess.run(["node", SCRIPT_PATH, *arguments], check=True, timeout=120)

    signature = get_job(technician_client, submitted_job.id)["signature"]
    assert signature["signerName"] == "Sam Hirst"
