import { fitTitle } from '@/domain/title';

const TAKE_SUFFIX_PATTERN = / · Take (\d{1,6})$/;

/** Numbers the take after every existing one, also when some were renamed or deleted. */
export function createTakeTitle(projectTitle: string, existingTitles: string[]): string {
  const takeNumbers = existingTitles.map(title =>
    Number(TAKE_SUFFIX_PATTERN.exec(title)?.[1] ?? 0),
  );
  const takeNumber = Math.max(existingTitles.length, ...takeNumbers) + 1;
  return fitTitle(projectTitle, ` · Take ${takeNumber}`);
}
