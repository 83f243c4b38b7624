import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { PressTarget } from '@/components/ui/PressTarget';
import { formatDuration } from '@/domain/format';
import { formatAge } from '@/domain/formatDate';
import type { Project } from '@/domain/project';
import { useOptionsPress } from '@/hooks/library/useOptionsPress';
import { radius, spacing } from '@/theme/tokens';
import { MediaBadge } from './MediaBadge';
import { Thumbnail } from './Thumbnail';

const MODE_BADGES = {
  video: { label: 'Video', icon: 'film' },
  image: { label: 'Image', icon: 'image' },
  live: { label: 'Live', icon: 'video' },
} as const;

interface ProjectCardProps {
  project: Project;
  onOpen(project: Project): void;
  onShowOptions(project: Project): void;
}

export function ProjectCard({ project, onOpen, onShowOptions }: ProjectCardProps) {
  const { title, durationMs } = project;
  const badge = MODE_BADGES[project.mode];
  const editedLabel = `Edited ${formatAge(project.updatedAt, Date.now())}`;
  const durationLabels = durationMs === null ? [] : [formatDuration(durationMs)];

  return (
    <PressTarget
      testID="project-card"
      aria-label={[title, badge.label, ...durationLabels, editedLabel].join(', ')}
      onPress={() => onOpen(project)}
      {...useOptionsPress(() => onShowOptions(project))}
      style={styles.card}
    >
      <Thumbnail
        storedPath={project.thumbnailPath}
        placeholderIcon={badge.icon}
        durationMs={durationMs}
        style={styles.thumbnail}
      />
      <MediaBadge {...badge} style={styles.badge} />
      <AppText variant="row" numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="caption" color="secondaryText" numberOfLines={1}>
        {editedLabel}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: spacing.md },
  thumbnail: { marginBottom: 6, borderRadius: radius.card },
  badge: { left: 0, top: 0 },
});
