import pytest

from tests.chat.factories import AGENT_PASSWORD, create_active_thread
from tests.console.support import ConsoleBrowser


@pytest.fixture
def run_command(app):
    def run_command(*arguments, password=AGENT_PASSWORD):
        runner = app.test_cli_runner()
        return runner.invoke(args=["agents", *arguments], input=f"{password}\n{password}\n")

    return run_command


def test_created_agent_can_sign_in(run_command):
    run_command("create", "--name", "Casey Brooks", "--email", "Casey@Example.com")

    assert ConsoleBrowser().sign_in("casey@example.com").status_code == 303


def test_duplicate_email_is_refused(run_command, agent):
    result = run_command("create", "--name", "Other", "--email", agent.email)

    assert (result.exit_code, "already exists" in result.output) == (1, True)


def test_weak_password_is_refused_without_being_printed(run_command):
    result = run_command("create", "--name", "A", "--email", "a@example.com", password="tiny-one")

    assert "Use at least 10 characters." in result.output
    assert "tiny-one" not in result.output


def test_deactivation_ends_access(run_command, agent, console):
    run_command("deactivate", agent.email)

    assert not console.is_signed_in()
    assert ConsoleBrowser().sign_in(agent.email).status_code == 401


def test_deactivation_returns_chats_to_the_queue(run_command, agent, manager, manager_client):
    create_active_thread(manager, agent)

    run_command("deactivate", agent.email)

    page = manager_client.get("/chat/history").json
    assert (page["thread"]["status"], page["items"][0]["kind"]) == ("waiting", "agent_left")


def test_unknown_email_is_reported(run_command):
    assert "No agent has email=a@example.com" in run_command("deactivate", "a@example.com").output


def test_new_password_reactivates_without_restoring_old_sessions(run_command, agent, console):
    run_command("deactivate", agent.email)

    run_command("set-password", agent.email, password="another long phrase")

    assert not console.is_signed_in()
    assert ConsoleBrowser().sign_in(agent.email, "another long phrase").status_code == 303


def test_list_shows_each_agents_state(run_command, agent):
    assert run_command("list").output == f"{agent.email}  Casey Brooks  active\n"
