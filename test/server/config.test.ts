import { readFileSync } from 'node:fs';

import { parseConfig } from '../../server/config';

const REQUIRED_VARIABLES = {
  COACH_MODEL_BASE_URL: 'https://model.test/v1',
  COACH_MODEL_API_KEY: 'fake-api-key',
  COACH_MODEL_NAME: 'fake-model',
  PORT: '8787',
};

function parseConfigWithOverrides(overrides) {
  return parseConfig({ ...REQUIRED_VARIABLES, ...overrides });
}

describe('parseConfig', () => {
  test('applies the defaults', () => {
    expect(parseConfigWithOverrides({})).toMatchObject({
      HOST: '127.0.0.1',
      CLIENT_REQUESTS_PER_MINUTE: 20,
      CLIENT_REQUESTS_PER_DAY: 200,
      TOTAL_REQUESTS_PER_DAY: 5000,
      COACH_MODEL_TIMEOUT_MS: 25_000,
      TRUSTED_PROXY_COUNT: 0,
      ALLOWED_ORIGINS: [],
    });
  });

  test.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is missing', (name) => {
    expect(() => parseConfigWithOverrides({ [name]: undefined })).toThrow(`${name}: must be set`);
  });

  test('treats a blank variable as missing', () => {
    expect(() => parseConfigWithOverrides({ COACH_MODEL_NAME: ' ' })).toThrow(
      'COACH_MODEL_NAME: must be set',
    );
  });

  test.each([
    ['COACH_MODEL_BASE_URL', 'model.test:8000'],
    ['PORT', '65536'],
    ['CLIENT_REQUESTS_PER_MINUTE', '0'],
    ['TOTAL_REQUESTS_PER_DAY', 'many'],
    ['TRUSTED_PROXY_COUNT', '-1'],
    ['ALLOWED_ORIGINS', '*'],
    ['COACH_MODEL_TIMEOUT_MS', '30000'],
    ['COACH_MAX_OUTPUT_TOKENS_FIELD', 'limit'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => parseConfigWithOverrides({ [name]: value })).toThrow(name);
  });

  test('requires TRUSTED_PROXY_COUNT in production', () => {
    expect(() => parseConfigWithOverrides({ NODE_ENV: 'production' })).toThrow(
      'TRUSTED_PROXY_COUNT: must be set',
    );
  });

  test('accepts an explicit TRUSTED_PROXY_COUNT of 0 in production', () => {
    const config = parseConfigWithOverrides({ NODE_ENV: 'production', TRUSTED_PROXY_COUNT: '0' });

    expect(config.TRUSTED_PROXY_COUNT).toBe(0);
  });

  test('normalizes ALLOWED_ORIGINS', () => {
    const config = parseConfigWithOverrides({
      ALLOWED_ORIGINS: 'http://localhost:8081/, https://App.test',
    });

    expect(config.ALLOWED_ORIGINS).toEqual(['http://localhost:8081', 'https://app.test']);
  });
});

test.each(['.env.example', 'docs/coach-server.md'])('%s lists every variable', (path) => {
  const text = readFileSync(path, 'utf8');

  expect(Object.keys(parseConfigWithOverrides({})).filter((name) => !text.includes(name))).toEqual(
    [],
  );
});
