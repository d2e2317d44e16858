import { commonTexts } from './common';
import { homeTexts } from './home';
import { infoTexts } from './info';
import { moreTexts } from './more';
import { practiceTexts } from './practice';
import { purchaseTexts } from './purchase';
import { simulationTexts } from './simulation';

export const englishTexts = {
  ...commonTexts,
  ...homeTexts,
  ...infoTexts,
  ...moreTexts,
  ...practiceTexts,
  ...purchaseTexts,
  ...simulationTexts,
};
