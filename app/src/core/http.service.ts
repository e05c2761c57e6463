import axios, { type AxiosRequestConfig } from 'axios';
import { API_URL } from '../config/environment';
import { ApiError } from './api-error.util';

export const TIMEOUT_MS = 20_000;

const client = axios.create({ baseURL: API_URL, validateStatus: null });

/** Any HTTP exchange; throws only when no answer comes. */
export async function exchange(request: AxiosRequestConfig) {
  // Android reports axios's own timeout as a network error, which would be retried.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
  try {
    return await client.request<unknown>({
      ...request,
      signal: deadline.signal,
    });
  } catch {
    throw new ApiError(deadline.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
  }
}
