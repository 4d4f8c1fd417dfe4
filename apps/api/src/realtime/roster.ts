import { Refusal } from '@dos/core/api/errors';
import type { ServerFrame } from '@dos/core/api/socket';
import type { Viewer } from '../access/viewer';
import type { Connection } from './connection';

export const SOCKETS_PER_USER = 20;

export interface Member {
  connection: Connection;
  sessionId: string;
  /** Gets no events until then. */
  isReady: boolean;
}

/** Who has a socket on this server. */
export class Roster {
  private readonly byUser = new Map<string, Set<Member>>();

  /** The member stays until its socket closes. */
  join({ id, sessionId }: Viewer, connection: Connection): Member {
    const members = this.byUser.get(id) ?? new Set();
    if (members.size >= SOCKETS_PER_USER) {
      throw new Refusal('limit_reached', `An account can have ${SOCKETS_PER_USER} sockets open.`);
    }
    const member = { connection, sessionId, isReady: false };
    this.byUser.set(id, members.add(member));
    connection.socket.once('close', () => {
      members.delete(member);
      if (members.size === 0) this.byUser.delete(id);
    });
    return member;
  }

  has(userId: string): boolean {
    return this.byUser.has(userId);
  }

  /** Everyone, unless users are named. */
  members(userIds: string[] = [...this.byUser.keys()]): Member[] {
    return userIds.flatMap((id) => [...(this.byUser.get(id) ?? [])]);
  }

  send(userIds: string[], frame: ServerFrame): void {
    for (const { connection, isReady } of this.members(userIds))
      if (isReady) connection.send(frame);
  }
}
