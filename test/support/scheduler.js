// React's scheduler keeps the real timers, so sliced work would not follow a test's fake ones.
jest.mock('scheduler', () => {
  const real = jest.requireActual('scheduler');
  return {
    ...real,
    unstable_scheduleCallback: (priority, task) =>
      priority === real.unstable_LowPriority
        ? setTimeout(task, 0)
        : real.unstable_scheduleCallback(priority, task),
  };
});
