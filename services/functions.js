import { create as createAxios } from 'axios';
import { ServiceError } from './serviceError';

const DEFAULT_TIMEOUT_MS = 20000;

/** The axios error is not kept as the cause, because it holds the ID token and the request data. */
function convertAxiosError({ code, response }) {
  if (!response) return new ServiceError(code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
  const { reason = response.status === 401 ? 'signedOut' : 'unknown', ...details } =
    response.data?.error?.details ?? {};
  return new ServiceError(reason, { details });
}

/**
 * Creates the client of the callable functions at `baseUrl`. Its methods take `(name, data, options)`, where `options`
 * are those of axios, such as `timeout`. They return the function's result or throw a `ServiceError`.
 */
export function createFunctionsClient({ baseUrl, getIdToken }) {
  const http = createAxios({
    baseURL: baseUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  /** Sends no token, because a callable refuses an invalid one even when it needs none. */
  async function callPublic(name, data = {}, options = {}) {
    const response = await http.post(`/api-${name}`, { data }, options).catch((error) => {
      throw convertAxiosError(error);
    });
    // A captive portal answers with status 200 and its own page.
    if (response.data?.result === undefined) throw new ServiceError('unreachable');
    return response.data.result;
  }

  async function call(name, data, options) {
    return callPublic(name, data, { ...options, headers: { Authorization: `Bearer ${await getIdToken()}` } });
  }

  return { call, callPublic };
}
