import fc from 'fast-check';

import {damaged, malformedJson, oddText} from './malformed';
import type {Call} from './routeCalls';

const ODD_HEADERS: Record<string, string>[] = [
  {'content-type': 'text/plain'},
  {'content-type': 'multipart/form-data'},
  {'content-type': 'multipart/form-data; boundary=other'},
  {'content-type': ';'},
  {'content-encoding': 'gzip'},
  {'content-encoding': 'unknown'},
  {'accept-encoding': 'unknown', 'accept-language': ';'},
  {'x-cookie-session': '1', cookie: 'ustapad_session=%00.%E0.;;='},
];

/** Mostly none, so that most requests get as far as their body. */
export const oddHeaders: fc.Arbitrary<Record<string, string>> = fc.oneof(
  {arbitrary: fc.constant({}), weight: 4},
  {arbitrary: fc.constantFrom(...ODD_HEADERS), weight: 1},
);

/** Each field is kept, spoiled or left out. */
function withSpoiledFields<Value>(
  fields: Record<string, Value>,
  spoil: (value: Value) => fc.Arbitrary<Value>,
): fc.Arbitrary<Record<string, Value>> {
  const entries = Object.entries(fields).map(([name, value]) =>
    fc.tuple(fc.constant(name), fc.oneof(fc.constant(value), spoil(value))),
  );
  return fc
    .tuple(...entries)
    .chain(all => fc.subarray(all))
    .map(kept => Object.fromEntries(kept));
}

function spoilPart(
  part: string | Uint8Array,
): fc.Arbitrary<string | Uint8Array> {
  return typeof part === 'string' ? oddText : fc.oneof(damaged(part), oddText);
}

export function malformedCalls({
  query = {},
  json,
  form,
}: Call): fc.Arbitrary<Call> {
  const none = fc.constant(undefined);
  return fc.record({
    param: oddText,
    query: withSpoiledFields(query, () => oddText),
    json: json ? malformedJson(json) : none,
    form: form ? withSpoiledFields(form, spoilPart) : none,
  });
}
