import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { isPreliminary } from '../../domain/forecast/forecast';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslation } from '../../hooks/useTranslation';
import { ForecastSummary } from '../forecast/ForecastSummary';
import { PlacementRow } from '../forecast/PlacementRow';
import { useForecast } from '../forecast/useForecast';

/** The forecast or, until there is one, the way to the placement test. */
export function HomeForecast(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { range, observationCount } = useForecast();
  const openForecast = (): void => navigation.navigate('Forecast');
  if (!range) return <PlacementRow onPress={openForecast} style={styles.placement} />;
  const title = t(isPreliminary(observationCount) ? 'forecast.firstTitle' : 'forecast.title');
  return <ForecastSummary title={title} range={range} onPress={openForecast} />;
}

const styles = StyleSheet.create({ placement: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 0 } });
