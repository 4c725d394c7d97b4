import type { Logger } from 'pino';

/** Work that goes on after its request is answered. */
export interface Background {
  run(name: string, work: () => Promise<void>): void;
  settled(): Promise<void>;
}

export function createBackground(logger: Logger): Background {
  const running = new Set<Promise<void>>();
  return {
    run(name, work) {
      const task = work()
        .catch((failure: unknown) => logger.error({ failure }, `${name} failed`))
        .finally(() => running.delete(task));
      running.add(task);
    },
    async settled() {
      await Promise.all(running);
    },
  };
}
