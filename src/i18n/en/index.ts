import { commonTexts } from './common';
import { conceptTexts } from './concept';
import { courseTexts } from './course';
import { homeTexts } from './home';
import { infoTexts } from './info';
import { moreTexts } from './more';
import { practicalExamTexts } from './practicalExam';
import { practiceTexts } from './practice';
import { purchaseTexts } from './purchase';
import { searchTexts } from './search';
import { simulationTexts } from './simulation';

export const englishTexts = {
  ...commonTexts,
  ...conceptTexts,
  ...courseTexts,
  ...homeTexts,
  ...infoTexts,
  ...moreTexts,
  ...practicalExamTexts,
  ...practiceTexts,
  ...purchaseTexts,
  ...searchTexts,
  ...simulationTexts,
};
