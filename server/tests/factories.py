"""Wire records, and a phone that sends them."""

import hashlib
import secrets
from uuid import uuid4

PASSWORD = "correct horse battery"
MAC = "BC:57:29:0A:1B:2C"
OTHER_MAC = "BC:57:29:0A:1B:2D"
CHILLED_LIMITS = {"tempLowC": 2.0, "tempHighC": 8.0, "rhLow": 0.0, "rhHigh": 100.0}
CSV_CONTENT = (
    b"logger_id,timestamp,temperature_c,humidity_rh\n"
    b"a3e1f0c2,2027-01-04T08:00:00Z,4.00,50.0\n"
    b"a3e1f0c2,2027-01-04T08:05:00Z,5.00,52.0\n"
)
PDF_CONTENT = b"%PDF-1.7\n%%EOF\n"
HASHED_FIELDS = [
    *("previousHash", "installationId", "sequence", "id", "type", "outcome", "at", "userId"),
    *("userEmail", "loggerId", "sessionId", "shipmentId", "mac", "appVersion", "detail"),
]


def compute_sha256(content):
    return hashlib.sha256(content).hexdigest()


def hash_event(event):
    """Returns `event` with the hash that a phone would give it."""
    text = "\n".join("" if event[name] is None else str(event[name]) for name in HASHED_FIELDS)
    return event | {"hash": compute_sha256(text.encode())}


def post_upload(client, session_id, *, kind="CSV", content=None, file_name="trip.csv", **fields):
    if content is None:
        content = PDF_CONTENT if kind == "PDF" else CSV_CONTENT
    data = {"sessionId": session_id, "kind": kind, **fields}
    return client.post("/uploads", data=data, files={"file": (file_name, content)})


def get_json(client, path, **parameters):
    return client.get(path, params=parameters).raise_for_status().json()


class Phone:
    """An installation on which `user` is signed in through `client`."""

    def __init__(self, client, user):
        self.client = client
        self.user = user
        self.installation_id = str(uuid4())
        self.installation_key = secrets.token_hex(32)
        self.events = []

    @property
    def credentials(self):
        return {"installationId": self.installation_id, "installationKey": self.installation_key}

    def build_logger(self, **overrides):
        return {
            "id": str(uuid4()),
            "revision": 1,
            "mac": MAC,
            "shipmentId": "SHP-001",
            "intervalSec": 300,
            "status": "Deployed",
            "source": "register",
            "registeredAt": "2027-01-04T08:00:00.000Z",
            "lastExtractedAt": None,
            "firmware": "6.50",
            "model": "K6P",
            "limits": CHILLED_LIMITS,
            "userId": str(self.user.id),
        } | overrides

    def build_session(self, **overrides):
        temperatures = {"minT": 4.0, "maxT": 5.0, "meanT": 4.5, "mktC": 4.52}
        humidities = {"minH": 50.0, "maxH": 52.0, "meanH": 51.0}
        no_excursions = {side: {"count": 0, "durationSec": 0} for side in ("low", "high")}
        return {
            "id": str(uuid4()),
            "revision": 1,
            "loggerId": str(uuid4()),
            "mac": MAC,
            "shipmentId": "SHP-001",
            "intervalSec": 300,
            "userId": str(self.user.id),
            "startedAt": "2027-01-10T09:00:00.000Z",
            "endedAt": "2027-01-10T09:02:00.000Z",
            "state": "Complete",
            "expectedCount": 2,
            "receivedCount": 2,
            "firstReadingAt": "2027-01-04T08:00:00.000Z",
            "lastReadingAt": "2027-01-04T08:05:00.000Z",
            "limits": CHILLED_LIMITS,
            "stats": temperatures | humidities | {"outOfRangeCount": 0},
            "limitStatus": "withinLimits",
            "warnings": [],
            "excursionCount": 0,
            "excursionTotals": {"temperature": no_excursions, "humidity": no_excursions},
            "longestExcursions": [],
            "firstRecordHex": "6b3a1c0004003200",
            "lastRecordTimeSec": 1799049900,
            "loggerClockSec": 1799571600,
            "phoneClockSec": 1799571602,
            "csvSha256": compute_sha256(CSV_CONTENT),
            "pdfSha256": compute_sha256(PDF_CONTENT),
            "previousPdfSha256s": [],
            "error": None,
        } | overrides

    def append_event(self, **overrides):
        event = {
            "id": str(uuid4()),
            "installationId": self.installation_id,
            "sequence": len(self.events) + 1,
            "type": "settings",
            "outcome": "success",
            "at": "2027-01-04T08:00:00.000Z",
            "userId": str(self.user.id),
            "userEmail": self.user.email,
            "loggerId": None,
            "sessionId": None,
            "shipmentId": None,
            "mac": None,
            "appVersion": "1.0.0",
            "detail": '{"new":"Kühlkette"}',
            "previousHash": self.events[-1]["hash"] if self.events else "0" * 64,
        }
        self.events.append(hash_event(event | overrides))
        return self.events[-1]

    def append_events(self, event_count):
        return [self.append_event() for _ in range(event_count)]

    def post_batch(self, resource, items):
        return self.client.post(f"/sync/{resource}", json=self.credentials | {"items": items})

    def send_batch(self, resource, items):
        """Returns the per-item results."""
        return self.post_batch(resource, items).raise_for_status().json()["results"]

    def send_logger(self, **overrides):
        return self._send_record("loggers", self.build_logger(**overrides))

    def send_session(self, **overrides):
        return self._send_record("sessions", self.build_session(**overrides))

    def send_events(self, events):
        return self.send_batch("audit-events", events)

    def upload_files(self, session):
        for kind in ("CSV", "PDF"):
            post_upload(self.client, session["id"], kind=kind).raise_for_status()

    def get_state(self):
        return self.client.post("/sync/state", json=self.credentials).raise_for_status().json()

    def _send_record(self, resource, record):
        [result] = self.send_batch(resource, [record])
        assert result["status"] != "refused", result
        return record
