import {listChoiceOptions, sortRecentFirst} from './choices';

describe('choices', () => {
  const items = ['A', 'B', 'C', 'OLD'].map((code, order) => ({
    catalogId: 'catalog',
    code,
    label: code,
    order,
    active: code !== 'OLD',
  }));

  it('omit a deactivated item', () => {
    expect(listChoiceOptions(items, [], []).map(option => option.code)).toEqual(['A', 'B', 'C']);
  });

  it('list recent items first, most recent first', () => {
    const recentCodes = ['OLD', 'C', 'B'];
    const options = sortRecentFirst(listChoiceOptions(items, [], recentCodes), recentCodes);
    expect(options.map(option => option.code)).toEqual(['C', 'B', 'A']);
  });

  it('keep a deactivated item that the record holds', () => {
    const [first] = listChoiceOptions(items, [{code: 'OLD', label: 'Old'}], []);
    expect(first).toMatchObject({label: 'Old', isActive: false});
  });
});
