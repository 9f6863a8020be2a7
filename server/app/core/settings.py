"""Server configuration, read from environment variables."""

from typing import Literal

from pydantic import SecretStr
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    database_url: str
    jwt_secret: SecretStr
    audit_hmac_key: SecretStr
    access_token_ttl_minutes: int = 15
    refresh_token_ttl_days: int = 60
    bcrypt_rounds: int = 12

    # Only the worker connects to Redis and to the SMTP server.
    redis_url: str = "redis://localhost:6379/0"
    redis_key_prefix: str = "thaan:"
    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_sender: str = "Thaan <thaan@localhost>"
