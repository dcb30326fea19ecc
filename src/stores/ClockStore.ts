import { createAtom, type IAtom } from 'mobx';
import type { Clock } from '../types/PlatformAdapters';

/** Makes the time observable, so that risk and ages follow the clock. */
export class ClockStore {
  private readonly atom: IAtom;

  constructor(private readonly clock: Clock) {
    let unsubscribe: (() => void) | undefined;
    this.atom = createAtom(
      'clock',
      () => {
        unsubscribe = clock.subscribe(() => this.atom.reportChanged());
      },
      () => unsubscribe?.(),
    );
  }

  /**
   * Returns the current time rather than that of the last tick, so a reading
   * saved between two ticks is never ahead of the clock.
   */
  getNow(): Date {
    this.atom.reportObserved();
    return this.clock.getNow();
  }
}
