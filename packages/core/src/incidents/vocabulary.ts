/** The words for incidents that the screens, the Live Activity and the voice share. */
import type {
  BilingualName,
  Incident,
  IncidentKind,
  IncidentSubject,
  Lane,
} from '../api/incident.ts';
import type { Language } from '../settings/settings.ts';

export function localizeName(name: BilingualName, language: Language): string {
  return language === 'en' ? name.en : name.zh;
}

export const KIND_LABELS: Record<IncidentKind, BilingualName> = {
  accident: { zh: '事故', en: 'Accident' },
  roadworks: { zh: '施工', en: 'Roadworks' },
  congestion: { zh: '壅塞', en: 'Congestion' },
  safety: { zh: '安全提醒', en: 'Safety reminder' },
  speed_enforcement: { zh: '測速', en: 'Speed check' },
  temporary: { zh: '臨時管制', en: 'Temporary event' },
};

export const SUBJECT_LABELS: Record<IncidentSubject, BilingualName> = {
  wrong_way_vehicle: { zh: '逆向車輛', en: 'Wrong-way vehicle' },
  overturned_vehicle: { zh: '車輛翻覆', en: 'Overturned vehicle' },
  vehicle_fire: { zh: '火燒車', en: 'Vehicle fire' },
  broken_down_vehicle: { zh: '故障車', en: 'Broken-down vehicle' },
  obstacle: { zh: '散落物', en: 'Debris' },
  animal: { zh: '動物闖入', en: 'Animal on the road' },
  pedestrian: { zh: '行人闖入', en: 'Pedestrian on the road' },
  prohibited_vehicle: { zh: '車輛誤闖', en: 'Prohibited vehicle' },
  spill: { zh: '路面油漬', en: 'Spill' },
  road_damage: { zh: '路面損壞', en: 'Road damage' },
  landslide: { zh: '坍方落石', en: 'Landslide' },
  fallen_tree: { zh: '路樹倒塌', en: 'Fallen tree' },
  flooding: { zh: '路面積水', en: 'Flooding' },
  fog: { zh: '濃霧', en: 'Fog' },
  smoke: { zh: '濃煙', en: 'Smoke' },
  heavy_rain: { zh: '大雨', en: 'Heavy rain' },
  strong_wind: { zh: '強風', en: 'Strong wind' },
  ice: { zh: '路面結冰', en: 'Ice' },
  signal_fault: { zh: '號誌故障', en: 'Traffic light fault' },
  lighting_fault: { zh: '路燈不亮', en: 'Street lights out' },
  stopped_vehicle: { zh: '車輛停放', en: 'Stopped vehicle' },
  dangerous_vehicle: { zh: '危險車輛', en: 'Unsafe vehicle' },
  fire: { zh: '火警', en: 'Fire' },
  mobile_roadworks: { zh: '移動施工', en: 'Moving roadworks' },
};

export const LANE_LABELS: Record<Lane, BilingualName> = {
  inner: { zh: '內側車道', en: 'left lane' },
  middle: { zh: '中線車道', en: 'middle lane' },
  outer: { zh: '外側車道', en: 'right lane' },
  shoulder: { zh: '路肩', en: 'shoulder' },
  entrance_ramp: { zh: '入口匝道', en: 'entrance ramp' },
  exit_ramp: { zh: '出口匝道', en: 'exit ramp' },
};

export const DIRECTION_LABELS: Record<NonNullable<Incident['direction']>, BilingualName> = {
  north: { zh: '北上', en: 'northbound' },
  south: { zh: '南下', en: 'southbound' },
  east: { zh: '東向', en: 'eastbound' },
  west: { zh: '西向', en: 'westbound' },
  both: { zh: '雙向', en: 'both directions' },
};

export const CLOSURE_LABEL: BilingualName = { zh: '道路封閉', en: 'Road closed' };
export const ALTERNATING_TRAFFIC_LABEL: BilingualName = {
  zh: '單線雙向通行',
  en: 'alternating traffic',
};
export const REPORTED_CLEARED_LABEL: BilingualName = {
  zh: '有人回報已排除',
  en: 'reported cleared',
};
export const UNKNOWN_ROAD_LABEL: BilingualName = { zh: '未知道路', en: 'Unknown road' };
export const SPEED_CAMERA_LABEL: BilingualName = { zh: '測速照相', en: 'Speed camera' };
export const AVERAGE_SPEED_ZONE_LABEL: BilingualName = { zh: '區間測速', en: 'Average speed zone' };
