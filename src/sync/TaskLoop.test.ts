import { TaskLoop, type StepOutcome } from './TaskLoop';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startLoop(runStep: () => Promise<StepOutcome>) {
  const loop = new TaskLoop(runStep, () => {});
  loop.start();
  return loop;
}

describe('TaskLoop', () => {
  it('polls every 2 s while the server is working', async () => {
    const runStep = jest.fn().mockResolvedValue('poll');
    startLoop(runStep);
    await jest.advanceTimersByTimeAsync(5999);
    expect(runStep).toHaveBeenCalledTimes(3);
  });

  it('backs off exponentially after failures', async () => {
    const runStep = jest.fn().mockRejectedValue(new Error('offline'));
    startLoop(runStep);
    // With jitter, the sixth attempt comes after 15.5 to 31 s and the seventh after at least 31.5 s.
    await jest.advanceTimersByTimeAsync(31_000);
    expect(runStep).toHaveBeenCalledTimes(6);
  });

  it('runs once more after the active step when requests arrive during it', async () => {
    const runStep = jest.fn().mockResolvedValue('idle');
    const loop = startLoop(runStep);
    loop.requestRun();
    loop.requestRun();
    await jest.advanceTimersByTimeAsync(1000);
    expect(runStep).toHaveBeenCalledTimes(2);
  });

  it('runs no step after stop', async () => {
    const runStep = jest.fn().mockResolvedValue('continue');
    await startLoop(runStep).stop();
    await jest.advanceTimersByTimeAsync(120_000);
    expect(runStep).toHaveBeenCalledTimes(1);
  });
});
