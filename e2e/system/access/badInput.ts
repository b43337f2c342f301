import fc from 'fast-check';

const OVERLONG = 'x'.repeat(3_000);
const AWKWARD = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\r\nSet-Cookie: a',
    "'; drop table users; --",
    '%',
    '\\',
    '<b>',
    'constructor',
  ],
  ...['NaN', 'Infinity', '1e999', '-0', '0x10', '1,000', '0.00000000001', '9'.repeat(30)],
  ...[
    '0000-01-01',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:00',
    '2027-02-30',
    '+275760-09-13T00:00:00Z',
  ],
  ...[0, -1, 0.5, 7, 100, 1e-10, 1e12, 2 ** 31, 2 ** 53, 1e308, 5e-324, true, null],
];

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));
const awkward = fc.constantFrom(...AWKWARD);
const forgedCursor = fc
  .oneof(awkward, fc.tuple(awkward, fc.oneof(awkward, fc.uuid())))
  .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

export const badValue = fc.oneof({ arbitrary: awkward, weight: 4 }, fc.jsonValue({ maxDepth: 2 }));

/** Every place in a body that its JSON schema names, nested ones included. */
function placesIn(schema = {}, at = []) {
  return [
    at,
    ...(schema.anyOf ?? []).flatMap((option) => placesIn(option, at).slice(1)),
    ...(schema.items ? placesIn(schema.items, [...at, 0]) : []),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, field]) => placesIn(field, [...at, name])),
  ];
}

const withValue = (whole, [key, ...rest], value) =>
  key === undefined
    ? value
    : Object.assign(key === 0 ? [] : {}, whole, { [key]: withValue(whole?.[key], rest, value) });

/** A valid request, spoilt in one place at a time, so that what passes the other checks gets far in. */
export function spoiltRequests(request, operation, triesAPlace) {
  const textPlaces = (operation?.parameters ?? []).map((each) => [
    each.in === 'path' ? 'params' : 'query',
    each.name,
  ]);
  const bodyPlaces = request.body
    ? placesIn(operation.requestBody?.content['application/json'].schema, ['body'])
    : [];

  return [...textPlaces, ...bodyPlaces].flatMap((place, index) => {
    const values =
      place[0] === 'body' ? badValue : (place[1] === 'cursor' ? forgedCursor : badValue).map(asText);
    const seed = request.pattern.length * 100 + index;
    return fc
      .sample(values, { seed, examples: [OVERLONG], numRuns: triesAPlace, unbiased: true })
      .map((value) => withValue(request, place, value));
  });
}
