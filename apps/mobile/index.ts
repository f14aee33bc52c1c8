// Must be the first import, for Fast Refresh in the browser.
import '@expo/metro-runtime';
import { createAdapters } from './src/application/create-adapters';
import { launchApplication } from './src/application/launch-application';

void launchApplication(createAdapters());
