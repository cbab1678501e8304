"""The health check."""

from fastapi import APIRouter

from coldtrail_server.api.dependencies import Context
from coldtrail_server.schemas.auth import HealthResponse
from coldtrail_server.services import maintenance

router = APIRouter(tags=["health"])


@router.get("/health")
def get_health(context: Context) -> HealthResponse:
    """Answers 200 while the migrated database can be reached."""
    with context.begin_transaction() as db:
        maintenance.check_database(db)
    return HealthResponse(status="ok")
