"""Configuration, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import Literal, Self

from pydantic import EmailStr, Field, SecretStr, ValidationError, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url

MIN_TOKEN_SECRET_LENGTH = 32


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: SecretStr
    token_secret: SecretStr = Field(min_length=MIN_TOKEN_SECRET_LENGTH)
    storage_directory: Path
    celery_broker_url: SecretStr | None = None
    job_poll_seconds: float = Field(default=10, gt=0)

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr | None = None

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, value: SecretStr) -> SecretStr:
        if not value.get_secret_value().startswith(("postgresql://", "postgres://")):
            raise ValueError("must start with postgresql://")
        return value

    @model_validator(mode="after")
    def validate_mail_from(self) -> Self:
        if self.smtp_host and not self.mail_from:
            raise ValueError("MAIL_FROM is required when SMTP_HOST is set")
        return self

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url.get_secret_value()).set(drivername="postgresql+psycopg")

    @property
    def broker_url(self) -> str:
        if self.celery_broker_url:
            return self.celery_broker_url.get_secret_value()
        return "sqla+" + self.sqlalchemy_url.render_as_string(hide_password=False)


def load_settings() -> Settings:
    """Reads the environment, or exits with one line that names each invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        faults = [
            " ".join([*(str(name).upper() for name in fault["loc"]), f"({fault['msg']})"])
            for fault in error.errors()
        ]
        raise SystemExit(f"Invalid settings: {', '.join(faults)}") from error
