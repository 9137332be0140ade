import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';

const TIME_FIELDS = [
  'exportedAt',
  'createdAt',
  'updatedAt',
  'deletedAt',
  'nextAppointmentAt',
  'at',
];
const AS_STORED = /^.{10}T.{8}\.\d{3}Z$/;
const NAMES_ITS_ZONE = /^.{10}[T ][\d:.]+(Z|[+-]\d\d:?\d\d)$/;

/** Another program may spell a time without milliseconds, or with an offset. */
export function withUtcTimes(input: unknown): Record<string, unknown> {
  const fields: Record<string, unknown> =
    typeof input === 'object' ? {...input} : {};
  for (const field of TIME_FIELDS) {
    const text = fields[field];
    if (
      typeof text !== 'string' ||
      AS_STORED.test(text) ||
      !NAMES_ITS_ZONE.test(text)
    )
      continue;
    const time = parseISO(text);
    if (isValid(time)) fields[field] = time.toISOString();
  }
  return fields;
}
