import { useState } from 'react';
import { useNewConversationActions } from '../../hooks/useNewConversationActions';
import { DropDown, IconButton, Row } from '../base';

const LABEL = 'New conversation';

export function NewMenu() {
  const [isOpen, setOpen] = useState(false);
  const actions = useNewConversationActions();
  return (
    <>
      <IconButton icon="add" label={LABEL} onPress={() => setOpen(true)} />
      <DropDown narrow label={LABEL} open={isOpen} onClose={() => setOpen(false)}>
        {actions.map(({ label, icon, navigate }) => (
          <Row
            key={label}
            title={label}
            icon={icon}
            onPress={() => {
              setOpen(false);
              navigate();
            }}
          />
        ))}
      </DropDown>
    </>
  );
}
