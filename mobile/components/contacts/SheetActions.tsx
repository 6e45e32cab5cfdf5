import { useState } from 'react';
import { View } from 'react-native';
import type { SheetAction } from '../../hooks/useBlockAction';
import { showToast } from '../../utils/toasts';
import { ConfirmSheet, Row, SwitchRow } from '../base';

interface RowsProps {
  actions: SheetAction[];
  onSelect: (action: SheetAction) => unknown;
}

export function ActionRows({ actions, onSelect }: RowsProps) {
  return actions.map((action) => (
    <Row
      key={action.label}
      icon={action.icon}
      title={action.label}
      danger={action.danger}
      onPress={() => onSelect(action)}
    />
  ));
}

interface ConfirmProps {
  /** The sheet is open while this is set. */
  action?: SheetAction;
  onClose: () => void;
}

/** Shows the `question` of `action`, and runs it once confirmed. */
export function ActionConfirmSheet({ action, onClose }: ConfirmProps) {
  const [isOptionOn, setOptionOn] = useState(false);
  if (!action && isOptionOn) setOptionOn(false);
  const {
    title = '',
    message = '',
    confirmLabel = '',
    successMessage = '',
  } = action?.confirmation ?? {};
  const optionLabel = action?.confirmation?.optionLabel;

  async function runAction() {
    await action?.run(isOptionOn);
    showToast(successMessage);
  }

  return (
    <ConfirmSheet
      open={!!action}
      onClose={onClose}
      title={title}
      message={message}
      confirmLabel={confirmLabel}
      kind={action?.danger ? 'danger' : 'main'}
      onConfirm={runAction}
    >
      {optionLabel !== undefined && (
        <View className="-mx-4 -mt-2">
          <SwitchRow title={optionLabel} value={isOptionOn} onChange={setOptionOn} />
        </View>
      )}
    </ConfirmSheet>
  );
}
