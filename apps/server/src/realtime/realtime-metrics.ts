import { Counter, Gauge, type Registry } from 'prom-client';

export interface RealtimeMetrics {
  connections: Gauge;
  deliveries: Counter;
  disconnections: Counter<'reason'>;
  dataAgeS: Gauge;
}

export function createRealtimeMetrics(registry: Registry): RealtimeMetrics {
  const registers = [registry];
  return {
    connections: new Gauge({
      name: 'realtime_connections',
      help: 'Open WebSocket connections',
      registers,
    }),
    deliveries: new Counter({
      name: 'realtime_deliveries_total',
      help: 'Incident changes sent, counted once per subscriber',
      registers,
    }),
    disconnections: new Counter({
      name: 'realtime_disconnections_total',
      help: 'WebSocket connections that the node refused or closed',
      labelNames: ['reason'],
      registers,
    }),
    dataAgeS: new Gauge({
      name: 'realtime_data_age_seconds',
      help: 'Time since the node last read the incident changes from the database',
      registers,
    }),
  };
}
