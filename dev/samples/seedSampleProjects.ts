import type { BrowserDevice } from '../standIns/createBrowserDevice';

export async function seedSampleProjects(_device: BrowserDevice): Promise<void> {}
