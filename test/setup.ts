import fc from 'fast-check';

fc.configureGlobal({ seed: 20270112 });

// Silences logFailure, which every injected fault calls.
jest.spyOn(console, 'info').mockImplementation();

// renderApp switches to fake timers, which must stay until its app has unmounted.
beforeEach(() => {
  jest.useRealTimers();
});
