import './zod-config';
import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { App } from '../src/app.component';
import { cacheShell } from './offline-shell';

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

// The font's 250 rules would slow the first screen, so they follow it.
new PerformanceObserver(paints => {
  if (paints.getEntriesByName('first-contentful-paint').length > 0) {
    import('./fonts');
  }
}).observe({ type: 'paint', buffered: true });

// Browsers give no service worker to a plain-HTTP host.
if (!__DEV__ && 'serviceWorker' in navigator) {
  window.addEventListener('load', cacheShell);
}
