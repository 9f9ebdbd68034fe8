import flask_migrate


def test_models_and_migrations_agree(capsys):
    flask_migrate.check()

    assert "No new upgrade operations detected" in capsys.readouterr().out
