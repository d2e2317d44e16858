import { commonTexts } from './common';
import { conceptTexts } from './concept';
import { courseTexts } from './course';
import { forecastTexts } from './forecast';
import { homeTexts } from './home';
import { infoTexts } from './info';
import { moreTexts } from './more';
import { planTexts } from './plan';
import { practicalExamTexts } from './practicalExam';
import { practiceTexts } from './practice';
import { purchaseTexts } from './purchase';
import { searchTexts } from './search';
import { simulationTexts } from './simulation';

export const englishTexts = {
  ...commonTexts,
  ...conceptTexts,
  ...courseTexts,
  ...forecastTexts,
  ...homeTexts,
  ...infoTexts,
  ...moreTexts,
  ...planTexts,
  ...practicalExamTexts,
  ...practiceTexts,
  ...purchaseTexts,
  ...searchTexts,
  ...simulationTexts,
};
