import './frame.css';
import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { TestLoginBar } from '../../demo/TestLogins';
import type { BrowserPhone } from '../phone';
import { DevTools } from './DevTools';
import { SystemLayer } from './SystemLayer';

const FRAMED_FROM = 820;

/** On a wide window, a phone with the tools beside it. On a narrow one, the app fills the window. */
export function Frame({ phone, children }: PropsWithChildren<{ phone: BrowserPhone }>) {
  const isFramed = useWindowDimensions().width >= FRAMED_FROM;
  return (
    <div className={isFramed ? 'desk framed' : 'desk'}>
      <div className="phone-screen">
        {children}
        <SystemLayer phone={phone} />
      </div>
      {isFramed ? (
        <aside aria-label="Development tools" className="dev-tools">
          <DevTools phone={phone} />
        </aside>
      ) : (
        <TestLoginBar client={phone.services.client} serverUrl={phone.serverUrl} />
      )}
    </div>
  );
}
