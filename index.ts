import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import type { Services } from '@/services/Services';

import { billing } from './modules/billing';
import { delayEngine } from './modules/delay-engine';
import { announcer } from './modules/device/announcer';
import { backButton } from './modules/device/backButton';
import { clock } from './modules/device/clock';
import { fontScale } from './modules/device/fontScale';
import { microphone } from './modules/device/microphone';
import { appLifecycle } from './modules/device/appLifecycle';
import { vibration } from './modules/device/vibration';
import { installMarker } from './modules/install-marker';
import { streakWidget } from './modules/streak-widget';

const services: Services = {
  engine: delayEngine,
  microphone,
  appLifecycle,
  vibration,
  announcer,
  clock,
  backButton,
  fontScale,
  billing,
  widget: streakWidget,
  installMarker,
};

registerRootComponent(() => createElement(App, { services }));
