"""The wording of alert mail."""

from collections.abc import Sequence

from coldtrail_server.enums import LimitStatus, SessionFlag, SessionWarning
from coldtrail_server.schemas.history import SessionSummary

TEXT_BY_REASON: dict[str, str] = {
    LimitStatus.OUT_OF_LIMITS: "Out of limits",
    LimitStatus.INDETERMINATE: "Incomplete data",
    SessionFlag.SHIPMENT_MISMATCH: "The logger was registered for another shipment",
    SessionFlag.LIMITS_MISMATCH: "The limits differ from those set at registration",
    SessionFlag.LEADING_GAP: "Readings are missing from the start of the trip",
    SessionFlag.UNKNOWN_USER: "The person who extracted it has no account on this server",
    SessionFlag.FILE_HASH_MISMATCH: "A file is not the one that the phone recorded",
    SessionFlag.ROW_COUNT_MISMATCH: "The CSV does not have one row for each reading",
    SessionFlag.FILE_DAMAGED: "A file on the server is damaged or lost",
}

TEXT_BY_WARNING = {
    SessionWarning.NO_READINGS: "The logger was empty",
    SessionWarning.PARTIAL_TRANSFER: "The transfer did not finish",
    SessionWarning.MISSING_VALUES: "Some readings have no value",
    SessionWarning.LOGGING_GAP: "There is a gap between readings",
    SessionWarning.ESTIMATED_TIMES: "Some times are estimated",
    SessionWarning.LEADING_GAP: "The readings start late",
    SessionWarning.TRAILING_GAP: "The readings end early",
    SessionWarning.CLOCK_DRIFT: "The logger's clock differs from the phone's",
    SessionWarning.UNVERIFIED_START: "The phone did not know the registration",
}


def format_subject(session: SessionSummary, reasons: Sequence[str]) -> str:
    return f"Shipment {session.shipment_id}: {TEXT_BY_REASON[reasons[0]]}"


def format_body(session: SessionSummary, reasons: Sequence[str]) -> str:
    lines = [
        f"Shipment {session.shipment_id} needs your attention.",
        "",
        *(f"- {TEXT_BY_REASON[reason]}" for reason in reasons),
        "",
        f"Logger: {session.mac}",
        f"Extracted: {session.started_at:%Y-%m-%d %H:%M} UTC",
        f"By: {session.extracted_by.email} ({session.extracted_by.team})",
        f"Readings: {session.received_count:,}",
    ]
    if stats := session.stats:
        lines.append(f"Readings out of range: {stats.out_of_range_count:,}")
        if stats.min_t is not None and stats.max_t is not None:
            lines.append(f"Temperature: {stats.min_t:.2f} to {stats.max_t:.2f} °C")
        if stats.min_h is not None and stats.max_h is not None:
            lines.append(f"Humidity: {stats.min_h:.1f} to {stats.max_h:.1f} %RH")
    lines += [f"Warning: {TEXT_BY_WARNING[warning]}" for warning in session.warnings]
    lines += ["", "Open Upload History in Coldtrail for the report and the audit trail.", ""]
    return "\n".join(lines)
