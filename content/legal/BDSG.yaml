law: 'BDSG'
title: 'Bundesdatenschutzgesetz'
sections:
  - section: '§ 26'
    title: 'Daten von Beschäftigten'
    summary: 'Der Betrieb darf Beschäftigtendaten ohne Einwilligung verarbeiten, soweit das für Einstellung, Durchführung oder Ende der Beschäftigung erforderlich ist (Abs. 1). Eine Einwilligung muss trotz der Abhängigkeit vom Betrieb freiwillig sein und wird in der Regel schriftlich oder elektronisch erteilt. Über Zweck und Widerrufsrecht informiert er in Textform (Abs. 2). Sensible Daten, etwa zur Gesundheit, darf er verarbeiten, wenn arbeits- oder sozialrechtliche Rechte und Pflichten das erfordern und kein schutzwürdiges Interesse überwiegt (Abs. 3). Als Beschäftigte gelten auch Auszubildende, Bewerber und Ehemalige (Abs. 8). Prüfungsfalle: Die Regeln gelten selbst für lose Notizen außerhalb jeder Datei (Abs. 7).'
