import escapeHtml from 'escape-html';

/** HTML whose interpolated text is already escaped. */
export interface Markup {
  readonly html: string;
}

type Interpolation = string | number | false | null | undefined | Markup | readonly Markup[];

/** A template tag that escapes every interpolated string, so that no caller can forget to. */
export function createMarkup(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  let html = literals[0];
  for (let index = 0; index < values.length; index++) {
    html += convertToHtml(values[index]) + literals[index + 1];
  }
  return { html };
}

function convertToHtml(value: Interpolation): string {
  if (typeof value === 'string') return escapeHtml(value);
  if (typeof value === 'number') return String(value);
  if (!value) return '';
  return 'html' in value ? value.html : value.map(convertToHtml).join('');
}
