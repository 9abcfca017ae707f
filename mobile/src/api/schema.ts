// Generated from backend/openapi.json by `npm run generate:api`. Do not edit.
export interface paths {
    "/timetable/version": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Timetable Version
         * @description Describe the feed that `/timetable/feed` serves.
         */
        get: operations["get_timetable_version"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/timetable/feed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Timetable Feed
         * @description Download the timetable as one SQLite file, with gzip content encoding.
         */
        get: operations["get_timetable_feed"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arrivals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Arrivals */
        get: operations["get_arrivals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/alerts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Alerts */
        get: operations["get_alerts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/route": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Street Route */
        get: operations["get_street_route"];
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
        /** ArrivalPrediction */
        ArrivalPrediction: {
            /** Routeid */
            routeId: string;
            /** Stopid */
            stopId: string;
            /** Direction */
            direction: number;
            /**
             * Seq
             * @description The stop's position on the direction's main pattern, from 1, or on the first variant that calls there. It tells two visits of one stop apart.
             */
            seq: number;
            /**
             * Etaat
             * Format: date-time
             */
            etaAt: string;
            /**
             * Source
             * @description `scheduled` when the operator reports a vehicle that it does not track yet.
             * @enum {string}
             */
            source: "realtime" | "scheduled";
            /**
             * Fetchedat
             * Format: date-time
             * @description When the operator produced the data, not when it was cached.
             */
            fetchedAt: string;
            /**
             * Destinationen
             * @description The terminus of this vehicle.
             */
            destinationEn: string;
            /** Destinationzh */
            destinationZh: string;
            /** Platform */
            platform: string | null;
            /** Remarken */
            remarkEn: string | null;
            /** Remarkzh */
            remarkZh: string | null;
            /** Islastdeparture */
            isLastDeparture: boolean;
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Detail */
            detail: string;
        };
        /** HTTPValidationError */
        HTTPValidationError: {
            /** Detail */
            detail?: components["schemas"]["ValidationError"][];
        };
        /** ServiceAlert */
        ServiceAlert: {
            /**
             * Kind
             * @description With `suspension`, `serviceEnded` and `notRunningToday` no vehicle will come, whatever the timetable says. With `delay` and `notice` the service runs.
             * @enum {string}
             */
            kind: "suspension" | "serviceEnded" | "notRunningToday" | "delay" | "notice";
            /** Routeid */
            routeId: string;
            /** Direction */
            direction: number;
            /** Stopid */
            stopId: string;
            /**
             * Seq
             * @description The stop's position on the direction's main pattern, from 1, or on the first variant that calls there. It tells two visits of one stop apart.
             */
            seq: number;
            /** Texten */
            textEn: string;
            /** Textzh */
            textZh: string;
            /**
             * Url
             * @description The operator's page about the alert; http or https.
             */
            url: string | null;
            /**
             * Fetchedat
             * Format: date-time
             * @description When the operator produced the data, not when it was cached.
             */
            fetchedAt: string;
        };
        /** StreetRoute */
        StreetRoute: {
            /** Distancem */
            distanceM: number;
            /** Durationmin */
            durationMin: number;
            /** Polyline */
            polyline: [
                number,
                number
            ][];
        };
        /** TimetableVersion */
        TimetableVersion: {
            /**
             * Feeddate
             * Format: date
             */
            feedDate: string;
            /**
             * Importedat
             * Format: date-time
             */
            importedAt: string;
            /** Formatversion */
            formatVersion: number;
            /**
             * Sha256
             * @description SHA-256 of the uncompressed file, in hexadecimal
             */
            sha256: string;
            /**
             * Bytesize
             * @description Size of the uncompressed file
             */
            byteSize: number;
        };
        /** ValidationError */
        ValidationError: {
            /** Location */
            loc: (string | number)[];
            /** Message */
            msg: string;
            /** Error Type */
            type: string;
            /** Input */
            input?: unknown;
            /** Context */
            ctx?: Record<string, never>;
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
    get_timetable_version: {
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
                    "application/json": components["schemas"]["TimetableVersion"];
                };
            };
            /** @description `If-None-Match` holds the current ETag */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description No timetable has been imported */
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
    get_timetable_feed: {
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
                    "application/vnd.sqlite3": unknown;
                };
            };
            /** @description `If-None-Match` holds the current ETag */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description No timetable has been imported */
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
    get_arrivals: {
        parameters: {
            query?: {
                stopId?: string[] | null;
                routeId?: string | null;
                direction?: number | null;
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
                    "application/json": components["schemas"]["ArrivalPrediction"][];
                };
            };
            /** @description Not Found */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
        };
    };
    get_alerts: {
        parameters: {
            query?: {
                stopId?: string[] | null;
                routeId?: string | null;
                direction?: number | null;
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
                    "application/json": components["schemas"]["ServiceAlert"][];
                };
            };
            /** @description Not Found */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
        };
    };
    get_street_route: {
        parameters: {
            query: {
                mode: "walk" | "cycle";
                from: string;
                to: string;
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
                    "application/json": components["schemas"]["StreetRoute"];
                };
            };
            /** @description Not Found */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
        };
    };
}
