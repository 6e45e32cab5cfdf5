import { mailCode } from '../controllers/auth/mailCode';
import { signIn } from '../controllers/auth/signIn';
import { signOut } from '../controllers/auth/signOut';
import type { Route } from './route';

export const authRoutes: Route[] = [
  ['post', '/auth/code', mailCode],
  ['post', '/auth/signin', signIn],
  ['post', '/auth/signout', signOut],
];
