import { DELETED_USER_NAME } from '@farhail/protocol';
import { useStore } from 'zustand';
import { useClientSession } from '../../context/clientSession';
import { useServices } from '../../context/services';
import { useAccount } from '../../hooks/useAccount';
import { formatCount } from '../../utils/textFormat';
import { ConfirmSheet } from '../base';

interface Props {
  open: boolean;
  onClose: () => void;
}

export function SignOutSheet(props: Props) {
  const { client } = useServices();
  const { email } = useAccount();
  const unsent = useStore(useClientSession().outbox.state, ({ items }) => items.length);
  return (
    <ConfirmSheet
      {...props}
      title="Sign out?"
      message={
        unsent
          ? `You have ${formatCount(unsent, 'unsent message')}, which will be deleted if you sign out now.`
          : `This phone will stop playing clips until you sign in again with ${email}.`
      }
      confirmLabel={unsent ? 'Sign out anyway' : 'Sign out'}
      onConfirm={client.signOut}
    />
  );
}

export function DeleteAccountSheet(props: Props) {
  const { client } = useServices();
  return (
    <ConfirmSheet
      {...props}
      title="Delete your account?"
      message={`Your profile, contacts and saved voices are erased, and you leave every group. Groups you own pass to another member. What you sent stays, from “${DELETED_USER_NAME}”. This can’t be undone.`}
      confirmLabel="Delete account"
      onConfirm={client.deleteAccount}
    />
  );
}
