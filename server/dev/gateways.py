"""Gateways that record what they are given."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID


@dataclass(frozen=True)
class SentMail:
    recipient: str
    subject: str
    body: str


@dataclass(frozen=True)
class SentPush:
    user_ids: list[UUID]
    title: str
    body: str


@dataclass
class FakeMailGateway:
    sent: list[SentMail] = field(default_factory=list)

    def send(self, *, recipient: str, subject: str, body: str) -> None:
        self.sent.append(SentMail(recipient, subject, body))
        print(f"Mail to {recipient}: {subject}\n{body}", flush=True)


@dataclass
class FakePushGateway:
    sent: list[SentPush] = field(default_factory=list)

    def send(self, *, user_ids: Sequence[UUID], title: str, body: str) -> None:
        self.sent.append(SentPush(list(user_ids), title, body))
