"""The API with CORS, which the browser preview needs and a phone does not."""

from fastapi.middleware.cors import CORSMiddleware

from coldtrail_server.main import create_server_app

# The test logins are public, so a page from any other origin must not be able to use them.
LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"

app = CORSMiddleware(
    create_server_app(),
    allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Content-Disposition", "Retry-After"],
)
