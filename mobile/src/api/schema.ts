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
        /**
         * Get Arrivals
         * @description The operators' predictions at up to 10 stops, or along one route direction, soonest first.
         *
         *     An unknown `stopId` is skipped. The reply is a 404 only when every requested id is unknown.
         */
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
        /**
         * Get Alerts
         * @description Suspensions and notices, from the same operator replies as `/arrivals`.
         */
        get: operations["get_alerts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Search Places
         * @description One page of the matching places, nearest first.
         */
        get: operations["search_places"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/clusters": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Place Clusters
         * @description All the matching places in the viewport, grouped into at most 400 grid cells.
         */
        get: operations["list_place_clusters"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/{placeId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Place */
        get: operations["get_place"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/{placeId}/review": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Put Review
         * @description Create or replace the calling installation's review.
         */
        put: operations["put_review"];
        post?: never;
        /**
         * Delete Review
         * @description Delete the calling installation's review, even while its place is absent from the index.
         */
        delete: operations["delete_review"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews/{reviewId}/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Report Review
         * @description Report a comment to the operator. The caller no longer sees it.
         */
        post: operations["report_review"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/geocode": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Geocode Text
         * @description Hong Kong's locations and the world's cities and landmarks, best first.
         */
        get: operations["geocode_text"];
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
        /**
         * Get Street Route
         * @description Return the best walking or cycling route. A ferry is never part of it.
         */
        get: operations["get_street_route"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Health
         * @description Liveness: the process answers. It does not depend on the database.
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
    "/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Readiness
         * @description Readiness: the database answers, and holds an import.
         */
        get: operations["get_readiness"];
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
        /** HealthStatus */
        HealthStatus: {
            /**
             * Status
             * @default ok
             * @constant
             */
            status: "ok";
        };
        /**
         * LocationKind
         * @description What a geocoding result or an offline landmark is. The app chooses an icon by it.
         * @enum {string}
         */
        LocationKind: "city" | "district" | "village" | "estate" | "building" | "street" | "station" | "pier" | "airport" | "landmark" | "park" | "nature" | "venue" | "mall" | "hospital" | "university" | "school" | "hotel" | "restaurant" | "shop";
        /**
         * OpeningInterval
         * @description Minutes since Monday 00:00 in the place's time zone, with `start < end <= 10080`.
         *
         *     Intervals are sorted and do not touch. One that spans Sunday midnight is split there.
         */
        OpeningInterval: {
            /** Startminute */
            startMinute: number;
            /** Endminute */
            endMinute: number;
        };
        /** OwnReview */
        OwnReview: {
            /** Id */
            id: string;
            /** Rating */
            rating: number;
            /** Comment */
            comment: string | null;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Ishidden
             * @description An operator has hidden the comment from other riders.
             */
            isHidden: boolean;
        };
        /** Photo */
        Photo: {
            /** Url */
            url: string;
            /**
             * Pageurl
             * @description The Wikimedia Commons page, which holds the full credit.
             */
            pageUrl: string;
            /** Author */
            author: string | null;
            /** Licence */
            licence: string | null;
            /** Licenceurl */
            licenceUrl: string | null;
        };
        /** Place */
        Place: {
            /** Id */
            id: string;
            /**
             * Name
             * @description Same as nameEn.
             */
            name: string;
            /**
             * Nameen
             * @description Falls back to the local name.
             */
            nameEn: string;
            /**
             * Namezh
             * @description Falls back to nameEn.
             */
            nameZh: string;
            category: components["schemas"]["PlaceCategory"];
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
            /**
             * Rating
             * @description Mean of the riders' stars, to one decimal.
             */
            rating: number | null;
            /** Ratingcount */
            ratingCount: number;
            /**
             * Address
             * @description Same as addressEn.
             */
            address: string | null;
            /** Addressen */
            addressEn: string | null;
            /** Addresszh */
            addressZh: string | null;
            /**
             * Website
             * @description Always http or https.
             */
            website: string | null;
            /** Phone */
            phone: string | null;
            /**
             * Hours
             * @description The source's rules, in OpenStreetMap's syntax.
             */
            hours: string[] | null;
            /**
             * Openingintervals
             * @description The regular week. Null when `hours` is unknown or not a weekly schedule.
             */
            openingIntervals: components["schemas"]["OpeningInterval"][] | null;
            /**
             * Timezone
             * @description IANA name, such as Asia/Hong_Kong.
             */
            timeZone: string | null;
            /** Photourls */
            photoUrls: string[];
            /**
             * Tips
             * @description The newest comments.
             */
            tips: string[];
            /** Distancem */
            distanceM: number;
        };
        /**
         * PlaceCategory
         * @description Each place has one. `food` is fast food, food courts, bakeries, snacks and desserts.
         * @enum {string}
         */
        PlaceCategory: "food" | "cafe" | "restaurant" | "rail_station" | "bike_point" | "attraction" | "hospital" | "supermarket" | "hotel" | "shop" | "bank" | "school" | "post_office";
        /** PlaceCluster */
        PlaceCluster: {
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
            /** Count */
            count: number;
            /** @description Set when count is 1. */
            place: components["schemas"]["PlacePin"] | null;
        };
        /** PlaceDetail */
        PlaceDetail: {
            /** Id */
            id: string;
            /**
             * Name
             * @description Same as nameEn.
             */
            name: string;
            /**
             * Nameen
             * @description Falls back to the local name.
             */
            nameEn: string;
            /**
             * Namezh
             * @description Falls back to nameEn.
             */
            nameZh: string;
            category: components["schemas"]["PlaceCategory"];
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
            /**
             * Rating
             * @description Mean of the riders' stars, to one decimal.
             */
            rating: number | null;
            /** Ratingcount */
            ratingCount: number;
            /**
             * Address
             * @description Same as addressEn.
             */
            address: string | null;
            /** Addressen */
            addressEn: string | null;
            /** Addresszh */
            addressZh: string | null;
            /**
             * Website
             * @description Always http or https.
             */
            website: string | null;
            /** Phone */
            phone: string | null;
            /**
             * Hours
             * @description The source's rules, in OpenStreetMap's syntax.
             */
            hours: string[] | null;
            /**
             * Openingintervals
             * @description The regular week. Null when `hours` is unknown or not a weekly schedule.
             */
            openingIntervals: components["schemas"]["OpeningInterval"][] | null;
            /**
             * Timezone
             * @description IANA name, such as Asia/Hong_Kong.
             */
            timeZone: string | null;
            /** Photourls */
            photoUrls: string[];
            /**
             * Tips
             * @description The newest comments.
             */
            tips: string[];
            /**
             * Distancem
             * @description Null unless the request has lat and lon.
             */
            distanceM: number | null;
            /**
             * Photos
             * @description `photoUrls` with their credits.
             */
            photos: components["schemas"]["Photo"][];
            /** Streetviewurl */
            streetViewUrl: string | null;
            streetView: components["schemas"]["StreetView"] | null;
            /**
             * Starcounts
             * @description The number of ratings of 1 to 5 stars.
             */
            starCounts: number[];
            /**
             * Reviews
             * @description Other riders' visible comments, newest first.
             */
            reviews: components["schemas"]["Review"][];
            ownReview: components["schemas"]["OwnReview"] | null;
        };
        /** PlacePin */
        PlacePin: {
            /** Id */
            id: string;
            /** Nameen */
            nameEn: string;
            /** Namezh */
            nameZh: string;
            category: components["schemas"]["PlaceCategory"];
        };
        /** PlaceSearchResult */
        PlaceSearchResult: {
            /** Totalcount */
            totalCount: number;
            /** Places */
            places: components["schemas"]["Place"][];
        };
        /** ReportInput */
        ReportInput: {
            /**
             * Reason
             * @default other
             * @enum {string}
             */
            reason: "spam" | "offensive" | "irrelevant" | "other";
        };
        /** Review */
        Review: {
            /** Id */
            id: string;
            /** Rating */
            rating: number;
            /** Comment */
            comment: string | null;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /** ReviewInput */
        ReviewInput: {
            /** Rating */
            rating: number;
            /** Comment */
            comment?: string | null;
        };
        /** SearchCentre */
        SearchCentre: {
            /**
             * Label
             * @description nameEn, contextEn and the country: `Paris, France`.
             */
            label: string;
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
            /**
             * Nameen
             * @description Falls back to the local name.
             */
            nameEn: string;
            /**
             * Namezh
             * @description Falls back to nameEn.
             */
            nameZh: string;
            /**
             * Contexten
             * @description The area in Hong Kong; elsewhere, the country.
             */
            contextEn: string | null;
            /** Contextzh */
            contextZh: string | null;
            kind: components["schemas"]["LocationKind"];
            /**
             * Countrycode
             * @description ISO 3166-1 alpha-2; HK for Hong Kong.
             */
            countryCode: string | null;
            /**
             * Placeid
             * @description Set when /places/{placeId} has details.
             */
            placeId: string | null;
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
        /** StreetView */
        StreetView: {
            /** Url */
            url: string;
            /**
             * Kind
             * @description A flat image, an equirectangular 360° image, or a provider's web page.
             * @enum {string}
             */
            kind: "picture" | "panorama" | "page";
            /** Credit */
            credit: string | null;
            /** Capturedat */
            capturedAt: string | null;
            /**
             * Initialyaw
             * @description Degrees clockwise from the centre of a panorama to the place, -180 to 180.
             */
            initialYaw: number;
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
    search_places: {
        parameters: {
            query: {
                lat: number;
                lon: number;
                radiusM?: number;
                category?: components["schemas"]["PlaceCategory"] | null;
                keyword?: string | null;
                limit?: number;
                offset?: number;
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
                    "application/json": components["schemas"]["PlaceSearchResult"];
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
    list_place_clusters: {
        parameters: {
            query: {
                lat: number;
                lon: number;
                radiusM?: number;
                category?: components["schemas"]["PlaceCategory"] | null;
                keyword?: string | null;
                /** @description Default: a quarter of radiusM. */
                cellSizeM?: number | null;
                west?: number;
                south?: number;
                east?: number;
                north?: number;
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
                    "application/json": components["schemas"]["PlaceCluster"][];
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
    get_place: {
        parameters: {
            query?: {
                lat?: number | null;
                lon?: number | null;
            };
            header?: {
                /** @description A random value, such as a UUID, that the installation generates once. */
                "X-Installation-Key"?: string | null;
            };
            path: {
                placeId: string;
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
                    "application/json": components["schemas"]["PlaceDetail"];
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
    put_review: {
        parameters: {
            query?: never;
            header: {
                /** @description A random value, such as a UUID, that the installation generates once. */
                "X-Installation-Key": string;
            };
            path: {
                placeId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReviewInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OwnReview"];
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
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_review: {
        parameters: {
            query?: never;
            header: {
                /** @description A random value, such as a UUID, that the installation generates once. */
                "X-Installation-Key": string;
            };
            path: {
                placeId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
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
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    report_review: {
        parameters: {
            query?: never;
            header: {
                /** @description A random value, such as a UUID, that the installation generates once. */
                "X-Installation-Key": string;
            };
            path: {
                reviewId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ReportInput"] | null;
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    geocode_text: {
        parameters: {
            query: {
                lat?: number | null;
                lon?: number | null;
                q: string;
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
                    "application/json": components["schemas"]["SearchCentre"][];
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
                /** @description lat,lon */
                from: string;
                /** @description lat,lon */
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
                    "application/json": components["schemas"]["HealthStatus"];
                };
            };
        };
    };
    get_readiness: {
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
                    "application/json": components["schemas"]["HealthStatus"];
                };
            };
            /** @description Service Unavailable */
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
