"""Server configuration, read from environment variables."""

from pathlib import Path
from typing import Literal

from pydantic import Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    database_url: str
    jwt_secret: SecretStr
    audit_hmac_key: SecretStr
    access_token_ttl_minutes: PositiveInt = 15
    refresh_token_ttl_days: PositiveInt = 60
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)

    # Only the worker connects to Redis and to the SMTP server.
    redis_url: str = "redis://localhost:6379/0"
    redis_key_prefix: str = "thaan:"
    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_sender: str = "Thaan <thaan@localhost>"

    backup_directory: Path = Path("/var/backups/thaan")
    # 02:00 in Pakistan and 02:30 in India.
    backup_hour_utc: int = Field(default=21, ge=0, le=23)
    backup_retention_days: int = Field(default=30, ge=1, le=36500)
