"""An SMTP server on loopback that saves each message as a file and delivers nothing."""

import asyncio
from contextlib import suppress
from email import message_from_bytes, policy
from pathlib import Path
from typing import Annotated
from uuid import uuid4

import typer
from aiosmtpd.smtp import SMTP, Envelope, Session


class FileHandler:
    def __init__(self, output_directory: Path) -> None:
        self.output_directory = output_directory

    async def handle_DATA(  # noqa: N802 - aiosmtpd finds the hook by this name
        self, _server: SMTP, _session: Session, envelope: Envelope
    ) -> str:
        self.save_message(envelope.original_content or b"")
        return "250 OK"

    def save_message(self, content: bytes) -> None:
        # The rename keeps a reader from seeing half a message.
        temporary_path = self.output_directory / f"{uuid4()}.tmp"
        temporary_path.write_bytes(content)
        path = temporary_path.rename(temporary_path.with_suffix(".eml"))
        message = message_from_bytes(content, policy=policy.default)
        typer.echo(f"Mail to {message['To']}: {message['Subject']} ({path})")


async def serve(port: int, handler: FileHandler) -> None:
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", port
    )
    async with server:
        await server.serve_forever()


def main(output_directory: Annotated[Path, typer.Option()], port: int = 1025) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    with suppress(KeyboardInterrupt):
        asyncio.run(serve(port, FileHandler(output_directory)))


if __name__ == "__main__":
    typer.run(main)
