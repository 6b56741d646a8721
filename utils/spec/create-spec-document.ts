import type { Catalog } from '@/types/catalog.types';
import type { PrintDocument } from '@/types/document.types';
import type { Spec } from '@/types/spec.types';
import { createMarkup } from '@/utils/spec/markup';
import { renderHeader } from '@/utils/spec/render-header';
import { renderPalette } from '@/utils/spec/render-palette';
import { renderSchedule } from '@/utils/spec/render-schedule';
import { renderStyleSheet } from '@/utils/spec/render-style-sheet';
import { mapInTimeSlices } from '@/utils/time/map-in-time-slices';

export async function createSpecDocument(catalog: Catalog, spec: Spec): Promise<PrintDocument> {
  const title = `${spec.project.name} - Paint specification`;
  const header = renderHeader(spec);
  const palettes = await mapInTimeSlices(spec.palettes, (palette, index) =>
    renderPalette(catalog, palette, index),
  );
  const schedule = spec.rooms.length > 0 && (await renderSchedule(catalog, spec));
  const { html } = createMarkup`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${title}</title>
${renderStyleSheet(spec.paper)}
</head>
<body>${header}<main>${palettes}${schedule}</main></body>
</html>`;
  return { fileName: `${title}.pdf`, html, paper: spec.paper };
}
