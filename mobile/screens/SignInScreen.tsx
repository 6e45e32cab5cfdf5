import type { SessionEndReason } from '@farhail/core';
import { MINUTE, SIGN_IN_CODE } from '@farhail/protocol';
import { Image } from 'expo-image';
import { use } from 'react';
import { View } from 'react-native';
import appIcon from '../assets/icon.png';
import { BareScreen, InlineError, FormField, FormLayout, Button, Text } from '../components/base';
import { PendingJoinLinkContext } from '../context/joinLink';
import { useSignIn } from '../hooks/useSignIn';

type SignIn = ReturnType<typeof useSignIn>;

interface Props {
  endReason: SessionEndReason | null;
}

const SUBTITLES: Record<SessionEndReason, string> = {
  signedOut: 'Hold one button and your whole group hears you, at any distance.',
  refused: 'Your session has ended. Sign in again to keep talking.',
  accountDeleted: 'Your account was deleted, and its data was erased from this phone.',
};

export function SignInScreen({ endReason }: Props) {
  const signIn = useSignIn();
  return (
    <BareScreen>
      <FormLayout centred>
        <View aria-hidden className="self-center overflow-hidden rounded-[22px]">
          <Image source={appIcon} accessibilityLabel="" style={{ width: 88, height: 88 }} />
        </View>
        {signIn.sentTo ? (
          <CodeStep {...signIn} />
        ) : (
          <AddressStep {...signIn} endReason={endReason} />
        )}
      </FormLayout>
    </BareScreen>
  );
}

function AddressStep({ addressControl, run, running, failure, retry, endReason }: SignIn & Props) {
  const hasJoinLink = use(PendingJoinLinkContext) !== null;
  return (
    <>
      <View className="gap-2 pb-2">
        <Text role="heading" variant="lead" className="text-center">
          Farhail
        </Text>
        <Text tone="foregroundMuted" className="text-center">
          {hasJoinLink
            ? 'You’re invited to a group. Sign in to see it.'
            : SUBTITLES[endReason ?? 'signedOut']}
        </Text>
      </View>
      <FormField
        control={addressControl}
        name="email"
        label="Email address"
        placeholder="name@example.com"
        hint="We’ll email you a code. New here? It creates your account."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => run('sendCode')}
      />
      <InlineError message={failure} onRetry={retry} />
      <Button label="Send code" busy={running === 'sendCode'} onPress={() => run('sendCode')} />
    </>
  );
}

function CodeStep({ codeControl, sentTo, run, running, failure, retry, changeAddress }: SignIn) {
  return (
    <>
      <View className="gap-2 pb-2">
        <Text role="heading" variant="lead" className="text-center">
          Check your email
        </Text>
        <Text tone="foregroundMuted" className="text-center">
          We sent a {SIGN_IN_CODE.digits}-digit code to <Text variant="rowTitle">{sentTo}</Text>
        </Text>
      </View>
      <FormField
        control={codeControl}
        name="code"
        label="Code"
        hint={`It works for ${SIGN_IN_CODE.ttlMs / MINUTE} minutes.`}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={() => run('signIn')}
        className="tracking-[4px]"
      />
      <InlineError message={failure} onRetry={retry} />
      <View className="gap-2">
        <Button label="Sign in" busy={running === 'signIn'} onPress={() => run('signIn')} />
        <View className="flex-row flex-wrap justify-center">
          <Button
            label="Send again"
            kind="link"
            size="row"
            busy={running === 'resend'}
            onPress={() => run('resend')}
          />
          <Button label="Change address" kind="link" size="row" onPress={changeAddress} />
        </View>
      </View>
    </>
  );
}
