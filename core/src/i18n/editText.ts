import {NAMED_FIELDS, type NamedField} from '../domain/activity/fieldChanges';
import {isDay, isInstant} from '../domain/records/fields';
import {PAYMENT_METHODS, type FieldChange} from '../domain/records/records';
import type {Formatter} from './format';
import type {Translate} from './i18n';

type NamedChange = FieldChange & {field: NamedField};
type Headline =
  'renamed' | 'booked' | 'moved' | 'cancelled' | 'visitMoved' | 'merged';

interface EditText {
  /** Such as "Appointment moved". Null when no one phrase covers the changes. */
  headline: string | null;
  details: string[];
}

const DAY_FIELDS: readonly NamedField[] = [
  'date',
  'dueDate',
  'visit',
  'forInstallment',
];

function isNamed(change: FieldChange): change is NamedChange {
  return NAMED_FIELDS.some(field => field === change.field);
}

function headlineOf({field, before, after}: NamedChange): Headline | null {
  switch (field) {
    case 'name':
      return 'renamed';
    case 'visit':
      return 'visitMoved';
    case 'mergedInto':
      return 'merged';
    case 'appointment':
      if (before === null) return 'booked';
      return after === null ? 'cancelled' : 'moved';
    default:
      return null;
  }
}

/** Words what an edit changed. Fields that only a later release knows are left out. */
export function describeEdit(
  changes: readonly FieldChange[],
  t: Translate,
  format: Formatter,
): EditText {
  function valueText(field: NamedField, value: string | null): string {
    if (value === null) return t('common.none');
    if (DAY_FIELDS.includes(field) && isDay(value)) return format.day(value);
    if (field === 'appointment' && isInstant(value))
      return format.dateTime(value);
    const method = PAYMENT_METHODS.find(known => known === value);
    return field === 'method' && method ? t(`terms.method.${method}`) : value;
  }

  function withLabel({field, before, after}: NamedChange): string {
    // A long text is stored cut short, so its two versions can look the same.
    return t(before === after ? 'activity.changed' : 'activity.change', {
      field: t(`activity.field.${field}`),
      before: valueText(field, before),
      after: valueText(field, after),
    });
  }

  function underHeadline({field, before, after}: NamedChange): string {
    return [before, after]
      .filter(value => value !== null)
      .map(value => valueText(field, value))
      .join(' → ');
  }

  const named = changes.filter(isNamed);
  const [first, ...rest] = named;
  const headline = first && headlineOf(first);
  // A purpose comes and goes with its appointment.
  if (!headline || rest.some(({field}) => field !== 'purpose'))
    return {headline: null, details: named.map(withLabel)};
  return {
    headline: t(`activity.headline.${headline}`),
    details: named.map(underHeadline),
  };
}
