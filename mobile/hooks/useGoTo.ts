import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useClientSession } from '../context/clientSession';
import type { SentPlace, StackNavigation } from '../navigation/routes';

// Returns to the screen if it is already open, so that the stack never grows in circles.
const REUSE = { pop: true };

/** The journeys that several screens offer. */
export function useGoTo() {
  const navigation = useNavigation<StackNavigation>();
  const { settings } = useClientSession();
  return useMemo(
    () => ({
      /** Opens Talk, making the given conversation the active one. */
      talk(conversationId?: string) {
        if (conversationId) settings.selectConversation(conversationId);
        navigation.navigate('Tabs', { screen: 'Talk' }, REUSE);
      },
      chat: (conversationId: string, atSeq?: number) =>
        navigation.navigate('Chat', { conversationId, atSeq }, REUSE),
      map: (conversationId: string, place?: SentPlace) =>
        navigation.navigate('MapTalk', { conversationId, place }, REUSE),
      members: (conversationId: string, filter?: { likeMe: boolean }) =>
        navigation.navigate('Members', { conversationId, ...filter }, REUSE),
      invite: (conversationId: string) => navigation.navigate('InvitePicker', { conversationId }),
      conversations: () => navigation.navigate('Tabs', { screen: 'Conversations' }, REUSE),
      findGroups: () => navigation.navigate('FindGroups'),
      newGroup: () => navigation.navigate('GroupForm'),
      addContact: () =>
        navigation.navigate('Tabs', { screen: 'Contacts', params: { adding: true } }, REUSE),
      back() {
        // A second tap lands while the screen is still sliding away.
        if (navigation.isFocused()) navigation.goBack();
      },
    }),
    [navigation, settings],
  );
}
