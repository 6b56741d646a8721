import { inflateSync } from 'node:zlib';
import { expect, test, type Page } from '@playwright/test';
import { LOGO_PNG_BASE64 } from '@/test/create-backup';
import { createPaletteRecord, createProjectRecord } from '@/test/create-palette';
import { createRoom } from '@/test/create-room';
import { createSpec } from '@/test/create-spec';
import type { Spec } from '@/types/spec.types';
import { loadBundledCatalog } from '@/utils/catalog/load-bundled-catalog';
import { createSpecDocument } from '@/utils/spec/create-spec-document';
import { selectPaper } from '@/utils/spec/select-paper';

const LONG_NAME = 'W'.repeat(60);

async function loadDocument(page: Page, overrides: Partial<Spec>) {
  const { html } = await createSpecDocument(loadBundledCatalog(), createSpec(overrides));
  await page.setContent(html);
}

function loadLongDocument(page: Page) {
  const { ids } = loadBundledCatalog().paints;
  return loadDocument(page, {
    studioName: LONG_NAME,
    project: createProjectRecord({ name: LONG_NAME, clientName: LONG_NAME }),
    palettes: Array.from({ length: 30 }, (_, index) =>
      createPaletteRecord({ name: LONG_NAME, colorIds: ids.slice(index * 500, index * 499 + 30) }),
    ),
    rooms: Array(40).fill(createRoom({ name: LONG_NAME })),
  });
}

async function printPdf(page: Page) {
  const pdf = await page.pdf({ preferCSSPageSize: true, printBackground: false });
  return pdf.toString('latin1');
}

/** The operands of every `rg` (fill color) operator, as 8-bit values. */
function listFillColors(pdf: string) {
  const content = [...pdf.matchAll(/FlateDecode[^>]*>> stream\n(.*?)\nendstream/gs)]
    .map(([, data]) => inflateSync(Buffer.from(data, 'latin1')).toString('latin1'))
    .join('\n');
  return [...content.matchAll(/([\d.]+) ([\d.]+) ([\d.]+) rg/g)].map(([, ...channels]) =>
    channels.map((channel) => Math.round(Number(channel) * 255)),
  );
}

for (const [regionCode, mediaBox] of [
  ['US', /MediaBox \[0 0 612 792\]/],
  ['DE', /MediaBox \[0 0 59[45][.\d]* 84[12][.\d]*\]/],
] as const) {
  test(`one palette and a logo print on one page in region ${regionCode}`, async ({ page }) => {
    await loadDocument(page, { logoPngBase64: LOGO_PNG_BASE64, paper: selectPaper(regionCode) });

    const pdf = await printPdf(page);

    expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(1);
    expect(pdf).toMatch(mediaBox);
    expect(pdf).toContain('/Subtype /Image');
  });
}

test('swatch colors print with backgrounds turned off', async ({ page }) => {
  await loadDocument(page, {});

  const fillColors = listFillColors(await printPdf(page));

  expect(fillColors).toContainEqual([0x2f, 0x3d, 0x4c]);
  expect(fillColors).toContainEqual([0xed, 0xea, 0xe0]);
});

test('no page break splits a row or follows a heading', async ({ page }) => {
  await loadLongDocument(page);
  // Columns fragment by the same rules as pages, and their boxes can be measured.
  await page.addStyleTag({
    content: 'body { width: 516pt; height: 696pt; columns: 1; column-fill: auto; }',
  });

  const layout = await page.evaluate(() => {
    const rows = [...document.querySelectorAll('.paints, .room')];
    const getLeft = (element: Element) => element.getBoundingClientRect().left;
    return {
      pageCount: new Set(rows.map(getLeft)).size,
      splitRowCount: rows.filter((row) => row.getClientRects().length > 1).length,
      orphanedHeadingCount: [...document.querySelectorAll('section')].filter(
        (section) =>
          getLeft(section.querySelector('.heading')!) !==
          getLeft(section.querySelector('.paints, .room:not(.label)')!),
      ).length,
    };
  });

  expect(layout.pageCount).toBeGreaterThan(30);
  expect(layout).toMatchObject({ splitRowCount: 0, orphanedHeadingCount: 0 });
});

test('names of 60 characters wrap at the narrowest print width', async ({ page }) => {
  await loadLongDocument(page);
  // The 511 pt between A4's margins, at WebKit's 1.25 px a point.
  await page.setViewportSize({ width: 638, height: 900 });

  const overflowingTexts = await page.evaluate(() =>
    [...document.querySelectorAll('body, body div, h1, h2, h3, p')]
      .filter((element) => element.scrollWidth > element.clientWidth + 1)
      .map((element) => element.textContent.slice(0, 40)),
  );

  expect(overflowingTexts).toEqual([]);
});
