import { parseServerUrl } from './serverUrl';

test.each([undefined, '', 'http://kastl.example'])(
  'the production app rejects the server URL %p',
  (serverUrl) => {
    expect(() => parseServerUrl(serverUrl)).toThrow('must be an https URL');
  },
);

test('a trailing slash is removed', () => {
  expect(parseServerUrl('https://kastl.example/')).toBe('https://kastl.example');
});
