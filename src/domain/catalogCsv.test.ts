import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import fc from 'fast-check';
import Papa from 'papaparse';
import {parseCatalogCsv} from './catalogCsv';
import {MAX_CATALOG_ITEM_COUNT, MAX_CATALOG_TEXT_BYTES} from './limits';

const SEED = {seed: 1};
const ITEMS = [
  {code: '01', label: 'Bache'},
  {code: '1', label: 'Señal dañada'},
  {code: '007', label: 'Grieta'},
];

describe('parseCatalogCsv', () => {
  it.each([
    ['no header', '01,Bache\n1,Señal dañada\n007,Grieta'],
    ['an English header', 'Code,Label\n01,Bache\n1,Señal dañada\n007,Grieta\n'],
    ['a Spanish header', 'CÓDIGO;Descripción\n01;Bache\n1;Señal dañada\n007;Grieta'],
    ['an unknown header', 'Tipo,Daño\n01,Bache\n1,Señal dañada\n007,Grieta'],
    ['a byte-order mark and CRLF', '\ufeff01,Bache\r\n1,Señal dañada\r\n007,Grieta\r\n'],
    ['spreadsheet cells', '01\tBache\n1\tSeñal dañada\n007\tGrieta'],
    ['padded cells', ' 01 , Bache \n1,  "Señal dañada" \n007\u00a0,Grieta'],
    ['empty columns', ',01,,Bache,\n,1,,Señal dañada,\n,007,,Grieta,'],
    ['blank rows', '\n\n01,Bache\n,\n\n1,Señal dañada\n  \n007,Grieta'],
    ['a title row', 'Daños, 2026\n\nClave;Nombre\n01;Bache\n1;Señal dañada\n007;Grieta'],
    ['a title row and no header', 'Tipos de daño,\n01,Bache\n1,Señal dañada\n007,Grieta'],
    ['a title that is a header word', 'Valores,\n01,Bache\n1,Señal dañada\n007,Grieta'],
    [
      'a row above the header',
      'Daños,Valores\nclave_daño,nombre_daño\n01,Bache\n1,Señal dañada\n007,Grieta',
    ],
    ['a delimiter hint', 'sep=;\n01;Bache\n1;Señal dañada\n007;Grieta'],
    ['the label first', 'Bache,01\nSeñal dañada,1\nGrieta,007'],
    ['more columns', 'No.,Label,Code\n1,Bache,01\n2,Señal dañada,1\n3,Grieta,007'],
    ['a row number header', 'Nº;Elemento\n01;Bache\n1;Señal dañada\n007;Grieta'],
    [
      'a Markdown table',
      '| Clave | Nombre |\n| :-- | --- |\n| 01 | Bache |\n| 1 | Señal dañada |\n| 007 | Grieta |',
    ],
    ['a unit column', 'Código;Ud;Actividad\n01;m2;Bache\n1;u;Señal dañada\n007;m;Grieta'],
    [
      'the columns of a Spanish budget',
      'Código;Nat;Ud;Resumen\n01;Partida;m2;Bache\n1;Partida;u;Señal dañada\n007;Partida;m;Grieta',
    ],
    ['invisible characters', '\u200e01,Bache\n1\u200b,Señal dañada\n007,Grieta'],
    ['decomposed accents', '01,Bache\n1,Sen\u0303al dan\u0303ada\n007,Grieta'],
  ])('reads the same items from text with %s', (_name, text) => {
    expect(parseCatalogCsv(text)).toMatchObject({items: ITEMS, errors: []});
  });

  it.each([
    ['without a header', 'Low\nCrack, deep\nRut, wide'],
    ['with a header', 'Label\nLow\nCrack, deep\nRut, wide'],
    ['with quotes', 'Low\n"Crack, deep"\n"Rut, wide"'],
    ['with bullets', '•\tLow\n•\tCrack, deep\n•\tRut, wide'],
    ['beside a unit column', 'Concepto\tUnidad\nLow\tM\nCrack, deep\tM\nRut, wide\tM2'],
  ])('uses each label as its code in a single column %s', (_name, text) => {
    const expected = ['Low', 'Crack, deep', 'Rut, wide'].map(label => ({code: label, label}));
    expect(parseCatalogCsv(text).items).toEqual(expected);
  });

  it.each(['ID-1,Name plate\nID-2,Post', 'NA,Not applicable\n1,Low', 'L,Low value\nH,High value'])(
    'keeps the first row of %j as an item',
    text => {
      expect(parseCatalogCsv(text).items).toHaveLength(2);
    },
  );

  it('keeps the commas of labels that semicolons delimit', () => {
    expect(parseCatalogCsv('A;Crack, deep\nB;Rut, wide').items[0]?.label).toBe('Crack, deep');
  });

  it.each([
    ['one line of labels', 'Bajo, Medio, Alto', ['Bajo', 'Medio', 'Alto']],
    ['one row with a code', 'B,Bache,pieza', ['Bache']],
    ['a header without rows', 'Clave,Nombre,Unidad', []],
    ['a catalog of units', 'Clave,Unidad\nM,Metro\nT,Tonelada', ['Metro', 'Tonelada']],
    ['decimal commas', 'Tubo de 0,90 m\nTubo de 1,05 m', ['Tubo de 0,90 m', 'Tubo de 1,05 m']],
    ['a quoted first word', 'R1,"STOP" sign\nR2,"YIELD" sign', ['"STOP" sign', '"YIELD" sign']],
  ])('reads the labels of %s', (_name, text, expectedLabels) => {
    expect(parseCatalogCsv(text).items.map(item => item.label)).toEqual(expectedLabels);
  });

  it('uses the given columns', () => {
    const {items} = parseCatalogCsv('a,b,c\nd,e,f', {codeIndex: 2, labelIndex: 0});
    expect(items[0]).toEqual({code: 'c', label: 'a'});
  });

  it('skips the first row when hasHeader is true', () => {
    expect(parseCatalogCsv('Severity\nLow', undefined, true).items).toHaveLength(1);
  });

  it('describes the columns for a preview', () => {
    expect(parseCatalogCsv('Clave,,Nombre\n01,,Bache').availableColumns).toEqual([
      {index: 0, name: 'Clave', sample: '01'},
      {index: 2, name: 'Nombre', sample: 'Bache'},
    ]);
  });

  it.each([
    ['duplicateCode', 'A,Again'],
    ['emptyCode', ',Rut'],
    ['emptyLabel', 'C,'],
    ['codeTooLong', `${'C'.repeat(65)},Rut`],
    ['labelTooLong', `C,${'r'.repeat(201)}`],
    ['invalidQuotes', 'C,"Rut'],
    ['extraCells', 'C,Tubo de 1,05 m'],
  ])('reports %s with its line, counting blank and wrapped lines', (reason, line) => {
    const {errors} = parseCatalogCsv(`Code,Label\n\nA,"Pot\nhole"\nB,Crack\n${line}`);
    expect(errors).toMatchObject([{lineNumber: 6, reason}]);
  });

  it('reports a row with more commas than most when there is no header', () => {
    expect(parseCatalogCsv('A,Crack, deep\nB,Rut\nC,Pothole').errors).toMatchObject([
      {lineNumber: 1, reason: 'extraCells'},
    ]);
  });

  it('ignores a spreadsheet cell beyond the header', () => {
    expect(parseCatalogCsv('Code\tLabel\nA\tCrack\tUrgent').items).toEqual([
      {code: 'A', label: 'Crack'},
    ]);
  });

  it('reports an incomplete first row instead of skipping it as a title', () => {
    expect(parseCatalogCsv(',Low risk\nM,Medium\nH,High').errors).toMatchObject([{lineNumber: 1}]);
  });

  it('stops at the item limit with one error', () => {
    const lines = Array.from({length: MAX_CATALOG_ITEM_COUNT + 5}, (_, index) => `${index},Item`);
    expect(parseCatalogCsv(lines.join('\n')).errors).toMatchObject([
      {lineNumber: MAX_CATALOG_ITEM_COUNT + 1, reason: 'tooManyItems'},
    ]);
  });

  it('rejects text over the length limit', () => {
    expect(parseCatalogCsv('a'.repeat(MAX_CATALOG_TEXT_BYTES + 1))).toMatchObject({
      items: [],
      errors: [{reason: 'textTooLong'}],
    });
  });

  it('reads back any items that are written with any delimiter', () => {
    const cells = fc
      .string({unit: fc.constantFrom(...'aZñ09 ,;"-🚧'), minLength: 1, maxLength: 12})
      .filter(cell => cell === cell.trim() && !cell.includes('  '));
    const itemLists = fc.uniqueArray(fc.record({code: cells, label: cells}), {
      selector: item => item.code,
      minLength: 1,
    });
    fc.assert(
      fc.property(itemLists, fc.constantFrom(',', ';', '\t'), (items, delimiter) => {
        expect(parseCatalogCsv(Papa.unparse(items, {delimiter})).items).toEqual(items);
      }),
      {...SEED, numRuns: 1000},
    );
  });

  it('returns unique, non-empty codes for any text', () => {
    fc.assert(
      fc.property(fc.string({unit: fc.constantFrom(...'ab1,;\t"\n ')}), text => {
        const codes = parseCatalogCsv(text).items.map(item => item.code);
        expect([...new Set(codes.filter(Boolean))]).toEqual(codes);
      }),
      SEED,
    );
  });
});

const dataDirectory = process.env.TEST_DATA_DIR;
if (dataDirectory) {
  it.each([
    ['mx-inegi-entidades.csv', 32, {code: '01', label: 'Aguascalientes'}],
    ['uk-dft-carriageway-hazards.csv', 14, {code: '0', label: 'None'}],
    ['co-invias-tramos.csv', 368, {code: '55ST02', label: 'Malaga - Los Curos'}],
  ])('reads the published catalog %s', (fileName, itemCount, firstItem) => {
    const {items} = parseCatalogCsv(readFileSync(join(dataDirectory, 'csv', fileName), 'utf8'));
    expect([items.length, items[0]]).toEqual([itemCount, firstItem]);
  });
}
