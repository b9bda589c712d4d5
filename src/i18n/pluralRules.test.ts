// Node has the whole of Intl, which would hide a dependency on a part that Hermes lacks.
test('plural forms are selected with only the Intl constructors of Hermes', () => {
  const {Collator, DateTimeFormat, NumberFormat, getCanonicalLocales} = Intl;
  const hermesIntl = {Collator, DateTimeFormat, NumberFormat, getCanonicalLocales};
  jest.replaceProperty(globalThis, 'Intl', hermesIntl as typeof Intl);

  require('./createI18n');

  const rules = new Intl.PluralRules('es-MX');
  expect([1, 2].map(count => rules.select(count))).toEqual(['one', 'other']);
});
