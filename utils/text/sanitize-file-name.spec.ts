import { sanitizeFileName } from '@/utils/text/sanitize-file-name';

it.each([
  ['Zoë O’Neil (hall).pdf', 'Zoë O’Neil (hall).pdf'],
  ['../../Smith & <Co>.pdf', 'Smith & Co.pdf'],
  ['100% #1?.png', '100 1.png'],
  ['🎨.pdf', 'Untitled.pdf'],
  [`${'a'.repeat(300)}.json`, `${'a'.repeat(60)}.json`],
])('turns %s into %s', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});
