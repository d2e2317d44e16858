import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useTranslation } from '../../../hooks/useTranslation';
import type { ExaminerSubject } from '../../../schemas/practicalExam';
import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { TASK_TILES } from '../taskTiles';

const SUBJECT_ICONS: Record<ExaminerSubject, IconName> = {
  reflection: 'eye-outline',
  objectives: 'flag-outline',
  planning: 'calendar-outline',
  learner: 'person-outline',
  methods: 'git-branch-outline',
  media: 'easel-outline',
  motivation: 'flame-outline',
  leadership: 'compass-outline',
  assessment: 'clipboard-outline',
  difficulties: 'help-buoy-outline',
  safety: 'shield-checkmark-outline',
  law: 'library-outline',
};

interface SubjectRowProps {
  subject: ExaminerSubject;
  knownCount: number;
  totalCount: number;
  onPress(): void;
}

export function SubjectRow({
  subject,
  knownCount,
  totalCount,
  onPress,
}: SubjectRowProps): ReactNode {
  const { t } = useTranslation();
  const { color } = TASK_TILES.conversation;
  return (
    <ListRow
      title={t(`conversation.subjects.${subject}`)}
      subtitle={t('conversation.known', { knownCount, totalCount })}
      leading={<IconTile icon={SUBJECT_ICONS[subject]} color={color} />}
      onPress={onPress}
    >
      <View style={styles.progress}>
        <ProgressBar fraction={knownCount / totalCount} color={color} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({ progress: { paddingTop: SPACING.xs } });
