import pytest
from typer.testing import CliRunner

from sheave.cli import cli
from tests.support.firm_factory import PASSWORD
from tests.support.server_process import build_environment


@pytest.fixture
def environment(settings):
    return build_environment(settings)


def run_create_firm(environment, time_zone="Europe/London"):
    arguments = ["--name", "Northgate", "--admin-email", "ruth@example.com"]
    return CliRunner().invoke(
        cli, ["create-firm", *arguments, "--time-zone", time_zone], env=environment
    )


def sign_up_first_admin(client, environment):
    code = run_create_firm(environment).stdout.split()[-1]
    return client.post("/auth/signup", json={"code": code, "password": PASSWORD}).json()


def test_create_firm_prints_admin_invitation_code_last(client, environment):
    assert sign_up_first_admin(client, environment)["user"]["role"] == "admin"


def test_create_firm_adds_starter_templates(client, environment):
    token = sign_up_first_admin(client, environment)["token"]

    snapshot = client.get("/sync", headers={"Authorization": f"Bearer {token}"}).json()

    assert sorted(template["name"] for template in snapshot["templates"]) == [
        "Hydraulic routine visit",
        "Repair or call-out",
        "Traction or MRL routine visit",
    ]


def test_create_firm_rejects_unknown_time_zone(environment):
    result = run_create_firm(environment, time_zone="Leeds")

    assert result.exit_code == 1
    assert "--time-zone" in result.stderr


def test_database_url_accepts_sslmode(client, environment):
    separator = "&" if "?" in environment["DATABASE_URL"] else "?"
    environment["DATABASE_URL"] += f"{separator}sslmode=prefer"

    assert run_create_firm(environment).exit_code == 0


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET", "short"),
        ("DATABASE_URL", None),
        ("SMTP_HOST", None),
        ("MEDIA_DIRECTORY", None),
    ],
)
def test_serve_exits_naming_invalid_setting(environment, name, value):
    result = CliRunner().invoke(cli, ["serve"], env=environment | {name: value})

    assert result.exit_code == 1
    assert name in result.stderr
