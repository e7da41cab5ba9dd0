from typer.testing import CliRunner

from sheave.cli import cli
from tests.support.visit_steps import pull_changes


def test_reset_sync_makes_every_firm_pull_a_snapshot(
    database_url, factory, other_firm_factory
):
    cursors = {}
    for firm_factory in (factory, other_firm_factory):
        firm_factory.create_lift()
        user_client = firm_factory.create_client()
        cursors[user_client] = pull_changes(user_client)["cursor"]

    result = CliRunner().invoke(cli, ["reset-sync"], env={"DATABASE_URL": database_url})

    assert result.stdout == "Firms with a new sync epoch: 2\n"
    for user_client, cursor in cursors.items():
        changes = pull_changes(user_client, cursor)
        assert len(changes["lifts"]) == 1
