import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Badge, Icon, Text, BasePressable, type IconName } from '../components/base';
import { MiniPlayer } from '../components/listening';
import { useRequestCount } from '../hooks/useContacts';
import { useUnreadTotal } from '../hooks/useUnreadTotal';
import { formatCount } from '../utils/textFormat';
import type { TabRoutes } from './routes';

interface Tab {
  name: keyof TabRoutes;
  icon: IconName;
  count?: number;
  countNoun?: string;
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const tabs: Tab[] = [
    { name: 'Talk', icon: 'mic' },
    { name: 'Conversations', icon: 'forum', count: useUnreadTotal(), countNoun: 'unread item' },
    { name: 'Contacts', icon: 'people', count: useRequestCount(), countNoun: 'request' },
    { name: 'Settings', icon: 'settings' },
  ];
  const current = state.routes[state.index]?.name;

  function handleTabPress(name: keyof TabRoutes) {
    // `useScrollToTop` listens for this event on the tab that is already focused.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="navigation" className="bg-surfaceRaised" style={{ paddingBottom: insets.bottom }}>
      {current !== 'Talk' && <MiniPlayer />}
      <View role="tablist" className="flex-row">
        {tabs.map((tab) => (
          <TabButton
            key={tab.name}
            {...tab}
            isCurrent={tab.name === current}
            onPress={() => handleTabPress(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

function TabButton({
  name,
  icon,
  count = 0,
  countNoun = '',
  isCurrent,
  onPress,
}: Tab & { isCurrent: boolean; onPress: () => void }) {
  const tone = isCurrent ? 'foregroundPrimary' : 'foregroundMuted';
  return (
    <BasePressable
      role="tab"
      aria-label={name}
      aria-selected={isCurrent}
      accessibilityHint={count ? formatCount(count, countNoun) : undefined}
      onPress={onPress}
      className="grow items-center gap-0.5 pb-1 pt-1.5"
    >
      <View
        className={`h-7 w-14 items-center justify-center overflow-visible rounded-full ${isCurrent ? 'bg-primaryContainer' : 'bg-surfaceRaised'}`}
      >
        <Icon name={icon} size={22} tone={tone} />
        <View className="absolute -top-1 left-8 w-12 items-start">
          <Badge fixed value={count} />
        </View>
      </View>
      {/* One weight for all, since a tab is as wide as its name needs. */}
      <Text variant="tag" tone={tone} maxFontSizeMultiplier={1.15}>
        {name}
      </Text>
    </BasePressable>
  );
}
