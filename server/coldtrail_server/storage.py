"""Uploaded files on disk. A file is written to a temporary name, fsynced and then renamed."""

import asyncio
import hashlib
import os
from collections.abc import AsyncIterator, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

import aiofiles

from coldtrail_server.enums import FileKind
from coldtrail_server.errors import StorageError

CHUNK_SIZE_BYTES = 1024 * 1024
HEADER_SIZE_BYTES = 16
FSYNC_THREAD_COUNT = 4

# aiofiles uses the default executor, where waiting fsyncs would delay other files' write and close.
fsync_executor = ThreadPoolExecutor(FSYNC_THREAD_COUNT, thread_name_prefix="fsync")


@dataclass(frozen=True)
class TemporaryFile:
    path: Path
    size_bytes: int
    sha256: str
    header: bytes


@dataclass(frozen=True)
class FileDigest:
    sha256: str
    line_count: int


class FileStorage:
    def __init__(self, root_directory: Path) -> None:
        self.files_directory = root_directory / "files"
        self.temporary_directory = root_directory / "tmp"

    def create_directories(self) -> None:
        self.files_directory.mkdir(parents=True, exist_ok=True)
        self.temporary_directory.mkdir(exist_ok=True)

    def get_path(self, session_id: UUID, kind: FileKind) -> Path:
        """Returns a file's path, which contains no text chosen by the client."""
        return self.files_directory / session_id.hex[:2] / f"{session_id}.{kind.lower()}"

    @asynccontextmanager
    async def write_temporary_file(self, source: BinaryIO) -> AsyncIterator[TemporaryFile]:
        """Copies `source` to a file that is deleted on exit unless it was committed."""
        path = self.temporary_directory / uuid4().hex
        try:
            yield await _write_file(source, path)
        except OSError as error:
            raise StorageError("The server could not store the file.") from error
        finally:
            path.unlink(missing_ok=True)

    def commit_file(self, file: TemporaryFile, session_id: UUID, kind: FileKind) -> None:
        path = self.get_path(session_id, kind)
        if not path.parent.exists():
            path.parent.mkdir(exist_ok=True)
            _fsync_directory(self.files_directory)
        file.path.replace(path)
        _fsync_directory(path.parent)

    def compute_digest(self, session_id: UUID, kind: FileKind) -> FileDigest | None:
        """Returns None if the file does not exist."""
        digest = hashlib.sha256()
        line_count = 0
        try:
            with self.get_path(session_id, kind).open("rb") as file:
                while chunk := file.read(CHUNK_SIZE_BYTES):
                    digest.update(chunk)
                    line_count += chunk.count(b"\n")
        except FileNotFoundError:
            return None
        return FileDigest(digest.hexdigest(), line_count)

    def delete_temporary_files(self, *, modified_before: datetime) -> None:
        for path in self.temporary_directory.iterdir():
            try:
                if path.stat().st_mtime < modified_before.timestamp():
                    path.unlink()
            except FileNotFoundError:
                continue  # Its upload finished after the directory was listed.


async def _write_file(source: BinaryIO, path: Path) -> TemporaryFile:
    digest = hashlib.sha256()
    size_bytes = 0
    header = b""

    def read_and_hash_chunks() -> Iterator[bytes]:
        nonlocal size_bytes, header
        while chunk := source.read(CHUNK_SIZE_BYTES):
            digest.update(chunk)
            size_bytes += len(chunk)
            header = header or chunk[:HEADER_SIZE_BYTES]
            yield chunk

    async with aiofiles.open(path, "xb") as file:
        # One worker thread consumes the whole generator, which saves two thread switches per chunk.
        await file.writelines(read_and_hash_chunks())
        await file.flush()
        await asyncio.get_running_loop().run_in_executor(fsync_executor, os.fsync, file.fileno())
    return TemporaryFile(path, size_bytes, digest.hexdigest(), header)


def _fsync_directory(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
