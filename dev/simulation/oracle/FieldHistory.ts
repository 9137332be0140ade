import {SECOND} from '@ustapad/backend/clock';

/** Of two edits closer together than this, either may win. */
const CLOSE_CALL_MS = 4 * SECOND;

/** Who wrote, and the true times between which the app must take it to have been. */
export interface Occasion {
  phone: string;
  earliest: number;
  latest: number;
}

interface Write extends Occasion {
  value: string | undefined;
  isReplaced: boolean;
}

/** Every write to one field of one record. */
export class FieldHistory {
  private readonly writes: Write[] = [];

  noteWrite(value: string | undefined, occasion: Occasion): void {
    this.writes.push({...occasion, value, isReplaced: false});
  }

  /** If the value was written twice, we cannot tell which write was replaced. */
  noteReplaced(value: string | undefined): void {
    const [only, another] = this.writesOf(value);
    if (only && !another) only.isReplaced = true;
  }

  has(value: string | undefined): boolean {
    return this.writesOf(value).length > 0;
  }

  /** What is wrong with the field ending in this value. */
  faultOf(value: string | undefined): string | null {
    const faults = this.writesOf(value).map(write => this.faultOfWrite(write));
    if (faults.includes(null)) return null;
    return faults[0] ?? 'ends in a value that nobody on the account saved';
  }

  private faultOfWrite({phone, latest, isReplaced}: Write): string | null {
    if (isReplaced)
      return `went back to a value by ${phone} that had been replaced`;
    const later = this.writes.find(
      ({earliest}) => earliest > latest + CLOSE_CALL_MS,
    );
    return later
      ? `lost a later edit by ${later.phone} to an earlier one by ${phone}`
      : null;
  }

  private writesOf(value: string | undefined): Write[] {
    return this.writes.filter(write => write.value === value);
  }
}
