import os

from pydantic import SecretStr

from app.core.settings import Settings

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://localhost/thaan_dev")


def build_dev_settings(database_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        jwt_secret=SecretStr("development-only-jwt-secret-0123456789"),
        audit_hmac_key=SecretStr("development-only-audit-key-0123456789"),
        bcrypt_rounds=4,
    )
