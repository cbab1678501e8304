"""Binds each installation id to the first installation key that uses it."""

import hashlib
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from coldtrail_server.errors import InstallationKeyError
from coldtrail_server.models import Installation
from coldtrail_server.schemas.batches import InstallationCredentials


def hash_key(installation_key: str) -> str:
    """Needs no salt or slow hash, because the key is random and long."""
    return hashlib.sha256(installation_key.encode()).hexdigest()


def get_or_create_installation(db: Session, installation_id: UUID, key_hash: str) -> Installation:
    """The caller must compare the result's `key_hash`: the id may belong to another key."""
    installation = db.get(Installation, installation_id)
    if installation is None:
        values = Installation(id=installation_id, key_hash=key_hash).model_dump()
        db.exec(insert(Installation).values(values).on_conflict_do_nothing())
        installation = db.get_one(Installation, installation_id)
    return installation


def authenticate_installation(db: Session, credentials: InstallationCredentials) -> Installation:
    key_hash = hash_key(credentials.installation_key)
    installation = get_or_create_installation(db, credentials.installation_id, key_hash)
    if installation.key_hash != key_hash:
        raise InstallationKeyError(
            f"installationId {installation.id} belongs to another installationKey."
        )
    return installation
