import {type ChildProcess, spawn} from 'node:child_process';
import type {PeerCommand, PeerReport} from './messages';

type ReportOf<Type> = Extract<PeerReport, {type: Type}>;

/** Runs main.ts in a process of its own, once scripts/buildNodeTools.mjs has built it. */
export class NodePeer {
  private readonly process: ChildProcess;

  /** `launcher` is the command that ends in `node` and its flags. */
  constructor(
    role: 'host' | 'guest',
    folder: string,
    launcher: [string, ...string[]] = [process.execPath],
  ) {
    const [program, ...flags] = launcher;
    this.process = spawn(
      program,
      [...flags, 'build/node/nodePeer/main.js', role, folder],
      {
        stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
      },
    );
    this.process.on('exit', (code, signal) => {
      if (!this.process.killed) {
        throw new Error(`The ${role} exited early: ${signal ?? code}`);
      }
    });
  }

  tell(command: PeerCommand): void {
    if (!this.process.killed) {
      this.process.send(command);
    }
  }

  on<Type extends PeerReport['type']>(
    type: Type,
    listener: (report: ReportOf<Type>) => void,
  ): void {
    this.process.on('message', (report: ReportOf<Type>) => {
      if (report.type === type) {
        listener(report);
      }
    });
  }

  next<Type extends PeerReport['type']>(
    type: Type,
    matches: (report: ReportOf<Type>) => boolean = () => true,
  ): Promise<ReportOf<Type>> {
    return new Promise(resolve =>
      this.on(type, report => matches(report) && resolve(report)),
    );
  }

  stop(): void {
    this.process.kill();
  }
}
