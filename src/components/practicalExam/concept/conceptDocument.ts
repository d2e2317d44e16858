import { deburr } from 'es-toolkit/string/deburr';
import { escape } from 'es-toolkit/string/escape';
import type { TFunction } from 'i18next';

import { CONCEPT_STEPS } from '../../../domain/practicalExam/conceptSteps';
import { sumPhaseMinutes } from '../../../domain/practicalExam/phases';
import { getFormatter } from '../../../i18n/formatter';
import type { Phase, WorkStep } from '../../../schemas/practicalExam';
import type { UserConcept } from '../../../schemas/practicalExamProgress';
import { joinLeadingHyphens } from '../../../utils/breakPoints';
import type { LocalDate } from '../../../utils/localDate';
import { CONCEPT_CSS } from './conceptCss';
import { getConceptEntries, getPhaseTitle, type ConceptEntry } from './conceptEntries';

/** Escapes `text`, and keeps its line breaks with at most one blank line in a row. */
function renderText(text: string): string {
  return escape(
    joinLeadingHyphens(text)
      .trim()
      .replace(/\r\n?/g, '\n')
      .replace(/\n\s*\n/g, '\n\n'),
  );
}

function renderWorkSteps(workSteps: WorkStep[]): string {
  const rows = workSteps.map(
    ({ what, how, why }, index) => `<tr>
      <td>${index + 1}</td><td><b>${renderText(what)}</b></td>
      <td>${renderText(how)}</td><td>${renderText(why)}</td>
    </tr>`,
  );
  return `<table>
    <thead><tr><th class="number">Nr.</th><th>Was?</th><th>Wie?</th><th>Warum?</th></tr></thead>
    ${rows.join('')}
  </table>`;
}

function renderPhases(phases: Phase[], t: TFunction): string {
  const rows = phases.map(
    ({ title, notes, minutes }, index) => `<tr>
      <td>${index + 1}</td><td><b>${renderText(getPhaseTitle(title, index, t))}</b></td>
      <td>${renderText(notes)}</td><td class="minutes">${minutes}</td>
    </tr>`,
  );
  return `<table>
    <thead><tr>
      <th class="number">Nr.</th><th class="phase">Phase</th>
      <th>Inhalt</th><th class="minutes">Minuten</th>
    </tr></thead>
    ${rows.join('')}
    <tr>
      <td></td><td colspan="2"><b>Gesamt</b></td>
      <td class="minutes"><b>${sumPhaseMinutes(phases)}</b></td>
    </tr>
  </table>`;
}

function renderEntry(entry: ConceptEntry, t: TFunction): string {
  if (entry.kind === 'workSteps') return renderWorkSteps(entry.workSteps);
  if (entry.kind === 'phases') return renderPhases(entry.phases, t);
  return `<div class="entry ${entry.kind}">
    <h3>${entry.label}</h3><p>${renderText(entry.text)}</p>
  </div>`;
}

/** Omits the empty steps, and the topic, which is on the cover. */
function renderSections(concept: UserConcept, t: TFunction): string {
  return CONCEPT_STEPS.filter((step) => step !== 'topic')
    .map((step) => ({ step, entries: getConceptEntries(concept, step, t) }))
    .filter(({ entries }) => entries.length > 0)
    .map(
      ({ step, entries }, index) => `<section>
        <h2><span>${index + 1}</span>${t(`concept.steps.${step}.title`)}</h2>
        ${entries.map((entry) => renderEntry(entry, t)).join('')}
      </section>`,
    )
    .join('');
}

/** An empty cell leaves a line to fill in by hand. */
function renderCover(concept: UserConcept, date: LocalDate): string {
  const format = concept.format === 'performance' ? 'praktischen Durchführung' : 'Präsentation';
  return `<header>
    <p class="exam">Ausbilder-Eignungsprüfung<br>Praktischer Teil nach § 4 AEVO</p>
    <p class="kind">Konzept zur ${format}</p>
    <h1>${renderText(concept.title) || 'Ausbildungssituation'}</h1>
    <table>
      <tr><th>Name</th><td>${renderText(concept.candidateName)}</td></tr>
      <tr><th>Ausbildungsberuf</th><td>${renderText(concept.occupation)}</td></tr>
      <tr><th>Datum</th><td>${getFormatter('de').formatFullDate(date)}</td></tr>
    </table>
    <div class="entry">
      <h3>Erklärung</h3>
      <p>Ich versichere, dass ich dieses Konzept selbstständig erstellt habe.</p>
      <div class="signatures"><p>Ort, Datum</p><p>Unterschrift</p></div>
    </div>
  </header>`;
}

/** The document is for a German board, so `t` must translate to German. */
export function createConceptHtml(concept: UserConcept, date: LocalDate, t: TFunction): string {
  return `<!DOCTYPE html>
<html lang="de">
<head>
  <meta charset="utf-8">
  <title>Konzept ${renderText(concept.title)}</title>
  <style>${CONCEPT_CSS}</style>
</head>
<body>${renderCover(concept, date)}${renderSections(concept, t)}</body>
</html>`;
}

/** Uses only ASCII letters, digits and hyphens, which every file system and upload form accepts. */
export function getConceptFileName(title: string): string {
  const transliteratedTitle = deburr(title.normalize('NFC').replace(/[äöü]/gi, '$&e'));
  const words = transliteratedTitle.match(/[a-z0-9]+/gi) ?? [];
  return `${['Konzept', ...words].join('-')}.pdf`;
}
