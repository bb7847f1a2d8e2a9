import { isolateText } from '../text';

it.each([
  ['Gym', 'ltr', 'Gym'],
  ['Gym', 'rtl', '\u2068Gym\u2069'],
  ['عمل', 'ltr', '\u2068عمل\u2069'],
  ['عمل\nGym', 'ltr', '\u2068عمل\u2069\n\u2068Gym\u2069'],
])('isolates %j in a %s context only where needed', (text, direction, expectedText) => {
  expect(isolateText(text, direction)).toBe(expectedText);
});
