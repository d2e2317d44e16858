import { createTermPattern } from './termPattern';

test.each([
  ['Probezeit', 'Probezeiten'],
  ['Betriebsrat', 'Betriebsrates'],
  ['Ausbildungsvertrag', 'Ausbildungsverträgen'],
  ['Lernfeld', 'Lernfeldern'],
  ['Zeugnis', 'Zeugnisses'],
  ['Lernbegleiter', 'Lernbegleiterin'],
  ['Jugendlicher', 'Jugendlichen'],
  ['Ausbildende', 'Ausbildender'],
  ['Zuständige Stelle', 'zuständigen Stellen'],
  ['wichtiger Grund', 'Wichtige Gründe'],
  ['IHK', 'IHKs'],
  ['Bachelor (Professional)', 'Bachelor (Professional)'],
])('"%s" matches "%s"', (name, form) => {
  expect(createTermPattern(name).exec(`Siehe ${form}.`)?.[0]).toBe(form);
});

test.each([
  ['Probezeit', 'Probezeitkündigung'],
  ['Zeit', 'Probezeit'],
  ['JAV', 'JAV-Wahl'],
  ['Methode', 'Vier-Stufen-Methode'],
  ['Lernen', 'lernen'],
  ['Handwerk', 'Handwerker'],
])('"%s" does not match "%s"', (name, text) => {
  expect(text).not.toMatch(createTermPattern(name));
});
