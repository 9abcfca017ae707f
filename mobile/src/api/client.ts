import { create, isAxiosError, type AxiosInstance } from 'axios';

export const REQUEST_TIMEOUT_MS = 8000;

export function createBackendClient(apiUrl: string): AxiosInstance {
  return create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Repeats the key of an array parameter (`stopId=1&stopId=2`), as FastAPI expects.
    paramsSerializer: { indexes: null },
    // Rejects a body that is not JSON, such as the login page of a captive portal.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
}

/** The status of a 4xx reply. Undefined for other failures, which the app treats as no connection. */
export function getRefusalStatus(error: unknown): number | undefined {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  return status !== undefined && status >= 400 && status < 500 ? status : undefined;
}
