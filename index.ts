import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import type { Services } from '@/services/Services';

import { billing } from './modules/billing';
import { delayEngine } from './modules/delay-engine';
import { announcer } from './modules/device/announcer';
import { microphone } from './modules/device/microphone';
import { presence } from './modules/device/presence';
import { vibration } from './modules/device/vibration';
import { installMarker } from './modules/install-marker';
import { streakWidget } from './modules/streak-widget';

const services: Services = {
  engine: delayEngine,
  microphone,
  presence,
  vibration,
  announcer,
  billing,
  widget: streakWidget,
  installMarker,
};

registerRootComponent(() => createElement(App, { services }));
