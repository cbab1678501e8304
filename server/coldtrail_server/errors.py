"""Domain errors. The API maps each class to a status code, and the CLI prints its message."""

from coldtrail_server.enums import RefusalReason


class DomainError(Exception):
    code = "error"


class InvalidInputError(DomainError):
    code = "invalidRequest"


class InvalidCredentialsError(DomainError):
    code = "invalidCredentials"


class InvalidTokenError(DomainError):
    code = "invalidToken"


class InstallationKeyError(DomainError):
    code = "installationKeyMismatch"


class NotFoundError(DomainError):
    code = "notFound"


class StorageError(DomainError):
    code = "storageFailure"


class RateLimitError(DomainError):
    code = "tooManyAttempts"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"Too many failed sign-ins. Try again in {retry_after_seconds} seconds.")
        self.retry_after_seconds = retry_after_seconds


class UploadConflictError(DomainError):
    code = "uploadConflict"

    def __init__(self, stored_sha256: str) -> None:
        super().__init__("The server already holds a different file for this session and kind.")
        self.stored_sha256 = stored_sha256


class ItemRefusedError(DomainError):
    """Refuses one item of a batch. It is raised before anything is written for that item."""

    def __init__(self, reason: RefusalReason, message: str) -> None:
        super().__init__(message)
        self.reason = reason
