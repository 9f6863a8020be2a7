"""Server configuration, read from environment variables."""

from pydantic import SecretStr
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    database_url: str
    jwt_secret: SecretStr
    audit_hmac_key: SecretStr
    access_token_ttl_minutes: int = 15
    refresh_token_ttl_days: int = 60
    bcrypt_rounds: int = 12
