import fc from 'fast-check';

fc.configureGlobal({ seed: 20270112 });

// renderApp switches to fake timers, which must stay until its app has unmounted.
beforeEach(() => {
  jest.useRealTimers();
});
