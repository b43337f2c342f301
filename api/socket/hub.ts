import type { WebSocket } from 'ws';
import { SOCKET_CLOSE_SIGNED_OUT, SOCKET_HEARTBEAT_MS } from '../../domain/socket';
import { validAmong } from '../auth/sessions';
import { ApiError } from '../http/errors';
import type { Notice, NoticeListener } from '../notices';
import type { Chore } from '../repeat';
import { AccountFeeds } from './accountFeeds';
import { CLOSE_GOING_AWAY, CLOSE_OVER_LIMIT, Peer, type Identity } from './peer';
import type { SocketServices } from './services';
import { Subscriptions } from './subscriptions';

/** The sockets of this copy of the API. */
export class SocketHub implements NoticeListener {
  private readonly peers = new Set<Peer>();
  private readonly feeds: AccountFeeds;

  constructor(private readonly services: SocketServices) {
    this.feeds = new AccountFeeds(services);
  }

  accept(socket: WebSocket, identity: Identity): void {
    const { settings, metrics } = this.services;
    const peer = new Peer(socket, identity);
    if (this.peersOf(identity.userId).length >= settings.maxSocketsPerUser) {
      peer.refuse(new ApiError('too_many_sockets'));
      return peer.close(CLOSE_OVER_LIMIT);
    }

    const subscriptions = new Subscriptions(peer, this.feeds, this.services);
    this.peers.add(peer);
    metrics.sockets.inc();
    socket.on('message', (data) => subscriptions.receive(String(data)));
    socket.on('close', () => {
      subscriptions.endAll();
      this.peers.delete(peer);
      metrics.sockets.dec();
    });
  }

  onNotice(userId: string, notice: Notice): void {
    const peers = this.peersOf(userId);
    if (notice.type === 'signed_out') {
      // If this fails, the regular check closes them.
      this.closeSignedOut(peers).catch(() => undefined);
    } else if (notice.type === 'account_changed') {
      this.feeds.refresh(notice.accountId);
      for (const peer of peers) peer.send({ type: 'accounts_changed' });
    } else {
      for (const peer of peers) peer.send(notice);
    }
  }

  onNoticesMissed(): void {
    this.feeds.refreshAll();
    for (const peer of this.peers) {
      peer.send({ type: 'accounts_changed' });
      peer.send({ type: 'user_changed' });
    }
  }

  chores(): Chore[] {
    const restMs = SOCKET_HEARTBEAT_MS;
    return [
      { name: 'send heartbeats', restMs, run: async () => this.peers.forEach((peer) => peer.beat()) },
      { name: 'follow moved accounts', restMs, run: () => this.feeds.refreshMoved() },
      { name: 'close expired sockets', restMs, run: () => this.closeSignedOut([...this.peers]) },
    ];
  }

  closeAll(): void {
    for (const peer of this.peers) peer.close(CLOSE_GOING_AWAY);
  }

  private peersOf(userId: string): Peer[] {
    return [...this.peers].filter((peer) => peer.identity.userId === userId);
  }

  private async closeSignedOut(peers: Peer[]): Promise<void> {
    if (peers.length === 0) return;
    const sessionIds = peers.map((peer) => peer.identity.sessionId);
    const valid = await validAmong(this.services.db, sessionIds);
    for (const peer of peers) if (!valid.has(peer.identity.sessionId)) peer.close(SOCKET_CLOSE_SIGNED_OUT);
  }
}
