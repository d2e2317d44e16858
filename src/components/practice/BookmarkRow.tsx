import type { ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import type { Question } from '../../schemas/question';
import { QuestionPreview } from '../content/QuestionPreview';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/Layout';

export function BookmarkRow({
  question,
  onRemove,
}: {
  question: Question;
  onRemove(): void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ReanimatedSwipeable
      // The list recycles rows; the key keeps a swipe from carrying over to another question.
      key={question.id}
      onSwipeableWillOpen={onRemove}
      rightThreshold={72}
      renderRightActions={() => (
        <View style={[layout.centered, styles.removeArea]}>
          <Icon name="trash-outline" color="error" size={24} />
        </View>
      )}
    >
      <QuestionPreview
        question={question}
        action={
          <IconButton
            icon="bookmark"
            color="warning"
            label={t('bookmarks.remove')}
            onPress={onRemove}
          />
        }
      />
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  removeArea: {
    width: 96,
    marginLeft: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.errorBackground,
  },
}));
