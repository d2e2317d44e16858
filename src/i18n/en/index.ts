import { commonTexts } from './common';
import { courseTexts } from './course';
import { homeTexts } from './home';
import { infoTexts } from './info';
import { moreTexts } from './more';
import { practiceTexts } from './practice';
import { purchaseTexts } from './purchase';
import { simulationTexts } from './simulation';

export const englishTexts = {
  ...commonTexts,
  ...courseTexts,
  ...homeTexts,
  ...infoTexts,
  ...moreTexts,
  ...practiceTexts,
  ...purchaseTexts,
  ...simulationTexts,
};
