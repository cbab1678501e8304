"""The dependencies that an entry point builds once and passes to everything else."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime

from sqlalchemy import Engine
from sqlmodel import Session, create_engine

from coldtrail_server.mail import Mailer, create_mailer
from coldtrail_server.settings import Settings
from coldtrail_server.storage import FileStorage

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class ServerContext:
    settings: Settings
    engine: Engine
    get_time: Callable[[], datetime]
    storage: FileStorage
    mailer: Mailer | None

    @contextmanager
    def begin_transaction(self) -> Iterator[Session]:
        """Commits when the block ends, or rolls back if it raises."""
        with Session(self.engine, expire_on_commit=False) as db, db.begin():
            yield db


def create_context(settings: Settings) -> ServerContext:
    storage = FileStorage(settings.storage_directory)
    storage.create_directories()
    engine = create_engine(
        settings.sqlalchemy_url,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
        # A prepared statement can get a plan that ignores its search term and reads every row.
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "prepare_threshold": None},
    )
    return ServerContext(
        settings=settings,
        engine=engine,
        get_time=lambda: datetime.now(UTC),
        storage=storage,
        mailer=create_mailer(settings),
    )
