import serverUrl from '../src/helpers/serverUrl';

test.each([
  [' Permits.Example.com ', 'https://permits.example.com'],
  ['https://permits.example.com/app/sign-in?x=1', 'https://permits.example.com'],
  ['192.168.1.20:8090', 'http://192.168.1.20:8090'],
  ['http://plant:8080/', 'http://plant:8080'],
  ['', null],
  ['ida@example.com', null],
  ['ftp://example.com', null],
])('the address %j is read as %j', (typed, url) => {
  expect(serverUrl(typed)).toBe(url);
});
