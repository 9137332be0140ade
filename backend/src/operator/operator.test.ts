import {localGoogle, noGoogle} from '@ustapad/dev/server/localGoogle';
import {buildStandInApp} from '@ustapad/dev/server/standInApp';
import {describe, expect, it, onTestFinished} from 'vitest';

const operator = {name: 'Brook Ltd', email: 'help@brook.test', backupDays: 14};

function get(url, options = {}, headers = {}) {
  const {app} = buildStandInApp(options);
  onTestFinished(() => app.close());
  return app.inject({url, headers});
}

describe.each(['/privacy', '/delete-account'])('%s', path => {
  it('names the operator, with a link to write to them', async () => {
    expect((await get(path, {operator})).body).toMatch(
      /run by Brook Ltd[^]*href="mailto:help@brook.test"/,
    );
  });

  it("keeps the operator's name as text", async () => {
    const name = '<script>A & B</script>';

    expect((await get(path, {operator: {...operator, name}})).body).toContain(
      '&lt;script&gt;A &amp; B&lt;/script&gt;',
    );
  });

  it('says how long backups are kept', async () => {
    expect((await get(path, {operator})).body).toContain('up to 14 days');
  });

  it.each([
    ['en', 'store page'],
    ['tr', 'mağaza sayfasında'],
  ])(
    'points to the store in %s when no operator is set',
    async (language, words) => {
      const {body} = await get(`${path}?lang=${language}`);

      expect(body).toContain(words);
      expect(body).not.toMatch(/null|undefined|false|mailto/);
    },
  );

  it.each([
    ['', 'tr-TR', 'tr'],
    ['?lang=en', 'tr-TR', 'en'],
    ['?lang=xx', 'de', 'en'],
  ])(
    'answers "%s" from a %s browser in %s',
    async (query, browser, language) => {
      const {body} = await get(path + query, {}, {'accept-language': browser});

      expect(body).toContain(`<html lang="${language}">`);
    },
  );

  it('may run no script', async () => {
    expect((await get(path)).headers['content-security-policy']).toMatch(
      /^default-src 'none'; style-src 'sha256-[^']+'; base-uri/,
    );
  });
});

it.each([
  [true, localGoogle],
  [false, noGoogle],
])('mentions Google only if it is offered: %s', async (isOffered, google) => {
  expect((await get('/privacy', {google})).body.includes('Google')).toBe(
    isOffered,
  );
});

it("tells the apps the operator's email", async () => {
  expect((await get('/operator', {operator})).json()).toEqual({
    email: 'help@brook.test',
  });
});
