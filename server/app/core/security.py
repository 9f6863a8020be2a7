"""Password hashes, random tokens and signed access tokens."""

import hashlib
import secrets
from datetime import UTC, datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from passlib.context import CryptContext

from app.core.errors import NotAuthenticatedError
from app.core.permissions import Role
from app.core.schemas import ApiModel
from app.core.settings import Settings

JWT_ALGORITHM = "HS256"


class AccessClaims(ApiModel):
    sub: UUID
    business_id: UUID
    sign_in_id: UUID
    # For the app alone. The server reads both from the database on every call.
    role: Role
    branch_ids: list[UUID]


@cache
def get_crypt_context(rounds: int) -> CryptContext:
    return CryptContext(schemes=["bcrypt"], bcrypt__rounds=rounds)


def hash_secret(settings: Settings, secret: str) -> str:
    return get_crypt_context(settings.bcrypt_rounds).hash(secret)


def verify_secret(settings: Settings, secret: str, secret_hash: str | None) -> bool:
    """Check a password or PIN. A missing `secret_hash` fails and takes as long as a wrong one."""
    return get_crypt_context(settings.bcrypt_rounds).verify(secret, secret_hash)


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


@cache
def load_signing_key(secret: str) -> jwt.Key:
    return jwt.Key.load(secret, JWT_ALGORITHM)


def encode_access_token(settings: Settings, claims: AccessClaims) -> str:
    expires_at = datetime.now(UTC) + timedelta(minutes=settings.access_token_ttl_minutes)
    payload = {**claims.model_dump(mode="json"), "exp": expires_at}
    key = load_signing_key(settings.jwt_secret.get_secret_value())
    return jwt.encode(payload, key, JWT_ALGORITHM)


def decode_access_token(settings: Settings, token: str) -> AccessClaims:
    key = load_signing_key(settings.jwt_secret.get_secret_value())
    try:
        return AccessClaims.model_validate(jwt.decode(token, key, [JWT_ALGORITHM]))
    except jwt.InvalidTokenError as error:
        raise NotAuthenticatedError(f"the access token is invalid: {error}") from error
