/** The development entry point: the simulator page at `SIMULATOR_PATH`, and otherwise the app. */
// Must be the first import, for Fast Refresh.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { launchApplication } from '../src/application/launch-application';
import { createDevAdapters } from './dev-adapters';
import { SimulatorPage } from './simulator/simulator-page';

const SIMULATOR_PATH = '/simulator';

if (window.location.pathname === SIMULATOR_PATH) registerRootComponent(SimulatorPage);
else void launchApplication(createDevAdapters());
