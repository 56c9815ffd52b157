import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import type { ErrorBody } from '../domain/errors';
import { ApiError } from './apiError';
import type { components, paths } from './apiTypes';

export type ApiSchemas = components['schemas'];

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type Json<Content> = { content: { 'application/json': Content } };

type PathWith<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends undefined ? never : Path;
}[keyof paths];

type RequestOptions<Operation> = Pick<AxiosRequestConfig, 'timeout' | 'onUploadProgress'> &
  (Operation extends { parameters: infer Parameters }
    ? Pick<Parameters, keyof Parameters & ('path' | 'query')>
    : never) &
  (Operation extends { requestBody: infer Body }
    ? { body: Body extends Json<infer Content> ? Content : FormData }
    : { body?: never });

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? Responses[keyof Responses & (200 | 201 | 202 | 204)] extends Json<infer Content>
    ? Content
    : void
  : never;

type SendRequest<M extends Method> = <Path extends PathWith<M>>(
  path: Path,
  options: RequestOptions<paths[Path][M]>,
) => Promise<ResponseBody<paths[Path][M]>>;

/** One function per HTTP method, typed by `server/openapi.json`. Each rejects with an `ApiError`. */
export type ApiClient = { [M in Method]: SendRequest<M> } & {
  /** A GET whose response is a file. */
  download<Path extends PathWith<'get'>>(
    path: Path,
    options: RequestOptions<paths[Path]['get']>,
  ): Promise<ArrayBuffer>;
  /** A POST whose response is a file. */
  downloadByPost<Path extends PathWith<'post'>>(
    path: Path,
    options: RequestOptions<paths[Path]['post']>,
  ): Promise<ArrayBuffer>;
};

export const requestTimeoutMs = 15_000;

/** These 401 codes refuse something that was typed, and do not end the session. */
const credentialErrorCodes = ['wrong_credentials', 'wrong_code', 'challenge_expired'];

interface ApiClientOptions {
  baseUrl: string;
  token: string | null;
  /** Aborts every request of this client. */
  signal: AbortSignal;
  onSessionEnded(error: ApiError): void;
}

interface UntypedOptions extends AxiosRequestConfig {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

function parseJsonBytes(bytes: ArrayBuffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}

function toApiError({ response }: AxiosError): ApiError {
  const isDownload = response?.config.responseType === 'arraybuffer';
  const body = (isDownload ? parseJsonBytes(response.data as ArrayBuffer) : response?.data) as
    ErrorBody | undefined;
  return new ApiError(response?.status ?? null, body?.code ? body : null);
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, token, signal, onSessionEnded } = options;
  const http = axios.create({
    baseURL: baseUrl,
    timeout: requestTimeoutMs,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    signal,
  });

  function createSender(method: Method, responseType?: 'arraybuffer'): unknown {
    return async (template: string, { path = {}, query, body, ...config }: UntypedOptions) => {
      const url = template.replace(/\{(\w+)\}/g, (_match, name) =>
        encodeURIComponent(path[name] ?? ''),
      );
      try {
        return (
          await http.request({ ...config, method, responseType, url, params: query, data: body })
        ).data;
      } catch (cause) {
        const error = toApiError(cause as AxiosError);
        if (
          token &&
          error.status === 401 &&
          !credentialErrorCodes.includes(error.body?.code ?? '')
        ) {
          onSessionEnded(error);
        }
        throw error;
      }
    };
  }

  return {
    get: createSender('get'),
    post: createSender('post'),
    put: createSender('put'),
    patch: createSender('patch'),
    delete: createSender('delete'),
    download: createSender('get', 'arraybuffer'),
    downloadByPost: createSender('post', 'arraybuffer'),
  } as ApiClient;
}
