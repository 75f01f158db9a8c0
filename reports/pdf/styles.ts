import { PRINT_PAGE } from '@/services/PrintService';

import { markup } from './markup';

/** Meaning is carried by words, weight and shape, so that a black-and-white print loses nothing. */
export const REPORT_STYLES = markup`
@page { size: A4; margin: ${PRINT_PAGE.margin}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 11px/15px -apple-system, system-ui, sans-serif; color: #111; font-variant-numeric: tabular-nums; }
.page + .page { break-before: page; page-break-before: always; }
.running { display: flex; justify-content: space-between; gap: 16px; margin-bottom: 10px; font-size: 10px; color: #444; }
.running span:last-child { white-space: nowrap; }
.title { display: flex; justify-content: space-between; align-items: flex-end; gap: 20px; padding-bottom: 8px; border-bottom: 2px solid #111; }
.title > div:last-child { flex: none; text-align: right; }
h1 { font-size: 22px; line-height: 28px; overflow-wrap: anywhere; }
h2 { font-size: 17px; line-height: 24px; }
h3 { margin: 13px 0 3px; font-size: 11px; letter-spacing: 0.4px; text-transform: uppercase; }
small, .muted { font-size: 10px; font-weight: 400; color: #444; }
.figures { display: flex; gap: 8px; margin-top: 12px; }
.figure { flex: 1; padding: 7px 11px; border: 1px solid #999; border-radius: 6px; }
.figure:first-child { border: 2px solid #111; }
.figure b { display: block; font-size: 24px; line-height: 30px; white-space: nowrap; }
.callout { margin-top: 10px; padding: 6px 11px; border-left: 4px solid #111; background: #eee; font-size: 12px; font-weight: 700; }
.columns { display: flex; gap: 22px; }
.columns > * { flex: 1; min-width: 0; }
.legend { display: flex; gap: 14px; margin-top: 12px; font-size: 10px; }
.legend svg { margin-right: 4px; vertical-align: middle; }
.chart { display: block; width: 100%; height: auto; font-size: 10px; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; page-break-inside: avoid; }
th, td { padding: 2px 6px; border-bottom: 1px solid #ccc; text-align: right; vertical-align: top; }
thead th { border-bottom-color: #111; font-size: 10px; vertical-align: bottom; }
th:first-child, td:first-child { padding-left: 0; text-align: left; }
.text { text-align: left; overflow-wrap: anywhere; }
.bar { width: 42%; }
.bar div { margin-top: 3px; border-top: 9px solid #333; }
.lows { display: flex; flex-wrap: wrap; font-size: 10px; line-height: 14px; list-style: none; }
.lows li { width: 33.3%; white-space: nowrap; }
.disclaimer { margin-top: 12px; padding-top: 6px; border-top: 1px solid #999; }
.detail { margin-top: 4px; table-layout: fixed; font-size: 10px; line-height: 14px; }
.detail thead th { padding-inline: 3px; }
.detail td { padding-inline: 3px; }
.detail thead .status, .detail td.status { padding-left: 14px; }
.logbook th, .logbook td { border-left: 1px solid #ccc; text-align: center; }
.logbook th:first-child, .logbook td:first-child { border-left: 0; text-align: left; }
.entry { display: block; white-space: nowrap; }
`;
