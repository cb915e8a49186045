import { routes, type InputOf, type ResponseOf, type Route, type Routes } from '@roq/domain';
import axios, { isAxiosError, isCancel, type AxiosInstance } from 'axios';
import { readFailure } from './errors';

const TIMEOUT = 10_000;
const TRANSFER_TIMEOUT = 60_000;

interface ClientOptions {
  /** Both are read for each request, since a device can change server or sign in again. */
  baseUrl: () => string;
  token: () => string | null;
}

interface CallOptions {
  idempotencyKey?: string;
  signal?: AbortSignal;
  timeout?: number;
}

/** A query or body with no required field can be left out. */
type Lenient<Input> = { [P in keyof Input as object extends Input[P] ? never : P]: Input[P] } & {
  [P in keyof Input]?: Input[P];
};

export type RequestOf<R extends Route> = Lenient<InputOf<R>> &
  CallOptions &
  (R extends { upload: true } ? { body: FormData } : unknown);

type Call<R> = R extends Route
  ? object extends RequestOf<R>
    ? (request?: RequestOf<R>) => Promise<ResponseOf<R>>
    : (request: RequestOf<R>) => Promise<ResponseOf<R>>
  : never;

/** A method for each route: `api.orders.transition({ params: { id }, body })`. */
export type Api = {
  [Area in keyof Routes]: { [Name in keyof Routes[Area]]: Call<Routes[Area][Name]> };
} & { http: AxiosInstance };

type AnyRequest = CallOptions & { params?: Record<string, string>; query?: object; body?: unknown };

export function createApi({ baseUrl, token }: ClientOptions): Api {
  const http = axios.create();
  http.interceptors.request.use((config) => {
    const bearer = token();
    if (bearer) config.headers.Authorization = `Bearer ${bearer}`;
    config.baseURL = baseUrl();
    return config;
  });
  const areas = Object.entries(routes).map(([area, areaRoutes]) => {
    const calls = Object.entries<Route>(areaRoutes).map(([name, route]) => [
      name,
      (request: AnyRequest = {}) => send(http, route, request),
    ]);
    return [area, Object.fromEntries(calls)];
  });
  return { ...Object.fromEntries(areas), http };
}

async function send(http: AxiosInstance, route: Route, request: AnyRequest): Promise<unknown> {
  const { params = {}, query, body, idempotencyKey, signal, timeout } = request;
  try {
    const response = await http.request({
      method: route.method,
      url: route.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name] ?? '')),
      params: query,
      data: body ?? (route.method === 'GET' ? undefined : {}),
      headers: { 'Idempotency-Key': idempotencyKey },
      timeout: timeout ?? (route.upload || route.produces ? TRANSFER_TIMEOUT : TIMEOUT),
      signal,
    });
    return response.data;
  } catch (error) {
    const failed: boolean = !isCancel(error);
    throw failed && isAxiosError(error) ? readFailure(error) : error;
  }
}
