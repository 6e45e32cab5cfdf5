import { useState } from 'react';
import { useWaysIn } from '../../hooks/useWaysIn';
import { DropDown, IconButton, Row } from '../base';

const LABEL = 'New conversation';

export function NewMenu() {
  const [isOpen, setOpen] = useState(false);
  const waysIn = useWaysIn();
  return (
    <>
      <IconButton icon="add" label={LABEL} onPress={() => setOpen(true)} />
      <DropDown narrow label={LABEL} open={isOpen} onClose={() => setOpen(false)}>
        {waysIn.map(({ label, icon, go }) => (
          <Row
            key={label}
            title={label}
            icon={icon}
            onPress={() => {
              setOpen(false);
              go();
            }}
          />
        ))}
      </DropDown>
    </>
  );
}
