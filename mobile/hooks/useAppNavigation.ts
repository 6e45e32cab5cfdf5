import { useNavigation, type NavigationState } from '@react-navigation/native';
import { useMemo } from 'react';
import { useClientSession } from '../context/clientSession';
import type { SentLocation, StackNavigation } from '../navigation/routes';

// Returns to the screen if it is already open, so that the stack has no duplicates.
const REUSE = { pop: true };

const FORM_ROUTES = ['GroupForm', 'InvitePicker', 'Profile'];

/** Outside a screen, `state` is undefined until the first navigation. */
const hasOpenForm = (state: NavigationState | undefined): boolean =>
  state?.routes.some(({ name }) => FORM_ROUTES.includes(name)) ?? false;

/** Returns the navigation actions that several screens share. */
export function useAppNavigation() {
  const navigation = useNavigation<StackNavigation>();
  const { settings } = useClientSession();
  return useMemo(
    () => ({
      /**
       * With `conversationId`, selects it and returns to the Talk tab. Without, as for an answered
       * call, Talk opens above any open form, which keeps its unsaved input.
       */
      talk(conversationId?: string) {
        if (conversationId) settings.selectConversation(conversationId);
        const keepsForm = !conversationId && hasOpenForm(navigation.getState());
        if (keepsForm) navigation.navigate('TalkOverForm', undefined, REUSE);
        else navigation.navigate('Tabs', { screen: 'Talk' }, REUSE);
      },
      chat: (conversationId: string, atSeq?: number) =>
        navigation.navigate('Chat', { conversationId, atSeq }, REUSE),
      map: (conversationId: string, sentLocation?: SentLocation) =>
        navigation.navigate('MapTalk', { conversationId, sentLocation }, REUSE),
      members: (conversationId: string, filter?: { likeMe: boolean }) =>
        navigation.navigate('Members', { conversationId, ...filter }, REUSE),
      invite: (conversationId: string) => navigation.navigate('InvitePicker', { conversationId }),
      conversations: () => navigation.navigate('Tabs', { screen: 'Conversations' }, REUSE),
      findGroups: () => navigation.navigate('FindGroups'),
      joinByCode: () => navigation.navigate('JoinByCode'),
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
