/** The part of a WebSocket that the app uses. It stays in the connecting state until `open`. */
export class FakeWebSocket {
  onopen: (() => void) | null = null;
  onmessage: (() => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly sentMessages: string[] = [];
  isClosed = false;

  constructor(readonly url: string) {}

  open(): void {
    this.onopen?.();
  }

  receiveMessage(): void {
    if (!this.isClosed) {
      this.onmessage?.();
    }
  }

  send(message: string): void {
    this.sentMessages.push(message);
  }

  close(code = 1000): void {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}
