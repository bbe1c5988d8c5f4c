import axios, { AxiosError, CanceledError, type InternalAxiosRequestConfig } from 'axios';

interface Exchange {
  config: InternalAxiosRequestConfig;
  resolve(response: unknown): void;
  reject(error: unknown): void;
}

export type FaultyNetwork = ReturnType<typeof createFaultyNetwork>;

/** Removes an element. `index` wraps around, so that any number selects one. */
export function takeElement<Element>(elements: Element[], index: number): Element | undefined {
  return elements.splice(index % elements.length, 1)[0];
}

/** An axios adapter that holds each request and response until the test decides its outcome. */
export function createFaultyNetwork() {
  const sendOverHttp = axios.getAdapter('http');
  const requests: Exchange[] = [];
  const responses: { exchange: Exchange; settle(): void }[] = [];

  function failExchange(exchange?: Exchange) {
    exchange?.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
  }

  return {
    adapter: (config: InternalAxiosRequestConfig) =>
      new Promise((resolve, reject) => {
        // An aborted request stays in the network, and can still reach the server.
        if (config.signal) config.signal.onabort = () => reject(new CanceledError());
        requests.push({ config: { ...config, signal: undefined, proxy: false }, resolve, reject });
      }),
    isIdle: () => requests.length + responses.length === 0,

    async deliverRequest(index: number) {
      const exchange = takeElement(requests, index);
      if (!exchange) return;
      const settle = await sendOverHttp(exchange.config).then(
        (response) => () => exchange.resolve(response),
        (error) => () => exchange.reject(error),
      );
      responses.push({ exchange, settle });
    },
    dropRequest: (index: number) => failExchange(takeElement(requests, index)),
    /** The sender sees a failure, but the request can still arrive after later ones. */
    delayRequest: (index: number) => failExchange(requests[index % requests.length]),
    duplicateRequest(index: number) {
      if (requests.length > 0) requests.push(requests[index % requests.length]);
    },
    deliverResponse: (index: number) => takeElement(responses, index)?.settle(),
    dropResponse: (index: number) => failExchange(takeElement(responses, index)?.exchange),
  };
}
