law: 'GG'
title: 'Grundgesetz'
sections:
  - section: 'Art. 12'
    title: 'Berufsfreiheit'
    summary: 'Alle Deutschen dürfen selbst entscheiden, welchen Beruf sie ergreifen, wo sie arbeiten und wo sie sich ausbilden lassen. Wie ein Beruf ausgeübt wird, darf der Staat auf gesetzlicher Grundlage regeln (Abs. 1). Zu einer bestimmten Arbeit darf grundsätzlich niemand gezwungen werden (Abs. 2 und 3). Als Verfassungsrecht steht die Berufsfreiheit über Gesetzen und Verordnungen. Prüfungsfalle: Aus der freien Wahl folgt kein Anspruch gegen einen Betrieb auf einen Ausbildungsplatz.'
  - section: 'Art. 70'
    title: 'Gesetzgebung der Länder'
    summary: 'Für Gesetze sind die Länder zuständig, soweit das Grundgesetz diese Befugnis nicht dem Bund gibt (Abs. 1). Das Schulwesen ist deshalb Ländersache. Im dualen System treffen so zwei Ebenen zusammen: Für die Ausbildung im Betrieb gilt Bundesrecht wie das BBiG, für die Berufsschule Landesrecht. Prüfungsfalle: Wer berufsschulpflichtig ist, bestimmt das Schulrecht des jeweiligen Landes und nicht das BBiG.'
