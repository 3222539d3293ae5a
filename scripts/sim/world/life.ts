import type { Ports } from "@/lib/ports";

import { AppDied } from "../../rig/memory-storage";

/** One run of the app. Once it is over, its code gets no answer from any port, as if its process had gone. */
export class Life {
  over = false;

  guard<Args extends unknown[], Result>(
    call: (...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return (...args) =>
      new Promise((resolve, reject) => {
        if (this.over) return;
        call(...args).then(
          (result) => this.over || resolve(result),
          (failure: unknown) => {
            if (failure instanceof AppDied) this.over = true;
            if (!this.over) reject(failure);
          },
        );
      });
  }

  /** The same hardware, as this run of the app sees it. */
  portsOver({ storage, secrets, clock, random, network }: Ports): Ports {
    const keyed = (store: Ports["secrets"]): Ports["secrets"] => ({
      getItem: this.guard((key) => store.getItem(key)),
      setItem: this.guard((key, value) => store.setItem(key, value)),
      removeItem: this.guard((key) => store.removeItem(key)),
    });
    return {
      storage: { ...keyed(storage), getAllKeys: this.guard(() => storage.getAllKeys()) },
      secrets: keyed(secrets),
      clock,
      random,
      network: { adapter: this.guard(network.adapter), onChange: (listener) => network.onChange(listener) },
    };
  }
}
