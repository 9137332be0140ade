import type {AccountRepository} from './account/account.repository';
import type {CreateCounter} from './auth/RateLimiter';
import type {SessionRepository} from './auth/session.repository';
import type {PhotoRepository} from './media/photo.repository';
import type {LinkRepository} from './statementLinks/link.repository';
import type {BookRepository} from './sync/book.repository';
import type {Wakeups} from './sync/Wakeups';

/** All of the server's state. Repositories keep it; services hold the rules. */
export interface Store {
  accounts: AccountRepository;
  sessions: SessionRepository;
  books: BookRepository;
  photos: PhotoRepository;
  links: LinkRepository;
  wakeups: Wakeups;
  createAttemptCounter: CreateCounter;
  /** Rejects while the store cannot be reached or written to. */
  ping(): Promise<void>;
}
