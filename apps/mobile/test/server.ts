import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { api } from '@/services/api';
import { anonymous } from '@/services/http';

export type Request = InternalAxiosRequestConfig;
type Handler = (request: Request) => unknown;

class Refusal {
  constructor(readonly body: { status: number; code: string; detail: string }) {}
}

/** Return it from a handler to answer with a problem document. */
export const refusal = (status: number, code: string, rest: object = {}) =>
  new Refusal({ status, code, detail: code, ...rest });

/** Return it from a handler to lose the connection. */
export const NO_ANSWER = Symbol('no answer');

/** Answers the app's requests in place of the network. Routes look like `'GET /manifest'`; others answer 404. */
export function stubServer(routes: Record<string, Handler> = {}) {
  const server = { routes, offline: false, requests: [] as (Request & { route: string })[] };

  const adapter: AxiosAdapter = async (config) => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    server.requests.push({ ...config, route });
    const handler = routes[route] ?? (() => (route === 'GET /health' ? {} : refusal(404, 'not_found')));
    const answer = server.offline ? NO_ANSWER : await handler(config);
    if (answer === NO_ANSWER) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = { status: 200, statusText: '', headers: {}, config, data: answer };
    if (!(answer instanceof Refusal)) return response;
    const { body } = answer;
    throw new AxiosError(body.detail, undefined, config, undefined, { ...response, status: body.status, data: body });
  };

  api.defaults.adapter = adapter;
  anonymous.defaults.adapter = adapter;
  return server;
}
