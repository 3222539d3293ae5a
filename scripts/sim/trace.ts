import { createHash } from "node:crypto";

/** What happened in a run, line by line. Two runs with the same digest did the same things. */
export class Trace {
  readonly faults: Record<string, number> = {};
  private readonly hash = createHash("sha256");

  constructor(private readonly print?: (line: string) => void) {}

  note(line: string): void {
    this.hash.update(`${line}\n`);
    this.print?.(line);
  }

  fault(kind: string, where: string): void {
    this.faults[kind] = (this.faults[kind] ?? 0) + 1;
    this.note(`! ${kind} ${where}`);
  }

  digest(): string {
    return this.hash.digest("hex").slice(0, 16);
  }
}
