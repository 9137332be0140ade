/** How long one pull may still be held open. */
export class Wait {
  isOver: boolean;
  private readonly timer: NodeJS.Timeout;
  private resume?: () => void;

  constructor(ms: number) {
    this.isOver = ms === 0;
    this.timer = setTimeout(() => this.end(), ms);
  }

  nextWakeup(): Promise<void> {
    return new Promise(resolve => (this.resume = resolve));
  }

  wake(): void {
    this.resume?.();
  }

  end(): void {
    clearTimeout(this.timer);
    this.isOver = true;
    this.wake();
  }
}
