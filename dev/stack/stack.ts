import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';

import type { StackConfig } from './config';
import { StackError } from './errors';
import { ManagedProcess, type ProcessOptions } from './managedProcess';
import { PYTHON, SERVER_DIRECTORY } from './paths';
import { listenOnFreePort, LOOPBACK_HOST } from './ports';

export interface StackInfo {
  apiUrl: string;
  gatewayUrl: string;
  previewUrl: string;
  /** `POST /stop-api` and `POST /start-api` here let a browser test interrupt the API. */
  controlUrl: string;
  /** The server's settings, with which a browser test runs an operator command. */
  pythonEnvironment: Record<string, string>;
  sampleStartAddress: string;
  samplePosition: { lat: number; lng: number };
}

/** The processes that `npm run dev` and the browser tests have in common. */
export class Stack {
  readonly api: ManagedProcess;
  readonly worker: ManagedProcess;
  readonly gateway: ManagedProcess;
  private readonly processes: ManagedProcess[] = [];
  private readonly controlServer = http.createServer((request, response) => {
    const action = request.url === '/stop-api' ? this.api.stop() : this.api.start();
    action.then(
      () => response.writeHead(204).end(),
      (error: Error) => response.writeHead(500).end(error.message),
    );
  });

  constructor(readonly config: StackConfig) {
    if (!fs.existsSync(PYTHON)) {
      throw new StackError("The server's packages are missing. Run: poetry -C server install");
    }
    // `stop` sends its signals synchronously, so no process outlives an abrupt exit.
    process.once('exit', () => void this.stop());
    const { ports } = config;
    this.api = this.addPythonProcess('api', ['netgallon_dev.api'], ports.api);
    this.gateway = this.addPythonProcess('gateway', ['netgallon_dev.gateway'], ports.gateway);
    this.worker = this.addPythonProcess('worker', [
      'celery',
      '--quiet',
      '--app=netgallon.worker',
      'worker',
      '--pool=threads',
      '--concurrency=4',
      '--without-mingle',
      '--without-gossip',
      '--beat',
    ]);
  }

  /** Registers a process for `stop` to terminate. */
  addProcess(options: ProcessOptions): ManagedProcess {
    const managedProcess = new ManagedProcess(options);
    this.processes.push(managedProcess);
    return managedProcess;
  }

  addPythonProcess(name: string, moduleArgs: string[], port?: number): ManagedProcess {
    return this.addProcess({
      name,
      command: PYTHON,
      args: ['-m', ...moduleArgs],
      cwd: SERVER_DIRECTORY,
      env: this.config.pythonEnvironment,
      port,
    });
  }

  /** Creates, migrates and seeds the database, then starts the API, worker and gateway. */
  async start({ shouldReset = false } = {}): Promise<StackInfo> {
    const { apiUrl, gatewayUrl, previewUrl, dataDirectory, osmFile, pythonEnvironment } =
      this.config;
    await this.addPythonProcess('setup', [
      'netgallon_dev.storage',
      'prepare',
      ...(shouldReset ? ['--reset'] : []),
      ...(osmFile ? ['--osm-file', osmFile] : []),
    ]).run();
    await Promise.all([this.gateway.start(), this.api.start(), this.worker.start()]);

    const controlUrl = `http://${LOOPBACK_HOST}:${await listenOnFreePort(this.controlServer)}`;
    const sampleStart: Pick<StackInfo, 'sampleStartAddress' | 'samplePosition'> = JSON.parse(
      fs.readFileSync(path.join(dataDirectory, 'sample-start.json'), 'utf8'),
    );
    return { apiUrl, gatewayUrl, previewUrl, controlUrl, pythonEnvironment, ...sampleStart };
  }

  async stop(): Promise<void> {
    this.controlServer.close();
    await Promise.all(this.processes.map((managedProcess) => managedProcess.stop()));
  }

  async removeStorage(): Promise<void> {
    await this.addPythonProcess('cleanup', ['netgallon_dev.storage', 'remove']).run();
  }
}
