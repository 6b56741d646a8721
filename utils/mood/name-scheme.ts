import type { ShadeScheme } from '@/types/mood.types';

/** A name such as "Sage and terracotta". It lists a third shade if `usedNames` has that name. */
export function nameScheme(
  { main, neutral, trim, accents }: ShadeScheme,
  usedNames: readonly string[] = [],
): string {
  const mainName = main.name[0].toUpperCase() + main.name.slice(1);
  const names = [
    `${mainName} and ${accents[0].name}`,
    ...[accents[1], neutral, trim].map(({ name }) => `${mainName}, ${accents[0].name} and ${name}`),
  ];
  return names.find((name) => !usedNames.includes(name)) ?? names[0];
}
