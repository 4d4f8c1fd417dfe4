import { SOCKET_PATH, type ClientFrame, type ServerFrame } from '@dos/core/api/socket';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { serverUrl } from '@/lib/api/server-url';

const QUIET_MS = 25_000;
const ANSWER_MS = 10_000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

export type SocketEvent = ServerFrame | { type: 'closed'; code?: number; wasReady: boolean };

/** The app's one connection to /ws. It comes back by itself for as long as it is kept open. */
class ServerSocket {
  isReady = false;
  private token: string | undefined;
  private socket: WebSocket | undefined;
  private failures = 0;
  /** Only one thing is ever awaited: an answer, the next ping or the next attempt. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Set<(event: SocketEvent) => void>();

  /** Returns the function that closes it for good. */
  keepOpen(token: string): () => void {
    this.token = token;
    this.failures = 0;
    const subscriptions = [
      onlineManager.subscribe((isOnline) => (isOnline ? this.check() : this.drop())),
      focusManager.subscribe((isFocused) => isFocused && this.check()),
    ];
    this.check();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.token = undefined;
      this.drop();
    };
  }

  subscribe(listener: (event: SocketEvent) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Does nothing while the socket is down. */
  send(frame: ClientFrame): void {
    if (this.isReady) this.socket?.send(JSON.stringify(frame));
  }

  /** Connects without waiting for the next attempt, or proves that the connection still works. */
  check(): void {
    if (!this.socket) return this.connect();
    if (!this.isReady) return;
    this.send({ type: 'ping' });
    this.after(ANSWER_MS, () => this.drop());
  }

  private connect(): void {
    const { token } = this;
    if (!token || !onlineManager.isOnline()) return;
    const socket = new WebSocket(serverUrl(SOCKET_PATH).replace(/^http/, 'ws'));
    this.socket = socket;
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token }));
    socket.onmessage = ({ data }) => this.receive(JSON.parse(data as string) as ServerFrame);
    socket.onclose = ({ code }) => this.drop(code);
    this.after(ANSWER_MS, () => this.drop());
  }

  private receive(frame: ServerFrame): void {
    if (frame.type === 'ready') {
      this.isReady = true;
      this.failures = 0;
    }
    if (this.isReady) this.after(QUIET_MS, () => this.check());
    this.emit(frame);
  }

  private drop(code?: number): void {
    const { socket, isReady: wasReady } = this;
    this.socket = undefined;
    this.isReady = false;
    clearTimeout(this.timer);
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    if (this.token) {
      // Spread out, so that a server that restarts is not met by everyone at once.
      const longest = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS);
      this.after(longest * (0.5 + Math.random() / 2), () => this.check());
    }
    this.emit({ type: 'closed', code, wasReady });
  }

  private after(ms: number, act: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(act, ms);
  }

  private emit(event: SocketEvent): void {
    for (const listener of [...this.listeners]) listener(event);
  }
}

export const serverSocket = new ServerSocket();
