import type {Unsubscribe} from '@ustapad/core/data/platform';
import type {OpenAccount} from '@ustapad/core/data/session/openAccount';
import {
  planReminders,
  recentReminders,
} from '@ustapad/core/domain/calendar/reminders';
import {translatorFor} from '@ustapad/core/i18n/i18n';
import {Mutex} from 'async-mutex';

import type {DeviceServices} from '@services/deviceServices';
import {wordReminder} from './wordReminder';

/** Lets a save redraw its screen first, and gathers a burst of changes into one. */
const DELAY_MS = 1000;

/** Keeps the phone's waiting notifications in step with the book. */
export class ReminderScheduler {
  private readonly mutex = new Mutex();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isRunning = true;
  private isInFront = true;
  /** What the phone was last given, as JSON. Most saves leave it as it is. */
  private scheduled: string | null = null;

  constructor(
    private readonly account: OpenAccount,
    private readonly services: DeviceServices,
    private readonly onPermissionAnswered: () => void,
  ) {}

  start(): Unsubscribe {
    const {db, sync} = this.account;
    const subscriptions = [
      db.state.subscribe(() => this.updateSoon()),
      sync.state.subscribe((now, before) => {
        if (now.firstDownload !== before.firstDownload) this.updateSoon();
      }),
      this.services.platform.watchForeground(isInFront => {
        this.isInFront = isInFront;
        // The permissions may have changed while the app was away.
        if (isInFront) this.scheduled = null;
        this.updateSoon();
      }),
    ];
    this.updateSoon();

    return () => {
      this.isRunning = false;
      clearTimeout(this.timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }

  /** Android runs no timers in the background, so there the update is made at once. */
  private updateSoon(): void {
    if (this.isInFront)
      this.timer ??= setTimeout(() => this.updateNow(), DELAY_MS);
    else this.updateNow();
  }

  private updateNow(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.mutex
      .runExclusive(() => this.update())
      .catch(() => {
        // The next change, or leaving the app, tries again.
        this.scheduled = null;
      });
  }

  private async update(): Promise<void> {
    // During the first download, a debt may be here without the payment that settled it.
    if (this.account.sync.state.getState().firstDownload !== null) return;
    const book = this.account.db.state.getState();
    if (!book.isWhole) return;
    const now = this.services.platform.now();
    const upcoming = planReminders(book, now);
    const wanted = [...recentReminders(book, now), ...upcoming].map(reminder =>
      wordReminder(reminder, book.settings),
    );
    const json = JSON.stringify(wanted);
    if (json === this.scheduled) return;
    this.scheduled = json;

    if (upcoming.length > 0 && this.isInFront) await this.askPermissionOnce();
    if (!this.isRunning) return;
    const t = translatorFor(book.settings.language);
    await this.services.notifications.replaceAll(
      wanted,
      t('reminders.channel'),
    );
  }

  private async askPermissionOnce(): Promise<void> {
    const {notifications} = this.services;
    if ((await notifications.permission()) !== 'notAsked') return;
    await notifications.requestPermission();
    this.onPermissionAnswered();
  }
}
