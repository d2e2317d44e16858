law: 'BQFG'
title: 'Berufsqualifikationsfeststellungsgesetz'
sections:
  - section: '§ 4'
    title: 'Gleichwertigkeit ausländischer Abschlüsse'
    summary: 'Auf Antrag vergleicht die zuständige Stelle einen ausländischen Berufsabschluss mit dem entsprechenden deutschen. Gleichwertig ist er, wenn er zu vergleichbaren Tätigkeiten befähigt und keine wesentlichen Unterschiede bestehen (Abs. 1). Wesentlich sind Unterschiede nur, wenn drei Dinge zusammenkommen: Das Erlernte weicht nach Inhalt oder Ausbildungsdauer deutlich ab. Das Fehlende ist für den Beruf wesentlich. Und es wird nicht durch nachgewiesene Berufserfahrung oder andere Qualifikationen ausgeglichen (Abs. 2). Prüfungsfalle: Das Verfahren stellt die Gleichwertigkeit fest, verleiht aber kein deutsches Prüfungszeugnis.'
