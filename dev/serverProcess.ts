import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { localSettings } from './shareServer';

/** Runs one of the server's commands as an operator would, with its heap capped. */
export function runServerCommand(
  [script, ...args]: string[],
  env: NodeJS.ProcessEnv,
) {
  const child = spawn(
    process.execPath,
    ['--max-old-space-size=512', '--import=tsx', `server/${script}`, ...args],
    { cwd: path.join(__dirname, '..'), env: { ...process.env, ...env } },
  );
  let output = '';
  child.stdout.on('data', text => (output += text));
  child.stderr.on('data', text => (output += text));
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  return { child, exitCode, output: () => output };
}

/** The share server in a process of its own, to be measured or killed. */
export async function spawnShareServer(databaseUrl: string, env = {}) {
  const { child, exitCode, output } = runServerCommand(['main.ts'], {
    ...localSettings(databaseUrl),
    LOG_LEVEL: 'info',
    ...env,
  });
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findAddress() {
      const address = /listening at (http:[^"]+)"/.exec(output())?.[1];
      if (address) {
        child.stdout.off('data', findAddress);
        resolve(address);
      }
    });
    exitCode.then(() => reject(new Error(output())));
  });
  return {
    url,
    pid: child.pid!,
    output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
