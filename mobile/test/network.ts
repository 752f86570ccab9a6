import type { Network } from '@/lib/services/types';

export interface TestRequest {
  method: string;
  path: string;
  /** The method and path, as in "PUT /entries/<id>". */
  route: string;
  body: RequestInit['body'];
}

/** Answers a request in the server's place. `forward` sends it to the real server. */
export type Fault = (request: TestRequest, forward: () => Promise<Response>) => Promise<Response>;

interface FaultRule {
  routePrefix: string;
  fault: Fault;
  remainingCount: number;
}

export const loseRequest: Fault = () => Promise.reject(new TypeError('the request was lost'));

export const loseReply: Fault = async (_request, forward) => {
  await forward();
  throw new TypeError('the reply was lost');
};

export const showCaptivePortal: Fault = async () =>
  new Response('<html>Accept the terms</html>', { headers: { 'Content-Type': 'text/html' } });

export function answerJson(status: number, body: unknown): Fault {
  return async () =>
    new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json' } });
}

/** Runs `action` after the server has handled the request and before the phone has the reply. */
export function runBeforeReply(action: () => unknown): Fault {
  return async (_request, forward) => {
    const response = await forward();
    await action();
    return response;
  };
}

/** Holds a request back until `release` is called. `started` resolves when the phone has sent it. */
export function createDelay() {
  let release = () => {};
  let markStarted = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  const started = new Promise<void>((resolve) => (markStarted = resolve));
  const fault: Fault = async (_request, forward) => {
    markStarted();
    await released;
    return forward();
  };
  return { fault, started, release };
}

export class TestNetwork implements Network {
  /** Every request made while connected, oldest first. */
  readonly requests: TestRequest[] = [];
  private rules: FaultRule[] = [];
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  constructor(private isConnected: boolean) {}

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }

  /** Applies `fault` to the next `requestCount` requests whose route starts with `routePrefix`. */
  injectFault(routePrefix: string, fault: Fault, requestCount = 1): void {
    this.rules.push({ routePrefix, fault, remainingCount: requestCount });
  }

  clearFaults(): void {
    this.rules = [];
  }

  listRequests(routePrefix: string): TestRequest[] {
    return this.requests.filter(({ route }) => route.startsWith(routePrefix));
  }

  onConnectionChange(listener: (isConnected: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => void this.listeners.delete(listener);
  }

  async fetch(url: string, init: RequestInit): Promise<Response> {
    if (!this.isConnected) throw new TypeError('the network is disconnected');
    const method = init.method ?? 'GET';
    const path = new URL(url).pathname;
    const request = { method, path, route: `${method} ${path}`, body: init.body };
    this.requests.push(request);
    const rule = this.rules.find(
      ({ routePrefix, remainingCount }) =>
        remainingCount > 0 && request.route.startsWith(routePrefix),
    );
    if (rule) rule.remainingCount -= 1;
    const forward = () => fetch(url, init);
    const response = await (rule ? rule.fault(request, forward) : forward());
    // Node's own parser returns objects from outside Jest's realm, which fail deep equality.
    return Object.assign(response, { json: async () => JSON.parse(await response.text()) });
  }
}
