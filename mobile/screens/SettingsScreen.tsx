import { MAX_TAGS } from '@farhail/protocol';
import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Avatar, Icon, Row, Screen, SectionTitle, SwitchRow } from '../components/base';
import { PlaybackRateControl } from '../components/listening';
import { TagList } from '../components/profile';
import { DeleteAccountSheet, MuteSection, SignOutSheet } from '../components/settings';
import { useSettings } from '../hooks/useSettings';
import type { TabProps } from '../navigation/routes';
import { formatCount, joinAccessibilityLabel } from '../utils/textFormat';

const CHEVRON = <Icon name="chevron-right" tone="foregroundMuted" />;

export function SettingsScreen({ navigation }: TabProps<'Settings'>) {
  const { account, preferences, change, blockedCount, activeSheet, setActiveSheet, shareLog } =
    useSettings();
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);
  return (
    <Screen title="Settings">
      <ScrollView ref={scrollView} contentContainerClassName="py-2">
        <Row
          aria-label={joinAccessibilityLabel('Edit profile', account.displayName)}
          leading={<Avatar name={account.displayName} url={account.avatarUrl} size={56} />}
          title={account.displayName}
          detail={account.email}
          trailing={CHEVRON}
          onPress={() => navigation.navigate('Profile')}
        >
          <TagList tags={account.interestTags} shared={[]} fillTo={MAX_TAGS} />
        </Row>
        <Row
          icon="bookmark-border"
          title="Saved voices"
          trailing={CHEVRON}
          onPress={() => navigation.navigate('SavedVoices')}
        />

        <SectionTitle>Listening</SectionTitle>
        <SwitchRow
          icon="cell-tower"
          title="Receive all channels"
          detail="Hear every conversation, not only the one open in Talk."
          value={preferences.receiveAll}
          onChange={(receiveAll) => change({ receiveAll })}
        />
        <SwitchRow
          icon="screen-lock-portrait"
          title="Auto-play when locked"
          detail="Keep playing clips with the screen off or in another app."
          value={preferences.autoPlayLocked}
          onChange={(autoPlayLocked) => change({ autoPlayLocked })}
        />
        <SwitchRow
          icon="music-note"
          title="Sounds"
          detail="Short tones for sent clips, the network and new texts."
          value={preferences.playsTones}
          onChange={(playsTones) => change({ playsTones })}
        />
        <Row icon="speed" title="Speed of waiting clips">
          <View className="pt-1.5">
            <PlaybackRateControl />
          </View>
        </Row>

        <MuteSection onOpenAll={() => navigation.navigate('GroupMutes')} />

        <SectionTitle>Privacy and security</SectionTitle>
        <Row
          icon="block"
          title="Blocked people"
          detail={blockedCount ? formatCount(blockedCount, 'person', 'people') : undefined}
          trailing={CHEVRON}
          onPress={() => navigation.navigate('BlockedPeople')}
        />
        <Row
          icon="devices"
          title="Signed-in phones"
          trailing={CHEVRON}
          onPress={() => navigation.navigate('SignedInPhones')}
        />

        <SectionTitle>Help</SectionTitle>
        <Row
          icon="info-outline"
          title="About"
          detail="Rules, your data and support."
          trailing={CHEVRON}
          onPress={() => navigation.navigate('About')}
        />
        <Row
          icon="bug-report"
          title="Share error log"
          detail="Helps report a fault. It holds none of your messages."
          onPress={shareLog}
        />

        <SectionTitle>Account</SectionTitle>
        <Row icon="logout" title="Sign out" onPress={() => setActiveSheet('signOut')} />
        <Row
          danger
          icon="delete-forever"
          title="Delete account"
          onPress={() => setActiveSheet('delete')}
        />
      </ScrollView>
      <SignOutSheet open={activeSheet === 'signOut'} onClose={() => setActiveSheet(null)} />
      <DeleteAccountSheet open={activeSheet === 'delete'} onClose={() => setActiveSheet(null)} />
    </Screen>
  );
}
