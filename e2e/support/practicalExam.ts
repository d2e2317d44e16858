import type { ConceptStep } from '../../src/domain/practicalExam/conceptSteps';
import type { conceptTexts } from '../../src/i18n/de/concept';
import type { ProgressData } from '../../src/storage/progressData';
import type { AppStores } from '../../src/store/appStores';
import type { AppDriver } from './AppDriver';

export async function openPracticalExam(app: AppDriver) {
  await app.openTab('course');
  await app.tapButton(app.t('practicalExam.shortTitle'));
}

export async function launchPracticalExam(
  app: AppDriver,
  tier: 'FREE' | 'FULL',
  data: Partial<ProgressData> = {},
) {
  const importData = ({ progress }: AppStores) => progress.importProgress(data);
  await (tier === 'FULL' ? app.launchAsBuyer(importData) : app.launchApp(importData));
  await openPracticalExam(app);
}

export function getConceptField(
  { page, t }: AppDriver,
  name: keyof typeof conceptTexts.concept.fields,
) {
  return page.getByRole('textbox', { name: t(`concept.fields.${name}`), exact: true }).first();
}

export async function openConceptStep(app: AppDriver, step: ConceptStep) {
  await app.tapButton(app.t('concept.allSteps'));
  await app.tapRow(`${app.t(`concept.steps.${step}.title`)},`);
}

export async function rateExaminerQuestions(app: AppDriver, questionCount: number) {
  for (let index = 0; index < questionCount; index += 1) {
    await app.tapButton(app.t('conversation.reveal'));
    await app.tapButton(new RegExp(`^${app.t('cards.ratings.good')},`));
  }
}
