/** For native calls that can fail without ever answering. */
export function withTimeout<T>(call: Promise<T>, ms: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No answer after ${ms} ms`)),
      ms,
    );
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
