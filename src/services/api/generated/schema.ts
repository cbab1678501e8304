// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Health
         * @description Answers 200 while the migrated database can be reached.
         */
        get: operations["get_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Login */
        post: operations["login"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Refresh Token */
        post: operations["refresh_token"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/state": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Get Sync State
         * @description Reports what the server holds for a phone. It is a POST to keep the key out of URLs.
         */
        post: operations["get_sync_state"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/loggers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sync Loggers */
        post: operations["sync_loggers"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sync Sessions */
        post: operations["sync_sessions"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/audit-events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sync Audit Events */
        post: operations["sync_audit_events"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/logger-feed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Logger Feed
         * @description Lists the latest registration and extraction of each MAC that changed after `cursor`.
         */
        get: operations["get_logger_feed"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/uploads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Uploads
         * @description Lists files, newest first.
         */
        get: operations["list_uploads"];
        put?: never;
        /**
         * Create Upload
         * @description Stores a file durably. Sending the same content again gives the same response.
         */
        post: operations["create_upload"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/uploads/{session_id}/{kind}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Download Upload
         * @description Serves a `remoteUrl`.
         */
        get: operations["download_upload"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shipments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Shipments
         * @description Lists sessions and their files grouped by shipment, the latest arrival first.
         */
        get: operations["list_shipments"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shipments/{shipment_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Shipment */
        get: operations["get_shipment"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{session_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Session */
        get: operations["get_session"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/audit-events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Audit Events
         * @description Lists one installation's events by sequence number. An operator gets only their own.
         */
        get: operations["list_audit_events"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** AuditEventBatch */
        AuditEventBatch: {
            /**
             * Installationid
             * Format: uuid
             */
            installationId: string;
            /** Installationkey */
            installationKey: string;
            /** Items */
            items: components["schemas"]["AuditEventRecord"][];
        };
        /** AuditEventPage */
        AuditEventPage: {
            /** Items */
            items: components["schemas"]["StoredAuditEvent"][];
            /** Hasmore */
            hasMore: boolean;
        };
        /** AuditEventRecord */
        AuditEventRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Installationid
             * Format: uuid
             */
            installationId: string;
            /** Sequence */
            sequence: number;
            type: components["schemas"]["AuditEventType"];
            outcome: components["schemas"]["AuditOutcome"];
            /**
             * At
             * Format: date-time
             */
            at: string;
            /** Userid */
            userId: string;
            /** Useremail */
            userEmail: string;
            /** Loggerid */
            loggerId: string | null;
            /** Sessionid */
            sessionId: string | null;
            /** Shipmentid */
            shipmentId: string | null;
            /** Mac */
            mac: string | null;
            /** Appversion */
            appVersion: string;
            /** Detail */
            detail: string;
            /** Previoushash */
            previousHash: string;
            /** Hash */
            hash: string;
        };
        /**
         * AuditEventType
         * @enum {string}
         */
        AuditEventType: "register" | "reset" | "receive" | "extract" | "export" | "upload" | "remove" | "settings" | "signIn" | "signOut";
        /**
         * AuditFlag
         * @description A defect that the server found when it received an event.
         * @enum {string}
         */
        AuditFlag: "hashMismatch" | "chainBroken" | "sequenceReused";
        /**
         * AuditOutcome
         * @enum {string}
         */
        AuditOutcome: "started" | "success" | "failure" | "cancelled";
        /** BatchResponse */
        BatchResponse: {
            /**
             * Results
             * @description One result per item, in the request's order.
             */
            results: components["schemas"]["ItemResult"][];
        };
        /** ChainState */
        ChainState: {
            /**
             * Installationid
             * Format: uuid
             */
            installationId: string;
            /** Eventcount */
            eventCount: number;
            /** Flaggedcount */
            flaggedCount: number;
            /**
             * Contiguoussequence
             * @description Events 1 to this number have all arrived.
             */
            contiguousSequence: number;
            /**
             * Lastsequence
             * @description The highest number received, or 0.
             */
            lastSequence: number;
            /**
             * Lasthash
             * @description The hash of event `lastSequence`.
             */
            lastHash: string | null;
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Code */
            code: string;
            /** Detail */
            detail: string;
        };
        /** Excursion */
        Excursion: {
            /**
             * Quantity
             * @enum {string}
             */
            quantity: "temperature" | "humidity";
            /**
             * Direction
             * @enum {string}
             */
            direction: "low" | "high";
            /** Startseq */
            startSeq: number;
            /** Readingcount */
            readingCount: number;
            /**
             * Startat
             * Format: date-time
             */
            startAt: string;
            /**
             * Endat
             * Format: date-time
             */
            endAt: string;
            /** Durationsec */
            durationSec: number;
            /** Peak */
            peak: number;
            /** Isboundary */
            isBoundary: boolean;
        };
        /** ExcursionTotal */
        ExcursionTotal: {
            /** Count */
            count: number;
            /** Durationsec */
            durationSec: number;
        };
        /**
         * ExcursionTotals
         * @description Covers all excursions, also those that `longestExcursions` leaves out.
         */
        ExcursionTotals: {
            temperature: components["schemas"]["QuantityExcursionTotals"];
            humidity: components["schemas"]["QuantityExcursionTotals"];
        };
        /** Extraction */
        Extraction: {
            /**
             * Sessionid
             * Format: uuid
             */
            sessionId: string;
            /** Shipmentid */
            shipmentId: string;
            /** Firstrecordhex */
            firstRecordHex: string | null;
            /** Lastrecordtimesec */
            lastRecordTimeSec: number | null;
            /**
             * Extractedat
             * Format: date-time
             */
            extractedAt: string;
        };
        /**
         * FileKind
         * @enum {string}
         */
        FileKind: "CSV" | "PDF";
        /**
         * FileVerification
         * @description The result of checking a stored file against its upload row and its session record.
         * @enum {string}
         */
        FileVerification: "pending" | "verified" | "hashMismatch" | "rowCountMismatch" | "damaged";
        /** HealthResponse */
        HealthResponse: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /** InstallationCredentials */
        InstallationCredentials: {
            /**
             * Installationid
             * Format: uuid
             */
            installationId: string;
            /** Installationkey */
            installationKey: string;
        };
        /** ItemResult */
        ItemResult: {
            /**
             * Id
             * @description Null for an item that failed validation.
             */
            id: string | null;
            status: components["schemas"]["ItemStatus"];
            /** @description Set when the item was refused. */
            reason: components["schemas"]["RefusalReason"] | null;
            /**
             * Message
             * @description Technical explanation of a refusal.
             */
            message: string | null;
            /** Flags */
            flags: (components["schemas"]["SessionFlag"] | components["schemas"]["AuditFlag"])[];
            /**
             * Storedrevision
             * @description The revision that the server now holds. Null for events and refusals.
             */
            storedRevision: number | null;
        };
        /**
         * ItemStatus
         * @enum {string}
         */
        ItemStatus: "stored" | "flagged" | "refused";
        /**
         * LimitStatus
         * @description Ordered from the most to the least severe.
         * @enum {string}
         */
        LimitStatus: "outOfLimits" | "indeterminate" | "boundaryExcursion" | "withinLimits";
        /** Limits */
        Limits: {
            /** Templowc */
            tempLowC: number;
            /** Temphighc */
            tempHighC: number;
            /** Rhlow */
            rhLow: number;
            /** Rhhigh */
            rhHigh: number;
        };
        /** LoggerBatch */
        LoggerBatch: {
            /**
             * Installationid
             * Format: uuid
             */
            installationId: string;
            /** Installationkey */
            installationKey: string;
            /** Items */
            items: components["schemas"]["LoggerRecord"][];
        };
        /** LoggerFeedItem */
        LoggerFeedItem: {
            /** Mac */
            mac: string;
            registration: components["schemas"]["Registration"] | null;
            extraction: components["schemas"]["Extraction"] | null;
        };
        /** LoggerFeedPage */
        LoggerFeedPage: {
            /** Items */
            items: components["schemas"]["LoggerFeedItem"][];
            /**
             * Cursor
             * @description Store it and send it with the next request.
             */
            cursor: string;
            /** Hasmore */
            hasMore: boolean;
        };
        /** LoggerRecord */
        LoggerRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Revision */
            revision: number;
            /** Mac */
            mac: string;
            /** Shipmentid */
            shipmentId: string;
            /** Intervalsec */
            intervalSec: number;
            status: components["schemas"]["LoggerStatus"];
            source: components["schemas"]["LoggerSource"];
            /**
             * Registeredat
             * Format: date-time
             */
            registeredAt: string;
            /** Lastextractedat */
            lastExtractedAt: string | null;
            /** Firmware */
            firmware: string | null;
            /** Model */
            model: string | null;
            limits: components["schemas"]["Limits"];
            /** Userid */
            userId: string;
        };
        /**
         * LoggerSource
         * @enum {string}
         */
        LoggerSource: "register" | "receive";
        /**
         * LoggerStatus
         * @enum {string}
         */
        LoggerStatus: "Registered" | "Deployed" | "Extracted" | "Removed";
        /** LoginRequest */
        LoginRequest: {
            /** Email */
            email: string;
            /** Password */
            password: string;
        };
        /** LoginResponse */
        LoginResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            /** Token */
            token: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            role: components["schemas"]["Role"];
            /** Team */
            team: string;
        };
        /** MissingFile */
        MissingFile: {
            /**
             * Sessionid
             * Format: uuid
             */
            sessionId: string;
            kind: components["schemas"]["FileKind"];
        };
        /** QuantityExcursionTotals */
        QuantityExcursionTotals: {
            low: components["schemas"]["ExcursionTotal"];
            high: components["schemas"]["ExcursionTotal"];
        };
        /** RecordTotals */
        RecordTotals: {
            /** Count */
            count: number;
            /** Revisionsum */
            revisionSum: number;
        };
        /**
         * RefusalReason
         * @enum {string}
         */
        RefusalReason: "invalid" | "otherInstallation" | "sessionComplete" | "eventChanged";
        /** Registration */
        Registration: {
            /**
             * Loggerid
             * Format: uuid
             */
            loggerId: string;
            /** Shipmentid */
            shipmentId: string;
            /**
             * Registeredat
             * Format: date-time
             */
            registeredAt: string;
            /** Intervalsec */
            intervalSec: number;
            limits: components["schemas"]["Limits"];
            registeredBy: components["schemas"]["UserSummary"];
        };
        /**
         * Role
         * @enum {string}
         */
        Role: "operator" | "supervisor";
        /** SessionBatch */
        SessionBatch: {
            /**
             * Installationid
             * Format: uuid
             */
            installationId: string;
            /** Installationkey */
            installationKey: string;
            /** Items */
            items: components["schemas"]["SessionRecord"][];
        };
        /** SessionDetail */
        SessionDetail: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Shipmentid */
            shipmentId: string;
            /** Mac */
            mac: string;
            state: components["schemas"]["SessionState"];
            limitStatus: components["schemas"]["LimitStatus"] | null;
            /** Warnings */
            warnings: components["schemas"]["SessionWarning"][];
            /** Flags */
            flags: components["schemas"]["SessionFlag"][];
            /** Receivedcount */
            receivedCount: number;
            stats: components["schemas"]["SessionStats"] | null;
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /**
             * Receivedat
             * Format: date-time
             * @description When the record first reached the server.
             */
            receivedAt: string;
            extractedBy: components["schemas"]["UserSummary"];
            /** Files */
            files: components["schemas"]["UploadSummary"][];
            /** Missingkinds */
            missingKinds: components["schemas"]["FileKind"][];
            record: components["schemas"]["SessionRecord"];
            registration: components["schemas"]["Registration"] | null;
            /**
             * Events
             * @description From both phones, oldest first.
             */
            events: components["schemas"]["StoredAuditEvent"][];
        };
        /**
         * SessionFlag
         * @description A discrepancy that the server found in a session.
         * @enum {string}
         */
        SessionFlag: "shipmentMismatch" | "limitsMismatch" | "leadingGap" | "unknownUser" | "fileHashMismatch" | "rowCountMismatch" | "fileDamaged";
        /** SessionRecord */
        SessionRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Revision */
            revision: number;
            /**
             * Loggerid
             * Format: uuid
             */
            loggerId: string;
            /** Mac */
            mac: string;
            /** Shipmentid */
            shipmentId: string;
            /** Intervalsec */
            intervalSec: number;
            /** Userid */
            userId: string;
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /** Endedat */
            endedAt: string | null;
            state: components["schemas"]["SessionState"];
            /** Expectedcount */
            expectedCount: number;
            /** Receivedcount */
            receivedCount: number;
            /** Firstreadingat */
            firstReadingAt: string | null;
            /** Lastreadingat */
            lastReadingAt: string | null;
            limits: components["schemas"]["Limits"];
            stats: components["schemas"]["SessionStats"] | null;
            limitStatus: components["schemas"]["LimitStatus"] | null;
            /** Warnings */
            warnings: components["schemas"]["SessionWarning"][];
            /** Excursioncount */
            excursionCount: number;
            excursionTotals?: components["schemas"]["ExcursionTotals"] | null;
            /** Longestexcursions */
            longestExcursions: components["schemas"]["Excursion"][];
            /** Firstrecordhex */
            firstRecordHex: string | null;
            /** Lastrecordtimesec */
            lastRecordTimeSec: number | null;
            /** Loggerclocksec */
            loggerClockSec?: number | null;
            /** Phoneclocksec */
            phoneClockSec?: number | null;
            /** Csvsha256 */
            csvSha256: string | null;
            /** Pdfsha256 */
            pdfSha256: string | null;
            /**
             * Previouspdfsha256S
             * @description Earlier builds of the PDF, whose bytes can change with the app's version.
             */
            previousPdfSha256s?: string[];
            /** Error */
            error: string | null;
        };
        /**
         * SessionState
         * @enum {string}
         */
        SessionState: "Connecting" | "Transferring" | "Building" | "Complete" | "Failed" | "Cancelled";
        /** SessionStats */
        SessionStats: {
            /** Mint */
            minT: number | null;
            /** Maxt */
            maxT: number | null;
            /** Meant */
            meanT: number | null;
            /** Mktc */
            mktC: number | null;
            /** Minh */
            minH: number | null;
            /** Maxh */
            maxH: number | null;
            /** Meanh */
            meanH: number | null;
            /** Outofrangecount */
            outOfRangeCount: number;
        };
        /** SessionSummary */
        SessionSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Shipmentid */
            shipmentId: string;
            /** Mac */
            mac: string;
            state: components["schemas"]["SessionState"];
            limitStatus: components["schemas"]["LimitStatus"] | null;
            /** Warnings */
            warnings: components["schemas"]["SessionWarning"][];
            /** Flags */
            flags: components["schemas"]["SessionFlag"][];
            /** Receivedcount */
            receivedCount: number;
            stats: components["schemas"]["SessionStats"] | null;
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /**
             * Receivedat
             * Format: date-time
             * @description When the record first reached the server.
             */
            receivedAt: string;
            extractedBy: components["schemas"]["UserSummary"];
            /** Files */
            files: components["schemas"]["UploadSummary"][];
            /** Missingkinds */
            missingKinds: components["schemas"]["FileKind"][];
        };
        /**
         * SessionWarning
         * @enum {string}
         */
        SessionWarning: "noReadings" | "partialTransfer" | "missingValues" | "loggingGap" | "estimatedTimes" | "leadingGap" | "trailingGap" | "clockDrift" | "unverifiedStart";
        /** ShipmentDetail */
        ShipmentDetail: {
            /** Shipmentid */
            shipmentId: string;
            /** Loggercount */
            loggerCount: number;
            /** Extractedcount */
            extractedCount: number;
            /** @description The most severe among the sessions. */
            limitStatus: components["schemas"]["LimitStatus"] | null;
            /** Missingfilecount */
            missingFileCount: number;
            /** Lastreceivedat */
            lastReceivedAt: string | null;
            /**
             * Sessions
             * @description Sessions that are complete or have a partial export, newest first.
             */
            sessions: components["schemas"]["SessionSummary"][];
            /** Loggers */
            loggers: components["schemas"]["ShipmentLogger"][];
        };
        /** ShipmentLogger */
        ShipmentLogger: {
            /** Mac */
            mac: string;
            /** Isextracted */
            isExtracted: boolean;
            registration: components["schemas"]["Registration"] | null;
        };
        /** ShipmentPage */
        ShipmentPage: {
            /** Items */
            items: components["schemas"]["ShipmentSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
            /** Ismailconfigured */
            isMailConfigured: boolean;
        };
        /** ShipmentSummary */
        ShipmentSummary: {
            /** Shipmentid */
            shipmentId: string;
            /** Loggercount */
            loggerCount: number;
            /** Extractedcount */
            extractedCount: number;
            /** @description The most severe among the sessions. */
            limitStatus: components["schemas"]["LimitStatus"] | null;
            /** Missingfilecount */
            missingFileCount: number;
            /** Lastreceivedat */
            lastReceivedAt: string | null;
            /**
             * Sessions
             * @description Sessions that are complete or have a partial export, newest first.
             */
            sessions: components["schemas"]["SessionSummary"][];
        };
        /** StoredAuditEvent */
        StoredAuditEvent: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Installationid
             * Format: uuid
             */
            installationId: string;
            /** Sequence */
            sequence: number;
            type: components["schemas"]["AuditEventType"];
            outcome: components["schemas"]["AuditOutcome"];
            /**
             * At
             * Format: date-time
             */
            at: string;
            /** Userid */
            userId: string;
            /** Useremail */
            userEmail: string;
            /** Loggerid */
            loggerId: string | null;
            /** Sessionid */
            sessionId: string | null;
            /** Shipmentid */
            shipmentId: string | null;
            /** Mac */
            mac: string | null;
            /** Appversion */
            appVersion: string;
            /** Detail */
            detail: string;
            /** Previoushash */
            previousHash: string;
            /** Hash */
            hash: string;
            /** Flags */
            flags: components["schemas"]["AuditFlag"][];
            /**
             * Receivedat
             * Format: date-time
             */
            receivedAt: string;
        };
        /**
         * SyncState
         * @description Everything is scoped to the installation key, so it spans a phone's installation ids.
         */
        SyncState: {
            /** @description The chain of the request's `installationId`. */
            chain: components["schemas"]["ChainState"];
            /** Earlierchains */
            earlierChains: components["schemas"]["ChainState"][];
            loggers: components["schemas"]["RecordTotals"];
            sessions: components["schemas"]["RecordTotals"];
            /**
             * Missingfiles
             * @description Files whose hash is in a session record but which the server lacks.
             */
            missingFiles: components["schemas"]["MissingFile"][];
        };
        /** UploadConflictResponse */
        UploadConflictResponse: {
            /** Code */
            code: string;
            /** Detail */
            detail: string;
            /** Storedsha256 */
            storedSha256: string;
        };
        /** UploadForm */
        UploadForm: {
            /**
             * Sessionid
             * Format: uuid
             */
            sessionId: string;
            kind: components["schemas"]["FileKind"];
            /**
             * File
             * Format: binary
             */
            file: Blob;
            /** Sha256 */
            sha256?: string | null;
        };
        /** UploadPage */
        UploadPage: {
            /** Items */
            items: components["schemas"]["UploadSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
            /** Ismailconfigured */
            isMailConfigured: boolean;
        };
        /** UploadResponse */
        UploadResponse: {
            /**
             * Remoteurl
             * @description A path to append to the API's address.
             */
            remoteUrl: string;
        };
        /** UploadSummary */
        UploadSummary: {
            /**
             * Sessionid
             * Format: uuid
             */
            sessionId: string;
            kind: components["schemas"]["FileKind"];
            /** Filename */
            fileName: string;
            /** Sizebytes */
            sizeBytes: number;
            /** Sha256 */
            sha256: string;
            /** Remoteurl */
            remoteUrl: string;
            /**
             * Uploadedat
             * Format: date-time
             */
            uploadedAt: string;
            verification: components["schemas"]["FileVerification"];
            owner: components["schemas"]["UserSummary"];
            /**
             * Shipmentid
             * @description Null until the session record arrives.
             */
            shipmentId: string | null;
            /** Mac */
            mac: string | null;
        };
        /** UserSummary */
        UserSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            /** Team */
            team: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    get_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthResponse"];
                };
            };
            /** @description A field is not valid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    login: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LoginRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LoginResponse"];
                };
            };
            /** @description The body cannot be parsed. */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The credentials or the token are not valid. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The body is over the limit. This response may be plain text. */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A field is not valid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Too many failed sign-ins. See the Retry-After header. */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    refresh_token: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LoginResponse"];
                };
            };
            /** @description The credentials or the token are not valid. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A field is not valid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_sync_state: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InstallationCredentials"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SyncState"];
                };
            };
            /** @description The body cannot be parsed. */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The credentials or the token are not valid. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The installation id belongs to another installation key. */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The body is over the limit. This response may be plain text. */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A field is not valid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sync_loggers: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LoggerBatch"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BatchResponse"];
                };
            };
            /** @description The body cannot be parsed. */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The credentials or the token are not valid. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The installation id belongs to another installation key. */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The body is over the limit. This response may be plain text. */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A field is not valid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sync_sessions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SessionBatch"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BatchResponse"];
                };
            };
            /** @description The body cannot be parsed. */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The credentials or the token are not valid. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The installation id belongs to another installation key. */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The body is over the limit. This response may be plain text. */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A field is not valid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sync_audit_events: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AuditEventBatch"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BatchResponse"];
                };
            };
            /** @description The body cannot be parsed. */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The credentials or the token are not valid. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The installation id belongs to another installation key. */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The body is over the limit. This response may be plain text. */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A field is not valid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_logger_feed: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LoggerFeedPage"];
                };
            };
            /** @description The credentials or the token are not valid. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A field is not valid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_uploads: {
        parameters: {
            query?: {
                /** @description Limits a supervisor's list to their team. */
                mine?: boolean;
                /** @description Part of a shipment ID, MAC or e-mail address. */
                search?: string;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadPage"];
                };
            };
            /** @description The credentials or the token are not valid. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A field is not valid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_upload: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["UploadForm"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadResponse"];
                };
            };
            /** @description The body cannot be parsed. */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The credentials or the token are not valid. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A different file is stored for this session and kind. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadConflictResponse"];
                };
            };
            /** @description The body is over the limit. This response may be plain text. */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A field is not valid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The file could not be stored. */
            507: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    download_upload: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                session_id: string;
                kind: components["schemas"]["FileKind"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": Blob;
                    "application/pdf": Blob;
                };
            };
            /** @description The credentials or the token are not valid. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description It does not exist, or the user may not read it. */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A field is not valid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_shipments: {
        parameters: {
            query?: {
                /** @description Limits a supervisor's list to their team. */
                mine?: boolean;
                /** @description Part of a shipment ID, MAC or e-mail address. */
                search?: string;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShipmentPage"];
                };
            };
            /** @description The credentials or the token are not valid. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A field is not valid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_shipment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shipment_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShipmentDetail"];
                };
            };
            /** @description The credentials or the token are not valid. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description It does not exist, or the user may not read it. */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A field is not valid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_session: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                session_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionDetail"];
                };
            };
            /** @description The credentials or the token are not valid. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description It does not exist, or the user may not read it. */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A field is not valid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_audit_events: {
        parameters: {
            query: {
                installationId: string;
                afterSequence?: number;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuditEventPage"];
                };
            };
            /** @description The credentials or the token are not valid. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description A field is not valid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
