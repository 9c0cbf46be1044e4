import { getDisplayHost, parseShoppingUrl } from './shoppingUrl';

describe('parseShoppingUrl', () => {
  it.each([
    ['shop.example/x', 'https://shop.example/x'],
    ['shop.example:8443/x', 'https://shop.example:8443/x'],
    [' http://shop.example/a?b=c#d ', 'http://shop.example/a?b=c#d'],
    ['HTTPS://Shop.example/Coat', 'https://Shop.example/Coat'],
    ['bücher.example', 'https://bücher.example'],
  ])('parses %p as %p', (text, expected) => {
    expect(parseShoppingUrl(text)).toBe(expected);
  });

  it.each([
    '',
    'coat',
    'https://',
    'shop.example/blue coat',
    'ftp://shop.example',
    'javascript:alert(1)',
    'mailto:sales@shop.example',
    'sales@shop.example',
    '//shop.example',
  ])('rejects %p', (text) => {
    expect(parseShoppingUrl(text)).toBeNull();
  });

  it('rejects a URL above the length limit', () => {
    expect(parseShoppingUrl(`shop.example/${'x'.repeat(2048)}`)).toBeNull();
  });
});

describe('getDisplayHost', () => {
  it('omits the scheme, www and the path', () => {
    expect(getDisplayHost('https://www.shop.example/x')).toBe('shop.example');
  });
});
