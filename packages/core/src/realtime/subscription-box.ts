import { areBoxesIntersecting, TAIWAN_BOX, type BoundingBox } from '../geo/geometry.ts';

/** A 0.05° grid, about 5 km: the server learns no finer position. */
const GRID_CELLS_PER_DEGREE = 20;
/** Keeps a coordinate that is already on the grid there, despite floating-point error. */
const TOLERANCE_CELLS = 1e-9;

const roundDown = (degrees: number): number =>
  Math.floor(degrees * GRID_CELLS_PER_DEGREE + TOLERANCE_CELLS) / GRID_CELLS_PER_DEGREE;
const roundUp = (degrees: number): number => -roundDown(-degrees);

/** Returns the grid cells that cover the part of `box` in Taiwan, or null if there is none. */
export function snapBoxToGrid(box: BoundingBox): BoundingBox | null {
  if (!areBoxesIntersecting(box, TAIWAN_BOX)) return null;
  if (box.west > box.east || box.south > box.north) return null;
  return {
    west: roundDown(Math.max(box.west, TAIWAN_BOX.west)),
    south: roundDown(Math.max(box.south, TAIWAN_BOX.south)),
    east: roundUp(Math.min(box.east, TAIWAN_BOX.east)),
    north: roundUp(Math.min(box.north, TAIWAN_BOX.north)),
  };
}

/** Whether each of `boxes` lies within one of `coveringBoxes`. */
export function areBoxesCovered(
  boxes: readonly BoundingBox[],
  coveringBoxes: readonly BoundingBox[],
): boolean {
  return boxes.every((box) =>
    coveringBoxes.some(
      ({ west, south, east, north }) =>
        west <= box.west && south <= box.south && east >= box.east && north >= box.north,
    ),
  );
}
