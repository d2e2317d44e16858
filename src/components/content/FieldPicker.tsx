import { xor } from 'es-toolkit/array/xor';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { countLockedQuestions, getFieldTopics } from '../../domain/content/catalog';
import { countByField } from '../../domain/content/fieldCounts';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { FIELDS, type Field } from '../../schemas/question';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SelectionMark } from '../ui/SelectionMark';
import { FieldTile } from './FieldTile';

interface FieldPickerProps {
  selectedFields: Field[];
  onChange(fields: Field[]): void;
}

export function FieldPicker({ selectedFields, onChange }: FieldPickerProps): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const availableCounts = countByField(catalog.questions);
  return (
    <ListCard>
      {FIELDS.map((field) => {
        const lockedCount = countLockedQuestions(catalog, getFieldTopics(catalog, field));
        const isSelected = selectedFields.includes(field);
        return (
          <ListRow
            key={field}
            role="checkbox"
            aria-checked={isSelected}
            title={t(`fields.${field}.title`)}
            subtitle={t('common.questions', { count: availableCounts[field] })}
            lockLabel={lockedCount > 0 ? t('common.locked', { count: lockedCount }) : undefined}
            leading={<FieldTile field={field} />}
            trailing={<SelectionMark shape="checkbox" isChecked={isSelected} />}
            onPress={() => onChange(xor(selectedFields, [field]))}
            style={styles.row}
          />
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.sm } });
