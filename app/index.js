import './polyfills';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/app.component';
import { listenForTaps } from './src/core/push-channel.service';

listenForTaps();
AppRegistry.registerComponent(name, () => App);
