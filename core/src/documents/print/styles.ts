import {colors, fontSize, radius} from '../../theme/tokens';

/** Sizes in CSS pixels. An A4 page is about 719 × 1027 on iOS, and 794 × 1122 in Chromium. */
export const PAGE = {contentWidth: 620, contentHeight: 940};
export const LINE_HEIGHT = 16;
export const HEADING_LINE_HEIGHT = 24;
/** A table row's padding and rule. */
export const ROW_SPACING = 9;
export const SECTION_SPACING = 20;
export const LOGO = {width: 200, height: 56, spacing: 8};
export const PHOTO = {height: 230, spacing: 12};
export const DATE_WIDTH = 84;
export const AMOUNT_WIDTH = 108;

/** The content of a document's one `<style>`. It draws with borders, since phones print no backgrounds. */
export const DOCUMENT_CSS = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; }
body {
  color: ${colors.ink};
  font: ${fontSize.caption}px/${LINE_HEIGHT}px -apple-system, Roboto, "Segoe UI", Arial, sans-serif;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: none;
}
.page { padding: 44px 48px 0; }
.page + .page { page-break-before: always; }
.content { min-height: ${PAGE.contentHeight}px; }
footer { display: flex; gap: 24px; padding-top: 8px; border-top: 1px solid ${colors.border}; color: ${colors.muted}; white-space: nowrap; }
footer p:first-child { flex: 1; overflow: hidden; text-overflow: ellipsis; }

h1, .business { font-size: ${fontSize.section}px; line-height: ${HEADING_LINE_HEIGHT}px; font-weight: 700; }
h1 { color: ${colors.brand.DEFAULT}; }
h2, .name { font-size: ${fontSize.secondary}px; line-height: ${HEADING_LINE_HEIGHT}px; font-weight: 700; }
header { padding-bottom: 14px; border-bottom: 2px solid ${colors.brand.DEFAULT}; }
.logo { display: block; max-width: ${LOGO.width}px; max-height: ${LOGO.height}px; margin-bottom: ${LOGO.spacing}px; }
section { padding-top: ${SECTION_SPACING}px; }
.sides { display: flex; gap: 20px; align-items: flex-start; }
.wide { flex: 1; min-width: 0; }
.narrow { width: 240px; text-align: right; }
.box { padding: 11px 16px; border: 1px solid ${colors.border}; border-radius: ${radius.control}px; }
.figure { font-size: ${fontSize.title}px; line-height: 32px; font-weight: 700; white-space: nowrap; }
.box.narrow { width: auto; min-width: 240px; }
.sum { padding: 24px; border: 2px solid ${colors.paid.DEFAULT}; border-radius: ${radius.card}px; text-align: center; }
.sum .figure { font-size: ${fontSize.balance}px; line-height: 48px; }
.photos { display: flex; gap: 2%; padding-top: ${PHOTO.spacing}px; }
.photos img { width: 49%; height: ${PHOTO.height}px; object-fit: contain; border: 1px solid ${colors.border}; }
.signature { margin-top: 64px; padding-top: 6px; border-top: 1px solid ${colors.muted}; text-align: center; }

table { width: 100%; border-spacing: 0; table-layout: fixed; }
tr { page-break-inside: avoid; }
th, td { padding: 4px 0; border-bottom: 1px solid ${colors.border}; text-align: left; vertical-align: top; }
th { color: ${colors.muted}; }
thead th, .total td { border-bottom-color: ${colors.ink}; font-weight: 700; }
.date { width: ${DATE_WIDTH}px; }
.amount { width: ${AMOUNT_WIDTH}px; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
.totals { width: 240px; }
.totals tr:last-child td { border-bottom-color: ${colors.ink}; font-weight: 700; }
.facts th, .facts td { padding: 10px 0; font-size: ${fontSize.secondary}px; line-height: 20px; }
.facts th { font-weight: 400; }
.facts td { text-align: right; font-weight: 700; }

.muted { color: ${colors.muted}; }
.owes { color: ${colors.owed.DEFAULT}; }
.paid, .credit, .settled { color: ${colors.paid.DEFAULT}; }
.overdue { color: ${colors.overdue.DEFAULT}; }
`;
