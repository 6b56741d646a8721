import { createProjectRecord } from '@/test/create-palette';
import { isAdditionalClient } from '@/utils/projects/is-additional-client';

it.each([
  ['the first client', [undefined], { clientName: 'Ash' }, false],
  ['a project without a client', ['Ash'], {}, false],
  ['another spelling of the client', ['Zoë O’Neil'], { clientName: "zoe  o'neil" }, false],
  ['a second client', ['Ash'], { clientName: 'Birch' }, true],
  ['a second client in another script', ['田中'], { clientName: '山田' }, true],
  ['renaming the only client', ['Ash'], { id: '0', clientName: 'Birch' }, false],
  [
    'renaming a shared client on one project',
    ['Ash', 'Ash'],
    { id: '0', clientName: 'Birch' },
    true,
  ],
  ['renaming one of two clients', ['Ash', 'Birch'], { id: '1', clientName: 'Cedar' }, false],
  ['a new project for one of two clients', ['Ash', 'Birch'], { clientName: 'Birch' }, false],
  ['a third client', ['Ash', 'Birch'], { clientName: 'Cedar' }, true],
])('classifies %s', (_, clientNames, draft, expected) => {
  const projects = clientNames.map((clientName, index) =>
    createProjectRecord({ id: `${index}`, clientName }),
  );

  expect(isAdditionalClient(projects, draft)).toBe(expected);
});
