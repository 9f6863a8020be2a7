"""The dependency of every route that moves money or stock."""

import hashlib
import json
from dataclasses import dataclass, replace
from typing import Annotated, Any, TypeVar

from fastapi import Depends, Header, Request, Response
from pydantic import ValidationError
from sqlmodel import bindparam, select

from app.auth.approvals import verify_approval
from app.auth.dependencies import ReadContext, begin_write
from app.core.batching import commit_as_batch
from app.core.context import Context
from app.core.errors import InvalidInputError
from app.core.schemas import WITHOUT_NUL, ApiModel
from app.idempotency.errors import IdempotencyKeyReusedError, RepeatedRequestError
from app.idempotency.models import IdempotencyRecord
from app.members.schemas import Approval

SELECT_RECORD = select(IdempotencyRecord).where(IdempotencyRecord.key == bindparam("key"))

ResponseT = TypeVar("ResponseT", bound=ApiModel)
IdempotencyKey = Annotated[
    str | None, Header(alias="Idempotency-Key", min_length=1, max_length=200, pattern=WITHOUT_NUL)
]


@dataclass(frozen=True)
class IdempotentWrite:
    """A write that locks and commits on the endpoint's thread, which keeps the lock short."""

    read_context: Context
    key: str | None
    request_hash: str
    status_code: int
    approval: Approval | None

    def begin(self) -> Context:
        """Verify the body's manager PIN, lock the business, and replay a repeated request."""
        context = self.read_context
        if self.approval:
            context = replace(context, approver=verify_approval(context, self.approval))
        context = begin_write(context)
        if self.key:
            self.replay_stored_response(self.key)
        return context

    def replay_stored_response(self, key: str) -> None:
        record = self.read_context.session.exec(SELECT_RECORD, params={"key": key}).first()
        if record is None:
            return
        if record.request_hash != self.request_hash:
            raise IdempotencyKeyReusedError(f"key={key} was used for another request")
        raise RepeatedRequestError(
            Response(record.response_body, record.status_code, media_type="application/json")
        )

    def store_response(self, response: ResponseT) -> ResponseT:
        """Commit the write with its `response`, which releases the business lock at once."""
        context = self.read_context
        if self.key:
            record = IdempotencyRecord(
                key=self.key,
                business_id=context.business_id,
                request_hash=self.request_hash,
                status_code=self.status_code,
                response_body=response.model_dump_json(),
                created_at=context.now,
            )
            context.session.add(record)
        commit_as_batch(context.session)
        return response


def parse_json_object(body: bytes) -> dict[str, Any]:
    try:
        return dict(json.loads(body or "{}") or {})
    except (RecursionError, TypeError, ValueError) as error:
        raise InvalidInputError("body: expected a JSON object", field="body") from error


def parse_approval(value: Any) -> Approval | None:
    try:
        return None if value is None else Approval.model_validate(value)
    except ValidationError as error:
        message = "approval: expected memberId and a pin of 4 to 6 digits"
        raise InvalidInputError(message, field="approval") from error


async def get_idempotent_write(
    request: Request, context: ReadContext, key: IdempotencyKey = None
) -> IdempotentWrite:
    body = parse_json_object(await request.body())
    # The PIN stays out of the stored hash, and a retry need not repeat it.
    approval = parse_approval(body.pop("approval", None))
    identity = [str(context.actor.id), request.method, request.url.path, body]
    return IdempotentWrite(
        read_context=context,
        key=key,
        request_hash=hashlib.sha256(json.dumps(identity, sort_keys=True).encode()).hexdigest(),
        status_code=request.scope["route"].status_code or 200,
        approval=approval,
    )


IdempotentWriteDep = Annotated[IdempotentWrite, Depends(get_idempotent_write)]
