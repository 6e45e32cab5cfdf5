import { DAY, HISTORY_RETENTION_MS, REPORT_RETENTION_MS } from '@farhail/protocol';
import { Image } from 'expo-image';
import { ScrollView, View } from 'react-native';
import appIcon from '../assets/icon.png';
import { InlineError, Icon, Row, Screen, SectionTitle, Spinner, Text } from '../components/base';
import { CommunityRules, IconList } from '../components/safety';
import { useAbout } from '../hooks/useAbout';
import type { StackProps } from '../navigation/routes';
import { joinAccessibilityLabel } from '../utils/textFormat';

const STORED_DATA = [
  {
    icon: 'person-outline',
    text: 'Your email address, profile, groups, contacts, blocks and signed-in phones, until you delete your account.',
  },
  {
    icon: 'chat-bubble-outline',
    text: `What you send, for ${HISTORY_RETENTION_MS / DAY} days, and which clips you have heard.`,
  },
  { icon: 'my-location', text: 'Your latest position, only while you share it.' },
  {
    icon: 'outlined-flag',
    text: `A copy of whatever is reported, for ${REPORT_RETENTION_MS / DAY} days, even if it is deleted.`,
  },
] as const;

const DATA_ACCESS = [
  {
    icon: 'groups',
    text: 'Members of a conversation see your name, photo and interests, and what you send there. They never see your email address.',
  },
  { icon: 'public', text: 'Anyone can join a public group and hear its history.' },
  {
    icon: 'dns',
    text: 'Talk is not end-to-end encrypted: whoever runs the server can read all that it stores.',
  },
] as const;

export function AboutScreen({ navigation }: StackProps<'About'>) {
  const about = useAbout();
  return (
    <Screen back title="About">
      <ScrollView contentContainerClassName="pb-4">
        <View className="items-center gap-1 pt-6">
          <View aria-hidden className="mb-1 overflow-hidden rounded-2xl">
            <Image source={appIcon} accessibilityLabel="" style={{ width: 64, height: 64 }} />
          </View>
          <Text variant="header">Farhail</Text>
          <Text variant="second" tone="foregroundMuted">
            Version {about.version}
          </Text>
        </View>

        <View className="pt-2">
          <SupportRow {...about} />
          <Row
            icon="description"
            title="Licences"
            trailing={<Icon name="chevron-right" tone="foregroundMuted" />}
            onPress={() => navigation.navigate('Licenses')}
          />
        </View>

        <SectionTitle>Community rules</SectionTitle>
        <View className="px-4 py-2">
          <CommunityRules />
        </View>
        <SectionTitle>What Farhail stores</SectionTitle>
        <View className="px-4 py-2">
          <IconList items={STORED_DATA} />
        </View>
        <SectionTitle>Who can read it</SectionTitle>
        <View className="px-4 py-2">
          <IconList items={DATA_ACCESS} />
        </View>
      </ScrollView>
    </Screen>
  );
}

function SupportRow({ serverInfo, copyAddress }: ReturnType<typeof useAbout>) {
  const { data, error, refetch } = serverInfo;
  if (!data && error)
    return (
      <InlineError
        message="The support address didn’t load."
        onRetry={refetch}
        className="px-4 py-2"
      />
    );
  if (!data) return <Row icon="mail-outline" title="Support" trailing={<Spinner />} />;
  return (
    <Row
      icon="mail-outline"
      title="Support"
      detail={data.supportEmail}
      aria-label={joinAccessibilityLabel('Copy the support address', data.supportEmail)}
      trailing={<Icon name="content-copy" size={20} tone="foregroundMuted" />}
      onPress={() => copyAddress(data.supportEmail)}
    />
  );
}
