import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import type { LocalityState } from '../../hooks/useLocality';
import { formatLanguage } from '../../utils/languages';
import { BasePressable, Icon, Text, type IconName } from '../base';
import { AreaSheet } from './AreaSheet';
import { LanguageSheet } from './LanguageSheet';

type SheetName = 'area' | 'language';

export function LocalityChips({ area, language, setArea, setLanguage }: LocalityState) {
  const [activeSheet, setActiveSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setActiveSheet(null);

  function openSheet(sheetName: SheetName) {
    Keyboard.dismiss();
    setActiveSheet(sheetName);
  }

  return (
    <>
      <View className="flex-row gap-2 px-4 pt-1.5">
        <MenuChip
          icon="place"
          label={area || 'Add your area'}
          accessibleName={area ? `Your area: ${area}` : 'Add your area'}
          hasValue={!!area}
          onPress={() => openSheet('area')}
        />
        <MenuChip
          icon="language"
          label={formatLanguage(language)}
          accessibleName={`Your language: ${formatLanguage(language)}`}
          hasValue={!!language}
          onPress={() => openSheet('language')}
        />
      </View>
      <AreaSheet
        open={activeSheet === 'area'}
        onClose={closeSheet}
        value={area}
        onChange={setArea}
      />
      <LanguageSheet
        open={activeSheet === 'language'}
        onClose={closeSheet}
        value={language}
        onChange={setLanguage}
      />
    </>
  );
}

interface MenuChipProps {
  icon: IconName;
  label: string;
  accessibleName: string;
  hasValue: boolean;
  onPress: () => void;
}

function MenuChip({ icon, label, accessibleName, hasValue, onPress }: MenuChipProps) {
  const iconTone = hasValue ? 'foregroundPrimary' : 'foregroundMuted';
  return (
    <BasePressable
      aria-label={accessibleName}
      onPress={onPress}
      className="max-w-[58%] shrink justify-center rounded-full"
    >
      <View
        className={`min-h-9 flex-row items-center gap-1 rounded-full border pl-2 pr-0.5 ${hasValue ? 'border-primaryOutline bg-primaryContainer' : 'border-divider'}`}
      >
        <Icon name={icon} size={18} tone={iconTone} />
        <Text
          variant="label"
          tone={hasValue ? 'foregroundPrimary' : 'foreground'}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
        <Icon name="arrow-drop-down" size={20} tone={iconTone} />
      </View>
    </BasePressable>
  );
}
