import jwt
import pytest

from coldtrail_server.services import users
from coldtrail_server.services.login_attempts import MAX_FAILURES, MAX_FAILURES_PER_CLIENT
from tests.factories import PASSWORD

EMAIL = "hamburg.operator@example.com"


def post_login(client, *, email=EMAIL, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def post_refresh(client, token):
    return client.post("/auth/refresh", headers={"Authorization": f"Bearer {token}"})


def fail_logins(client, attempt_count):
    for _ in range(attempt_count):
        assert post_login(client, password="wrong").status_code == 401


def test_login_returns_user_and_30_day_token(anonymous_client, origin):
    body = post_login(anonymous_client).json()

    assert post_refresh(anonymous_client, body.pop("token")).status_code == 200
    assert body == {
        "id": str(origin.user.id),
        "email": EMAIL,
        "expiresAt": "2027-02-10T12:00:00.000Z",
        "role": "operator",
        "team": "Hamburg",
    }


def test_login_trims_email_and_ignores_case(anonymous_client):
    assert post_login(anonymous_client, email=f"  {EMAIL.upper()} ").status_code == 200


@pytest.mark.parametrize("override", [{"password": "wrong"}, {"email": "nobody@example.com"}])
def test_login_gives_one_error_for_wrong_password_and_unknown_user(anonymous_client, override):
    response = post_login(anonymous_client, **override)

    assert response.status_code == 401
    assert response.json() == {"code": "invalidCredentials", "detail": "Invalid credentials"}


def test_login_checks_password_beyond_72_bytes(anonymous_client, context):
    with context.begin_transaction() as db:
        users.set_password(users.get_user(db, EMAIL), "x" * 80 + "a")

    assert post_login(anonymous_client, password="x" * 80 + "b").status_code == 401


@pytest.mark.parametrize(
    "content",
    [
        b'{"password": "hunter2"}',
        b'{"email": "a\\u0000", "password": "hunter2"}',
        b'{"email": "\\ud800", "password": "hunter2"}',
        b'{"email": NaN, "password": "hunter2"}',
        b'{"password": "hunter2"\xff',
    ],
)
def test_login_rejects_malformed_body_without_echoing_password(anonymous_client, content):
    headers = {"Content-Type": "application/json"}
    response = anonymous_client.post("/auth/login", content=content, headers=headers)

    assert response.status_code in (400, 422)
    assert "hunter2" not in response.text


def test_login_is_rate_limited_after_repeated_failures(anonymous_client):
    fail_logins(anonymous_client, MAX_FAILURES_PER_CLIENT)

    response = post_login(anonymous_client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


def test_rate_limit_ends_after_15_minutes(anonymous_client, clock):
    fail_logins(anonymous_client, MAX_FAILURES_PER_CLIENT)
    clock.advance(minutes=15)

    assert post_login(anonymous_client).status_code == 200


def test_successful_login_resets_failure_count(anonymous_client):
    fail_logins(anonymous_client, MAX_FAILURES_PER_CLIENT - 1)
    post_login(anonymous_client)

    assert post_login(anonymous_client).status_code == 200


def test_one_client_cannot_lock_out_another(anonymous_client, create_client):
    fail_logins(anonymous_client, MAX_FAILURES_PER_CLIENT)

    assert post_login(create_client(client=("192.0.2.1", 1))).status_code == 200


def test_failures_from_many_clients_are_rate_limited(anonymous_client, create_client):
    for index in range(MAX_FAILURES // MAX_FAILURES_PER_CLIENT):
        fail_logins(create_client(client=(f"192.0.2.{index}", 1)), MAX_FAILURES_PER_CLIENT)

    assert post_login(anonymous_client).status_code == 429


def test_refresh_extends_expiry(origin, clock):
    clock.advance(days=29)

    assert origin.client.post("/auth/refresh").json()["expiresAt"] == "2027-03-11T12:00:00.000Z"


def test_token_expires_after_30_days(origin, clock):
    clock.advance(days=30)

    assert origin.client.post("/auth/refresh").status_code == 401


def test_password_change_ends_tokens(origin, context):
    with context.begin_transaction() as db:
        users.set_password(users.get_user(db, EMAIL), "another long password")

    assert origin.client.post("/auth/refresh").status_code == 401


def test_disabled_user_loses_token_and_login(origin, context):
    with context.begin_transaction() as db:
        users.disable_user(users.get_user(db, EMAIL))

    assert origin.client.post("/auth/refresh").status_code == 401
    assert post_login(origin.client).status_code == 401


def test_token_signed_with_another_secret_is_rejected(anonymous_client, origin):
    claims = {"sub": str(origin.user.id), "ver": 1, "exp": 2**32}
    token = jwt.encode(claims, jwt.Key.from_secret("x" * 32, "HS256"), algorithm="HS256")

    assert post_refresh(anonymous_client, token).status_code == 401
