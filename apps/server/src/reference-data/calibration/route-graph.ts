/** The directed graph of one route's ways, with shortest paths between its segments. */
import { createRuler, type LonLat } from '@traffic/core/geo/geometry';
import TinyQueue from 'tinyqueue';
import type { ReferenceWay } from '../reference-data.ts';
import { createSegmentIndex, type SegmentIndex } from './segment-index.ts';

export interface WeightedWay {
  way: ReferenceWay;
  /** The cost per metre: 1 on the main line, and more on side roads and connectors. */
  costFactor: number;
}

export interface GraphSegment extends WeightedWay {
  start: LonLat;
  end: LonLat;
  startNodeId: number;
  endNodeId: number;
  isForward: boolean;
  lengthM: number;
}

/** A path from the end of a source segment to the start of `segment`. */
export interface GraphPath {
  segment: GraphSegment;
  lengthM: number;
  cost: number;
  previous: GraphPath | null;
}

export interface RouteGraph extends SegmentIndex<GraphSegment> {
  /** Returns the cheapest path with no U-turn to each segment within `maxLengthM`. */
  findPaths(source: GraphSegment, maxLengthM: number): Map<GraphSegment, GraphPath>;
}

function listSegments({ way, costFactor }: WeightedWay, isForward: boolean): GraphSegment[] {
  const ruler = createRuler(way.path[0]![1]);
  return way.path.slice(1).map((_vertex, index) => {
    const [startIndex, endIndex] = isForward ? [index, index + 1] : [index + 1, index];
    const [start, end] = [way.path[startIndex]!, way.path[endIndex]!];
    return {
      way,
      costFactor,
      start,
      end,
      startNodeId: way.nodeIds[startIndex]!,
      endNodeId: way.nodeIds[endIndex]!,
      isForward,
      lengthM: ruler.distance(start, end),
    };
  });
}

/** With `isWithTraffic` false, one-way roads are traversed against their traffic. */
export function createRouteGraph(ways: WeightedWay[], isWithTraffic: boolean): RouteGraph {
  const segments = ways.flatMap((weightedWay) =>
    (weightedWay.way.isOneWay ? [isWithTraffic] : [true, false]).flatMap((isForward) =>
      listSegments(weightedWay, isForward),
    ),
  );
  const segmentsByStartNodeId = Map.groupBy(segments, (segment) => segment.startNodeId);

  return {
    ...createSegmentIndex(segments),
    findPaths(source, maxLengthM) {
      const paths = new Map<GraphSegment, GraphPath>();
      const frontier = new TinyQueue<GraphPath>([], (first, second) => first.cost - second.cost);
      const expandPath = (last: GraphSegment, previous: GraphPath | null): void => {
        const lengthM = previous ? previous.lengthM + last.lengthM : 0;
        const cost = previous ? previous.cost + last.lengthM * last.costFactor : 0;
        if (lengthM > maxLengthM) return;
        for (const segment of segmentsByStartNodeId.get(last.endNodeId) ?? []) {
          if (segment.endNodeId !== last.startNodeId)
            frontier.push({ segment, lengthM, cost, previous });
        }
      };
      expandPath(source, null);
      for (let path = frontier.pop(); path !== undefined; path = frontier.pop()) {
        if (paths.has(path.segment)) continue;
        paths.set(path.segment, path);
        expandPath(path.segment, path);
      }
      return paths;
    },
  };
}
