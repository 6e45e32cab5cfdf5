import { intersectTags, type JoinCodePreview } from '@farhail/protocol';
import { View } from 'react-native';
import { InlineError, FormField, FormLayout, Screen, TapGuard, Text } from '../components/base';
import { JOIN_STATUS_LABELS } from '../components/find/joinStatusLabels';
import { Submit } from '../components/forms';
import { CardHeader } from '../components/profile';
import { useAccount } from '../hooks/useAccount';
import type { Submission } from '../hooks/useInlineError';
import { useJoinByCode } from '../hooks/useJoinByCode';
import type { StackProps } from '../navigation/routes';
import { formatCount, joinWithSeparator } from '../utils/textFormat';

export function JoinByCodeScreen(props: StackProps<'JoinByCode'>) {
  const { control, preview, submission, isFromLink } = useJoinByCode(props);
  return (
    <Screen back title="Join with a code">
      {preview ? (
        <TapGuard>
          <PreviewStep preview={preview} submission={submission} />
        </TapGuard>
      ) : (
        <FormLayout footer={<Submit label="Continue" submission={submission} />}>
          <FormField
            control={control}
            name="joinCode"
            label="Join code"
            placeholder="ABCD-EFGH-JKMN"
            hint="Type the code, or paste the whole invitation. You’ll see the group before you join."
            autoFocus={!isFromLink}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={() => submission.submit()}
          />
        </FormLayout>
      )}
    </Screen>
  );
}

function PreviewStep({
  preview,
  submission,
}: {
  preview: JoinCodePreview;
  submission: Submission;
}) {
  const { name, description, tags, isPublic, memberCount, standing } = preview;
  const { interestTags } = useAccount();
  const { label, disabledReason } = JOIN_STATUS_LABELS[standing];
  const footer = disabledReason ? (
    <InlineError message={disabledReason} />
  ) : (
    <Submit label={label} submission={submission} />
  );
  return (
    <FormLayout centred footer={footer}>
      <View className="-mx-6">
        <CardHeader
          isGroup
          name={name}
          subtitle={joinWithSeparator(
            isPublic ? 'Public group' : 'Private group',
            formatCount(memberCount, 'member'),
          )}
          description={description}
          tags={tags}
          shared={intersectTags(tags, interestTags)}
        />
      </View>
      {!disabledReason && (
        <Text variant="second" tone="foregroundMuted" className="text-center">
          {getJoinHint(preview)}
        </Text>
      )}
    </FormLayout>
  );
}

function getJoinHint({ standing, isPublic }: JoinCodePreview): string {
  if (standing === 'member') return 'You’re already in this group.';
  const profileHint = 'Members will see your name, photo and interests.';
  return isPublic ? profileHint : `${profileHint} You’ll see what is said from now on.`;
}
