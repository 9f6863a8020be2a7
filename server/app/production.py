"""The start-up that the API, the worker and the backup command share."""

import logging
from typing import Annotated, Self

from pydantic import AfterValidator, SecretStr, ValidationError, model_validator
from sqlalchemy import Engine, make_url
from sqlalchemy.exc import ArgumentError
from uvicorn.config import STARTUP_FAILURE

from app.core.logs import configure_logging
from app.core.settings import Settings
from app.gateways.interfaces import Gateways
from app.gateways.mail import SmtpMailGateway
from app.gateways.push import DatabasePushGateway

MIN_KEY_LENGTH = 32
MIN_DISTINCT_CHARACTER_COUNT = 8
PLACEHOLDER_WORDS = ("change", "development", "example", "password", "placeholder", "secret")
KEY_HINT = "generate one with `openssl rand -hex 32`"

logger = logging.getLogger(__name__)


def validate_key(key: SecretStr) -> SecretStr:
    value = key.get_secret_value().lower()
    if len(value) < MIN_KEY_LENGTH:
        raise ValueError(f"has fewer than {MIN_KEY_LENGTH} characters; {KEY_HINT}")
    is_repetitive = len(set(value)) < MIN_DISTINCT_CHARACTER_COUNT
    if is_repetitive or any(word in value for word in PLACEHOLDER_WORDS):
        raise ValueError(f"is a placeholder; {KEY_HINT}")
    return key


def validate_database_url(database_url: str) -> str:
    try:
        make_url(database_url)
    except (ArgumentError, ValueError):
        # The parser's own message can quote the password.
        raise ValueError("expected postgresql://user:password@host/database") from None
    return database_url


class ProductionSettings(Settings):
    database_url: Annotated[str, AfterValidator(validate_database_url)]
    jwt_secret: Annotated[SecretStr, AfterValidator(validate_key)]
    audit_hmac_key: Annotated[SecretStr, AfterValidator(validate_key)]

    @model_validator(mode="after")
    def require_distinct_keys(self) -> Self:
        if self.jwt_secret == self.audit_hmac_key:
            raise ValueError("JWT_SECRET and AUDIT_HMAC_KEY must differ")
        return self


def start_process() -> Settings:
    """Configure logging and read the settings, or exit after naming each invalid variable."""
    configure_logging()
    try:
        return ProductionSettings()
    except ValidationError as error:
        for problem in error.errors():
            variable = str(problem["loc"][0]).upper() if problem["loc"] else "Settings"
            logger.critical("%s: %s", variable, problem["msg"].removeprefix("Value error, "))
    # uvicorn restarts a worker that exits with any other status.
    raise SystemExit(STARTUP_FAILURE)


def build_gateways(settings: Settings, engine: Engine) -> Gateways:
    return Gateways(mail=SmtpMailGateway(settings), push=DatabasePushGateway(engine))
