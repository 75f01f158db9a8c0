import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

interface LogEntry {
  msg: string;
  port?: number;
}

export interface ServerProcess {
  url: string;
  pid: number;
  /** Sends SIGTERM and resolves to the exit code. */
  stop(): Promise<number | null>;
}

/** Runs `command` on a free port and resolves when its log says that it is listening. */
export async function spawnServer(
  [executable, ...commandArguments]: string[],
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = spawn(executable, commandArguments, {
    env: { ...process.env, PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const port = await new Promise<number | undefined>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line) as LogEntry;
      if (entry.msg === 'Server listening') resolve(entry.port);
    });
    exit.then(
      () => reject(new Error(`The server exited with code ${child.exitCode} before listening`)),
      reject,
    );
  });
  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid!,
    async stop() {
      child.kill('SIGTERM');
      await exit;
      return child.exitCode;
    },
  };
}
