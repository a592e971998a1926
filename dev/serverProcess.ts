import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';

/** Runs the coach server in a child process with an IPC channel, on a free loopback port. */
export function spawnServer(
  environment: Record<string, string>,
  nodeArguments: string[] = [],
): ChildProcessWithoutNullStreams {
  return spawn(process.execPath, ['--import', 'tsx', ...nodeArguments, 'server/main.ts'], {
    env: { NODE_ENV: 'production', TRUSTED_PROXY_COUNT: '0', PORT: '0', ...environment },
    stdio: ['pipe', 'pipe', 'pipe', 'ipc'],
  }) as ChildProcessWithoutNullStreams;
}

/** Resolves with the next match of `pattern` in the server's output. Rejects if it exits first. */
export function waitForOutput(
  server: ChildProcessWithoutNullStreams,
  pattern: RegExp,
): Promise<string> {
  return new Promise((resolve, reject) => {
    server.stdout.on('data', (chunk: Buffer) => {
      const match = pattern.exec(chunk.toString());
      if (match) resolve(match[0]);
    });
    server.on('close', (exitCode) => {
      reject(new Error(`Server exited with code ${exitCode} before it printed ${pattern}`));
    });
  });
}

export function waitForServerUrl(server: ChildProcessWithoutNullStreams): Promise<string> {
  return waitForOutput(server, /http:\S+/);
}
