import { createContext, use, useCallback, useState, type PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';
import { RulesSheet } from '../components/safety';
import { useClientSession } from './clientSession';

/** Shows the community rules unless the account has accepted them. Resolves with whether it has. */
type RequestRulesConsent = () => Promise<boolean>;

const RulesConsentContext = createContext<RequestRulesConsent | null>(null);

export function RulesConsentProvider({ children }: PropsWithChildren) {
  const { profile } = useClientSession();
  const [pendingRequest, setPendingRequest] = useState<{ resolve(isAccepted: boolean): void }>();

  const requestConsent = useCallback<RequestRulesConsent>(async () => {
    if (profile.state.getState().hasAcceptedRules) return true;
    Keyboard.dismiss();
    return new Promise((resolve) => setPendingRequest({ resolve }));
  }, [profile]);

  function resolveRequest(isAccepted: boolean) {
    pendingRequest?.resolve(isAccepted);
    // The sheet may have been dismissed and reopened while `acceptRules` was in flight.
    setPendingRequest((current) => (current === pendingRequest ? undefined : current));
  }

  async function acceptRules() {
    await profile.acceptRules();
    resolveRequest(true);
  }

  return (
    <RulesConsentContext value={requestConsent}>
      {children}
      <RulesSheet
        open={!!pendingRequest}
        onAccept={acceptRules}
        onClose={() => resolveRequest(false)}
      />
    </RulesConsentContext>
  );
}

export function useRulesConsent(): RequestRulesConsent {
  const requestConsent = use(RulesConsentContext);
  if (!requestConsent) throw new Error('useRulesConsent needs a RulesConsentProvider');
  return requestConsent;
}
