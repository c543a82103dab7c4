import { formatCount, formatList, getInitial } from './text';

test.each([
  [0, '0 results'],
  [1, '1 result'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'result')).toBe(expected);
});

test.each([
  [[], ''],
  [['a'], 'a'],
  [['a', 'b', 'c'], 'a, b and c'],
])('joins %j as "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

test.each([
  [' maya', 'M'],
  ['e\u0301mile', 'É'],
  ['𠮷田', '𠮷'],
])('takes the initial of "%s"', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});
