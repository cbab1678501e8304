"""Keyset paging and search for the history lists, newest first."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, literal, true, tuple_
from sqlmodel import Session, col, select

from coldtrail_server.errors import InvalidInputError
from coldtrail_server.models import ExtractionSession, OwnedRow, Upload

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

ItemT = TypeVar("ItemT")
RowT = TypeVar("RowT", bound=OwnedRow)


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    rows: list[ItemT]
    next_cursor: str | None


def build_search_text(*values: str) -> str:
    return "\n".join(values).lower()


def get_search_filter(table: type[Upload | ExtractionSession], search: str) -> ColumnElement[bool]:
    term = search.strip().lower()
    return col(table.search_text).contains(term, autoescape=True) if term else true()


def fetch_page(
    db: Session,
    table: type[RowT],
    alternatives: Sequence[ColumnElement[bool]],
    *,
    cursor: str | None,
    limit: int,
) -> Page[RowT]:
    """Returns the rows that match any of `alternatives`.

    Each alternative is a query of its own, because an OR cannot read two indexes in order.
    """
    statement = (
        select(table).order_by(col(table.received_at).desc(), col(table.id).desc()).limit(limit + 1)
    )
    if cursor:
        position = tuple_(*map(literal, _parse_cursor(cursor)))
        statement = statement.where(tuple_(col(table.received_at), col(table.id)) < position)
    rows_by_id = {
        row.id: row for alternative in alternatives for row in db.exec(statement.where(alternative))
    }
    rows = sorted(rows_by_id.values(), key=lambda row: (row.received_at, row.id), reverse=True)
    next_cursor = _format_cursor(rows[limit - 1]) if len(rows) > limit else None
    return Page(rows[:limit], next_cursor)


def _format_cursor(row: OwnedRow) -> str:
    return f"{(row.received_at - EPOCH) // MICROSECOND}_{row.id}"


def _parse_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        microseconds, row_id = cursor.split("_")
        return EPOCH + int(microseconds) * MICROSECOND, UUID(row_id)
    except (ValueError, OverflowError) as error:
        raise InvalidInputError("cursor is not a nextCursor value of this server.") from error
