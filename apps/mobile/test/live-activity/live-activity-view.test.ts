import { toLiveActivityView } from '../../src/features/live-activity/live-activity-controller';

test.each([
  ['國道1號 南下', '速限90', '國道1號 南下 · 速限90'],
  ['國道1號 南下', '桃園到內壢 · 25 km/h', '國道1號 南下 · 桃園到內壢 · 25 km/h'],
  ['中山路', '', '中山路'],
  ['', '速限50', '速限50'],
])('the subtitle joins the road %j and the detail %j', (roadLine, detail, expected) => {
  const content = { status: 'alert', kind: null, title: '', distance: null, staleAt: 0 } as const;
  expect(toLiveActivityView({ ...content, roadLine, detail }, 'zh-TW').subtitle).toBe(expected);
});
