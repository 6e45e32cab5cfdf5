import { deleteMessage } from '../controllers/conversations/deleteMessage';
import { listConversations } from '../controllers/conversations/listConversations';
import { showConversation } from '../controllers/conversations/showConversation';
import { showHistory } from '../controllers/conversations/showHistory';
import { showReceipts } from '../controllers/conversations/showReceipts';
import { syncConversations } from '../controllers/conversations/syncConversations';
import type { Route } from './route';

export const conversationRoutes: Route[] = [
  ['post', '/sync', syncConversations],
  ['get', '/conversations', listConversations],
  ['get', '/conversations/:id', showConversation],
  ['get', '/conversations/:id/messages', showHistory],
  ['delete', '/conversations/:id/messages/:messageId', deleteMessage],
  ['get', '/conversations/:id/messages/:messageId/receipts', showReceipts],
];
