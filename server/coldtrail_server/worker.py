"""The worker process: `celery -A coldtrail_server.worker worker`."""

from coldtrail_server.context import create_context
from coldtrail_server.settings import load_settings
from coldtrail_server.tasks import create_celery_app

app = create_celery_app(create_context(load_settings()))
