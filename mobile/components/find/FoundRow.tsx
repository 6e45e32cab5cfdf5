import { View } from 'react-native';
import type { FoundGroup } from '../../hooks/useFindGroups/useJoining';
import { lastTalkOf } from '../../utils/groupWords';
import { sharedInWords } from '../../utils/interests';
import { counted, spoken } from '../../utils/words';
import { Avatar, ErrorLine, Pill, Row, Text } from '../base';
import { TagList } from '../profile';
import { STANDINGS } from './standings';

interface Props {
  group: FoundGroup;
  now: number;
  onPreview: (id: string) => void;
  onEnter: (group: FoundGroup) => void;
}

export function FoundRow({ group, now, onPreview, onEnter }: Props) {
  const { id, name, description, tags, sharedTags, standing } = group;
  const { label, whyNot } = STANDINGS[standing];
  const facts = [counted(group.memberCount, 'member'), lastTalkOf(group, now)];
  return (
    <View className="py-1">
      <Row
        aria-label={spoken(name, ...facts, sharedInWords(sharedTags))}
        leading={<Avatar name={name} />}
        title={name}
        onPress={() => onPreview(id)}
        actions={
          <Pill
            label={label}
            aria-label={`${label} ${name}`}
            size="row"
            kind={standing === 'open' ? 'main' : 'second'}
            busy={group.isJoining}
            disabled={!!whyNot}
            onPress={() => onEnter(group)}
          />
        }
      >
        <Text variant="caption" tone="inkSoft">
          {facts.map((fact) => fact.replaceAll(' ', '\u00a0')).join('\u00a0· ')}
        </Text>
        {!!description && (
          <Text variant="second" numberOfLines={1} className="text-left">
            {description}
          </Text>
        )}
        <TagList tags={tags} shared={sharedTags} />
      </Row>
      <ErrorLine message={whyNot ?? group.failure} className="pb-1 pl-[76px] pr-4" />
    </View>
  );
}
