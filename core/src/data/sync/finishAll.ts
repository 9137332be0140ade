/** Like `Promise.all`, but a failure is reported only once no task is still running. */
export async function finishAll(tasks: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}
