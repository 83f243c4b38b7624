import { openServiceContext } from '@/services/openServiceContext';
import { insertProject } from '@/storage/projectRepository';
import { buildProject } from '@test/fakes/buildRows';
import type { Scenario } from './scenario';

export const scenarios: Record<string, Scenario> = {
  async missingMedia(device) {
    const { database } = await openServiceContext(device);
    insertProject(database, buildProject({ updatedAt: Date.now() }));
    return {};
  },
};
