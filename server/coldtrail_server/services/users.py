"""Teams, users and passwords."""

from collections.abc import Sequence
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from passlib.context import CryptContext
from sqlmodel import Session, select

from coldtrail_server.enums import Role
from coldtrail_server.errors import InvalidCredentialsError, InvalidInputError, NotFoundError
from coldtrail_server.models import Team, User
from coldtrail_server.schemas.auth import MAX_PASSWORD_LENGTH

MIN_PASSWORD_LENGTH = 10
MAX_TEAM_NAME_LENGTH = 80

# Plain bcrypt ignores everything after a password's first 72 bytes.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def create_team(db: Session, name: str) -> Team:
    name = " ".join(name.split())
    if not 1 <= len(name) <= MAX_TEAM_NAME_LENGTH:
        raise InvalidInputError(f"A team name must have 1 to {MAX_TEAM_NAME_LENGTH} characters.")
    if db.get(Team, name):
        raise InvalidInputError(f"Team {name!r} already exists.")
    team = Team(name=name)
    db.add(team)
    db.flush()
    return team


def get_team(db: Session, name: str) -> Team:
    team = db.get(Team, name)
    if team is None:
        raise NotFoundError(f"Team {name!r} does not exist.")
    return team


def list_teams(db: Session) -> Sequence[Team]:
    return db.exec(select(Team).order_by(Team.name)).all()


def normalize_email(email: str) -> str:
    return email.strip().lower()


def validate_address(email: str) -> str:
    """Returns the normalized address, or raises if mail could not be sent to it."""
    try:
        validate_email(email.strip(), check_deliverability=False)
    except EmailNotValidError as error:
        raise InvalidInputError(f"{email!r} is not a valid e-mail address: {error}") from error
    return normalize_email(email)


def create_user(db: Session, *, email: str, password: str, role: Role, team: str) -> User:
    email = validate_address(email)
    if find_user(db, email):
        raise InvalidInputError(f"User {email} already exists.")
    user = User(
        email=email, password_hash=_hash_password(password), role=role, team=get_team(db, team).name
    )
    db.add(user)
    db.flush()
    return user


def find_user(db: Session, email: str) -> User | None:
    return db.exec(select(User).where(User.email == normalize_email(email))).first()


def find_user_by_id(db: Session, user_id: str) -> User | None:
    """Accepts any text, because a phone's record can name a user that does not exist."""
    try:
        return db.get(User, UUID(user_id))
    except ValueError:
        return None


def get_user(db: Session, email: str) -> User:
    user = find_user(db, email)
    if user is None:
        raise NotFoundError(f"User {email} does not exist.")
    return user


def list_users(db: Session) -> Sequence[User]:
    return db.exec(select(User).order_by(User.team, User.email)).all()


def set_password(user: User, password: str) -> None:
    """Also ends the user's tokens."""
    user.password_hash = _hash_password(password)
    user.token_version += 1


def disable_user(user: User) -> None:
    """Also ends the user's tokens, which stay invalid if the user is enabled again."""
    user.is_active = False
    user.token_version += 1


def verify_password(user: User | None, password: str) -> User:
    """Takes as long for an unknown user as for a known one."""
    if user is None:
        password_context.dummy_verify()
    elif password_context.verify(password, user.password_hash) and user.is_active:
        return user
    raise InvalidCredentialsError("Invalid credentials")


def _hash_password(password: str) -> str:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise InvalidInputError(
            f"A password must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters."
        )
    return password_context.hash(password)
