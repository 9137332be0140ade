import type {Id} from '@ustapad/core/domain/records/fields';
import type {FastifyReply} from 'fastify';

/** Counts the bytes that calls hold in memory, in all and for each account. */
export class ByteAllowance {
  private readonly heldBy = new Map<Id, number>();
  private heldInAll = 0;

  constructor(
    private readonly limits: {perAccount: number; perProcess: number},
  ) {}

  /** Counts the bytes until the reply is sent or its caller has gone. False if there is no room. */
  holdUntilSent(
    {request, raw: response}: FastifyReply,
    bytes: number,
  ): boolean {
    const {caller, socket} = request;
    if (socket.destroyed) return true;
    if (!this.hasRoom(caller.ownerId, bytes)) return false;

    this.add(caller.ownerId, bytes);
    let isHeld = true;
    const release = (): void => {
      if (isHeld) this.add(caller.ownerId, -bytes);
      isHeld = false;
      socket.off('close', release);
    };
    response.once('close', release);
    // A reply that waits behind another on its connection never closes itself.
    socket.once('close', release);
    return true;
  }

  private hasRoom(ownerId: Id, bytes: number): boolean {
    return (
      (this.heldBy.get(ownerId) ?? 0) + bytes <= this.limits.perAccount &&
      this.heldInAll + bytes <= this.limits.perProcess
    );
  }

  private add(ownerId: Id, bytes: number): void {
    this.heldInAll += bytes;
    this.heldBy.set(ownerId, (this.heldBy.get(ownerId) ?? 0) + bytes);
    if (this.heldBy.get(ownerId) === 0) this.heldBy.delete(ownerId);
  }
}
