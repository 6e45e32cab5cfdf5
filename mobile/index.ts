import './global.css';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { phoneServices } from './services';
import { requireHttpsUrl } from './services/serverUrl';
import { startBehindSplash } from './services/splash';

const services = phoneServices(requireHttpsUrl(process.env.EXPO_PUBLIC_SERVER_URL));

// The radio runs outside React, so it goes on listening when Android destroys the screens.
void startBehindSplash(services.client);
registerRootComponent(() => createElement(App, { services }));
