"""Enumerations shared by the tables and the wire format. Values are the wire spelling."""

from enum import StrEnum


class Role(StrEnum):
    OPERATOR = "operator"
    SUPERVISOR = "supervisor"


class LoggerStatus(StrEnum):
    REGISTERED = "Registered"
    DEPLOYED = "Deployed"
    EXTRACTED = "Extracted"
    REMOVED = "Removed"


class LoggerSource(StrEnum):
    REGISTER = "register"
    RECEIVE = "receive"


class SessionState(StrEnum):
    CONNECTING = "Connecting"
    TRANSFERRING = "Transferring"
    BUILDING = "Building"
    COMPLETE = "Complete"
    FAILED = "Failed"
    CANCELLED = "Cancelled"


class LimitStatus(StrEnum):
    """Ordered from the most to the least severe."""

    OUT_OF_LIMITS = "outOfLimits"
    INDETERMINATE = "indeterminate"
    BOUNDARY_EXCURSION = "boundaryExcursion"
    WITHIN_LIMITS = "withinLimits"


class SessionWarning(StrEnum):
    NO_READINGS = "noReadings"
    PARTIAL_TRANSFER = "partialTransfer"
    MISSING_VALUES = "missingValues"
    LOGGING_GAP = "loggingGap"
    ESTIMATED_TIMES = "estimatedTimes"
    LEADING_GAP = "leadingGap"
    TRAILING_GAP = "trailingGap"
    CLOCK_DRIFT = "clockDrift"
    UNVERIFIED_START = "unverifiedStart"


class SessionFlag(StrEnum):
    """A discrepancy that the server found in a session."""

    SHIPMENT_MISMATCH = "shipmentMismatch"
    LIMITS_MISMATCH = "limitsMismatch"
    LEADING_GAP = "leadingGap"
    UNKNOWN_USER = "unknownUser"
    FILE_HASH_MISMATCH = "fileHashMismatch"
    ROW_COUNT_MISMATCH = "rowCountMismatch"
    FILE_DAMAGED = "fileDamaged"


class FileKind(StrEnum):
    CSV = "CSV"
    PDF = "PDF"


class FileVerification(StrEnum):
    """The result of checking a stored file against its upload row and its session record."""

    PENDING = "pending"
    VERIFIED = "verified"
    HASH_MISMATCH = "hashMismatch"
    ROW_COUNT_MISMATCH = "rowCountMismatch"
    DAMAGED = "damaged"


class AuditEventType(StrEnum):
    REGISTER = "register"
    RESET = "reset"
    RECEIVE = "receive"
    EXTRACT = "extract"
    EXPORT = "export"
    UPLOAD = "upload"
    REMOVE = "remove"
    SETTINGS = "settings"
    SIGN_IN = "signIn"
    SIGN_OUT = "signOut"


class AuditOutcome(StrEnum):
    STARTED = "started"
    SUCCESS = "success"
    FAILURE = "failure"
    CANCELLED = "cancelled"


class AuditFlag(StrEnum):
    """A defect that the server found when it received an event."""

    HASH_MISMATCH = "hashMismatch"
    CHAIN_BROKEN = "chainBroken"
    SEQUENCE_REUSED = "sequenceReused"


class ItemStatus(StrEnum):
    STORED = "stored"
    FLAGGED = "flagged"
    REFUSED = "refused"


class RefusalReason(StrEnum):
    INVALID = "invalid"
    OTHER_INSTALLATION = "otherInstallation"
    SESSION_COMPLETE = "sessionComplete"
    EVENT_CHANGED = "eventChanged"


class JobKind(StrEnum):
    CHECK_SESSION = "checkSession"
    SEND_ALERT = "sendAlert"
