import { readFailure } from '@roq/client';
import { routes } from '@roq/domain';
import {
  isCancel,
  type AxiosError,
  type AxiosInstance,
  type InternalAxiosRequestConfig,
} from 'axios';
import { toast } from '@/lib/toast';
import { useConnection } from '@/state/connection';
import { endSession, useSession } from '@/state/session';
import { refreshMe } from './queryClient';
import { recheckIfOnline, recheckIfOffline } from './reachability';

const SLOW_AFTER = 1_000;

const settlers = new WeakMap<object, () => void>();

function isHealthCheck(config: InternalAxiosRequestConfig | undefined): boolean {
  return config?.url === routes.system.health.path;
}

function countSlow(by: number): void {
  useConnection.setState(({ slowRequests }) => ({ slowRequests: slowRequests + by }));
}

function timeRequest(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  if (isHealthCheck(config)) return config;
  const timer = setTimeout(() => {
    countSlow(1);
    settlers.set(config, () => countSlow(-1));
  }, SLOW_AFTER);
  settlers.set(config, () => clearTimeout(timer));
  return config;
}

function actOnFailure(error: AxiosError): void {
  const { code } = readFailure(error);
  if (code === 'unreachable' || code === 'database_unavailable') recheckIfOnline();
  // A late refusal of an earlier session's token must not end the current one.
  if (error.config?.headers.Authorization !== `Bearer ${useSession.getState().token}`) return;
  if (code === 'no_store' || code === 'forbidden') void refreshMe();
  if (code === 'unauthorized') {
    endSession();
    toast.info('You have been signed out', { detail: 'Sign in again to carry on.' });
  }
}

/** What any answer says about the server and the session: slow, out of reach, or signed out. */
export function watchResponses(http: AxiosInstance): void {
  http.interceptors.request.use(timeRequest);
  http.interceptors.response.use(
    (response) => {
      settlers.get(response.config)?.();
      if (!isHealthCheck(response.config)) recheckIfOffline();
      return response;
    },
    (error: AxiosError) => {
      if (error.config) settlers.get(error.config)?.();
      const cancelled: boolean = isCancel(error);
      if (!cancelled && !isHealthCheck(error.config)) actOnFailure(error);
      throw error;
    },
  );
}
