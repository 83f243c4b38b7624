import type { Device } from '@/device/Device';
import { prepareDatabase } from '@/storage/prepareDatabase';
import type { ServiceContext } from './serviceContext';

/** Rejects when the database cannot be opened or migrated, and leaves its file as it was. */
export async function openServiceContext(device: Device): Promise<ServiceContext> {
  const database = await device.openDatabase();
  try {
    prepareDatabase(database);
  } catch (error) {
    database.close();
    throw error;
  }
  return { device, database };
}
