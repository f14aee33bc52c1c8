import { useEffect, useState } from 'react';
import type { Application } from '../../application/application';
import { useApplication } from '../../application/application-provider';
import {
  captureReportPosition,
  type PositionProblem,
  type ReportPosition,
} from './report-position';

function captureCurrentPosition({ location, driving, clock }: Application) {
  const { view } = driving.store.getState();
  return captureReportPosition(location.store.getState(), view, clock.now());
}

/** Keeps the first usable position, because the vehicle moves on while the user makes a choice. */
export function useReportPosition(): ReportPosition | PositionProblem {
  const application = useApplication();
  const [result, setResult] = useState(() => captureCurrentPosition(application));
  const isCaptured = typeof result !== 'string';
  useEffect(() => {
    if (isCaptured) return;
    return application.ticks.subscribe(() => setResult(captureCurrentPosition(application)));
  }, [application, isCaptured]);
  return result;
}
