import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = path.join(__dirname, '../../dev/tools/checkBundles.ts');
const ALLOWED_SOURCES = ['/index.tsx', '/node_modules/example/dev/index.js'];

let workingDirectory: string;

function writeOutputFile(name: string, contents: string | Buffer): void {
  fs.writeFileSync(path.join(workingDirectory, 'dist', name), contents);
}

function writeExport({
  platforms = ['ios', 'android'],
  sources = ALLOWED_SOURCES,
  assetBytes = 0,
}): void {
  const fileMetadata: Record<string, object> = {};
  for (const platform of platforms) {
    fileMetadata[platform] = { bundle: `${platform}.hbc`, assets: [{ path: 'asset' }] };
    writeOutputFile(`${platform}.hbc`, Buffer.alloc(500_000));
    writeOutputFile(`${platform}.hbc.map`, JSON.stringify({ sources }));
  }
  writeOutputFile('asset', Buffer.alloc(assetBytes));
  writeOutputFile('metadata.json', JSON.stringify({ fileMetadata }));
}

function runCheck(): SpawnSyncReturns<string> {
  return spawnSync(process.execPath, [require.resolve('tsx/cli'), SCRIPT_PATH], {
    cwd: workingDirectory,
    encoding: 'utf8',
  });
}

function expectFailure(expectedMessage: string): void {
  expect(runCheck()).toMatchObject({ status: 1, stderr: expect.stringContaining(expectedMessage) });
}

beforeEach(() => {
  workingDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'pipit-bundles-'));
  fs.mkdirSync(path.join(workingDirectory, 'dist'));
});

afterEach(() => fs.rmSync(workingDirectory, { recursive: true }));

test('checkBundles passes at exactly 8.5 MB and prints the size', () => {
  writeExport({ assetBytes: 8_000_000 });

  expect(runCheck()).toMatchObject({
    status: 0,
    stdout: expect.stringContaining(
      'android: 2 modules, 0.50 MB bytecode + 8.00 MB assets = 8.50 MB',
    ),
  });
});

test('checkBundles fails above 8.5 MB', () => {
  writeExport({ assetBytes: 8_000_001 });

  expectFailure('android: 8500001 bytes exceed the limit');
});

test.each([
  '/dev/index.tsx',
  '/test/support/fake.ts',
  '/server/app.ts',
  '/node_modules/zod/index.js',
])('checkBundles fails when a bundle contains %s', (source) => {
  writeExport({ sources: [...ALLOWED_SOURCES, source] });

  expectFailure(`the bundle contains ${source}`);
});

test('checkBundles fails when a platform has no bundle', () => {
  writeExport({ platforms: ['android'] });

  expectFailure('ios: metadata.json lists no bundle');
});

test('checkBundles fails when a source map lacks the production entry', () => {
  writeExport({ sources: [] });

  expectFailure('the source map does not list /index.tsx');
});
