"""The hashes that make the audit log tamper-evident."""

import hashlib
import hmac
from datetime import UTC
from uuid import UUID

import rfc8785

from app.audit.models import AuditEvent, AuditHead
from app.core.settings import Settings


def compute_event_hash(event: AuditEvent) -> str:
    """Return SHA-256(prev_hash + RFC 8785 canonical JSON of `event`)."""
    canonical_json = rfc8785.dumps(
        {
            "id": str(event.id),
            "businessId": str(event.business_id),
            "sequence": event.sequence,
            "actor": str(event.actor),
            "action": event.action,
            "entity": event.entity,
            "entityId": str(event.entity_id),
            "payload": event.payload,
            "at": event.at.astimezone(UTC).isoformat(timespec="microseconds"),
        }
    )
    return hashlib.sha256(event.prev_hash.encode() + canonical_json).hexdigest()


def compute_head_signature(settings: Settings, head: AuditHead) -> str:
    """Sign `head` with a key that is not in the database, to expose a cut or recomputed chain."""
    key = settings.audit_hmac_key.get_secret_value().encode()
    message = f"{head.business_id}:{head.sequence}:{head.hash}".encode()
    return hmac.new(key, message, hashlib.sha256).hexdigest()


def has_valid_signature(settings: Settings, head: AuditHead) -> bool:
    expected = compute_head_signature(settings, head)
    return hmac.compare_digest(head.signature.encode(), expected.encode())


def build_first_head(settings: Settings, business_id: UUID) -> AuditHead:
    head = AuditHead(business_id=business_id)
    head.signature = compute_head_signature(settings, head)
    return head
