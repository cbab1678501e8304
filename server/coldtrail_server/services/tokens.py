"""Issues and checks Bearer tokens."""

from datetime import timedelta

import jwt
from sqlmodel import Session

from coldtrail_server.context import ServerContext
from coldtrail_server.errors import InvalidTokenError
from coldtrail_server.models import User
from coldtrail_server.schemas.auth import LoginResponse
from coldtrail_server.services import users

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=30)


def issue_token(context: ServerContext, user: User) -> LoginResponse:
    expires_at = context.get_time().replace(microsecond=0) + TOKEN_LIFETIME
    claims = {"sub": str(user.id), "ver": user.token_version, "exp": expires_at}
    return LoginResponse(
        id=user.id,
        email=user.email,
        token=jwt.encode(claims, _load_key(context), algorithm=ALGORITHM),
        expires_at=expires_at,
        role=user.role,
        team=user.team,
    )


def get_token_user(db: Session, context: ServerContext, token: str) -> User:
    try:
        claims = jwt.decode(
            token,
            _load_key(context),
            algorithms=[ALGORITHM],
            # PyJWT would compare `exp` with the system time, not with the context's clock.
            options={"verify_exp": False, "require": ["sub", "ver", "exp"]},
        )
    except jwt.PyJWTError as error:
        raise InvalidTokenError("The token is not valid.") from error
    if claims["exp"] <= context.get_time().timestamp():
        raise InvalidTokenError("The token has expired.")
    user = users.find_user_by_id(db, claims["sub"])
    if user is None or not user.is_active or user.token_version != claims["ver"]:
        raise InvalidTokenError("The token has been revoked.")
    return user


def _load_key(context: ServerContext) -> jwt.Key:
    return jwt.Key.from_secret(context.settings.token_secret.get_secret_value(), ALGORITHM)
