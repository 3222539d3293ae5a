import { spawn, type ChildProcessWithoutNullStreams } from "node:child_process";
import { once } from "node:events";
import { resolve } from "node:path";

import type { Reachable } from "./server";

export interface Ended {
  code: number | null;
  stdout: string;
  stderr: string;
}

export interface ServerProcess extends Reachable {
  pid: number;
  ended: Promise<Ended>;
  stop(signal?: NodeJS.Signals): Promise<Ended>;
}

interface Launched {
  child: ChildProcessWithoutNullStreams;
  output: Omit<Ended, "code">;
  ended: Promise<Ended>;
}

/** The `tapline` command, run from this checkout's sources. */
export const fromSource = [process.execPath, "--import", "tsx", resolve("server/cli.ts")];

function launch([program, ...args]: string[], settings: Record<string, string>, cwd?: string): Launched {
  // Only the settings given, so that a developer's own database or mail server is never touched.
  const env: Partial<NodeJS.ProcessEnv> = { PATH: process.env.PATH, PORT: "0", ...settings };
  const child = spawn(program, args, { cwd, env: env as NodeJS.ProcessEnv });
  const output = { stdout: "", stderr: "" };
  child.stdout.on("data", (text) => (output.stdout += text));
  child.stderr.on("data", (text) => (output.stderr += text));
  const ended: Promise<Ended> = once(child, "close").then(([code]) => ({ code, ...output }));
  return { child, output, ended };
}

export function runCommand(
  command: string[],
  settings: Record<string, string> = {},
  cwd?: string,
): Promise<Ended> {
  return launch(command, settings, cwd).ended;
}

export async function startServerProcess(
  settings: Record<string, string>,
  command: string[] = fromSource,
  cwd?: string,
): Promise<ServerProcess> {
  const { child, output, ended } = launch(command, settings, cwd);
  let read_up_to = 0;

  async function nextPrinted(pattern: RegExp): Promise<string> {
    for (;;) {
      const match = pattern.exec(output.stdout.slice(read_up_to));
      if (match) {
        read_up_to += match.index + match[0].length;
        return match[1];
      }
      const more = await Promise.race([once(child.stdout, "data"), ended.then(() => false)]);
      if (!more) throw new Error(`The server ended: ${output.stderr}`);
    }
  }

  return {
    url: await nextPrinted(/running at (\S+)\n/),
    codeFor: (email) => nextPrinted(new RegExp(`${email}: (\\d{6})\n`)),
    pid: child.pid!,
    ended,
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return ended;
    },
  };
}
