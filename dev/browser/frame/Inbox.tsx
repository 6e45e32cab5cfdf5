import { Text } from '@farhail/mobile/components/base';
import { SECOND } from '@farhail/protocol';
import { QueryClient, useQuery } from '@tanstack/react-query';
import { extractCode, readInbox } from '../../demo/signIn';

const queries = new QueryClient();

export function Inbox({ serverUrl }: { serverUrl: string }) {
  const { data: mail } = useQuery(
    { queryKey: [serverUrl], queryFn: () => readInbox(serverUrl), refetchInterval: SECOND },
    queries,
  );
  return (
    <>
      <Text variant="second" tone="foregroundMuted">
        {mail ? `The latest, for ${mail.to}:` : 'Type any address. Its mail arrives here.'}
      </Text>
      {mail && (
        <Text selectable variant="lead" className="tracking-[6px]">
          {extractCode(mail)}
        </Text>
      )}
    </>
  );
}
