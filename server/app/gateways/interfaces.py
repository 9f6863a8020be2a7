"""What the server needs from the outside. Each entry point passes its own implementations."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID


class MailGateway(Protocol):
    def send(self, *, recipient: str, subject: str, body: str) -> None: ...


class PushGateway(Protocol):
    def send(self, *, user_ids: Sequence[UUID], title: str, body: str) -> None: ...


@dataclass(frozen=True)
class Gateways:
    mail: MailGateway
    push: PushGateway
