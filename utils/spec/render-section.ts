import { splitIntoChunks } from '@/utils/records/split-into-chunks';
import { createMarkup, type Markup } from '@/utils/spec/markup';

/** The part of the first page that is left below the document's header. */
const FIRST_PAGE_FRACTION = 0.6;

interface Section {
  readonly title: string;
  readonly label: string;
  /** Stays with the heading, above the first row. */
  readonly preamble?: Markup;
  readonly rows: readonly Markup[];
  readonly rowsPerPage: number;
  readonly isOnFirstPage: boolean;
}

/** Divides a section longer than a page into parts, each of which repeats the heading. */
export function renderSection(section: Section): Markup {
  const { label, rows, rowsPerPage, isOnFirstPage } = section;
  const firstRowCount = Math.round(rowsPerPage * (isOnFirstPage ? FIRST_PAGE_FRACTION : 1));
  const firstPart = renderPart({ ...section, rows: rows.slice(0, firstRowCount) });
  const laterParts = splitIntoChunks(rows.slice(firstRowCount), rowsPerPage).map((partRows) =>
    renderPart({ ...section, label: `${label}, continued`, rows: partRows }),
  );
  return createMarkup`${firstPart}${laterParts}`;
}

/**
 * WebKit honors `break-inside: avoid` on blocks but ignores `break-after: avoid`. Each row is
 * therefore its own block, and the heading shares the first one.
 */
function renderPart({ title, label, preamble, rows }: Section): Markup {
  const laterRows = rows.slice(1).map((row) => createMarkup`<div class="unbreakable">${row}</div>`);
  return createMarkup`<section><div class="unbreakable">
<div class="heading"><h2><bdi>${title}</bdi></h2><span class="label">${label}</span></div>
${preamble}${rows[0]}</div>${laterRows}</section>`;
}
