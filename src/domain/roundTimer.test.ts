import {problemWith} from './records';
import {
  clockFace,
  freshRound,
  paused,
  remainingMs,
  roundMinutesSchema,
  started,
} from './roundTimer';

test('time passes only while the round runs, and stops at zero', () => {
  const running = started(freshRound(50), 1000);
  expect(clockFace(remainingMs(running, 61_000))).toBe('49:00');
  const resting = paused(running, 61_000);
  expect(clockFace(remainingMs(resting, 9_000_000))).toBe('49:00');
  const resumed = started(resting, 9_000_000);
  expect(resumed.endsAt).toBe(9_000_000 + 49 * 60_000);
  expect(remainingMs(resumed, 99_000_000)).toBe(0);
});

test('the clock reads 0:00 only when time is up', () => {
  expect([1, 0, 59_001].map(clockFace)).toEqual(['0:01', '0:00', '1:00']);
});

test.each(['', '0', '-5', '1.5', '1000', 'ten'])('%j is not a round length', text => {
  expect(problemWith(roundMinutesSchema, text)).toBe('Enter whole minutes, from 1 to 999.');
});
