import { fillExpression } from '@/lib/map/fill-expression';

const COLORS = { 'pass-through': '#eee', 'stop-by': '#ccc', stay: '#999', overnight: '#666', 'long-stay': '#333' };
const NOTHING = { 'pass-through': [], 'stop-by': [], stay: [], overnight: [], 'long-stay': [] };

test('with nothing visited, the fill is the plain unvisited colour', () => {
  expect(fillExpression(NOTHING, COLORS, 'grey')).toBe('grey');
});

test('the areas of a tier share one branch, and every other area is unvisited', () => {
  const expression = fillExpression({ ...NOTHING, stay: ['13101', '13102'] }, COLORS, 'grey');

  expect(expression).toEqual(['match', ['get', 'code'], ['13101', '13102'], '#999', 'grey']);
});

test('only the tiers that have areas get a branch', () => {
  const expression = fillExpression({ ...NOTHING, 'pass-through': ['01'], 'long-stay': ['13'] }, COLORS, 'grey');

  expect(expression).toEqual(['match', ['get', 'code'], ['01'], '#eee', ['13'], '#333', 'grey']);
});
