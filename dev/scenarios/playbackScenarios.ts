import type { Scenario } from './scenario';

export const scenarios: Record<string, Scenario> = {
  /** An imported video still plays, but its sample tables read as zeros. */
  unreadableFrameTable: ({ fileSystem }) => {
    const readBytes = fileSystem.readBytes.bind(fileSystem);
    fileSystem.readBytes = async (location, offset, length) => {
      const bytes = await readBytes(location, offset, length);
      return location.startsWith(fileSystem.dataDirectory) ? bytes.fill(0) : bytes;
    };
    return {};
  },
};
