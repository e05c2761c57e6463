import './polyfills';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/app.component';

AppRegistry.registerComponent(name, () => App);
