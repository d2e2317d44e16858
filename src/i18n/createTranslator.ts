import { memoize } from 'es-toolkit/function/memoize';
import type { i18n as I18nInstance } from 'i18next';

const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g;

type Options = Record<string, unknown>;
type Translator = (key: string, options?: Options) => string;

/**
 * Returns a faster `i18n.t`, whose search through languages, namespaces and nested keys costs more
 * than rendering the text. It still resolves objects and formatted or missing values.
 */
export function createTranslator(i18n: I18nInstance): I18nInstance['t'] {
  const resolveText = i18n.t as Translator;
  const getResource = memoize((key: string): unknown =>
    i18n.getResource(i18n.language, 'translation', key, { ignoreJSONStructure: false }),
  );

  function findTemplate(key: string, { count }: Options): unknown {
    if (count === undefined) return getResource(key);
    const zeroTemplate = count === 0 ? getResource(`${key}_zero`) : undefined;
    return (
      zeroTemplate ?? getResource(`${key}_${count === 1 ? 'one' : 'other'}`) ?? getResource(key)
    );
  }

  const translateKey: Translator = (key, options = {}) => {
    const template = findTemplate(key, options);
    if (typeof template !== 'string') return resolveText(key, options);
    const text = template.replace(
      PLACEHOLDER_PATTERN,
      (placeholder, name: string) => `${options[name] ?? placeholder}`,
    );
    return text.includes('{{') ? resolveText(key, options) : text;
  };
  return translateKey as I18nInstance['t'];
}
