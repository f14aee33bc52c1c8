/** A spatial index for items that change too often for a static R-tree. */
import { TAIWAN_BOX, type BoundingBox } from '@traffic/core/geo/geometry';

/** Null is the area of whatever has no position. It intersects only itself. */
export type Area = BoundingBox | null;

interface GridIndex<Item> {
  addItem(item: Item, areas: readonly Area[]): void;
  /** `areas` are those with which the item was added. */
  removeItem(item: Item, areas: readonly Area[]): void;
  /** Returns every item that intersects one of `areas`, and some that are only near. */
  findCandidates(areas: readonly Area[]): Set<Item>;
}

export function createGridIndex<Item>(cellsPerDegree: number): GridIndex<Item> {
  /** Whatever lies outside Taiwan belongs to the nearest cell. */
  function toCellOffset(degrees: number, minDegrees: number, maxDegrees: number): number {
    return Math.max(0, Math.floor((Math.min(degrees, maxDegrees) - minDegrees) * cellsPerDegree));
  }
  const toColumn = (lon: number): number => toCellOffset(lon, TAIWAN_BOX.west, TAIWAN_BOX.east);
  const toRow = (lat: number): number => toCellOffset(lat, TAIWAN_BOX.south, TAIWAN_BOX.north);

  const unlocatedCell = new Set<Item>();
  const rows = Array.from({ length: toRow(Infinity) + 1 }, () =>
    Array.from({ length: toColumn(Infinity) + 1 }, () => new Set<Item>()),
  );

  function listCells(areas: readonly Area[]): Set<Set<Item>> {
    const cells = new Set<Set<Item>>();
    for (const area of areas) {
      if (area === null) {
        cells.add(unlocatedCell);
        continue;
      }
      for (const row of rows.slice(toRow(area.south), toRow(area.north) + 1)) {
        for (const cell of row.slice(toColumn(area.west), toColumn(area.east) + 1)) cells.add(cell);
      }
    }
    return cells;
  }

  return {
    addItem: (item, areas) => listCells(areas).forEach((cell) => cell.add(item)),
    removeItem: (item, areas) => listCells(areas).forEach((cell) => cell.delete(item)),
    findCandidates(areas) {
      const candidates = new Set<Item>();
      for (const cell of listCells(areas)) for (const item of cell) candidates.add(item);
      return candidates;
    },
  };
}
