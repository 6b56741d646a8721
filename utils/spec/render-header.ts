import { format } from 'date-fns/format';
import type { Spec } from '@/types/spec.types';
import { formatProjectContents } from '@/utils/projects/format-project-contents';
import { createMarkup, type Markup } from '@/utils/spec/markup';

/** The notices are on the first page, where they are read and cannot end up alone on a page. */
export function renderHeader(spec: Spec): Markup {
  const { project, palettes, rooms, studioName, logoPngBase64, date } = spec;
  const logo =
    logoPngBase64 &&
    createMarkup`<img alt="Client logo" src="data:image/png;base64,${logoPngBase64}">`;
  return createMarkup`<header>
    <div class="masthead">
      ${studioName && createMarkup`<strong><bdi>${studioName}</bdi></strong>`}
      <span class="label">Paint specification</span>
    </div>
    <div class="title"><h1><bdi>${project.name}</bdi></h1>${logo}</div>
    <dl class="facts">
      ${project.clientName && renderField('Prepared for', project.clientName)}
      ${renderField('Date', format(date, 'MMMM d, yyyy'))}
      ${renderField('Contents', formatProjectContents(palettes.length, rooms.length))}
    </dl>
    <div class="notices">
      <p><strong>Check a physical swatch before buying.</strong> Screens and printers shift color.
        View the manufacturer’s sample in the room, by day and by night.</p>
      ${palettes.length > 0 && renderReferenceNotice()}
    </div>
  </header>`;
}

function renderField(label: string, value: string): Markup {
  return createMarkup`<div><dt class="label">${label}</dt><dd><bdi>${value}</bdi></dd></div>`;
}

function renderReferenceNotice(): Markup {
  return createMarkup`<p><strong>Order by brand, name and code.</strong> Pantone, RAL and NCS are
    the nearest codes; NCS is approximate. LRV, the percentage of light reflected, is an estimate.</p>`;
}
