import {randomBytes} from 'node:crypto';

import {
  LINK_LIFE_DAYS,
  type LinkReply,
  type LinkRequest,
  type LinkStatusReply,
} from '@ustapad/core/contract/statementLinks';
import {statementPage} from '@ustapad/core/documents/statementPage/statementPage';
import {buildLedger} from '@ustapad/core/domain/ledger/ledger';

import {ApiError} from '../ApiError';
import type {RateLimiter} from '../auth/RateLimiter';
import type {Secret} from '../auth/Secret';
import {DAY, MINUTE, type Clock} from '../clock';
import type {LinkKey, LinkRepository, StoredLink} from './link.repository';

const SEED_BYTES = 16;
/** Enough base64 characters for the seed's 128 bits. */
const TOKEN_LENGTH = 22;

export class LinkService {
  constructor(
    private readonly links: LinkRepository,
    private readonly limiter: RateLimiter,
    private readonly secret: Secret,
    private readonly now: Clock,
  ) {}

  /** Extends the customer's link, or makes a new one if they have none that works. */
  async share(
    key: LinkKey,
    {utcOffsetMinutes}: LinkRequest,
  ): Promise<LinkReply> {
    if (!(await this.links.readParties(key)))
      throw new ApiError('not_found', 'There is no such customer.');
    const earlier = await this.links.find(key);
    if (earlier && !this.works(earlier)) await this.stop(key);

    const newSeed = randomBytes(SEED_BYTES).toString('base64url');
    const {seed, expiresAt} = await this.links.addOrExtend({
      ...key,
      seed: newSeed,
      tokenHash: this.hashOf(this.tokenOf(newSeed)),
      expiresAt: new Date(this.now() + LINK_LIFE_DAYS * DAY),
      utcOffsetMinutes,
    });
    return {
      path: `/s/${this.tokenOf(seed)}`,
      expiresAt: expiresAt.toISOString(),
    };
  }

  async status(key: LinkKey): Promise<LinkStatusReply> {
    const link = await this.links.find(key);
    return {
      expiresAt: link && this.works(link) ? link.expiresAt.toISOString() : null,
    };
  }

  stop({ownerId, customerId}: LinkKey): Promise<void> {
    return this.links.remove(ownerId, [customerId]);
  }

  /** A link that has ended, for whatever reason, is refused like one that never existed. */
  async page(token: string): Promise<string> {
    const link = await this.links.findByTokenHash(this.hashOf(token));
    const parties =
      link && this.works(link) && (await this.links.readParties(link));
    if (!parties) throw new ApiError('not_found', 'There is no such link.');
    await this.limiter.count('viewsPerLink', link.tokenHash);

    const {settings, customer} = parties;
    const entries = await this.links.readEntries(link);
    const ownersTime = new Date(this.now() + link.utcOffsetMinutes * MINUTE);
    const today = ownersTime.toISOString().slice(0, 10);
    const ledger = buildLedger(
      {
        ...entries,
        customer,
        regularJobs: [],
        closedVisits: [],
        lastRemindedAt: null,
      },
      today,
    );
    return statementPage(ledger, {settings, today});
  }

  /** A new server secret ends every link, since its seed then gives another token. */
  private works({seed, tokenHash, expiresAt}: StoredLink): boolean {
    return (
      expiresAt.getTime() > this.now() &&
      this.hashOf(this.tokenOf(seed)) === tokenHash
    );
  }

  private tokenOf(seed: string): string {
    return this.secret.digest('link token', seed).slice(0, TOKEN_LENGTH);
  }

  private hashOf(token: string): string {
    return this.secret.digest('link hash', token);
  }
}
