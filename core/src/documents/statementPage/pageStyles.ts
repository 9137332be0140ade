import {colors, fontSize, radius, spacing} from '../../theme/tokens';

/** The content of the page's one `<style>`. On a phone, each table row takes two lines. */
export const PAGE_CSS = `
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 760px; margin: 0 auto; padding: ${spacing.card}px ${spacing.gap}px;
  background: ${colors.page}; color: ${colors.ink};
  font: ${fontSize.body}px/1.4 -apple-system, Roboto, "Segoe UI", Arial, sans-serif;
  overflow-wrap: anywhere;
}
h1 { font-size: ${fontSize.title}px; line-height: 1.2; }
h2 { margin-bottom: 4px; font-size: ${fontSize.section}px; break-after: avoid; }
a { color: ${colors.brand.DEFAULT}; }
header, footer { padding: 0 4px; }
footer { margin-top: ${spacing.card}px; }
section { margin-top: ${spacing.gap}px; padding: ${spacing.card}px; border: 1px solid ${colors.border}; border-radius: ${radius.card}px; background: ${colors.card}; }
figure { margin-top: 8px; text-align: center; break-inside: avoid; }
.muted, th, td:first-child { color: ${colors.muted}; font-size: ${fontSize.secondary}px; }
.figure { font-size: min(${fontSize.balance}px, 8.5vw); font-weight: 700; }
.detail { margin-top: 8px; }
.value { font-weight: 700; -webkit-user-select: all; user-select: all; }
.due { display: flex; gap: ${spacing.gap}px; justify-content: space-between; padding: 8px 0; break-inside: avoid; }
.due + .due, tbody tr { border-top: 1px solid ${colors.border}; }

table { width: 100%; border-collapse: collapse; font-size: ${fontSize.secondary}px; }
tr { break-inside: avoid; }
th, td { padding: 6px 0; text-align: left; vertical-align: top; }
td:first-child { padding-right: ${spacing.gap}px; white-space: nowrap; }
.amount { padding-left: ${spacing.gap}px; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
.total { font-weight: 700; }
.owes { color: ${colors.owed.DEFAULT}; }
.credit, .settled { color: ${colors.paid.DEFAULT}; }
.overdue { color: ${colors.overdue.DEFAULT}; }

@media screen and (max-width: 600px) {
  tr { display: grid; grid-template-columns: repeat(3, 1fr); padding: 8px 0; }
  th, td, tr .amount { padding: 0; }
  tr .amount { font-size: ${fontSize.caption + 1}px; }
  td:nth-child(2) { grid-column: span 2; }
  th:not(.amount) { display: none; }
  thead { position: sticky; top: 0; background: ${colors.card}; }
}
@media print {
  body { max-width: none; padding: 0; background: none; }
  header, footer, section { padding: 8px 0; border: 0; }
}
@page { margin: 14mm; }
`;
