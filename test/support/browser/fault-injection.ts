import { ERROR_STATUS, type ErrorCode } from '@anouta/core';
import type { Route } from 'playwright-core';

export type Fault = ErrorCode | 'network_error' | 'proxy_error' | 'no_response';

export function injectFault(route: Route, fault: Fault) {
  if (fault === 'no_response') return;
  if (fault === 'network_error') return route.abort();
  if (fault === 'proxy_error')
    return route.fulfill({ status: 502, body: 'Error 502: Bad Gateway' });
  const status = ERROR_STATUS[fault];
  return route.fulfill({ status, json: { code: fault, message: `Error ${status}` } });
}
