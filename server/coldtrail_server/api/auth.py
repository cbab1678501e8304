"""Sign-in and token renewal."""

from fastapi import APIRouter, Request

from coldtrail_server.api.dependencies import Context, CurrentUser, create_authenticated_router
from coldtrail_server.api.errors import describe_errors
from coldtrail_server.schemas.auth import LoginRequest, LoginResponse
from coldtrail_server.services import login_attempts, tokens, users

public_router = APIRouter(tags=["auth"])
router = create_authenticated_router("auth")


@public_router.post("/auth/login", responses=describe_errors(400, 401, 413, 429))
def login(body: LoginRequest, request: Request, context: Context) -> LoginResponse:
    email = users.normalize_email(body.email)
    client_address = request.client.host if request.client else ""
    # The attempt is committed first, so that it counts if it fails and while it runs.
    with context.begin_transaction() as db:
        login_attempts.record_attempt(db, email, client_address, now=context.get_time())
        candidate = users.find_user(db, email)
    user = users.verify_password(candidate, body.password)
    with context.begin_transaction() as db:
        login_attempts.clear_attempts(db, email, client_address)
    return tokens.issue_token(context, user)


@router.post("/auth/refresh")
def refresh_token(user: CurrentUser, context: Context) -> LoginResponse:
    return tokens.issue_token(context, user)
