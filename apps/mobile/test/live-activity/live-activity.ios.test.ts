import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import vm from 'node:vm';
import { createNativeLiveActivity } from '../../src/platform/live-activity/native-live-activity';
import { addActivity, nativeState } from '../driving/fake-native-modules';

jest.mock('expo-widgets', () => require('../driving/fake-native-modules').widgets);

const ALERT_VIEW = {
  status: 'alert',
  kind: 'accident',
  title: '事故',
  subtitle: '國道1號 南下 45.2K',
  distance: { value: '300', unit: '公尺', text: '300 公尺' },
  expiredTitle: '更新中斷',
  expiredSubtitle: '請開啟 App',
};

beforeEach(() => {
  nativeState.activities = [];
});

test('a relaunch leaves neither a frozen nor a second Live Activity', async () => {
  const leftoverActivity = addActivity();
  addActivity();
  const presenter = createNativeLiveActivity();
  await presenter.start(ALERT_VIEW, 0);
  expect(nativeState.activities).toEqual([leftoverActivity]);
  expect(leftoverActivity.propsHistory.at(-1)).toMatchObject(ALERT_VIEW);

  await createNativeLiveActivity().end();
  expect(nativeState.activities).toEqual([]);
});

test('an update does not bring back a Live Activity that the user dismissed', async () => {
  const presenter = createNativeLiveActivity();
  await presenter.start(ALERT_VIEW, 0);
  await nativeState.activities[0].end();
  await presenter.update(ALERT_VIEW, 0);
  expect(nativeState.activities).toEqual([]);
});

describe("the layout, evaluated by the widget extension's runtime", () => {
  const runtime = vm.createContext();

  beforeAll(() => {
    const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'widget-runtime-'));
    const bundlePath = path.join(outputDirectory, 'runtime.js');
    const packageDirectory = path.dirname(require.resolve('expo-widgets/package.json'));
    const scriptPath = path.join(packageDirectory, 'scripts/build-bundle.mjs');
    execFileSync(
      process.execPath,
      [scriptPath, path.resolve(__dirname, '../..'), 'ios', bundlePath],
      {
        env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: 'pipe',
      },
    );
    vm.runInContext(fs.readFileSync(bundlePath, 'utf8'), runtime);
    fs.rmSync(outputDirectory, { recursive: true });
  });

  /** Returns the images and texts of a tree, and fails on a view that the extension cannot draw. */
  function listContent(node) {
    if (!node) return [];
    expect(node.type).toMatch(/^(Text|Image|HStack|VStack|Spacer)View$/);
    const { text, assetName, systemName, children } = node.props;
    const content = text ?? assetName ?? systemName;
    return content ? [content] : [children].flat().flatMap(listContent);
  }

  async function renderPresentations(view, environment = {}) {
    await createNativeLiveActivity().start(view, 0);
    const propsJson = JSON.stringify(nativeState.activities[0].propsHistory[0]);
    const sections = vm.runInContext(
      `__expoWidgetLayout = (${nativeState.layoutSource});
       __expoWidgetRender(${propsJson}, ${JSON.stringify(environment)})`,
      runtime,
    );
    return Object.fromEntries(
      Object.entries(sections).map(([name, node]) => [name, listContent(node)]),
    );
  }

  test('shows the kind icon, distance and road in each presentation that has room', async () => {
    expect(await renderPresentations(ALERT_VIEW)).toEqual({
      banner: ['accident', '事故', '國道1號 南下 45.2K', '300', '公尺'],
      bannerSmall: ['accident', '300', '公尺', '國道1號 南下 45.2K'],
      compactLeading: ['accident'],
      compactTrailing: ['300', '公尺'],
      minimal: ['accident'],
      expandedLeading: ['accident'],
      expandedTrailing: ['300', '公尺'],
      expandedBottom: ['事故', '國道1號 南下 45.2K'],
    });
  });

  test.each([
    ['clear', 'road.lanes'],
    ['waiting', 'location.viewfinder'],
    ['stale', 'antenna.radiowaves.left.and.right.slash'],
  ])('gives the %s state a symbol of its own', async (status, symbol) => {
    const view = { ...ALERT_VIEW, status, kind: null, distance: null, title: 'Title' };
    expect(await renderPresentations(view)).toMatchObject({
      banner: [symbol, 'Title', view.subtitle],
      compactTrailing: [],
      minimal: [symbol],
    });
  });

  test('shows no incident and no distance once the stale date has passed', async () => {
    const presentations = await renderPresentations(ALERT_VIEW, { isStale: true });
    expect(new Set(Object.values(presentations).flat())).toEqual(
      new Set(['antenna.radiowaves.left.and.right.slash', '更新中斷', '請開啟 App']),
    );
  });
});
