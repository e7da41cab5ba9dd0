from pathlib import Path
from typing import Literal, Self

from pydantic import AnyHttpUrl, Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The environment variables that `migrate` needs."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)

    @classmethod
    def load_from_environment(cls) -> Self:
        # BaseSettings fills every field that the input omits from the environment.
        return cls.model_validate({})


class Settings(DatabaseSettings):
    """The environment variables that every other command needs."""

    jwt_secret: SecretStr = Field(min_length=32)
    public_url: AnyHttpUrl
    mail_from: str
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    media_directory: Path | None = None
    s3_bucket: str | None = None
    s3_endpoint_url: str | None = None
    # There is no "debug": at that level uvicorn logs WebSocket frames, with tokens.
    log_level: Literal["info", "warning"] = "info"

    @model_validator(mode="after")
    def validate_media_location(self) -> Self:
        if (self.media_directory is None) == (self.s3_bucket is None):
            raise ValueError("exactly one of MEDIA_DIRECTORY and S3_BUCKET must be set")
        return self
