import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { blockRoutes } from './blocks';
import { callRoutes } from './calls';
import { contactRoutes } from './contacts';
import { conversationRoutes } from './conversations';
import { discoveryRoutes } from './discovery';
import { groupRoutes } from './groups';
import { joinCodeRoutes } from './joinCodes';
import { mediaRoutes } from './media';
import { memberRoutes } from './members';
import { reportRoutes } from './reports';
import { shareRoutes } from './shares';
import { systemRoutes } from './system';

// Media comes first, since a whole group asks for the same clip at once.
export const routes = [
  ...mediaRoutes,
  ...systemRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...conversationRoutes,
  ...groupRoutes,
  ...memberRoutes,
  ...joinCodeRoutes,
  ...discoveryRoutes,
  ...contactRoutes,
  ...blockRoutes,
  ...reportRoutes,
  ...shareRoutes,
  ...callRoutes,
];
