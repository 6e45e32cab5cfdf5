import './global.css';
import { App } from '@farhail/mobile/App';
import { ServicesContext } from '@farhail/mobile/context/services';
import { registerRootComponent } from 'expo';
import { use } from 'react';
import type { OpenHost } from './host';

// The platform is a constant in each bundle, so only one side is bundled. Two imports would bring
// both, and neither side's libraries build for the other.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const { openHost } = require(process.env.EXPO_OS === 'web' ? './browser/host' : './phone/host') as {
  openHost: OpenHost;
};

const host = openHost(process.env.EXPO_PUBLIC_SERVER_URL ?? '');

function DevApp() {
  const { services, DevWrapper } = use(host);
  // `DevWrapper` uses the app's buttons, which need the services too.
  return (
    <ServicesContext value={services}>
      <DevWrapper>
        <App services={services} />
      </DevWrapper>
    </ServicesContext>
  );
}

registerRootComponent(DevApp);
