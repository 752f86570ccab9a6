import type { PushChannel, PushMessageHandler, PushMessageSource } from '@/lib/services/types';

/** Has no timer and no background task. It emits only when `emitMessages` is called. */
export class FakePushChannel implements PushChannel {
  isRegistered = false;
  private handler?: PushMessageHandler;
  private source?: PushMessageSource;

  async register(): Promise<string> {
    this.isRegistered = true;
    return 'fake-push-token';
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  onMessage(handler: PushMessageHandler): void {
    this.handler = handler;
  }

  setMessageSource(source: PushMessageSource): void {
    this.source = source;
  }

  /** Emits the offers that the server has matched to the user since the last call. */
  async emitMessages(): Promise<void> {
    if (this.source && this.handler) await this.source(this.handler);
  }
}
