import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

import { StackError } from './errors';
import { isPortListening } from './ports';

const START_TIMEOUT_MS = 180_000;
const STOP_TIMEOUT_MS = 5_000;
const POLL_INTERVAL_MS = 100;

export interface ProcessOptions {
  name: string;
  command: string;
  args: string[];
  cwd: string;
  env: Record<string, string>;
  /** `start` resolves once this port accepts connections. */
  port?: number;
  /** Connects the process to the terminal instead of prefixing its output with `name`. */
  isInteractive?: boolean;
}

export class ManagedProcess {
  private child: ChildProcess | undefined;

  constructor(private readonly options: ProcessOptions) {}

  /** Runs the command to completion, and rejects when it fails. */
  async run(): Promise<void> {
    const [exitCode] = await once(this.spawnChild(), 'close');
    if (exitCode !== 0) throw new StackError(`${this.options.name} failed.`);
  }

  /** Starts a long-running command, unless it is running already. */
  async start(): Promise<void> {
    const { name, port, isInteractive } = this.options;
    if (!this.child) {
      const child = this.spawnChild();
      child.once('exit', (exitCode) => {
        if (exitCode && !child.killed) console.error(`[${name}] Exited with code ${exitCode}.`);
        // An interactive process reads Ctrl-C as a key press, so the terminal sends no signal.
        if (isInteractive && exitCode === 0) process.kill(process.pid, 'SIGINT');
      });
    }
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (port !== undefined && !(await isPortListening(port))) {
      if (!this.child || Date.now() > deadline) {
        throw new StackError(`${name} did not start on port ${port}.`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  async stop(): Promise<void> {
    const { child } = this;
    if (!child) return;
    const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    child.kill('SIGTERM');
    await once(child, 'exit');
    clearTimeout(killTimer);
  }

  private spawnChild(): ChildProcess {
    const { name, command, args, cwd, env, isInteractive } = this.options;
    const child = spawn(command, args, {
      cwd,
      env: { ...process.env, ...env },
      stdio: isInteractive ? 'inherit' : ['ignore', 'pipe', 'pipe'],
      // In its own process group it does not receive Ctrl-C, and is stopped in order instead.
      detached: !isInteractive,
    });
    for (const input of [child.stdout, child.stderr]) {
      if (!input) continue;
      createInterface({ input }).on('line', (line) => {
        if (line.trim()) console.log(`[${name}] ${line}`);
      });
    }
    child.once('exit', () => (this.child = undefined));
    this.child = child;
    return child;
  }
}
