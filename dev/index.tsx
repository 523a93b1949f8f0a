import './preview/preview.css';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { Panel } from './preview/Panel';
import { setUpPreview } from './preview/setUp';

setUpPreview().then(
  (preview) =>
    registerRootComponent(() => (
      <>
        {preview.showPanel && <Panel {...preview} />}
        <App services={preview.services} />
      </>
    )),
  (error: Error) => (document.body.innerText = error.message),
);
