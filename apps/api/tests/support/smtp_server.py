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
    certificate_path: Path

    def read_messages(self):
        return [
            message_from_bytes(path.read_bytes(), policy=policy.default)
            for path in self.output_directory.glob("*.eml")
        ]


def create_certificate(path):
    """Write a key and a self-signed certificate for 127.0.0.1 to one PEM file."""
    command = (
        "openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes"
        " -keyout - -subj /CN=sheave-test -addext subjectAltName=IP:127.0.0.1"
    )
    result = subprocess.run(command.split(), capture_output=True, check=True)
    path.write_bytes(result.stdout)


@contextmanager
def run_smtp_server(output_directory):
    certificate_path = output_directory / "server.pem"
    create_certificate(certificate_path)
    command = [
        "node",
        SCRIPT_PATH,
        output_directory,
        SMTP_PASSWORD,
        REFUSED_ADDRESS,
        certificate_path,
    ]
    with subprocess.Popen(command, stdout=subprocess.PIPE) as process:
        try:
            yield SmtpServer(
                int(process.stdout.readline()), output_directory, certificate_path
            )
        finally:
            process.terminate()
