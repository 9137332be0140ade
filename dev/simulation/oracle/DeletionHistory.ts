type Fate = 'in force' | 'undone' | 'perhaps undone';

function deletedAtIn(json: string): string | null {
  return JSON.parse(json).deletedAt;
}

function deletedAtStampIn(json: string): string | undefined {
  return JSON.parse(json).stamps?.deletedAt;
}

/** Every deletion of one record, by its time. */
export class DeletionHistory {
  private readonly fates = new Map<string, Fate>();
  private wasWrittenAnew = false;

  noteEdit(json: string, overwritten: string | null): void {
    // Doing a visit again writes `deletedAt` as a whole.
    if (overwritten && deletedAtStampIn(json) !== deletedAtStampIn(overwritten))
      this.noteWrittenAnew();
    const after = deletedAtIn(json);
    const before = overwritten && deletedAtIn(overwritten);
    if (after === before) return;
    // The phone can only have undone the deletions that its copy named.
    for (const [time, fate] of this.fates) {
      if (fate === 'in force' && overwritten?.includes(time))
        this.fates.set(time, 'perhaps undone');
    }
    if (before) this.fates.set(before, 'undone');
    if (after) this.fates.set(after, 'in force');
  }

  /** A restore's Replace, or a second import, may overrule any deletion. */
  noteWrittenAnew(): void {
    this.wasWrittenAnew = true;
  }

  faultOf(json: string): string | null {
    if (this.wasWrittenAnew) return null;
    const deletedAt = deletedAtIn(json);
    if (deletedAt && this.fates.get(deletedAt) === 'undone')
      return 'went back to a deletion that had been undone';
    const lost = [...this.fates].find(
      ([time, fate]) => fate === 'in force' && (!deletedAt || time < deletedAt),
    );
    return lost ? `lost the deletion of ${lost[0]}, which nobody undid` : null;
  }
}
