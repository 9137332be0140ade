import type {FastifyInstance} from 'fastify';

type Starter = (name: string, work: () => Promise<unknown>) => void;

/** Work that no reply waits for. A failure is logged, and closing waits. */
export function backgroundWork(app: FastifyInstance): Starter {
  const running = new Set<Promise<unknown>>();
  app.addHook('onClose', async () => {
    await Promise.all(running);
  });

  return (name, work) => {
    const task = work()
      .catch((err: unknown) => app.log.error({err}, `${name} failed`))
      .finally(() => running.delete(task));
    running.add(task);
  };
}
