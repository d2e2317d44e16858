import type { ReactNode } from 'react';

import type { Forecast } from '../../domain/forecast/forecast';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslation } from '../../hooks/useTranslation';
import { FieldTile } from '../content/FieldTile';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { RangeBar } from './RangeBar';

export function FieldForecasts({ fields }: Pick<Forecast, 'fields'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('forecast.fields.title')}>
      <ListCard>
        {fields.map(({ field, range, observationCount }) => (
          <ListRow
            key={field}
            title={t(`fields.${field}.title`)}
            subtitle={
              range
                ? t('forecast.fields.range', { ...range, count: observationCount })
                : t('forecast.fields.untested')
            }
            leading={<FieldTile field={field} />}
            onPress={() => navigation.navigate('Field', { field })}
          >
            <RangeBar range={range} />
          </ListRow>
        ))}
      </ListCard>
    </Section>
  );
}
