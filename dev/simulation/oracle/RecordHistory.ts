import {DeletionHistory} from './DeletionHistory';
import {FieldHistory, type Occasion} from './FieldHistory';

export interface Author {
  phone: string;
  /** The true time at which the user began. Null when the app could not have known it. */
  beganAt: number | null;
}

/** Each field's value as JSON. Deletions and receipt numbers are judged by rules of their own. */
function fieldsOf(json: string): Map<string, string> {
  const {
    createdAt,
    updatedAt,
    stamps,
    deletedAt,
    receiptNo,
    nextReceiptNo,
    // It goes with `nextAppointmentAt`, which is judged.
    appointmentNo,
    ...content
  } = JSON.parse(json);
  const {jobId, installmentId, photoKeys = [], tagIds = [], ...rest} = content;
  const {firstDay, visitNo, plannedDay, movedTo, ...plain} = rest;
  const fields = {
    ...plain,
    link: [jobId, installmentId],
    visit: [firstDay, visitNo, plannedDay, movedTo],
  };
  for (const member of [...photoKeys, ...tagIds]) fields[member] = 'held';
  return new Map(
    Object.entries(fields).map(([name, value]) => [
      name,
      JSON.stringify(value),
    ]),
  );
}

function beforeAllElse(phone: string): Occasion {
  return {phone, earliest: -Infinity, latest: -Infinity};
}

function atAnyTime(phone: string): Occasion {
  return {phone, earliest: -Infinity, latest: Infinity};
}

/** All that an account's phones have done to one record. */
export class RecordHistory {
  private readonly fields = new Map<string, FieldHistory>();
  private readonly deletions = new DeletionHistory();
  /** By `updatedAt`: an edit comes after the version that it changes, however wrong that one's clock was. */
  private readonly latestOfVersion = new Map<string, number>();
  private replacedBy: string | null = null;

  /** Where two phones create one record, either's values may stay, and any edit beats both. */
  noteCreated(author: Author, json: string): void {
    if (this.fields.size > 0) this.deletions.noteWrittenAnew();
    const occasion = this.timeOf(author, json, null);
    this.noteAll(json, beforeAllElse(author.phone));
    // A price typed for one visit is an edit, although it comes with the record.
    if (JSON.parse(json).stamps?.amount)
      this.field('amount').noteWrite(fieldsOf(json).get('amount'), occasion);
  }

  /** A ready-made template gets its record from its first edit or its deletion. */
  noteFirstEdit(author: Author, json: string): void {
    const occasion = this.timeOf(author, json, null);
    const isDeleted = JSON.parse(json).deletedAt !== null;
    this.noteAll(json, isDeleted ? beforeAllElse(author.phone) : occasion);
    this.deletions.noteEdit(json, null);
  }

  noteEdit(author: Author, json: string, overwritten: string): void {
    const occasion = this.timeOf(author, json, overwritten);
    const [before, after] = [fieldsOf(overwritten), fieldsOf(json)];
    for (const name of new Set([...before.keys(), ...after.keys()])) {
      if (before.get(name) === after.get(name)) continue;
      this.field(name).noteReplaced(before.get(name));
      this.field(name).noteWrite(after.get(name), occasion);
    }
    this.deletions.noteEdit(json, overwritten);
  }

  /** A Replace is stamped when it begins, which may be long before it is written. */
  noteWrittenAnew({phone}: Author, json: string): void {
    this.noteAll(json, this.timeOf({phone, beganAt: null}, json, null));
    this.deletions.noteWrittenAnew();
    this.replacedBy = phone;
  }

  /** Whether somebody wrote each of these values. */
  explains(json: string): boolean {
    return [...fieldsOf(json)].every(([name, value]) =>
      this.fields.get(name)?.has(value),
    );
  }

  /** What is wrong with the record ending so. */
  faultsOf(json: string): string[] {
    const values = fieldsOf(json);
    const ofFields = [...this.fields].flatMap(([name, history]) => {
      const fault = history.faultOf(values.get(name));
      return fault ? `${name} ${fault}` : [];
    });
    return ofFields.concat(this.deletions.faultOf(json) ?? []);
  }

  private timeOf(
    {phone, beganAt}: Author,
    json: string,
    overwritten: string | null,
  ): Occasion {
    const occasion =
      beganAt === null
        ? atAnyTime(phone)
        : {
            phone,
            earliest: beganAt,
            latest: Math.max(Date.now(), this.latestOf(overwritten)),
          };
    this.latestOfVersion.set(
      JSON.parse(json).updatedAt,
      Math.max(occasion.latest, this.latestOf(json)),
    );
    return occasion;
  }

  private latestOf(json: string | null): number {
    if (!json) return 0;
    return this.latestOfVersion.get(JSON.parse(json).updatedAt) ?? Infinity;
  }

  private noteAll(json: string, occasion: Occasion): void {
    const values = fieldsOf(json);
    for (const name of new Set([...this.fields.keys(), ...values.keys()]))
      this.field(name).noteWrite(values.get(name), occasion);
  }

  private field(name: string): FieldHistory {
    const known = this.fields.get(name);
    if (known) return known;
    const history = new FieldHistory();
    // A Replace also wrote the absence of each photo or tag that is added later.
    if (this.replacedBy)
      history.noteWrite(undefined, atAnyTime(this.replacedBy));
    this.fields.set(name, history);
    return history;
  }
}
