import {
  readBuildConfiguration,
  type BuildConfiguration,
} from '../src/platform/configuration/build-configuration';

declare global {
  interface Window {
    /** Set by a browser test, which has a server of its own. */
    devConfiguration?: Partial<BuildConfiguration>;
  }
}

export function readDevConfiguration(): BuildConfiguration {
  return {
    ...readBuildConfiguration(window.location.origin),
    isDemoData: process.env.EXPO_PUBLIC_IS_DEMO_DATA === 'true',
    ...window.devConfiguration,
  };
}
