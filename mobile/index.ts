import './global.css';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createNativeServices } from './services';
import { requireHttpsUrl } from './services/serverUrl';
import { startClientWithSplash } from './services/splash';
import { logUncaughtErrors } from './services/uncaughtErrors';

const services = createNativeServices(requireHttpsUrl(process.env.EXPO_PUBLIC_SERVER_URL));
logUncaughtErrors(services.logger);

// The client runs outside React, so it keeps listening when Android destroys the screens.
void startClientWithSplash(services.client);
registerRootComponent(() => createElement(App, { services }));
