import type { Paper } from '@/types/document.types';
import type { Markup } from '@/utils/spec/markup';

// The document is white-label, so it uses neutral inks and system fonts instead of the app's theme.
const TEXT_COLOR = '#1B1B1B';
const MUTED_COLOR = '#5F5F5F';
const RULE_COLOR = '#D2D2D2';
const SERIF_FONTS = 'Georgia, "Noto Serif", "Times New Roman", serif';
const SANS_FONTS = '"Helvetica Neue", Roboto, Arial, sans-serif';

/** Widths are relative, because WebKit and Chromium print CSS lengths at different scales. */
export function renderStyleSheet({ widthPt, heightPt, marginPt }: Paper): Markup {
  const html = `<style>
@page { size: ${widthPt}pt ${heightPt}pt; margin: ${marginPt}pt; }
@page { @bottom-right {
  content: counter(page) " / " counter(pages); font: 7pt ${SANS_FONTS}; color: ${MUTED_COLOR};
} }
* { box-sizing: border-box; margin: 0; min-width: 0; }
html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 9pt/1.35 ${SANS_FONTS}; color: ${TEXT_COLOR}; overflow-wrap: break-word; }
h1 { font: 32pt/1.1 ${SERIF_FONTS}; letter-spacing: -0.4pt; }
h2 { font: 16pt/1.2 ${SERIF_FONTS}; }
h3 { font-size: 9.5pt; line-height: 1.2; }
h3, strong { font-weight: 600; color: ${TEXT_COLOR}; }
p { font-size: 8pt; color: ${MUTED_COLOR}; }
.label { font-size: 7pt; letter-spacing: 0.7pt; text-transform: uppercase; color: ${MUTED_COLOR}; }
.unbreakable, section + section { page-break-inside: avoid; break-inside: avoid; }
.swatch { display: block; flex: none; overflow: visible; }
.swatch * { stroke: ${TEXT_COLOR}; stroke-opacity: 0.18; stroke-width: 0.5pt; }

.masthead, .title, .heading { display: flex; justify-content: space-between; align-items: baseline; }
.masthead > * + *, .title > * + *, .heading > * + * { flex: none; margin-left: 24pt; }
.masthead { padding-bottom: 9pt; border-bottom: 0.75pt solid ${TEXT_COLOR}; }
.masthead strong { font-size: 11pt; }
.title { align-items: center; padding: 26pt 0 18pt; }
.title img { max-width: 130pt; max-height: 60pt; }
.facts, .notices { display: flex; }
.facts > div { padding-right: 36pt; }
.facts > div:nth-last-child(-n + 2) { flex: none; }
.facts > div:last-child { padding-right: 0; }
.facts dd { padding-top: 2pt; font-size: 10.5pt; }
.notices { margin-top: 16pt; padding: 10pt 0; border: solid ${RULE_COLOR}; border-width: 0.75pt 0; }
.notices p { flex: 1; font-size: 7.5pt; }
.notices p + p { margin-left: 16pt; }
.notices strong { display: block; font-size: 8pt; }

section { margin-top: 18pt; }
/* Keeps glyphs that are taller than the line, such as emoji, off the previous page. */
.heading { padding-top: 4pt; }
.paints { display: flex; padding-top: 8pt; }
.unbreakable + .unbreakable .paints { padding-top: 14pt; }
.paint { display: flex; flex-direction: column; width: 18.4%; }
.paint + .paint { margin-left: 2%; }
.paint .swatch { width: 100%; height: 78pt; margin-bottom: 7pt; }
.paint p { flex: 1 0 auto; padding: 1pt 0 5pt; }
.paint dl { padding-top: 4pt; border-top: 0.75pt solid ${RULE_COLOR}; font-size: 7.5pt; }
.paint dl div { display: flex; white-space: nowrap; }
.paint dt { flex: none; width: 37pt; color: ${MUTED_COLOR}; }

.note { padding: 3pt 0 4pt; }
.room { display: flex; align-items: center; padding: 6pt 0; border-bottom: 0.75pt solid ${RULE_COLOR}; }
.room.label { border-bottom-color: ${TEXT_COLOR}; }
.room > div { padding-right: 10pt; }
.room > :nth-child(1) { width: 20.4%; }
.room > :nth-child(2) { width: 40.8%; }
.room > :nth-child(3) { width: 13%; }
.room > :nth-child(4) { width: 10%; }
.room > :nth-child(5) { width: 15.8%; padding-right: 0; text-align: right; }
.room-paint { display: flex; align-items: center; }
.room-paint .swatch { width: 38pt; height: 26pt; margin-right: 9pt; }
</style>`;
  return { html };
}
