import sys

from alembic import command

from dev.server.databases import create_temporary_database
from sheave.migration import create_alembic_config


def test_migrations_match_models_after_downgrade_and_upgrade(capsys):
    with create_temporary_database() as database_url:
        config = create_alembic_config(database_url)
        config.stdout = sys.stdout
        command.upgrade(config, "head")
        command.downgrade(config, "base")
        command.upgrade(config, "head")

        command.check(config)

    assert "No new upgrade operations detected." in capsys.readouterr().out
