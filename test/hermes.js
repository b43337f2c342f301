// Node has these and the phones' engine, Hermes, may not. Without them here, code that needs one fails its test.
const iterators = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
const missing = [
  [
    Intl,
    'DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter supportedValuesOf',
  ],
  [Intl.NumberFormat.prototype, 'formatToParts formatRange'],
  [Intl.DateTimeFormat.prototype, 'formatRange'],
  [Array.prototype, 'toSorted'],
  [iterators, 'drop every filter find flatMap forEach map reduce some take toArray'],
];

for (const [owner, names] of missing) for (const name of names.split(' ')) delete owner[name];
