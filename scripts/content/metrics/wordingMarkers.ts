import { createWordPattern } from '../text/words';

export const ABSOLUTE_WORD = createWordPattern([
  'immer|stets|nie|niemals|nur|ausschließlich|ausnahmslos|keinesfalls|jederzeit|zwingend',
  'lediglich|allein|generell|unbedingt|völlig|sämtliche[mnrs]?',
  '(?:in jedem|auf jeden|in keinem|auf keinen) Fall',
]);

/** Wording that should be as frequent in correct options as in wrong ones. */
export const WORDING_MARKERS = [
  { name: 'absolute word', pattern: ABSOLUTE_WORD },
  {
    name: 'hedge',
    pattern: createWordPattern([
      'in der Regel|grundsätzlich|meist|meistens|möglichst|gegebenenfalls|eventuell',
      'unter Umständen|normalerweise|üblicherweise|bei Bedarf',
    ]),
  },
  { name: 'purpose clause', pattern: /, (?:um|damit|sodass) /u },
  {
    name: 'positive verdict',
    pattern: createWordPattern(['(?<!nicht )(?:zulässig|wirksam|erlaubt|rechtmäßig)']),
  },
  {
    name: 'negative verdict',
    pattern: createWordPattern([
      'unzulässig|unwirksam|nichtig|verboten|rechtswidrig',
      'nicht (?:zulässig|wirksam|erlaubt|rechtmäßig)',
    ]),
  },
];
