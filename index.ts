import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { createDeviceServices } from './src/device/createDeviceServices';
import { reloadOnTimeZoneChange } from './src/device/timeZoneReload';

void SplashScreen.preventAutoHideAsync();
reloadOnTimeZoneChange();

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services, onReady: SplashScreen.hide }));
