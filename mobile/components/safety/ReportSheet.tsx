import { ReportReason, type ReportTarget } from '@farhail/protocol';
import { useState } from 'react';
import { View } from 'react-native';
import { useClientSession } from '../../context/clientSession';
import { useInlineError } from '../../hooks/useInlineError';
import { showToast } from '../../utils/toasts';
import { isolateBidiText } from '../../utils/textFormat';
import { BasePressable, InlineError, Icon, Button, Sheet, Text } from '../base';

export interface ReportSubject {
  /** The name of the message's sender, the person or the group. */
  name: string;
  target: ReportTarget;
}

const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam or a scam',
  abuse: 'Harassment or hate',
  sexual: 'Sexual content',
  violence: 'Violence or threats',
  other: 'Something else',
};

function describeEvidence({ messageId, userId }: ReportTarget): string {
  if (messageId) return 'this message';
  return userId ? 'their profile and latest messages' : 'its details and latest messages';
}

interface Props extends ReportSubject {
  open: boolean;
  onClose: () => void;
}

export function ReportSheet({ name, target, open, onClose }: Props) {
  const { api } = useClientSession();
  const [selectedReason, setSelectedReason] = useState<ReportReason>();

  async function sendReport(reason: ReportReason) {
    await api.createReport({ ...target, reason });
    onClose();
    showToast('Report sent. Thank you.');
  }

  return (
    <Sheet
      title={
        target.messageId
          ? `Report ${isolateBidiText(name)}’s message`
          : `Report ${isolateBidiText(name)}`
      }
      open={open}
      onClose={onClose}
      footer={<SendAction reason={selectedReason} onSend={sendReport} />}
    >
      <Text variant="second" tone="foregroundMuted" className="px-6 pb-2 text-center">
        Farhail’s support gets a copy of {describeEvidence(target)}. Nobody else learns who reported
        it.
      </Text>
      <View role="radiogroup" aria-label="Reason">
        {ReportReason.options.map((reason) => (
          <ReasonOption
            key={reason}
            label={REASON_LABELS[reason]}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </View>
    </Sheet>
  );
}

interface ReasonOptionProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function ReasonOption({ label, isSelected, onPress }: ReasonOptionProps) {
  return (
    <BasePressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="flex-row items-center gap-3 px-6 py-3 active:bg-surfaceMuted"
    >
      <Icon
        name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
        tone={isSelected ? 'foregroundPrimary' : 'foregroundMuted'}
      />
      <Text className="flex-1 text-left">{label}</Text>
    </BasePressable>
  );
}

interface SendActionProps {
  reason?: ReportReason;
  onSend: (reason: ReportReason) => Promise<void>;
}

function SendAction({ reason, onSend }: SendActionProps) {
  const { attempt, failure } = useInlineError();
  return (
    <View className="gap-2 px-6">
      <InlineError message={failure} />
      <Button
        label="Send report"
        disabled={!reason}
        onPress={() => reason && attempt(() => onSend(reason))}
      />
    </View>
  );
}
