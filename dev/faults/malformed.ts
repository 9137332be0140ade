// The bad input that both the routes and the file readers are given.
import fc from 'fast-check';

/** `FAULT_SEED=7 npx vitest run dev/faults` tries other input. */
export const SEED = Number(process.env.FAULT_SEED ?? 1);

export const oddText: fc.Arbitrary<string> = fc.oneof(
  fc.constantFrom('', ' ', '\0', '\ud83d', '\ufeff', '\r\n', 'İıŞğ ₺ 👷🏽'),
  fc.constantFrom('"', "'", '\\', '%', '../', '{a,b}', '<b>', '=1+1', 'sep='),
  fc.constantFrom(
    '__proto__',
    'constructor',
    'null',
    'NaN',
    'x'.repeat(10_001),
  ),
  fc.constantFrom('-5', '1e3', '0x10', '1,2,3', '٣', '9'.repeat(400)),
  fc.constantFrom('2027-02-30', '0000-01-01', '2027-01-01T24:00:00.000Z'),
  fc.stringMatching(/^[\d., ₺-]{1,16}$/),
  fc.string({unit: 'binary'}),
  fc.uuid().map(id => id.toUpperCase()),
);

export const oddValue: fc.Arbitrary<unknown> = fc.oneof(
  oddText,
  fc.constantFrom(undefined, null, true, -1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308),
  fc.array(oddText, {maxLength: 3}),
  fc.dictionary(oddText, oddText, {maxKeys: 3}),
  fc.jsonValue(),
);

/** `valid` with one of its parts, at any depth, left out or replaced. */
export function withOddPart(valid: unknown): fc.Arbitrary<unknown> {
  if (typeof valid !== 'object' || valid === null) return oddValue;
  const variants = Object.entries(valid).map(([name, part]) =>
    withOddPart(part).map(odd =>
      Object.assign(structuredClone(valid), {[name]: odd}),
    ),
  );
  return fc.oneof(oddValue, ...variants);
}

/** `valid` cut short, or with a stretch overwritten, or else mere noise. */
export function damaged(valid: Uint8Array): fc.Arbitrary<Uint8Array> {
  const place = fc.nat(valid.length);
  const noise = fc.uint8Array({minLength: 1});
  return fc.oneof(
    place.map(end => valid.subarray(0, end)),
    fc
      .tuple(place, noise)
      .map(([start, bytes]) =>
        Buffer.concat([
          valid.subarray(0, start),
          bytes,
          valid.subarray(start + bytes.length),
        ]),
      ),
    noise,
  );
}

export function malformedJson(valid: unknown): fc.Arbitrary<Uint8Array> {
  const encode = (value: unknown): Buffer =>
    Buffer.from(JSON.stringify(value) ?? '');
  return fc.oneof(
    {arbitrary: withOddPart(valid).map(encode), weight: 3},
    {arbitrary: damaged(encode(valid)), weight: 1},
  );
}
