import { createProjectRecord } from '@/test/create-palette';
import { projectFormSchema, projectSchema } from '@/utils/projects/project-schema';

it.each([
  ['logo-3f2b8c1e-0d4a-4b6f-9a57-6c1d2e3f4a5b.png', true],
  ['../logo-a.png', false],
  ['logo-a/../../b.png', false],
  ['logo-%2e%2e.png', false],
  ['/var/mobile/Documents/logo-a.png', false],
  ['file:///data/logo-a.png', false],
  ['catalog.json', false],
  ['logo-a.png\n', false],
])('for the clientLogoUri %j, validity is %s', (clientLogoUri, expected) => {
  expect(projectSchema.safeParse(createProjectRecord({ clientLogoUri })).success).toBe(expected);
});

it('reads a blank client field as no client', () => {
  expect(projectFormSchema.parse({ name: 'Attic', clientName: '  ' })).toEqual({ name: 'Attic' });
});
