import type {Server} from '../simulation/world/Server';
import type {Timeline} from '../simulation/world/Timeline';

const TICK_MS = 100;
const ROUND_TRIP_MS = 600;

/** A slow uplink in virtual time, shared evenly by the requests under way. */
export class WeakLink {
  kbitPerSecond = 50;
  /** A proxy answers a larger body with its own 413. */
  maxBodyBytes = Infinity;
  /** Nothing moves for this long at the end of each minute. */
  stallMs = 0;
  /** Every upload under way fails at this interval. */
  cutEveryMs = Infinity;
  private uploads = 0;
  private readonly openedAt = Date.now();

  constructor(
    private readonly timeline: Timeline,
    private readonly server: Server,
  ) {}

  async fetch(url: string, init: RequestInit): Promise<Response> {
    const {timeline, server} = this;
    const sent = await timeline.inNoTime(new Response(init.body).arrayBuffer());
    await timeline.sleep(ROUND_TRIP_MS);
    if (sent.byteLength > this.maxBodyBytes)
      return new Response('<h1>Too large</h1>', {status: 413});
    this.uploads += 1;
    await this.upload(sent.byteLength, init).finally(() => (this.uploads -= 1));
    const {status, body} = await timeline.inNoTime(server.answer(url, init));
    return new Response(body.toString(), {status});
  }

  private async upload(bytes: number, {signal}: RequestInit): Promise<void> {
    let bitsLeft = bytes * 8;
    while (bitsLeft > 0) {
      await this.timeline.sleep(TICK_MS);
      const age = Date.now() - this.openedAt;
      if (signal?.aborted || age % this.cutEveryMs < TICK_MS)
        throw new TypeError('Network request failed');
      if (age % 60_000 < 60_000 - this.stallMs)
        bitsLeft -= (this.kbitPerSecond * TICK_MS) / this.uploads;
    }
  }
}
