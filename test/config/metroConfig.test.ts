import { execFileSync } from 'node:child_process';
import path from 'node:path';

function readCacheVersion(coachUrl: string) {
  return execFileSync(process.execPath, ['-p', 'require("./metro.config").cacheVersion'], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, EXPO_PUBLIC_COACH_URL: coachUrl },
    encoding: 'utf8',
  });
}

test('the Metro cache version depends on EXPO_PUBLIC_COACH_URL', () => {
  expect(readCacheVersion('https://coach.example')).not.toBe(readCacheVersion(''));
});
