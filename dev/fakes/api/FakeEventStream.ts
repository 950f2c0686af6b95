/** Server-sent events to every client that is connected to one route. */
export class FakeEventStream {
  private readonly controllers = new Set<ReadableStreamDefaultController<Uint8Array>>();

  get connectionCount(): number {
    return this.controllers.size;
  }

  createResponse(signal: AbortSignal): Response {
    const body = new ReadableStream<Uint8Array>({
      start: (controller) => {
        this.controllers.add(controller);
        signal.addEventListener('abort', () => {
          if (this.controllers.delete(controller)) controller.error(signal.reason);
        });
      },
    });
    return new Response(body);
  }

  sendEvent(data: unknown, eventName = 'message'): void {
    const chunk = new TextEncoder().encode(
      `event: ${eventName}\ndata: ${JSON.stringify(data)}\n\n`,
    );
    this.controllers.forEach((controller) => controller.enqueue(chunk));
  }

  closeConnections(): void {
    this.controllers.forEach((controller) => controller.close());
    this.controllers.clear();
  }
}
