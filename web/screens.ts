import {AppRegistry, BackHandler} from 'react-native';
import App from '../src/App';

const LONG_PRESS_MS = 450;

// Lifting a finger after a long press would click whatever the press has just opened under it.
let touchedAt = 0;
document.addEventListener('touchstart', event => (touchedAt = event.timeStamp), {passive: true});
document.addEventListener('touchend', event => {
  if (event.cancelable && event.timeStamp - touchedAt > LONG_PRESS_MS) {
    event.preventDefault();
  }
});

// A browser has no hardware back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({remove: () => undefined});

AppRegistry.registerComponent('CardCompanion', () => App);
AppRegistry.runApplication('CardCompanion', {rootTag: document.getElementById('root')});
