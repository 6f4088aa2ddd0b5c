import { buildExcerpt } from './highlights';

const formatSegments = (segments) => segments.map(({ text, isMatch }) => (isMatch ? `<${text}>` : text)).join('');

describe('buildExcerpt', () => {
  it('puts matching texts first, and omits a hidden text without a match', () => {
    const segments = buildExcerpt(['(a'], ['Vendor', null, 'Block\n(A)'], ['Lintel', 'Plan (a)']);
    expect(formatSegments(segments)).toBe('Block <(A>) · Plan <(a>) · Vendor');
  });

  it('starts a long text near its match', () => {
    const segments = buildExcerpt(['crack'], [`${'plastering '.repeat(40)}crack`]);
    expect(formatSegments(segments)).toBe('…plastering plastering <crack>');
  });
});
