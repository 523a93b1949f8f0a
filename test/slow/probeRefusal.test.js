import { falseFinds, ROOM_NAMES } from '../support/rooms';

test.each(ROOM_NAMES)('refuses %s with no probe in 1,000 of 1,000 trials', (name) => {
  expect(falseFinds(name, 1000)).toEqual([]);
});
