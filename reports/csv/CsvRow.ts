import { isBlank } from './cellText';
import type { Column } from './columns';
import type { CsvField, NumericField } from './fields';
import { parseQuantity } from './quantities';

type ColumnsByField = Partial<Record<CsvField, Column[]>>;

export function groupColumns(columns: Column[]): ColumnsByField {
  const groups: ColumnsByField = {};
  for (const column of columns) {
    if (column.field !== null) (groups[column.field] ??= []).push(column);
  }
  return groups;
}

/** The cells of one row, addressed by field. An absent column reads as an empty cell. */
export class CsvRow {
  constructor(
    readonly cells: string[],
    readonly columns: ColumnsByField,
  ) {}

  getCell(field: CsvField): string {
    const column = this.columns[field]?.[0];
    return (column && this.cells[column.index]) ?? '';
  }

  /** Like `getCell`, but a placeholder such as `null` reads as empty. */
  getText(field: CsvField): string {
    const cell = this.getCell(field);
    return isBlank(cell) ? '' : cell;
  }

  listCells(field: CsvField): string[] {
    return this.columns[field]?.map(({ index }) => this.cells[index] ?? '') ?? [];
  }

  getQuantity(field: NumericField): number | null {
    const cell = this.getCell(field);
    return cell === '' ? null : parseQuantity(cell, field, this.columns[field]?.[0]?.unit ?? null);
  }
}
