"""The administrator's command-line tool."""

import json
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated
from uuid import uuid4

import typer
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlmodel import Session

from coldtrail_server.api.app import create_api
from coldtrail_server.context import ServerContext, create_context
from coldtrail_server.enums import Role
from coldtrail_server.errors import DomainError
from coldtrail_server.mail import Mail, MailError
from coldtrail_server.models import Installation
from coldtrail_server.schema_migration import migrate_database
from coldtrail_server.services import audit_chain, users, verification
from coldtrail_server.settings import load_settings

app = typer.Typer(
    help="Administers a Coldtrail server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
teams_app = typer.Typer(help="Manage teams.", no_args_is_help=True)
users_app = typer.Typer(help="Manage users.", no_args_is_help=True)
app.add_typer(teams_app, name="teams")
app.add_typer(users_app, name="users")


@contextmanager
def open_context() -> Iterator[ServerContext]:
    """Turns an expected failure into one line on standard error and exit code 1."""
    context = create_context(load_settings())
    try:
        yield context
    except DomainError as error:
        raise SystemExit(str(error)) from error
    except OperationalError as error:
        reason = " ".join(str(error.orig).split())
        raise SystemExit(f"Cannot use the database in DATABASE_URL: {reason}") from error
    except ProgrammingError as error:
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(f"{reason}. Has `coldtrail migrate` been run?") from error
    finally:
        context.engine.dispose()


@contextmanager
def begin_transaction() -> Iterator[Session]:
    with open_context() as context, context.begin_transaction() as db:
        yield db


def read_password() -> str:
    """Prompts on a terminal, or reads one piped line. An argument would reach the shell history."""
    if not sys.stdin.isatty():
        return sys.stdin.readline().rstrip("\r\n")
    return str(typer.prompt("Password", hide_input=True, confirmation_prompt=True))


@app.command("migrate")
def migrate() -> None:
    """Bring the database to the current schema."""
    with open_context() as context:
        migrate_database(context)


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))


@app.command("send-test-mail")
def send_test_mail(recipient: str) -> None:
    """Send one message with the SMTP settings."""
    with open_context() as context:
        if context.mailer is None:
            raise MailError("SMTP_HOST is not set.")
        address = users.validate_address(recipient)
        context.mailer.send_mail(Mail(uuid4(), address, "Coldtrail test", "Alert mail works.\n"))
    typer.echo(f"Sent a test message to {address}.")


@app.command("verify-files")
def verify_files() -> None:
    """Have the worker check every stored file again, as after a restore."""
    with open_context() as context, context.begin_transaction() as db:
        session_count = verification.enqueue_all_checks(db, now=context.get_time())
    typer.echo(f"Sessions queued for checking: {session_count}")


@app.command("verify-chains")
def verify_chains() -> None:
    """Recompute every audit chain. The exit code is 1 if one is broken."""
    is_broken = False
    with open_context() as context:
        with context.begin_transaction() as db:
            installations = audit_chain.list_installations(db)
        for installation in installations:
            with context.begin_transaction() as db:
                defect = audit_chain.find_first_defect(db, installation)
            typer.echo(f"{installation.id}: {format_chain_status(installation, defect)}")
            is_broken = is_broken or defect is not None
    typer.echo(f"Chains checked: {len(installations)}")
    if is_broken:
        raise typer.Exit(1)


def format_chain_status(installation: Installation, defect: audit_chain.ChainDefect | None) -> str:
    if defect:
        event_id = f" ({defect.event_id})" if defect.event_id else ""
        return f"BROKEN at event {defect.sequence}{event_id}: {defect.description}"
    status = f"valid, {installation.event_count} events"
    if installation.contiguous_sequence < installation.last_sequence:
        status += f", event {installation.contiguous_sequence + 1} is pending"
    if installation.flagged_count:
        status += f", {installation.flagged_count} flagged"
    return status


@teams_app.command("add")
def add_team(name: str) -> None:
    """Create a team."""
    with begin_transaction() as db:
        users.create_team(db, name)


@teams_app.command("list")
def list_teams() -> None:
    """List the teams."""
    with begin_transaction() as db:
        for team in users.list_teams(db):
            typer.echo(team.name)


@users_app.command("add")
def add_user(email: str, team: Annotated[str, typer.Option()], role: Role = Role.OPERATOR) -> None:
    """Create a user. The password comes from a prompt or from standard input."""
    password = read_password()
    with begin_transaction() as db:
        users.create_user(db, email=email, password=password, role=role, team=team)


@users_app.command("list")
def list_users() -> None:
    """List the users."""
    with begin_transaction() as db:
        for user in users.list_users(db):
            status = "active" if user.is_active else "disabled"
            typer.echo(f"{user.email}\t{user.role}\t{user.team}\t{status}")


@users_app.command("update")
def update_user(email: str, team: str | None = None, role: Role | None = None) -> None:
    """Change a user's team or role. Existing records stay with their team."""
    with begin_transaction() as db:
        user = users.get_user(db, email)
        user.team = users.get_team(db, team or user.team).name
        user.role = role or user.role


@users_app.command("set-password")
def set_password(email: str) -> None:
    """Change a user's password and end their tokens."""
    password = read_password()
    with begin_transaction() as db:
        users.set_password(users.get_user(db, email), password)


@users_app.command("disable")
def disable_user(email: str) -> None:
    """Stop a user from signing in and end their tokens. Their records are kept."""
    with begin_transaction() as db:
        users.disable_user(users.get_user(db, email))


@users_app.command("enable")
def enable_user(email: str) -> None:
    """Let a disabled user sign in again."""
    with begin_transaction() as db:
        users.get_user(db, email).is_active = True
