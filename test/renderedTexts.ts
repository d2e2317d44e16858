import { screen } from '@testing-library/react-native';

import { FONTS } from '../src/constants/theme';

function getTextProps() {
  return screen.UNSAFE_root.findAll(({ type }) => type === 'Text').map(({ props }) => props);
}

/** Returns the texts that `action` mounted or re-rendered, without icons. */
export async function collectRenderedTexts(action: () => unknown): Promise<string[]> {
  // An element gets a new props object whenever its parent renders.
  const previousProps = new Set(getTextProps());
  await action();
  return getTextProps()
    .filter((props) => !previousProps.has(props) && props.style?.fontFamily !== FONTS.icons)
    .map(({ children }) => [children].flat().join(''));
}
