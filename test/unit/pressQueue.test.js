import { createPressQueue } from '../../src/components/live/createPressQueue';

jest.useFakeTimers();

function tapControl(queue, runPress) {
  queue.beginPress(runPress);
  queue.releasePress(runPress);
  queue.removePress(runPress);
}

test('an overlapping press runs before a tap that is delivered in the same task', () => {
  const queue = createPressQueue();
  const names = [];
  const createPress = (name) => () => {
    names.push(name);
    return true;
  };
  queue.beginPress(createPress('first card'));
  tapControl(queue, createPress('stat'));
  tapControl(queue, createPress('second card'));
  jest.runAllTimers();
  expect(names).toEqual(['first card', 'stat', 'second card']);
});

test('a disabled press is retried once after the press that it overlaps', () => {
  const queue = createPressQueue();
  const runDisabledPress = jest.fn(() => false);
  queue.beginPress(() => true);
  tapControl(queue, runDisabledPress);
  jest.runAllTimers();
  expect(runDisabledPress).toHaveBeenCalledTimes(2);
});
