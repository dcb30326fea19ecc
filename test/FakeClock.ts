import type { Clock } from '../src/types/PlatformAdapters';

export class FakeClock implements Clock {
  private readonly listeners = new Set<() => void>();

  constructor(private now: Date) {}

  getNow() {
    return this.now;
  }

  subscribe(listener: () => void) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setNow(time: string) {
    this.now = new Date(time);
    [...this.listeners].forEach((listener) => listener());
  }
}
