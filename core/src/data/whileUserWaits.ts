/** A customer is waiting too, so a weak signal counts as none. */
const PATIENCE_MS = 4000;

/** The server's answer, or null if the call fails or takes too long. */
export async function whileUserWaits<Answer>(
  call: Promise<Answer>,
): Promise<Answer | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tooSlow = new Promise<null>(resolve => {
    timer = setTimeout(() => resolve(null), PATIENCE_MS);
  });
  const answer = await Promise.race([call.catch(() => null), tooSlow]);
  clearTimeout(timer);
  return answer;
}
