import {
  create as createAxiosInstance,
  isAxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

import type { RequestFailure } from '../domain/purchase/purchaseState';
import {
  packCatalogSchema,
  purchaseReplySchema,
  type PackCatalog,
  type PackMetadata,
  type PurchaseReply,
} from '../schemas/api';
import type * as z from '../schemas/zod';

export class BackendError extends Error {
  /**
   * `network`: no complete response before the timeout. `refused`: the backend's own 403.
   * `notFound`: 404. `paymentPending`: its own 409. `rateLimited`: 429. `server`: any other error
   * status, or a malformed reply.
   */
  readonly reason: RequestFailure | 'notFound' | 'paymentPending';

  constructor(reason: BackendError['reason'], message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}

export function isBackendError(error: unknown, reason: BackendError['reason']): boolean {
  return error instanceof BackendError && error.reason === reason;
}

/** Returns the reason that the user is told. */
export function getRequestFailure(error: unknown): RequestFailure {
  if (!(error instanceof BackendError)) return 'server';
  return error.reason === 'notFound' || error.reason === 'paymentPending' ? 'server' : error.reason;
}

interface ByteRange {
  offset: number;
  byteCount: number;
}

type PackRangeReply =
  /** 206: between 1 and `byteCount` bytes, starting at `offset`. */
  | { kind: 'partial'; bytes: Uint8Array }
  /** 200: the server ignored the Range header and sent the whole file. */
  | { kind: 'complete'; bytes: Uint8Array }
  /** 416: the server's file ends before `offset`. */
  | { kind: 'unsatisfiable' };

/** Every method rejects with a `BackendError`. */
export interface BackendClient {
  getPackCatalog(): Promise<PackCatalog>;
  verifyPurchase(orderId: string | null, token: string): Promise<PurchaseReply>;
  restorePurchase(orderId: string, restoreCode: string): Promise<PurchaseReply>;
  /** Requests a part of the full pack. `credential` is the purchase token or the restore code. */
  getPackRange(
    metadata: PackMetadata,
    credential: string,
    range: ByteRange,
  ): Promise<PackRangeReply>;
}

function getStatusReason({ status, headers }: AxiosResponse): BackendError['reason'] {
  // A proxy or a captive portal uses the same statuses, but sends no JSON.
  const isFromBackend = String(headers['content-type']).startsWith('application/json');
  if (status === 403 && isFromBackend) return 'refused';
  if (status === 409 && isFromBackend) return 'paymentPending';
  if (status === 404) return 'notFound';
  return status === 429 ? 'rateLimited' : 'server';
}

function createRequestError(path: string, error: unknown): BackendError {
  // Only the text is kept, because the `config` of an axios error holds the credential.
  const options = { cause: String(error) };
  const response = isAxiosError(error) ? error.response : undefined;
  // An error with a success status means that the connection failed during the response body.
  if (!response || response.status < 300) {
    return new BackendError('network', `${path} returned no complete response`, options);
  }
  const message = `${path} returned status ${response.status}`;
  return new BackendError(getStatusReason(response), message, options);
}

export function createBackendClient(baseUrl: string, timeoutMs = 15_000): BackendClient {
  const httpClient = createAxiosInstance({ baseURL: baseUrl, timeout: timeoutMs });

  async function requestJson<Reply>(
    path: string,
    replySchema: z.ZodMiniType<Reply>,
    config?: AxiosRequestConfig,
  ): Promise<Reply> {
    const response = await httpClient<unknown>(path, config).catch((error: unknown) => {
      throw createRequestError(path, error);
    });
    const result = replySchema.safeParse(response.data);
    if (result.success) return result.data;
    throw new BackendError('server', `${path} returned a malformed reply`, { cause: result.error });
  }

  async function getPackRange(
    { version, byteSize }: PackMetadata,
    credential: string,
    { offset, byteCount }: ByteRange,
  ): Promise<PackRangeReply> {
    const path = `/pack/full?version=${version}`;
    const abortController = new AbortController();
    const { status, data } = await httpClient
      .get<ArrayBuffer>(path, {
        headers: {
          Authorization: `Bearer ${credential}`,
          Range: `bytes=${offset}-${offset + byteCount - 1}`,
          // Ranges apply to the encoded body, so compression would shift the offsets.
          'Accept-Encoding': 'identity',
        },
        responseType: 'arraybuffer',
        validateStatus: (responseStatus) => [200, 206, 416].includes(responseStatus),
        signal: abortController.signal,
        // The XMLHttpRequest adapter, which React Native uses, ignores `maxContentLength`.
        onDownloadProgress: ({ loaded }) => {
          if (loaded > byteSize) abortController.abort();
        },
      })
      .catch((error: unknown) => {
        throw abortController.signal.aborted
          ? new BackendError('server', `${path} returned more than ${byteSize} bytes`)
          : createRequestError(path, error);
      });

    if (status === 416) return { kind: 'unsatisfiable' };
    const bytes = new Uint8Array(data);
    if (status === 200 && bytes.length === byteSize) return { kind: 'complete', bytes };
    if (status === 206 && bytes.length > 0 && bytes.length <= byteCount) {
      return { kind: 'partial', bytes };
    }
    throw new BackendError(
      'server',
      `${path} returned status ${status} with ${bytes.length} bytes`,
    );
  }

  return {
    getPackCatalog: () => requestJson('/pack/free/meta', packCatalogSchema),
    verifyPurchase: (orderId, token) =>
      requestJson('/purchase/verify', purchaseReplySchema, {
        method: 'POST',
        data: { orderId, token },
      }),
    restorePurchase: (orderId, restoreCode) =>
      requestJson('/purchase/restore', purchaseReplySchema, {
        method: 'POST',
        data: { orderId, restoreCode },
      }),
    getPackRange,
  };
}
