/** Keeps a socket to the server open, and refetches what its events name. */
import type { QueryClient } from '@tanstack/react-query';

import type { Dependencies } from '../context/DependenciesContext';
import type { Socket } from '../services/devices/network';
import { invalidateTopic } from '../services/queries';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 15_000;
/** The server sends a heartbeat every 20 s. */
const SILENCE_TIMEOUT_MS = 45_000;

type ServerMessage = { type: 'ready' | 'heartbeat' } | { type: 'change'; topic: string };

export class LiveUpdates {
  private socket: Socket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private reconnectDelay = MIN_RECONNECT_DELAY_MS;
  private isStopped = false;
  private readonly refetchingTopics = new Set<string>();
  private readonly staleTopics = new Set<string>();

  constructor(
    private readonly dependencies: Pick<Dependencies, 'apiUrl' | 'openSocket' | 'tokens'>,
    private readonly queryClient: QueryClient,
  ) {}

  async connect(): Promise<void> {
    const { apiUrl, openSocket, tokens } = this.dependencies;
    const accessToken = await tokens.getAccessToken().catch(() => null);
    if (this.isStopped) return;
    if (accessToken === null) return this.scheduleReconnect();

    const socket: Socket = openSocket(`${apiUrl.replace(/^http/, 'ws')}/live`, {
      onOpen: () => socket.send(JSON.stringify({ accessToken })),
      onMessage: text => this.socket === socket && this.handleMessage(text),
      onClose: () => this.socket === socket && this.scheduleReconnect(),
    });
    this.socket = socket;
    this.restartSilenceTimer();
  }

  stop(): void {
    this.isStopped = true;
    this.closeSocket();
  }

  private handleMessage(text: string): void {
    const message = JSON.parse(text) as ServerMessage;
    this.restartSilenceTimer();
    if (message.type === 'change') void this.refetchTopic(message.topic);
    if (message.type === 'ready') {
      this.reconnectDelay = MIN_RECONNECT_DELAY_MS;
      // Events may have been missed while there was no socket.
      void this.repeatInitialFetches(this.queryClient.invalidateQueries());
    }
  }

  /** Events that arrive during a refetch cause one more, so a rush cannot keep cancelling it. */
  private async refetchTopic(topic: string): Promise<void> {
    this.staleTopics.add(topic);
    if (this.refetchingTopics.has(topic)) return;
    this.refetchingTopics.add(topic);
    while (this.staleTopics.delete(topic)) {
      await this.repeatInitialFetches(invalidateTopic(this.queryClient, topic));
    }
    this.refetchingTopics.delete(topic);
  }

  /** `invalidation` does not restart a query's initial fetch, which can predate the change. */
  private async repeatInitialFetches(invalidation: Promise<void>): Promise<void> {
    const queries = this.queryClient.getQueryCache().findAll({
      fetchStatus: 'fetching',
      predicate: ({ state }) => state.isInvalidated && state.data === undefined,
    });
    await invalidation;
    await this.queryClient.invalidateQueries({ predicate: query => queries.includes(query) });
  }

  private restartSilenceTimer(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleReconnect(), SILENCE_TIMEOUT_MS);
  }

  private scheduleReconnect(): void {
    this.closeSocket();
    // Fetching the member tells why: it renews an expired token, signs a deactivated member out,
    // or finds the server unreachable.
    void this.refetchTopic('members');
    this.timer = setTimeout(() => void this.connect(), this.reconnectDelay);
    this.reconnectDelay = Math.min(this.reconnectDelay * 2, MAX_RECONNECT_DELAY_MS);
  }

  private closeSocket(): void {
    const { socket } = this;
    clearTimeout(this.timer);
    this.socket = null;
    socket?.close();
  }
}
