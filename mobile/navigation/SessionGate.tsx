import { useStore } from 'zustand';
import { BareScreen, EmptyState, Button } from '../components/base';
import { ClientSessionProvider } from '../context/clientSession';
import { ReportingProvider } from '../context/reporting';
import { RulesConsentProvider } from '../context/rulesConsent';
import { useServices } from '../context/services';
import { SignInScreen } from '../screens/SignInScreen';
import { Navigator } from './Navigator';

/** Renders the screen for the client's `phase`. */
export function SessionGate() {
  const { client } = useServices();
  const state = useStore(client.state);
  switch (state.phase) {
    case 'starting':
      return <BareScreen />;
    case 'unreadable':
      return (
        <BareScreen>
          <EmptyState
            icon="sd-card-alert"
            title="Farhail can’t open its data"
            message="Nothing was lost. Check that your phone has free space and the newest Farhail, then try again."
          >
            <Button label="Retry" onPress={client.start} />
          </EmptyState>
        </BareScreen>
      );
    case 'signedOut':
      return <SignInScreen endReason={state.endReason} />;
    case 'signedIn':
      return (
        <ClientSessionProvider key={state.session.userId} session={state.session}>
          <RulesConsentProvider>
            <ReportingProvider>
              <Navigator />
            </ReportingProvider>
          </RulesConsentProvider>
        </ClientSessionProvider>
      );
  }
}
