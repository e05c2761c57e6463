import './zod-config';
import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { App } from '../src/app.component';
import { cacheShell } from './offline-shell';

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

// Neither is needed for the first paint. Browsers give no service worker to a plain-HTTP host.
window.addEventListener('load', () => {
  import('./fonts');
  if (!__DEV__ && 'serviceWorker' in navigator) {
    cacheShell();
  }
});
