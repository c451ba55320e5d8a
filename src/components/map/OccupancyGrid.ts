import type { ViewSize } from '@/types/map';
import type { ViewPoint, ViewRect } from '@/utils/mapProjection';
import { interpolateLinear } from '@/utils/math';

const CELL_SIZE_PT = 4;

/** The cost of covering each cell of a view; a free cell costs 0. */
export class OccupancyGrid {
  private readonly columnCount: number;
  private readonly rowCount: number;
  private readonly costs: Uint8Array;

  constructor(private readonly size: ViewSize) {
    this.columnCount = Math.ceil(size.width / CELL_SIZE_PT);
    this.rowCount = Math.ceil(size.height / CELL_SIZE_PT);
    this.costs = new Uint8Array(this.columnCount * this.rowCount);
  }

  markRect(rect: ViewRect, cost: number): void {
    this.visitCells(rect, (cellIndex) => {
      this.costs[cellIndex] = Math.max(this.costs[cellIndex]!, cost);
    });
  }

  markLine(points: ViewPoint[], widthPt: number, cost: number): void {
    let start = points[0];
    for (const [index, end] of points.entries()) {
      const lengthPt = Math.hypot(end.x - start!.x, end.y - start!.y);
      if (lengthPt < CELL_SIZE_PT && index < points.length - 1) continue;
      if (this.isSegmentNearView(start!, end, widthPt)) {
        const stepCount = Math.max(1, Math.ceil(lengthPt / Math.max(CELL_SIZE_PT, widthPt / 2)));
        for (let step = 0; step <= stepCount; step++) {
          const x = interpolateLinear(start!.x, end.x, step / stepCount) - widthPt / 2;
          const y = interpolateLinear(start!.y, end.y, step / stepCount) - widthPt / 2;
          this.markRect({ x, y, width: widthPt, height: widthPt }, cost);
        }
      }
      start = end;
    }
  }

  /** Returns Infinity for a rectangle that is not wholly inside the view. */
  sumCosts(rect: ViewRect): number {
    const { width, height } = this.size;
    if (rect.x < 0 || rect.y < 0 || rect.x + rect.width > width || rect.y + rect.height > height) {
      return Infinity;
    }
    let totalCost = 0;
    this.visitCells(rect, (cellIndex) => {
      totalCost += this.costs[cellIndex]!;
    });
    return totalCost;
  }

  private isSegmentNearView(start: ViewPoint, end: ViewPoint, marginPt: number): boolean {
    return (
      Math.max(start.x, end.x) > -marginPt &&
      Math.max(start.y, end.y) > -marginPt &&
      Math.min(start.x, end.x) < this.size.width + marginPt &&
      Math.min(start.y, end.y) < this.size.height + marginPt
    );
  }

  private visitCells(rect: ViewRect, visitCell: (cellIndex: number) => void): void {
    const startColumn = Math.max(0, Math.round(rect.x / CELL_SIZE_PT));
    const endColumn = Math.min(this.columnCount, Math.round((rect.x + rect.width) / CELL_SIZE_PT));
    const startRow = Math.max(0, Math.round(rect.y / CELL_SIZE_PT));
    const endRow = Math.min(this.rowCount, Math.round((rect.y + rect.height) / CELL_SIZE_PT));
    for (let row = startRow; row < endRow; row++) {
      for (let column = startColumn; column < endColumn; column++) {
        visitCell(row * this.columnCount + column);
      }
    }
  }
}
