import type { LinkingOptions } from '@react-navigation/native';

import type { RootRoutes } from '@/types/navigation';

export const LINKS: LinkingOptions<RootRoutes> = {
  prefixes: ['andante://'],
  config: {
    // Back from any link leads to Home.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: { path: '', alias: ['home'] }, Log: 'log', Settings: 'settings' } },
      Daf: 'daf',
      Calibration: 'calibration',
      Paced: 'paced',
      OnsetList: 'onset',
      OnsetExercise: 'onset/:id',
      ReadList: 'read',
      Reader: 'read/:id',
      OwnTextList: 'texts',
      TextEditor: 'texts/new',
      OwnText: 'texts/:id',
      Summary: 'summary',
      Unlock: 'unlock',
      About: 'about',
      NotFound: '*',
    },
  },
};
