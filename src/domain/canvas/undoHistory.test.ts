import { createHistory, pushState, redoStep, undoStep } from './undoHistory';

const HISTORY = pushState(createHistory('first'), 'second');

describe('undo history', () => {
  it('restores the previous state on undo', () => {
    expect(undoStep(HISTORY).present).toBe('first');
  });

  it('restores the undone state on redo', () => {
    expect(redoStep(undoStep(HISTORY))).toEqual(HISTORY);
  });

  it('discards the redo steps on a new edit', () => {
    expect(pushState(undoStep(HISTORY), 'third').future).toEqual([]);
  });

  it('ignores undo at the initial state', () => {
    expect(undoStep(undoStep(HISTORY)).present).toBe('first');
  });

  it('keeps at most 50 undo steps', () => {
    const states = Array.from({ length: 80 }, (_, index) => index);

    expect(states.reduce(pushState, createHistory(-1)).past).toHaveLength(50);
  });
});
