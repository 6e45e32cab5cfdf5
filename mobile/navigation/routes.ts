import type { InterestTag, Position } from '@farhail/protocol';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Talk: undefined;
  Conversations: undefined;
  /** `adding` is set by the "Add contact" buttons of other screens. */
  Contacts: { adding?: boolean } | undefined;
  Settings: undefined;
};

/** A location message, as the map shows it. */
export interface SentLocation extends Position {
  id: string;
  senderName: string;
  when: string;
}

export type StackRoutes = {
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Talk for a call that is answered while a form is open. Back returns to the form. */
  TalkOverForm: undefined;
  /** Opens at the message numbered `atSeq`, or else at the newest. */
  Chat: { conversationId: string; atSeq?: number };
  MapTalk: { conversationId: string; sentLocation?: SentLocation };
  FindGroups: undefined;
  /** `joinCode` comes from a link, and is not validated yet. */
  JoinByCode: { joinCode: string } | undefined;
  /** Edits the group if there is a `conversationId`; otherwise creates one, perhaps prefilled. */
  GroupForm:
    | {
        conversationId?: string;
        name?: string;
        tags?: InterestTag[];
        area?: string;
        isPublic?: boolean;
      }
    | undefined;
  InvitePicker: { conversationId: string; isNewGroup?: boolean };
  Members: { conversationId: string; likeMe?: boolean };
  Profile: undefined;
  GroupMutes: undefined;
  BlockedPeople: undefined;
  SavedVoices: undefined;
  SignedInPhones: undefined;
  About: undefined;
  Licenses: undefined;
  /** A photo or video of the open Chat, by the key of its row. */
  Viewer: { conversationId: string; rowKey: string };
};

export type StackNavigation = NativeStackNavigationProp<StackRoutes>;

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;
