import {readEnv} from './env';

it("drops the slash at the end of the server's address", () => {
  expect(readEnv({API_URL: 'https://ustapad.example/'}).apiUrl).toBe(
    'https://ustapad.example',
  );
});

it.each([undefined, '', 'ustapad.example', 'https://'])(
  'says what to do when API_URL is %j',
  API_URL => {
    expect(() => readEnv({API_URL})).toThrow('Copy .env.example');
  },
);

it('takes an empty Google client id for none', () => {
  const env = readEnv({
    API_URL: 'http://localhost:3000',
    GOOGLE_WEB_CLIENT_ID: '',
  });

  expect(env.google.webClientId).toBeUndefined();
});
