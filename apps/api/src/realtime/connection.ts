import type { ServerFrame } from '@dos/core/api/socket';
import type { WebSocket } from '@fastify/websocket';

export const HEARTBEAT_MS = 30_000;
const MAX_UNSENT_BYTES = 1024 * 1024;
const MAX_UNANSWERED_FRAMES = 16;
/** Time for a dismissed peer to read why, before the connection is reset. */
const PARTING_MS = 1000;

interface Reader {
  /** Called for one frame at a time, so that messages keep their order. It must not reject. */
  onFrame: (bytes: Buffer) => Promise<void>;
  /** The protocol's own pings and pongs. */
  onControlFrame: () => void;
}

/** A socket that is dropped when its peer stops answering or reading. The app then catches up. */
export class Connection {
  private isDismissed = false;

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

  /** Reads no faster than frames are answered, so a backlog stays with its sender. */
  read({ onFrame, onControlFrame }: Reader): void {
    const { socket } = this;
    let lastFrame = Promise.resolve();
    let unanswered = 0;
    socket.on('message', (bytes: Buffer) => {
      if (this.isDismissed) return socket.pause();
      if (++unanswered === MAX_UNANSWERED_FRAMES) socket.pause();
      lastFrame = lastFrame.then(async () => {
        if (!this.isDismissed) await onFrame(bytes);
        if (--unanswered === 0 && !this.isDismissed && socket.isPaused) socket.resume();
      });
    });
    socket.on('pong', () => (this.isDismissed ? socket.pause() : onControlFrame()));
    socket.on('ping', (payload) => {
      if (this.isDismissed) return socket.pause();
      socket.pong(payload);
      onControlFrame();
    });
  }

  send(frame: ServerFrame): void {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    else if (this.isOpen) this.socket.send(JSON.stringify(frame));
  }

  /** Answers nothing more and, after `waitMs`, closes it whether or not the peer agrees. */
  dismiss(code: number, waitMs = 0): void {
    if (this.isDismissed) return;
    this.isDismissed = true;
    const close = (): void => {
      this.socket.close(code);
      setTimeout(() => this.socket.terminate(), PARTING_MS).unref();
    };
    if (waitMs > 0) setTimeout(close, waitMs).unref();
    else close();
  }
}
