import type { Phase, TrainingMethod } from '../../schemas/practicalExam';

function createPhases(rows: [title: string, minutes: number, notes: string][]): Phase[] {
  return rows.map(([title, minutes, notes]) => ({ title, minutes, notes }));
}

/** German in both languages, because they become the Konzept's text. Each plan takes 14 minutes. */
export const PHASE_PLANS: Record<TrainingMethod | 'presentation', Phase[]> = {
  'four-step': createPhases([
    [
      'Vorbereiten',
      3,
      'Begrüßen, Interesse wecken, Vorkenntnisse erfragen, Lernziel und Gefahren nennen.',
    ],
    ['Vormachen', 4, 'Jeden Schritt zeigen und erklären: was, wie und warum.'],
    [
      'Nachmachen lassen',
      4,
      'Jeden Schritt erklären lassen. Bei Gefahr und falschen Griffen eingreifen.',
    ],
    [
      'Üben und abschließen',
      3,
      'Allein üben lassen, Lernerfolg prüfen, Feedback geben, an den Ausbildungsnachweis erinnern.',
    ],
  ]),
  'teaching-dialogue': createPhases([
    ['Einstieg', 3, 'Begrüßen, Interesse wecken, Vorkenntnisse erfragen, Lernziel nennen.'],
    [
      'Mit Fragen entwickeln',
      7,
      'Offene Fragen stellen, Zeit zum Denken lassen, Ergebnisse sichtbar festhalten.',
    ],
    [
      'Zusammenfassen und kontrollieren',
      3,
      'Zusammenfassen lassen und den Lernerfolg an einer neuen Aufgabe prüfen.',
    ],
    ['Abschluss', 1, 'Feedback und Ausblick geben, an den Ausbildungsnachweis erinnern.'],
  ]),
  'guided-discovery': createPhases([
    ['Auftrag klären', 2, 'Begrüßen, Interesse wecken, Aufgabe, Lernziel und Gefahren nennen.'],
    ['Informieren und planen', 3, 'Unterlagen auswerten und den eigenen Plan erklären lassen.'],
    ['Ausführen', 5, 'Beobachten und mit Fragen helfen. Bei Gefahr eingreifen.'],
    ['Selbst kontrollieren', 2, 'Das Ergebnis am Maßstab des Lernziels prüfen lassen.'],
    [
      'Auswerten und abschließen',
      2,
      'Feedback und Ausblick geben, an den Ausbildungsnachweis erinnern.',
    ],
  ]),
  'criticism-meeting': createPhases([
    ['Eröffnen', 1, 'Freundlich begrüßen und den Anlass nennen.'],
    ['Sachverhalt schildern', 2, 'Eigene Beobachtungen und ihre Folgen beschreiben, ohne Vorwurf.'],
    ['Ursachen klären', 4, 'Nach der anderen Sicht fragen und aktiv zuhören.'],
    ['Lösungen suchen', 4, 'Vorschläge entwickeln lassen und gemeinsam abwägen.'],
    ['Vereinbaren', 2, 'Festhalten, wer was bis wann tut.'],
    ['Ausblick', 1, 'Einen Folgetermin nennen und ermutigend abschließen.'],
  ]),
  'appraisal-meeting': createPhases([
    ['Eröffnen', 1, 'Begrüßen, Anlass und Ablauf nennen.'],
    ['Selbsteinschätzung', 3, 'Die eigene Leistung einschätzen lassen und zuhören.'],
    ['Beurteilung erläutern', 4, 'Stärken und Schwächen mit Beobachtungen belegen.'],
    ['Unterschiede besprechen', 2, 'Abweichende Einschätzungen und ihre Gründe klären.'],
    ['Ziele vereinbaren', 3, 'Überprüfbare Ziele und die nötige Unterstützung festhalten.'],
    ['Abschluss', 1, 'Zusammenfassen und ermutigend abschließen.'],
  ]),
  presentation: createPhases([
    ['Einstieg', 1, 'Den Ausschuss begrüßen, Thema und Gliederung nennen.'],
    ['Ausgangslage', 2, 'Den Betrieb und die Auszubildende oder den Auszubildenden vorstellen.'],
    ['Problem und Lernziel', 2, 'Den Anlass beschreiben und das Lernziel daraus ableiten.'],
    ['Mögliche Wege und meine Wahl', 3, 'Methoden vergleichen und die Wahl begründen.'],
    ['Umsetzung', 4, 'Den geplanten Ablauf mit Medien und Zeiten zeigen.'],
    ['Kontrolle und Fazit', 2, 'Die Lernerfolgskontrolle erklären und zusammenfassen.'],
  ]),
};
