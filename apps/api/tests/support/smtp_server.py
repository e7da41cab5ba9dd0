import subprocess
from contextlib import contextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy
from pathlib import Path

SCRIPT_PATH = Path(__file__).parent / "smtp-server.mjs"
SMTP_PASSWORD = "smtp-test-password"
REFUSED_ADDRESS = "refused@example.com"


@dataclass(frozen=True)
class SmtpServer:
    port: int
    output_directory: Path

    def read_messages(self):
        return [
            message_from_bytes(path.read_bytes(), policy=policy.default)
            for path in self.output_directory.glob("*.eml")
        ]


@contextmanager
def run_smtp_server(output_directory):
    command = ["node", SCRIPT_PATH, output_directory, SMTP_PASSWORD, REFUSED_ADDRESS]
    with subprocess.Popen(command, stdout=subprocess.PIPE) as process:
        try:
            yield SmtpServer(int(process.stdout.readline()), output_directory)
        finally:
            process.terminate()
