import fc from 'fast-check';
import {insertMoves, pressKey} from '../keypad';
import {parseMoves} from '../notation/parseMoves';

/** A bar is the cursor, and two bars are a selection. */
function typingOf(marked) {
  const parts = marked.split('|');
  const text = parts.join('');
  return {text, start: parts[0].length, end: text.length - parts.pop().length};
}

const markedOf = ({text, end}) => `${text.slice(0, end)}|${text.slice(end)}`;

test.each([
  ['|', 'R U R prime U double', "R U R' U2|"],
  ['|', 'R prime double', "R2'|"],
  ["R2'|", 'prime double', 'R|'],
  ['|', 'R wide prime M wide', "r' M|"],
  ['Rw’|', 'wide prime', 'R|'],
  ['|', 'prime double wide erase left right', '|'],
  ["R|' F", 'U', "R' U| F"],
  ['R |F', 'U', 'R U| F'],
  ['(|)', 'R U', '(R U|)'],
  ['R |U F| D', 'L', 'R L| D'],
  ['R |U| D', 'prime', "R U'| D"],
  ['R // cr|oss\nF', 'U', 'R // cross\nU|\nF'],
  ['R // pair|', 'prime erase', 'R // pai|'],
  ['R // 🎉|', 'erase', 'R // |'],
  ["R U2'| F", 'erase', 'R| F'],
  ['R U |F', 'erase', 'R |F'],
  ['R@0 U@120|', 'erase prime', "R'@0|"],
  ['R| U', 'newLine F', 'R\nF| U'],
  ['R\n|', 'erase', 'R|'],
  ["R U2\nF'|", 'left left right', "R U2|\nF'"],
])('%j then %s gives %j', (before, keys, after) => {
  const typed = keys.split(' ').reduce(pressKey, typingOf(before));
  expect(markedOf(typed)).toBe(after);
});

test('a pasted comment does not swallow the moves after it', () => {
  const pasted = insertMoves(typingOf('R |F'), 'U // cross');
  expect(markedOf(pasted)).toBe('R U // cross|\nF');
});

test('whatever is pressed, the text reads as moves', () => {
  const keys = 'R U F M x y prime double wide erase left right newLine';
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...keys.split(' ')), {size: 'medium'}),
      pressed => parseMoves(pressed.reduce(pressKey, typingOf('|')).text).ok,
    ),
    {seed: 1, numRuns: 300},
  );
});
