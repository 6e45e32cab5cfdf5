import { JoinCodeRequest, type JoinCodePreview } from '@farhail/protocol';
import { verifyJoinCode } from '../../domain/groups/joinCodes';
import { getJoinEligibility } from '../../domain/groups/selfJoin';
import { createAuthenticatedHandler } from '../../middleware/handler';

export const previewJoinCode = createAuthenticatedHandler(
  { body: JoinCodeRequest },
  async ({ body: { joinCode }, principal: { userId } }, services): Promise<JoinCodePreview> => {
    const group = await verifyJoinCode(services, joinCode, userId);
    const { name, description, tags, isPublic, memberCount } = group;
    const standing = await getJoinEligibility(services.db, group, userId);
    return { name: name ?? '', description, tags, isPublic, memberCount, standing };
  },
);
