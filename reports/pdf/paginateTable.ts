import { type Markup, markup } from './markup';

// In CSS pixels, matching the `.detail` rules. The page height is what iOS, the tighter platform, leaves.
const ROWS_HEIGHT = 840;
const LINE_HEIGHT = 14;
const ROW_SPACING = 5;

export interface TableRow {
  cells: Markup;
  /** The lines of the tallest cell; an estimate must not be too low. */
  lineCount: number;
}

export interface DetailTable {
  heading: Markup;
  className: string;
  headerCells: Markup;
  rows: TableRow[];
}

/** Splits a table into pages that each have its header. iOS does not repeat a `thead` when it prints. */
export function paginateTable({ heading, className, headerCells, rows }: DetailTable): Markup[] {
  const pages: Markup[][] = [];
  let pageRows: Markup[] = [];
  let remainingHeight = 0;
  for (const { cells, lineCount } of rows) {
    const rowHeight = lineCount * LINE_HEIGHT + ROW_SPACING;
    if (rowHeight > remainingHeight) {
      pageRows = [];
      pages.push(pageRows);
      remainingHeight = ROWS_HEIGHT;
    }
    pageRows.push(markup`<tr>${cells}</tr>`);
    remainingHeight -= rowHeight;
  }
  return pages.map(
    (bodyRows) => markup`${heading}<table class="detail ${className}">
      <thead><tr>${headerCells}</tr></thead><tbody>${bodyRows}</tbody></table>`,
  );
}
