import { z } from 'zod';

import type { Network } from '../services/types';
import { ApiError } from './ApiError';
import type { ApiFailure } from './generated';

const REQUEST_TIMEOUT_MS = 20_000;
const TRANSFER_TIMEOUT_MS = 120_000;

/** The last argument of every generated API function. */
export interface ApiConnection {
  baseUrl: string;
  network: Pick<Network, 'fetch'>;
  getToken(): string | null;
  /** Called after each request, with null on success. */
  onOutcome(error: ApiError | null, token: string | null): void;
}

interface RequestConfig {
  url: string;
  method: string;
  params?: Record<string, string | number | undefined>;
  headers?: Record<string, string>;
  data?: unknown;
  responseType?: 'blob';
}

const failureSchema = z.object({ code: z.string(), message: z.string() });

function buildUrl(baseUrl: string, { url, params = {} }: RequestConfig): string {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(params)) {
    if (value !== undefined) query.set(name, String(value));
  }
  const queryText = query.toString();
  return queryText ? `${baseUrl}${url}?${queryText}` : `${baseUrl}${url}`;
}

function buildInit({ method, data }: RequestConfig, token: string | null): RequestInit {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  // fetch sets a form's Content-Type itself, with the boundary.
  if (data === undefined || data instanceof FormData) return { method, headers, body: data };
  return {
    method,
    headers: { ...headers, 'Content-Type': 'application/json' },
    body: JSON.stringify(data),
  };
}

async function readResponse(response: Response): Promise<unknown> {
  const contentType = response.headers.get('Content-Type') ?? '';
  if (contentType.startsWith('application/json')) {
    const body: unknown = await response.json();
    if (response.ok) return body;
    failureSchema.parse(body);
    const failure = body as ApiFailure;
    throw new ApiError(failure.code, failure.message, failure);
  }
  if (response.status === 202 || response.status === 204) return undefined;
  // React Native cannot build a Blob from bytes, so a download resolves to a Uint8Array.
  if (response.ok && contentType.startsWith('image/')) {
    return new Uint8Array(await response.arrayBuffer());
  }
  throw new Error(`unexpected status ${response.status} with Content-Type "${contentType}"`);
}

/** On Android, expo/fetch never settles the read of an interrupted body, even after an abort. */
function readResponseUntilAborted(response: Response, signal: AbortSignal): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const rejectRead = () => reject(new Error('timeout while reading the response body'));
    if (signal.aborted) return rejectRead();
    signal.addEventListener('abort', rejectRead);
    readResponse(response).then(resolve, reject);
  });
}

export async function sendRequest<T>(
  config: RequestConfig,
  connection?: ApiConnection,
): Promise<T extends Blob ? Uint8Array : T> {
  if (!connection) throw new Error(`${config.method} ${config.url} has no connection argument`);
  const token = connection.getToken();
  const isTransfer = config.data instanceof FormData || config.responseType === 'blob';
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(),
    isTransfer ? TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
  );
  try {
    const response = await connection.network.fetch(buildUrl(connection.baseUrl, config), {
      ...buildInit(config, token),
      signal: controller.signal,
    });
    const body = await readResponseUntilAborted(response, controller.signal);
    connection.onOutcome(null, token);
    return body as T extends Blob ? Uint8Array : T;
  } catch (cause) {
    // A network failure, a timeout and a captive portal's page all mean "not reached".
    const error = cause instanceof ApiError ? cause : new ApiError('offline', String(cause));
    connection.onOutcome(error, token);
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
