import { useMemo, type ReactNode } from 'react';

import interfaceWords from '../../../assets/generated/interfaceWords.json';
import { createHyphenator } from '../../domain/content/hyphenation';
import { useEffectiveWidth } from '../../hooks/useFontScale';
import { useCatalog } from '../../hooks/useStores';
import { HyphenatorContext } from '../ui/Text';

/** From this effective width, every interface word fits, and a hyphen would only split titles. */
const WHOLE_WORD_WIDTH = 320;

/** Hyphenates the pack's long words, and with large text those of the interface too. */
export function HyphenationProvider({ children }: { children: ReactNode }): ReactNode {
  const { hyphenatedWords } = useCatalog();
  const isTextLarge = useEffectiveWidth() < WHOLE_WORD_WIDTH;
  const hyphenateText = useMemo(
    () => createHyphenator(hyphenatedWords, isTextLarge ? interfaceWords : []),
    [hyphenatedWords, isTextLarge],
  );
  return <HyphenatorContext value={hyphenateText}>{children}</HyphenatorContext>;
}
