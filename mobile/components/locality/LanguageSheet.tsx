import { useState } from 'react';
import { View } from 'react-native';
import { getPhoneLanguage } from '../../services/language';
import { formatLanguage, listLanguageOptions } from '../../utils/languages';
import { Icon, Row, SearchField, Sheet, Text } from '../base';

interface OptionsProps {
  value: string | null;
  onChange: (language: string | null) => void;
}

interface Props extends OptionsProps {
  open: boolean;
  onClose: () => void;
}

export function LanguageSheet({ open, onClose, value, onChange }: Props) {
  function selectLanguage(language: string | null) {
    onChange(language);
    onClose();
  }

  return (
    <Sheet title="Language" open={open} onClose={onClose}>
      <LanguageOptions value={value} onChange={selectLanguage} />
    </Sheet>
  );
}

function LanguageOptions({ value, onChange }: OptionsProps) {
  const [query, setQuery] = useState('');
  const [phoneLanguage] = useState(getPhoneLanguage);
  const languages = listLanguageOptions(query, [value, phoneLanguage]);
  const renderOption = (code: string | null, nativeName?: string) => (
    <Row
      key={code}
      role="radio"
      aria-checked={code === value}
      title={formatLanguage(code)}
      detail={nativeName === formatLanguage(code) ? undefined : nativeName}
      trailing={code === value && <Icon name="check" tone="foregroundPrimary" />}
      onPress={() => onChange(code)}
    />
  );
  return (
    <>
      <SearchField
        label="Search all languages"
        value={query}
        onChangeText={setQuery}
        className="mx-4 mb-1"
      />
      {languages.length ? (
        <View role="radiogroup" aria-label="Languages">
          {!query && renderOption(null)}
          {languages.map(({ code, nativeName }) => renderOption(code, nativeName))}
        </View>
      ) : (
        <Text variant="second" tone="foregroundMuted" className="px-6 py-8 text-center">
          No language has that name. Try its English name.
        </Text>
      )}
    </>
  );
}
