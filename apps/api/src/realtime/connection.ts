import type { ServerFrame } from '@dos/core/api/socket';
import type { WebSocket } from '@fastify/websocket';

export const HEARTBEAT_MS = 30_000;
const MAX_UNSENT_BYTES = 1024 * 1024;

/** A socket that is dropped when its peer stops answering or reading. The app then catches up. */
export class Connection {
  constructor(readonly socket: WebSocket) {
    let hasAnswered = true;
    const heartbeat = setInterval(() => {
      if (!hasAnswered) return socket.terminate();
      hasAnswered = false;
      socket.ping();
    }, HEARTBEAT_MS);
    socket.on('pong', () => (hasAnswered = true));
    socket.once('close', () => clearInterval(heartbeat));
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  send(frame: ServerFrame): void {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    else if (this.isOpen) this.socket.send(JSON.stringify(frame));
  }
}
