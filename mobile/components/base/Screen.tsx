import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useRoute } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ConnectionBanner } from './ConnectionBanner';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  /** Replaces the title, for example with a search field. */
  heading?: ReactNode;
  back?: boolean;
  /** Controls at the header's right. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A signed-in screen: header, connection banner and content, all within the safe area. */
export function Screen({ title, heading, back, actions, children }: Props) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const route = useRoute();
  const navigateTo = useAppNavigation();
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      role="main"
      aria-label={title}
      testID={route.name}
      className="flex-1 bg-surfaceBase"
      style={{ paddingBottom: isAboveTabs ? 0 : bottom, paddingLeft: left, paddingRight: right }}
    >
      <View className="border-b border-divider bg-surfaceHeader" style={{ paddingTop: top }}>
        <View
          className={`min-h-14 flex-row items-center ${back ? 'pl-1' : 'pl-4'} ${actions ? 'pr-1.5' : 'pr-4'}`}
        >
          {back && <IconButton icon="arrow-back" label="Back" onPress={navigateTo.back} />}
          <View className={`flex-1 ${back ? 'pl-1' : ''}`}>
            {heading || (
              <Text
                role="heading"
                variant="header"
                tight
                numberOfLines={1}
                adjustsFontSizeToFit
                className="text-left"
              >
                {title}
              </Text>
            )}
          </View>
          {actions}
        </View>
      </View>
      <ConnectionBanner />
      <View className="flex-1">{children}</View>
    </View>
  );
}

/** A screen without a header, for before sign-in and for when the app cannot go on. */
export function BareScreen({ children }: { children?: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 bg-surfaceBase"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      {children}
    </View>
  );
}
