import type { Fault } from '../network';
import type { Random } from './random';

const LOSS_PERCENT = 12;
const LATE_ARRIVAL_PERCENT = 50;

interface Exchange {
  forward(): Promise<Response>;
  resolve(response: Response): void;
  reject(error: Error): void;
  /** Set once the server has handled the request. */
  reply?: Response;
  hasTimedOut?: boolean;
}

/** Holds every request and reply, so that the seed alone decides their order and their losses. */
export class Transport {
  private exchanges: Exchange[] = [];

  constructor(private readonly random: Random) {}

  readonly holdRequest: Fault = (_request, forward) =>
    new Promise((resolve, reject) => this.exchanges.push({ forward, resolve, reject }));

  /** Delivers or loses one request or one reply. */
  async advanceExchange(): Promise<void> {
    const exchange = this.random.pickItem(this.exchanges);
    if (!exchange) return;
    if (this.random.pickBoolean(LOSS_PERCENT)) {
      exchange.reject(new TypeError('the request or its reply was lost'));
      // A request that timed out on the phone can still reach the server later.
      exchange.hasTimedOut = true;
      if (exchange.reply || !this.random.pickBoolean(LATE_ARRIVAL_PERCENT)) this.remove(exchange);
    } else if (exchange.reply) {
      exchange.resolve(exchange.reply);
      this.remove(exchange);
    } else {
      const response = await exchange.forward();
      exchange.reply = new Response(await response.text(), response);
      if (exchange.hasTimedOut) this.remove(exchange);
    }
  }

  loseAllExchanges(): void {
    for (const { reject } of this.exchanges.splice(0)) reject(new TypeError('the server stopped'));
  }

  private remove(exchange: Exchange): void {
    this.exchanges = this.exchanges.filter((other) => other !== exchange);
  }
}
