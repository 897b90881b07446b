import fc from 'fast-check';

const anyText = fc.string({unit: 'binary'});

/** Pure junk seldom gets past a parser's first check, so most of this is nearly right. */
export function damagedText(text) {
  const edit = fc.tuple(
    fc.nat(text.length),
    fc.nat(3),
    fc.string({maxLength: 2}),
  );
  const edited = edit.map(
    ([at, removed, added]) =>
      text.slice(0, at) + added + text.slice(at + removed),
  );
  return fc.oneof(anyText, edited, edited);
}

/** The value, with any of its fields at any depth replaced by junk. */
export function damagedValue(value) {
  const isObject =
    value !== null && typeof value === 'object' && !Array.isArray(value);
  const intact = isObject
    ? fc.record(
        Object.fromEntries(
          Object.entries(value).map(([key, field]) => [
            key,
            damagedValue(field),
          ]),
        ),
      )
    : fc.constant(value);
  return fc.oneof({arbitrary: intact, weight: 8}, fc.anything(), anyText);
}
